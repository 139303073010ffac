import { expect } from '@playwright/test';

import { insertEvent, insertRegistration } from '../server/test/support/insertEvent';
import { insertMember } from '../server/test/support/insertMember';
import {
  insertJournalEntry,
  JOURNAL_DETAILS,
  uploadPhoto,
} from '../server/test/support/observations';
import { test } from './support/test';

/** 21:00 in Imphal. */
const NOW = '2027-01-14T15:30:00Z';
const PRECISE_FIX = { latitudeDegrees: 24.531234, longitudeDegrees: 93.776543 };
const COORDINATE_PATTERN = /24\.53|93\.7[78]|\b(lat|lng)\b/;

async function describeRequest(request) {
  const headers = await request.allHeaders();
  // The browser's own headers hold version numbers.
  const appHeaders = Object.entries(headers).filter(([name]) => !/^(user-agent|sec-)/.test(name));
  return {
    hasCredentials: 'authorization' in headers || 'cookie' in headers,
    text: [request.url(), request.postData(), ...appHeaders].join(' ').replaceAll('127.0.0.1', ''),
  };
}

async function selectDeviceLocation(app) {
  await app.getButton('Location: Imphal (default)').click();
  await app.getControl('radio', /^Your location/).click();
  await app.getButton('Location: Your location').waitFor();
}

/** Returns those of `texts` that the browser's storage holds. */
async function findStoredTexts(page, texts) {
  const storedText = JSON.stringify([
    await page.context().storageState({ indexedDB: true }),
    await page.evaluate(() => ({ ...sessionStorage })),
  ]);
  return texts.filter((text) => storedText.includes(text));
}

test("a member's position leaves the phone rounded, and never with a token", async ({
  app,
  backend,
  page,
}) => {
  backend.skyDataSource.hasSampleData = true;
  const member = await insertMember(backend.database);
  const pendingDescriptions = [];
  page.on('request', (request) => {
    if (!request.url().includes(app.previewUrl)) pendingDescriptions.push(describeRequest(request));
  });
  await app.open('Sky', { member, now: NOW, device: { coordinates: PRECISE_FIX } });

  await selectDeviceLocation(app);
  for (const buttonName of [
    'Open the sky chart full screen',
    'Choose a night',
    /^Moon First quarter/,
    'Telescope Helper',
    'Sky Calendar',
    'Dark-Sky Map',
  ]) {
    await app.getButton(buttonName).click();
    await app.getButton('Back').click();
  }
  await app.openTab('Home');
  await app.waitForRendering();

  const requests = await Promise.all(pendingDescriptions);
  const memberRequests = requests.filter(
    ({ hasCredentials, text }) =>
      hasCredentials || text.includes(member.token) || text.includes(member.id),
  );
  expect(requests.map(({ text }) => text).join()).toContain('/conditions?lat=24.53&lng=93.78 ');
  expect(requests.filter(({ text }) => /\d\.\d{3}/.test(text))).toEqual([]);
  expect(memberRequests).not.toEqual([]);
  expect(memberRequests.filter(({ text }) => COORDINATE_PATTERN.test(text))).toEqual([]);
});

test('location is requested from the location chip, and not at launch or by a tab', async ({
  app,
  backend,
}) => {
  await app.open('Home', { member: await insertMember(backend.database), now: NOW });

  for (const tabName of ['Events', 'Community', 'Profile', 'Sky']) await app.openTab(tabName);
  await app.waitForRendering();
  expect((await app.getDeviceState()).locationPermission).toBe('undetermined');

  await selectDeviceLocation(app);
  expect((await app.getDeviceState()).locationPermission).toBe('granted');
});

test("signing out clears the member's stored data, drafts and reminders", async ({
  app,
  backend,
  page,
}) => {
  const { database } = backend;
  const member = await insertMember(database, { name: 'Sample Observer' });
  const event = await insertEvent(database);
  await insertRegistration(database, { eventId: event.id, memberId: member.id });
  await insertJournalEntry(database, member);
  const { id, email, name, token } = member;
  const memberTexts = [id, email, name, token, JOURNAL_DETAILS.notes, 'waitingPosition', 'Albireo'];
  await app.open('Journal', { member });
  await app.getText(JOURNAL_DETAILS.notes).waitFor();
  // A journal entry that cannot be sent is kept as a draft.
  await page.route(`${backend.apiUrl}/journal/*`, (route) => route.abort());
  await app.getButton('New entry').click();
  await app.getField('Target').fill('Albireo');
  await app.getControl('radio', '4').click();
  await app.getButton('Save entry').click();
  await app.getButton(/Albireo/).waitFor();
  await app.getButton('Back').click();
  await app.openTab('Profile');
  await app.getControl('switch', /^Event reminders/).click();
  await expect.poll(() => findStoredTexts(page, memberTexts)).toEqual(memberTexts);
  await expect.poll(async () => (await app.getDeviceState()).reminders).toHaveLength(2);

  await app.getButton('Sign out').click();
  await app.pressDialogButton('Discard and sign out');

  await expect.poll(() => findStoredTexts(page, memberTexts)).toEqual([]);
  await expect.poll(async () => (await app.getDeviceState()).reminders).toEqual([]);
});

test("Export my data shares one file with the member's rows and images", async ({
  app,
  backend,
}) => {
  const member = await insertMember(backend.database, { name: 'ꯑꯇꯤꯌꯥ' });
  await uploadPhoto(backend, member);
  await app.open('Profile', { member });

  await app.getButton('Export my data').click();

  await expect.poll(async () => (await app.getDeviceState()).sharedFiles).toHaveLength(1);
  const [file] = (await app.getDeviceState()).sharedFiles;
  expect(JSON.parse(file.text)).toMatchObject({
    member: { name: 'ꯑꯇꯤꯌꯥ' },
    images: [{ dataUrl: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//) }],
  });
});
