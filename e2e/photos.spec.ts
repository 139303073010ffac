import { expect } from '@playwright/test';

import { insertAdmin, insertMember } from '../server/test/support/insertMember';
import { CHALLENGE_TIME, countMediaFiles, uploadPhoto } from '../server/test/support/observations';
import { choosePhoto } from './support/choosePhoto';
import { test } from './support/test';

async function sharePhoto(app) {
  await app.getButton('Share a photo').click();
  await choosePhoto(app);
  await app.getField('Title').fill('Orion');
  await app.getButton('Upload photo').click();
}

function getZoomedPage(app, title) {
  return app.getControl('img', title).locator('> [style*="scale(3)"]');
}

async function zoomPhoto(app, title) {
  await app.getControl('img', title).dblclick();
  await expect(getZoomedPage(app, title)).toBeVisible();
}

async function swipeLeft(app, title) {
  await app.getControl('img', title).hover({ position: { x: 350, y: 300 } });
  await app.page.mouse.down();
  await app.page.mouse.move(50, 300, { steps: 10 });
  await app.page.mouse.up();
}

test('acceptance 10: a photo appears in the gallery only after an admin approves it', async ({
  app,
  backend,
}) => {
  const member = await insertMember(backend.database);
  await app.open('Gallery', { member });

  await sharePhoto(app);
  await expect(app.getText('You have 1 photo waiting for approval')).toBeVisible();
  await expect(app.getText('No photos yet')).toBeVisible();

  await app.open('AdminQueue', { member: await insertAdmin(backend.database) });
  await app.getButton('Approve').click();
  await expect(app.getText('No photos are waiting')).toBeVisible();

  await app.open('Gallery', { member });
  await expect(app.getButton('Orion, shared by Test Member')).toBeVisible();
});

test('resuming an upload whose response was lost creates no second photo', async ({
  app,
  backend,
  page,
}) => {
  await app.open('Gallery', { member: await insertMember(backend.database) });
  // Playwright's own routing drops the file from a multipart body, so the response is failed instead.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/photos', requestStage: 'Response' }],
  });
  devtools.on('Fetch.requestPaused', async ({ requestId, request }) => {
    if (request.method !== 'POST') return devtools.send('Fetch.continueRequest', { requestId });
    await devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    return devtools.send('Fetch.disable');
  });
  await sharePhoto(app);
  await app.getButton('Resume upload').waitFor();
  expect(await countMediaFiles(backend)).toBe(2);

  await app.getButton('Resume upload').click();

  await expect(app.getText('You have 1 photo waiting for approval')).toBeVisible();
  expect(await countMediaFiles(backend)).toBe(2);
});

test('a member zooms, edits and deletes their own photo', async ({ app, backend }) => {
  const member = await insertMember(backend.database);
  await uploadPhoto(backend, member);
  await app.open('Gallery', { member });
  await app.getButton('View').click();
  await app.getButton('Orion, Pending').click();

  await zoomPhoto(app, 'Orion');

  await app.getButton('Edit photo').click();
  await app.getField('Title').fill('The Sword');
  await app.getButton('Save changes').click();
  await expect(app.getControl('heading', 'The Sword')).toBeVisible();

  await app.getButton('Edit photo').click();
  await app.getButton('Delete photo').click();
  await app.pressDialogButton('Delete');
  await expect(app.getText('You have not shared a photo')).toBeVisible();
});

test('a swipe moves to the adjacent photo, unless the photo is zoomed', async ({
  app,
  backend,
}) => {
  const member = await insertMember(backend.database);
  for (const [index, title] of ['Third', 'Second', 'First'].entries()) {
    backend.clock.setNow(`2027-01-14T15:3${index}:00Z`);
    await uploadPhoto(backend, member, { title });
  }
  await backend.database.updateTable('photos').set({ status: 'approved' }).execute();
  await app.open('Gallery');
  await app.getButton(/^First/).click();

  await swipeLeft(app, 'First');
  await zoomPhoto(app, 'Second');
  await swipeLeft(app, 'Second');
  await app.getButton('Previous photo').click();

  await expect(app.getControl('heading', 'First')).toBeVisible();
  await expect(getZoomedPage(app, 'First')).toHaveCount(0);
});

test('an admin sets a challenge, and a member joins and submits an approved photo', async ({
  app,
  backend,
}) => {
  const member = await insertMember(backend.database);
  await app.open('AdminChallenges', {
    member: await insertAdmin(backend.database),
    now: CHALLENGE_TIME,
  });
  await app.getButton('New challenge').click();
  await app.getField('Goal').fill('Photograph the Orion Nebula');
  await app.getButton('Save challenge').click();
  await expect(app.getText('January 2027 · 0 entries')).toBeVisible();

  await uploadPhoto(backend, member);
  await backend.database.updateTable('photos').set({ status: 'approved' }).execute();
  await uploadPhoto(backend, member, { title: 'Moon' });
  await app.open('Community', { member, now: CHALLENGE_TIME });

  await app.getButton('Join').click();
  await app.getButton('Submit').click();
  await expect(app.getText('Pending · You can submit it once it is approved')).toBeVisible();
  await app.getButton('Orion Approved').click();
  await app.pressDialogButton('Submit');

  await expect(app.getText('Submitted')).toBeVisible();
});
