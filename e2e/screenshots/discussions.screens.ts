import { readFile } from 'node:fs/promises';

import { getStarterImagePath } from '../../server/src/modules/content/starterFiles';
import { insertAdmin, insertMember } from '../../server/test/support/insertMember';
import { uploadPhoto } from '../../server/test/support/observations';
import { loadScreenshotFixtures } from '../support/loadScreenshotFixtures';
import { test } from '../support/test';

test('discussions', async ({ app, backend }) => {
  const { asGuest, asMember } = await loadScreenshotFixtures(backend);

  await app.open('Discussions', asGuest);
  await app.saveScreenshot('discussions-locked');

  await app.open('Discussions', asMember);
  await app.saveScreenshot('discussions');
  await app.getText(/^First telescope/).click();
  await app.saveScreenshot('thread');
  await app.getButton('Options for reply by Sample Observer 2').click();
  await app.saveScreenshot('thread-options');
  await app.pressDialogButton('Block member');
  await app.pressDialogButton('Block');
  await app.getText('Member blocked').waitFor();

  await app.open('BlockedMembers', asMember);
  await app.saveScreenshot('blocked-members');
  await app.open('ThreadEditor', asMember);
  await app.saveScreenshot('thread-editor');
});

test('replies', async ({ app, backend }) => {
  const { asMember } = await loadScreenshotFixtures(backend);
  await backend.database.deleteFrom('threads').where('title', 'like', 'Sharing a ride%').execute();

  await app.open('Discussions', asMember);
  await app.getText('Deleted post').click();
  await app.getText('Sample Member').waitFor();
  await app.setOffline(true);
  await app.getField('Your reply').fill('Is this still going ahead?');
  await app.getButton('Send').click();
  await app.saveScreenshot('thread-deleted-offline');

  await app.setOffline(false);
  await app.getButton('Options for reply by Sample Member').click();
  await app.pressDialogButton('Edit');
  await app.saveScreenshot('reply-editor');
});

test('reported posts', async ({ app, backend }) => {
  const { asAdmin } = await loadScreenshotFixtures(backend);

  await app.open('AdminQueue', asAdmin);
  await app.getButton('Restore').scrollIntoViewIfNeeded();
  await app.saveScreenshot('reported-posts');
  await app.getButton('Open thread').last().click();
  await app.saveScreenshot('thread-hidden');
});

test('a reported photo', async ({ app, backend }) => {
  const { database } = backend;
  const admin = await insertAdmin(database);
  const imageBytes = await readFile(getStarterImagePath('orion-nebula.jpg'));
  const fields = { title: 'Orion (sample by HG731GZ, CC BY 3.0)' };
  const upload = await uploadPhoto(backend, await insertMember(database), fields, imageBytes);
  await database.updateTable('photos').set({ status: 'approved' }).execute();
  await database
    .insertInto('reports')
    .values({ targetType: 'photo', targetId: upload.json().id, reporterId: admin.id })
    .execute();

  await app.open('AdminQueue', { member: admin });
  await app.getControl('img', 'The reported photo').waitFor();
  await app.saveScreenshot('reported-photo');
});
