import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { insertAdmin, insertMember } from '../support/insertMember';
import {
  countMediaFiles,
  insertJournalEntry,
  JOURNAL_DETAILS,
  uploadJournalPhoto,
} from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, sendRequest, listRowsAs } = backend;
const entryId = randomUUID();

let owner;

function putEntry(changes = {}, member = owner) {
  return sendRequest('PUT', `/journal/${entryId}`, {
    member,
    body: { ...JOURNAL_DETAILS, ...changes },
  });
}

async function listEntries(member = owner) {
  return (await sendRequest('GET', '/journal', { member })).json().items;
}

async function createEntryWithPhoto() {
  await putEntry();
  await uploadJournalPhoto(backend, owner, entryId);
  return (await listEntries())[0];
}

beforeEach(async () => {
  owner = await insertMember(database);
});

it('stores an entry once when it is sent twice', async () => {
  await Promise.all([putEntry(), putEntry()]);

  expect(await listEntries()).toEqual([
    { id: entryId, ...JOURNAL_DETAILS, imageUrl: null, thumbnailUrl: null },
  ]);
});

it('keeps the photo when the notes are edited', async () => {
  const { imageUrl } = await createEntryWithPhoto();

  await putEntry({ notes: 'Rhea too.' });

  expect(await listEntries()).toMatchObject([{ notes: 'Rhea too.', imageUrl }]);
  expect((await sendRequest('GET', imageUrl, { member: owner })).statusCode).toBe(200);
});

it('lists the newest observation first', async () => {
  await insertJournalEntry(database, owner, { target: 'Mars', observedAt: '2027-01-12T13:00:00Z' });
  await putEntry();

  expect(await listEntries()).toMatchObject([{ target: 'Mars' }, { target: 'Saturn' }]);
});

it.each([
  ['target', '', 'Enter what you observed'],
  ['seeing', 6, 'Choose the seeing, from 1 to 5'],
  ['seeing', 2.5, 'Choose the seeing, from 1 to 5'],
  ['observedAt', '2027-01-10', 'Choose a date and time'],
  ['notes', 'x'.repeat(10_001), 'Use at most 10000 characters'],
])('refuses an invalid %s (case %#)', async (field, value, expectedMessage) => {
  const { fieldErrors } = (await putEntry({ [field]: value })).json();

  expect(fieldErrors).toEqual({ [field]: expectedMessage });
});

it('refuses the 301st entry of a day and names the limit', async () => {
  const rows = Array(300).fill({ memberId: owner.id, ...JOURNAL_DETAILS });
  await database.insertInto('journalEntries').values(rows).execute();

  const response = await putEntry();

  expect(response.json().message).toBe('You can add at most 300 journal entries a day');
});

it('gives a replaced photo a new URL and deletes the old files', async () => {
  const { imageUrl } = await createEntryWithPhoto();

  await uploadJournalPhoto(backend, owner, entryId);

  expect((await listEntries())[0].imageUrl).not.toBe(imageUrl);
  expect(await countMediaFiles(backend)).toBe(2);
});

it.each([
  ['/image', 1],
  ['', 0],
])('deletes the files on DELETE /journal/:id%s', async (suffix, expectedEntryCount) => {
  await createEntryWithPhoto();

  await sendRequest('DELETE', `/journal/${entryId}${suffix}`, { member: owner });

  expect(await listEntries()).toHaveLength(expectedEntryCount);
  expect(await countMediaFiles(backend)).toBe(0);
});

it("returns 401 for a photo's URL without a token", async () => {
  const { imageUrl } = await createEntryWithPhoto();

  expect((await sendRequest('GET', imageUrl)).statusCode).toBe(401);
});

describe.each([
  ['another member', insertMember],
  ['an admin', insertAdmin],
])('%s', (_, insertCaller) => {
  it('cannot read an entry or its photo', async () => {
    const { imageUrl } = await createEntryWithPhoto();
    const member = await insertCaller(database);

    expect(await listEntries(member)).toEqual([]);
    expect(await listRowsAs(member, 'journalEntries')).toEqual([]);
    expect((await sendRequest('GET', imageUrl, { member })).statusCode).toBe(404);
  });

  it('cannot change or delete an entry', async () => {
    const entry = await createEntryWithPhoto();
    const member = await insertCaller(database);

    await putEntry({ notes: 'Overwritten' }, member);
    await uploadJournalPhoto(backend, member, entryId);
    await sendRequest('DELETE', `/journal/${entryId}/image`, { member });
    await sendRequest('DELETE', `/journal/${entryId}`, { member });

    expect(await listEntries()).toEqual([entry]);
  });
});

it.each([{ emailVerified: false }, { status: 'suspended' }])(
  'closes the route and the table to an owner with %o',
  async (overrides) => {
    const member = await insertMember(database, overrides);
    await insertJournalEntry(database, member);

    expect((await sendRequest('GET', '/journal', { member })).statusCode).toBe(403);
    expect(await listRowsAs(member, 'journalEntries')).toEqual([]);
  },
);
