import { insertAdmin } from '../../server/test/support/insertMember';
import { choosePhoto } from '../support/choosePhoto';
import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

test.describe.configure({ timeout: 180_000 });

test('photos', async ({ app, backend, page }) => {
  const { asMember, asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('Gallery', asMember);
  await app.saveScreenshot('gallery');
  await app.getButton(/^Horsehead/).click();
  await app.saveScreenshot('photo-viewer');
  await app.getButton('Back').click();
  await app.getButton('View').click();
  await app.saveScreenshot('gallery-own');
  await app.getButton(/Rejected$/).click();
  await app.saveScreenshot('photo-viewer-rejected');
  await app.getButton('Edit photo').click();
  await app.saveScreenshot('photo-editor');

  await app.open('PhotoUpload', asMember);
  await app.saveScreenshot('photo-upload');
  await choosePhoto(app);
  await app.getField('Title').fill('Orion Nebula (sample)');
  const uploadRoute = new Promise((resolve) => page.route(`${backend.apiUrl}/photos`, resolve));
  await app.getButton('Upload photo').click();
  await app.saveScreenshot('photo-upload-progress');
  await (await uploadRoute).abort();
  await app.saveScreenshot('photo-upload-interrupted');

  await app.open('AdminQueue', asAdmin);
  await app.saveScreenshot('photo-queue');
  await app.getButton(/^NGC 6752/).click();
  await app.saveScreenshot('photo-viewer-review');
});

test('journal', async ({ app, backend }) => {
  const { asGuest, asMember } = await loadScreenshotFixtures(backend);

  await app.open('Journal', asGuest);
  await app.saveScreenshot('journal-locked');
  await app.open('Journal', asMember);
  await app.saveScreenshot('journal');
  await app.getButton(/Orion Nebula/).click();
  await choosePhoto(app);
  await app.saveScreenshot('journal-editor');
  await app.setOffline(true);
  await app.getButton('Save entry').click();
  await app.saveScreenshot('journal-draft');
});

test('challenges', async ({ app, backend }) => {
  const { asMember, asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('Community', asMember);
  await app.saveScreenshot('community-member');
  await app.getButton('All').click();
  await app.saveScreenshot('challenges');
  await app.getButton(/Orion Nebula/).click();
  await app.saveScreenshot('challenge');
  await app.getButton('Join').click();
  await app.getButton('Submit').waitFor();
  await app.saveScreenshot('challenge-joined');
  await app.getButton('Submit').click();
  await app.saveScreenshot('challenge-submission');

  await app.open('Challenges', asAdmin);
  await app.getButton(/Orion Nebula/).click();
  await app.getButton(/· Journal$/).click();
  await app.saveScreenshot('challenge-journal-entry');
  await app.open('AdminChallenges', asAdmin);
  await app.saveScreenshot('admin-challenges');
  await app.getButton(/Orion Nebula/).click();
  await app.saveScreenshot('challenge-editor');
});

test('empty states', async ({ app, backend }) => {
  const member = await insertAdmin(backend.database);

  for (const screen of ['Community', 'Gallery', 'Challenges', 'Journal']) {
    await app.open(screen, { member });
    await app.saveScreenshot(`${screen.toLowerCase()}-empty`);
  }
});
