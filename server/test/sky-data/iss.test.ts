import { beforeEach, expect, it } from 'vitest';

import {
  addDaysToEpoch,
  REFERENCE_ELEMENTS,
} from '../../../core/test/astronomy/iss/referenceOrbit';
import { REFERENCE_TLE } from '../../../core/test/astronomy/iss/referenceTle';
import { readReferenceTable } from '../../../core/test/support/readReferenceTable';
import { insertAdmin, insertMember } from '../support/insertMember';
import { runCommand } from '../support/runCommand';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, clock, sendRequest, runAsMember } = backend;

beforeEach(() => clock.setNow(addDaysToEpoch(1)));

function createOmm(epoch) {
  return JSON.stringify({
    NORAD_CAT_ID: 25544,
    EPOCH: epoch.toISOString(),
    MEAN_MOTION: 15.5,
    ECCENTRICITY: 0.0007,
    INCLINATION: 51.6,
    RA_OF_ASC_NODE: 300,
    ARG_OF_PERICENTER: 2,
    MEAN_ANOMALY: 358,
    BSTAR: 0.0002,
  });
}

async function postOrbit(text, insertCaller = insertAdmin) {
  const member = await insertCaller(database);
  return sendRequest('POST', '/admin/iss/orbit', { member, body: { text } });
}

async function getIssStatus() {
  return (await sendRequest('GET', '/iss')).json();
}

it('returns the position of the reference table, with the element set', async () => {
  const [row] = readReferenceTable('iss-positions.csv');
  await postOrbit(REFERENCE_TLE);
  clock.setNow(row.time_utc);

  const { position, elements } = await getIssStatus();

  expect(position.latitudeDegrees).toBeCloseTo(Number(row.latitude_degrees), 2);
  expect(position.longitudeDegrees).toBeCloseTo(Number(row.longitude_degrees), 2);
  expect(elements).toEqual(REFERENCE_ELEMENTS);
});

it('returns 503 when no orbit is stored', async () => {
  expect((await sendRequest('GET', '/iss')).statusCode).toBe(503);
});

it.each([
  [14, 200],
  [14.01, 503],
  [30, 503],
])('answers %d days after the epoch with %d', async (ageDays, expectedStatus) => {
  await postOrbit(REFERENCE_TLE);

  clock.setNow(addDaysToEpoch(ageDays));

  expect((await sendRequest('GET', '/iss')).statusCode).toBe(expectedStatus);
});

it('replaces the orbit with a newer one', async () => {
  await postOrbit(createOmm(addDaysToEpoch(-1)));

  await postOrbit(REFERENCE_TLE);

  expect((await getIssStatus()).elements).toEqual(REFERENCE_ELEMENTS);
});

it('keeps the newer orbit when an older one is imported, and reports both epochs', async () => {
  await postOrbit(REFERENCE_TLE);

  const response = await postOrbit(createOmm(addDaysToEpoch(-1)));

  expect(response.json()).toEqual({
    importedEpochAt: addDaysToEpoch(-1).toISOString(),
    activeEpochAt: REFERENCE_ELEMENTS.epochAt,
  });
  expect((await getIssStatus()).elements).toEqual(REFERENCE_ELEMENTS);
});

it.each([
  ['more than 1 day ahead', createOmm(addDaysToEpoch(3))],
  ['more than 14 days ago', createOmm(addDaysToEpoch(-30))],
  ['Line 2: The checksum', REFERENCE_TLE.replace('9990', '9991')],
])('refuses an orbit with "%s", and changes nothing', async (expectedMessage, text) => {
  await postOrbit(REFERENCE_TLE);

  const response = await postOrbit(text);

  expect(response.json().fieldErrors.text).toContain(expectedMessage);
  expect((await getIssStatus()).elements).toEqual(REFERENCE_ELEMENTS);
});

it('returns 403 when a member imports an orbit', async () => {
  expect((await postOrbit(REFERENCE_TLE, insertMember)).statusCode).toBe(403);
});

it("refuses a member's insert under row-level security", async () => {
  const insertion = runAsMember(await insertMember(database), (transaction) =>
    transaction.insertInto('issOrbit').values(REFERENCE_ELEMENTS).execute(),
  );

  await expect(insertion).rejects.toThrow('row-level security');
});

it("ignores a member's update under row-level security", async () => {
  await postOrbit(REFERENCE_TLE);

  await runAsMember(await insertMember(database), (transaction) =>
    transaction.updateTable('issOrbit').set({ eccentricity: 0 }).execute(),
  );

  expect((await getIssStatus()).elements).toEqual(REFERENCE_ELEMENTS);
});

it('imports standard input with the import-orbit command', async () => {
  const epoch = new Date();
  clock.setNow(epoch);

  await runCommand(backend, ['import-orbit', '-'], { input: createOmm(epoch) });

  expect((await getIssStatus()).elements.epochAt).toBe(epoch.toISOString());
});

it('exits import-orbit with 1 and the cause when the text holds no orbit', async () => {
  const result = await runCommand(backend, ['import-orbit', '-'], { input: 'Not found' });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^No orbit was/) });
});
