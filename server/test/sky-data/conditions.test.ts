import { beforeEach, describe, expect, it } from 'vitest';

import { insertAdmin, insertMember } from '../support/insertMember';
import { setUpTestBackend } from '../support/setUpTestBackend';

const { database, clock, sendRequest, runAsMember, skyDataSource } = await setUpTestBackend();

const NOW = '2027-01-14T12:00:00.000Z';
const IMPHAL = { lat: 24.817, lng: 93.937 };
const LOKTAK = { lat: 24.55, lng: 93.8 };
const HOUR = { hourAt: '2027-01-14T12:30:00.000Z', cloudPct: 12, seeing: 4 };

let admin;
beforeEach(async () => {
  clock.setNow(NOW);
  admin = await insertAdmin(database);
});

function putForecast(sites, hours, member = admin) {
  return sendRequest('PUT', '/admin/conditions', { member, body: { sites, hours } });
}

async function getConditions({ lat, lng }) {
  return (await sendRequest('GET', `/conditions?lat=${lat}&lng=${lng}`)).json();
}

describe('GET /conditions', () => {
  it('answers from the nearest forecast site', async () => {
    await putForecast([IMPHAL], [HOUR]);
    await putForecast([LOKTAK], [{ ...HOUR, cloudPct: 80 }]);

    expect(await getConditions({ lat: 24.6, lng: 93.8 })).toMatchObject([{ cloudPct: 80 }]);
  });

  it.each([
    { distanceKm: 48.9, lat: 25.26, expectedCount: 1 },
    { distanceKm: 51.1, lat: 25.28, expectedCount: 0 },
  ])('returns $expectedCount rows at $distanceKm km', async ({ lat, expectedCount }) => {
    await putForecast([IMPHAL], [HOUR]);

    expect(await getConditions({ lat, lng: 93.94 })).toHaveLength(expectedCount);
  });

  it('ignores a nearer site whose hours have all ended', async () => {
    await putForecast([IMPHAL], [HOUR]);
    await putForecast([LOKTAK], [{ ...HOUR, hourAt: '2027-01-14T16:30:00Z', cloudPct: 80 }]);

    clock.setNow('2027-01-14T13:30:00Z');

    expect(await getConditions(IMPHAL)).toMatchObject([{ cloudPct: 80 }]);
  });

  it('forbids HTTP caches to store the URL', async () => {
    const response = await sendRequest('GET', '/conditions?lat=24.82&lng=93.94');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it.each(['lat=&lng=93.94', 'lat=91&lng=93.94', 'lat=north&lng=93.94', 'lng=93.94'])(
    'returns 400 naming lat for %s',
    async (query) => {
      const response = await sendRequest('GET', `/conditions?${query}`);

      expect(response.statusCode).toBe(400);
      expect(Object.keys(response.json().fieldErrors)).toEqual(['lat']);
    },
  );

  it('prefers a stored forecast to the development sample', async () => {
    skyDataSource.hasSampleData = true;

    await putForecast([IMPHAL], [HOUR]);

    expect(await getConditions(IMPHAL)).toMatchObject([HOUR]);
  });
});

describe('PUT /admin/conditions', () => {
  it('saves the hours for each site, with the time of entry', async () => {
    const response = await putForecast([IMPHAL, { lat: 25.55, lng: 94.07 }], [HOUR]);

    expect(response.json()).toMatchObject({ siteCount: 2, rowCount: 2 });
    expect(await getConditions({ lat: 25.55, lng: 94.07 })).toEqual([{ ...HOUR, fetchedAt: NOW }]);
  });

  it('replaces only the stored hours that a new hour overlaps', async () => {
    const storedHours = ['12:30', '13:30', '14:30'].map((time) => ({
      ...HOUR,
      hourAt: `2027-01-14T${time}:00Z`,
    }));
    await putForecast([IMPHAL], storedHours);

    await putForecast([IMPHAL], [{ ...HOUR, hourAt: '2027-01-14T13:00:00Z', cloudPct: 90 }]);

    expect(await getConditions(IMPHAL)).toMatchObject([
      { hourAt: '2027-01-14T13:00:00.000Z', cloudPct: 90 },
      { hourAt: '2027-01-14T14:30:00.000Z', cloudPct: 12 },
    ]);
  });

  it('accepts concurrent saves of the same hour', async () => {
    const responses = await Promise.all([1, 2, 3, 4].map(() => putForecast([IMPHAL], [HOUR])));

    expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200, 200]);
    expect(await getConditions(IMPHAL)).toHaveLength(1);
  });

  it('deletes hours that are more than a day old', async () => {
    await putForecast([LOKTAK], [HOUR]);
    clock.setNow('2027-01-16T12:00:00Z');

    await putForecast([IMPHAL], [{ ...HOUR, hourAt: '2027-01-16T12:30:00Z' }]);

    const rows = await database.selectFrom('conditions').select('locationKey').execute();
    expect(rows).toEqual([{ locationKey: '24.82,93.94' }]);
  });

  it.each([
    ['cloudPct', null],
    ['cloudPct', 101],
    ['seeing', 0],
  ])('returns 400 for %s = %s', async (field, value) => {
    const response = await putForecast([IMPHAL], [{ ...HOUR, [field]: value }]);

    expect(Object.keys(response.json().fieldErrors)).toEqual([`hours.0.${field}`]);
  });

  it('returns 403 to a member', async () => {
    const response = await putForecast([IMPHAL], [HOUR], await insertMember(database));

    expect(response.statusCode).toBe(403);
  });
});

describe('row-level security', () => {
  it('refuses an insert by a member', async () => {
    const row = { ...IMPHAL, ...HOUR, locationKey: '24.82,93.94', fetchedAt: NOW };

    const insertion = runAsMember(await insertMember(database), (transaction) =>
      transaction.insertInto('conditions').values(row).execute(),
    );

    await expect(insertion).rejects.toThrow('row-level security');
  });

  it('lets a member delete no row', async () => {
    await putForecast([IMPHAL], [HOUR]);

    await runAsMember(await insertMember(database), (transaction) =>
      transaction.deleteFrom('conditions').execute(),
    );

    expect(await getConditions(IMPHAL)).toHaveLength(1);
  });
});
