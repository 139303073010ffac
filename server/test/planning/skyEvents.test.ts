import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, clock, sendRequest, sendAdminRequest, runAsMember } = await setUpTestBackend();

const SKY_EVENT_INPUT = {
  type: 'occultation',
  title: 'Test occultation',
  peakAt: '2027-03-05T15:30:00.000Z',
  visibilityNote: 'Look east',
};
const SKY_EVENT_ID = randomUUID();
const SKY_EVENT_URL = `/admin/sky-events/${SKY_EVENT_ID}`;

async function insertSkyEvents(peakTimes) {
  const rows = peakTimes.map((peakAt) => ({ ...SKY_EVENT_INPUT, peakAt }));
  await database.insertInto('skyEvents').values(rows).execute();
}

async function listSkyEvents(query = '?year=2027') {
  return (await sendRequest('GET', `/sky-events${query}`)).json();
}

it('publishes the last version of an event that is saved twice', async () => {
  await sendAdminRequest('PUT', SKY_EVENT_URL, { ...SKY_EVENT_INPUT, title: 'First title' });

  await sendAdminRequest('PUT', SKY_EVENT_URL, SKY_EVENT_INPUT);

  expect(await listSkyEvents()).toEqual([{ ...SKY_EVENT_INPUT, id: SKY_EVENT_ID }]);
});

it('deletes only the named event', async () => {
  await insertSkyEvents(['2027-06-01T00:00:00.000Z']);
  await sendAdminRequest('PUT', SKY_EVENT_URL, SKY_EVENT_INPUT);

  const response = await sendAdminRequest('DELETE', SKY_EVENT_URL);

  expect(response.statusCode).toBe(204);
  expect(await listSkyEvents()).toMatchObject([{ peakAt: '2027-06-01T00:00:00.000Z' }]);
});

it('lists the events that are in the year in any time zone', async () => {
  const expectedTimes = ['2026-12-31T10:00:00.000Z', '2028-01-01T11:59:00.000Z'];
  await insertSkyEvents(['2026-12-30T12:00:00Z', ...expectedTimes, '2028-01-02T12:00:00Z']);

  const skyEvents = await listSkyEvents();

  expect(skyEvents.map(({ peakAt }) => peakAt)).toEqual(expectedTimes);
});

it("defaults to the current year in the society's zone", async () => {
  await insertSkyEvents(['2026-06-01T00:00:00Z', SKY_EVENT_INPUT.peakAt]);
  clock.setNow('2026-12-31T19:00:00Z');

  expect(await listSkyEvents('')).toMatchObject([SKY_EVENT_INPUT]);
});

it.each(['next', '2027.5', '1e30'])('returns 400 for year=%s', async (year) => {
  const { fieldErrors } = await listSkyEvents(`?year=${year}`);

  expect(fieldErrors).toEqual({ year: 'Choose a year from 1900 to 2199' });
});

it.each([
  ['type', 'comet'],
  ['title', ''],
  ['peakAt', '2027-02-30T00:00:00Z'],
  ['visibilityNote', '\0'],
])('names the field when %s is %j', async (field, value) => {
  const response = await sendAdminRequest('PUT', SKY_EVENT_URL, {
    ...SKY_EVENT_INPUT,
    [field]: value,
  });

  expect(Object.keys(response.json().fieldErrors)).toEqual([field]);
});

it('pages the admin list, latest first', async () => {
  const peakTimes = Array.from({ length: 31 }, (_, index) => `${2050 - index}-01-05T00:00:00.000Z`);
  await insertSkyEvents(peakTimes);

  const { items, nextCursor } = (await sendAdminRequest('GET', '/admin/sky-events')).json();
  const lastPage = (await sendAdminRequest('GET', `/admin/sky-events?cursor=${nextCursor}`)).json();

  expect([...items, ...lastPage.items].map(({ peakAt }) => peakAt)).toEqual(peakTimes);
});

it.each([
  ['GET', '/admin/sky-events'],
  ['PUT', SKY_EVENT_URL],
  ['DELETE', SKY_EVENT_URL],
])('returns 403 for an admin %s by a member', async (method, url) => {
  const response = await sendRequest(method, url, { member: await insertMember(database) });

  expect(response.statusCode).toBe(403);
});

it('refuses a row-level insert by a member who is not an admin', async () => {
  const insertion = runAsMember(await insertMember(database), (transaction) =>
    transaction.insertInto('skyEvents').values(SKY_EVENT_INPUT).execute(),
  );

  await expect(insertion).rejects.toThrow('row-level security');
});
