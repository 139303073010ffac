import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { loadStarterSpots } from '../../src/modules/spots/loadStarterSpots';
import { insertMember } from '../support/insertMember';
import { insertRow } from '../support/insertRow';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, sendRequest, sendAdminRequest, runAsMember } = await setUpTestBackend();

const SPOT_INPUT = { name: 'Test Ridge', lat: 25.1234, lng: 94.4588, bortle: 3, notes: 'On foot' };

function putSpot(spotId, overrides?) {
  return sendAdminRequest('PUT', `/admin/spots/${spotId}`, { ...SPOT_INPUT, ...overrides });
}

async function listSpots() {
  return (await sendRequest('GET', '/spots')).json();
}

describe('routes', () => {
  it('lists spots to a guest, darkest first', async () => {
    const [townId, ridgeId] = [randomUUID(), randomUUID()];
    await putSpot(townId, { name: 'A Town', bortle: 6 });
    await putSpot(ridgeId);

    expect(await listSpots()).toEqual([
      { ...SPOT_INPUT, id: ridgeId },
      { ...SPOT_INPUT, id: townId, name: 'A Town', bortle: 6 },
    ]);
  });

  it('creates one spot when a request is repeated', async () => {
    const spotId = randomUUID();
    await putSpot(spotId);

    const response = await putSpot(spotId);

    expect(response.statusCode).toBe(204);
    expect(await listSpots()).toHaveLength(1);
  });

  it('refuses the name of another spot, in any letter case', async () => {
    await putSpot(randomUUID());

    const response = await putSpot(randomUUID(), { name: ' test RIDGE ' });

    expect(response.json().fieldErrors).toEqual({ name: 'Another spot already has this name' });
  });

  it.each([
    ['name', ' ', 'Enter the name of the spot'],
    ['lat', 93.9, 'Enter a latitude from −90 to 90'],
    ['lng', null, 'Enter a longitude from −180 to 180'],
    ['bortle', 10, 'Choose a Bortle class from 1 to 9'],
    ['bortle', 3.5, 'Choose a Bortle class from 1 to 9'],
    ['notes', 'a\0b', 'Remove the unreadable character'],
  ])('returns 400 when %s is %j', async (field, value, expectedMessage) => {
    const response = await putSpot(randomUUID(), { [field]: value });

    expect(response.statusCode).toBe(400);
    expect(response.json().fieldErrors).toEqual({ [field]: expectedMessage });
  });

  it.each(['PUT', 'DELETE'])(
    'returns 403 for %s by a member who is not an admin',
    async (method) => {
      const options = { member: await insertMember(database), body: SPOT_INPUT };

      const response = await sendRequest(method, `/admin/spots/${randomUUID()}`, options);

      expect(response.statusCode).toBe(403);
    },
  );
});

it('lets no row-level write through for a member who is not an admin', async () => {
  const spot = await insertRow(database, 'spots', SPOT_INPUT);

  await runAsMember(await insertMember(database), async (transaction) => {
    await transaction.updateTable('spots').set({ bortle: 9 }).execute();
    await transaction.deleteFrom('spots').execute();
  });

  expect(await listSpots()).toEqual([spot]);
});

describe('loadStarterSpots', () => {
  it('adds the eight spots with their estimated Bortle classes', async () => {
    const addedCount = await loadStarterSpots(database);

    expect(addedCount).toBe(8);
    expect((await listSpots()).map(({ name, bortle }) => `${name} ${bortle}`)).toEqual([
      'Dzukou Valley 3',
      'Kamjong 3',
      'Shirui Kashong 3',
      'Tengnoupal 3',
      'Loktak Lake 4',
      'Tamenglong 4',
      'Ukhrul 4',
      'Nongmaiching 5',
    ]);
  });

  it("keeps an admin's edit and deletion on a second run", async () => {
    await loadStarterSpots(database);
    const [editedSpot, deletedSpot] = await listSpots();
    await putSpot(editedSpot.id);
    await sendAdminRequest('DELETE', `/admin/spots/${deletedSpot.id}`);

    const addedCount = await loadStarterSpots(database);

    const spots = await listSpots();
    expect([addedCount, spots.length]).toEqual([0, 7]);
    expect(spots).toContainEqual({ ...SPOT_INPUT, id: editedSpot.id });
  });

  it('keeps a spot that an admin created under the name of a starter spot', async () => {
    const spot = await insertRow(database, 'spots', { ...SPOT_INPUT, name: 'Ukhrul' });

    const addedCount = await loadStarterSpots(database);

    expect(addedCount).toBe(7);
    expect(await listSpots()).toContainEqual(spot);
  });
});
