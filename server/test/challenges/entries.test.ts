import { beforeEach, describe, expect, it } from 'vitest';

import { insertAdmin, insertMember } from '../support/insertMember';
import {
  CHALLENGE_TIME,
  countMediaFiles,
  insertChallenge,
  insertJournalEntry,
  insertPhoto,
  uploadJournalPhoto,
  uploadPhoto,
} from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, clock, sendRequest, getJson, listRowsAs, runAsMember } = backend;

let member, challenge, challengeUrl;

function joinChallenge(caller = member) {
  return sendRequest('POST', `${challengeUrl}/entry`, { member: caller });
}

function submitEntry(body) {
  return sendRequest('PUT', `${challengeUrl}/entry`, { member, body });
}

async function submitNewPhoto(overrides) {
  const photo = await insertPhoto(database, member, overrides);
  return (await submitEntry({ photoId: photo.id })).json();
}

beforeEach(async () => {
  clock.setNow(CHALLENGE_TIME);
  member = await insertMember(database);
  challenge = await insertChallenge(database);
  challengeUrl = `/challenges/${challenge.id}`;
  await joinChallenge();
});

it('counts a member who joins twice once', async () => {
  const response = await joinChallenge();

  expect(response.json().entry).toMatchObject({ photo: null, journalEntry: null });
  expect(await getJson(challengeUrl)).toMatchObject({ participantCount: 1, entryCount: 0 });
});

it('refuses a submission from a member who has not joined', async () => {
  member = await insertMember(database);

  expect(await submitNewPhoto()).toMatchObject({ code: 'NOT_JOINED' });
});

it('lists a submitted photo for guests', async () => {
  await submitNewPhoto();

  const { items } = await getJson(`${challengeUrl}/entries`);

  expect(items).toMatchObject([{ memberName: member.name, photo: { title: 'Orion' } }]);
});

it('omits the sort column, which the response schema does not list', async () => {
  await submitNewPhoto();

  const [entry] = (await getJson(`${challengeUrl}/entries`)).items;

  expect(Object.keys(entry)).toEqual(['id', 'memberName', 'photo', 'journalEntry']);
});

it.each([{ hidden: true }, { title: 'Unreviewed' }])(
  'stops listing a submitted photo after the change %o',
  async (changes) => {
    await submitNewPhoto();

    await database.updateTable('photos').set(changes).execute();

    expect((await getJson(`${challengeUrl}/entries`)).items).toEqual([]);
  },
);

it('accepts one of two parallel submissions', async () => {
  const results = await Promise.all([submitNewPhoto(), submitNewPhoto()]);

  expect(results.filter(({ code }) => code === 'ALREADY_SUBMITTED')).toHaveLength(1);
  expect((await getJson(challengeUrl)).entryCount).toBe(1);
});

it('accepts the repeat of a submission whose response was lost', async () => {
  const { entry } = await submitNewPhoto();

  const response = await submitEntry({ photoId: entry.photo.id });

  expect(response.json()).toEqual({ entry });
});

it.each([
  [{ status: 'pending' }, 'still waiting for approval'],
  [{ status: 'rejected' }, 'your own approved photos'],
  [{ hidden: true }, 'your own approved photos'],
])('explains the refusal of a photo with %o', async (overrides, expectedText) => {
  expect((await submitNewPhoto(overrides)).message).toContain(expectedText);
});

it.each([
  ['photoId', insertPhoto],
  ['journalEntryId', insertJournalEntry],
])("refuses another member's %s", async (field, insertItem) => {
  const { id } = await insertItem(database, await insertMember(database));

  const response = await submitEntry({ [field]: id });

  expect(response.json().fieldErrors).toHaveProperty(field);
});

it('refuses a submission that links nothing', async () => {
  expect((await submitEntry({})).statusCode).toBe(400);
});

it('refuses to join or submit at exactly the deadline', async () => {
  clock.setNow(challenge.deadline);

  const joinResponse = await joinChallenge(await insertMember(database));

  expect(joinResponse.json().code).toBe('CHALLENGE_CLOSED');
  expect((await submitNewPhoto()).code).toBe('CHALLENGE_CLOSED');
});

it('lets a member who deleted their photo submit again without rejoining', async () => {
  const { entry } = await submitNewPhoto();

  await sendRequest('DELETE', `/photos/${entry.photo.id}`, { member });

  expect(await getJson(challengeUrl)).toMatchObject({ participantCount: 1, entryCount: 0 });
  expect((await submitNewPhoto({ title: 'Second' })).entry.photo.title).toBe('Second');
});

it('lets a member delete their submitted photo after the deadline', async () => {
  const { entry } = await submitNewPhoto();
  clock.setNow('2027-03-01T00:00:00Z');

  const response = await sendRequest('DELETE', `/photos/${entry.photo.id}`, { member });

  expect(response.statusCode).toBe(204);
});

it('refuses to clear a link as the restricted role', async () => {
  await submitNewPhoto();

  const update = runAsMember(member, (transaction) =>
    transaction.updateTable('challengeEntries').set({ photoId: null }).execute(),
  );

  await expect(update).rejects.toThrow('challenge_entries_keep_link');
});

it('refuses a join by a suspended member as the restricted role', async () => {
  const suspendedMember = await insertMember(database, { status: 'suspended' });
  const values = { challengeId: challenge.id, memberId: suspendedMember.id };

  const insert = runAsMember(suspendedMember, (transaction) =>
    transaction.insertInto('challengeEntries').values(values).execute(),
  );

  await expect(insert).rejects.toThrow('row-level security');
});

describe('a submitted journal entry', () => {
  let admin;

  beforeEach(async () => {
    admin = await insertAdmin(database);
    const { id } = await insertJournalEntry(database, member);
    await insertJournalEntry(database, member, { target: 'Not submitted' });
    await uploadJournalPhoto(backend, member, id);
    await submitEntry({ journalEntryId: id });
  });

  it('shows to an admin with its photo', async () => {
    const [{ journalEntry }] = (await getJson(`/admin${challengeUrl}/entries`, admin)).items;

    const imageResponse = await sendRequest('GET', journalEntry.imageUrl, { member: admin });

    expect(journalEntry).toMatchObject({
      target: 'Saturn',
      observedAt: '2027-01-10T13:00:00.000Z',
    });
    expect(imageResponse.statusCode).toBe(200);
  });

  it('reveals neither its location nor the rest of the journal to an admin', async () => {
    const rows = await listRowsAs(admin, 'submittedJournalEntries');

    expect(rows).toMatchObject([{ target: 'Saturn' }]);
    expect(JSON.stringify(rows)).not.toContain('My rooftop');
  });

  it('is hidden from guests and other members', async () => {
    for (const caller of [undefined, await insertMember(database)]) {
      expect((await getJson(`${challengeUrl}/entries`, caller)).items).toEqual([]);
      expect(await listRowsAs(caller, 'submittedJournalEntries')).toEqual([]);
    }
  });

  it("is removed, with all of the member's files, when the member row is deleted", async () => {
    await uploadPhoto(backend, member);

    await database.deleteFrom('members').where('id', '=', member.id).execute();

    expect(await countMediaFiles(backend)).toBe(0);
    expect(await getJson(challengeUrl)).toMatchObject({ participantCount: 0, entryCount: 0 });
  });
});
