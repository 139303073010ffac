import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { insertAdmin, insertMember } from '../support/insertMember';
import {
  CHALLENGE_INPUT,
  CHALLENGE_TIME,
  countMediaFiles,
  createUploadBody,
  insertChallenge,
} from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, clock, sendRequest, runAsMember } = backend;

let admin;

function putChallenge(changes = {}, challengeId = randomUUID()) {
  const body = { ...CHALLENGE_INPUT, ...changes };
  return sendRequest('PUT', `/admin/challenges/${challengeId}`, { member: admin, body });
}

async function uploadImage() {
  const body = await createUploadBody();
  return (await sendRequest('POST', '/admin/images', { member: admin, body })).json().id;
}

beforeEach(async () => {
  clock.setNow(CHALLENGE_TIME);
  admin = await insertAdmin(database);
});

it('replaces a challenge that is saved again under its id', async () => {
  const { id } = (await putChallenge()).json();

  await putChallenge({ goal: 'Sketch the Moon' }, id);

  const { items } = (await sendRequest('GET', '/challenges')).json();
  expect(items).toMatchObject([{ id, goal: 'Sketch the Moon' }]);
});

it.each([
  ['2026-12-31T18:29:59Z', 0],
  ['2026-12-31T18:30:00Z', 1],
])("at %s lists %i challenges of January, by the society's zone", async (now, expectedCount) => {
  await putChallenge();
  clock.setNow(now);

  const publicPage = (await sendRequest('GET', '/challenges')).json();
  const adminPage = (await sendRequest('GET', '/admin/challenges', { member: admin })).json();

  expect([publicPage.items.length, adminPage.items.length]).toEqual([expectedCount, 1]);
});

it('refuses a join before the month begins, by an admin too', async () => {
  const { id } = await insertChallenge(database);
  clock.setNow('2026-12-20T00:00:00Z');

  const response = await sendRequest('POST', `/challenges/${id}/entry`, { member: admin });

  expect(response.statusCode).toBe(404);
});

it.each([
  [{}, { month: 'This month already has a challenge' }],
  [{ month: '2027-13' }, { month: 'Choose a month' }],
  [{ month: '2027-02' }, { deadline: 'Choose a deadline after the month begins' }],
  [{ month: '2026-12', imageId: randomUUID() }, { imageId: 'Choose the image again' }],
])('names the field at fault in a second challenge (case %#)', async (changes, expectedErrors) => {
  await putChallenge();

  expect((await putChallenge(changes)).json().fieldErrors).toMatchObject(expectedErrors);
});

it("keeps a challenge's image when unused images are deleted", async () => {
  await putChallenge({ imageId: await uploadImage() });
  clock.setNow('2027-01-20T00:00:00Z');

  await uploadImage();

  expect(await countMediaFiles(backend)).toBe(4);
});

it('deletes the image with the challenge', async () => {
  const { id } = (await putChallenge({ imageId: await uploadImage() })).json();
  await sendRequest('POST', `/challenges/${id}/entry`, { member: admin });

  await sendRequest('DELETE', `/admin/challenges/${id}`, { member: admin });

  expect(await countMediaFiles(backend)).toBe(0);
});

it('refuses an insert by a member as the restricted role', async () => {
  const insert = runAsMember(await insertMember(database), insertChallenge);

  await expect(insert).rejects.toThrow('row-level security');
});
