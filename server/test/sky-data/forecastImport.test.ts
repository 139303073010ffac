import { beforeEach, describe, expect, it } from 'vitest';

import { parseForecastCsv } from '../../src/modules/conditions/parseForecastCsv';
import { parseForecastTime } from '../../src/modules/conditions/parseForecastTime';
import { insertAdmin } from '../support/insertMember';
import { runCommand } from '../support/runCommand';
import { setUpTestBackend } from '../support/setUpTestBackend';

const NOW = new Date('2027-01-14T12:00:00Z');
const HEADER = 'site,time,cloud,seeing';
const VALID_ROW = 'Imphal,2027-01-14 18:00,40,4';

describe('parseForecastTime', () => {
  it.each([
    '2027-01-14 18:00',
    '2027-01-14T18:00:00',
    '2027-01-14 18:00 IST',
    '2027-01-14T18:00+05:30',
    '2027-01-14 18:00:00 GMT+0530',
    '2027-01-14T12:30:00.000Z',
    '2027-01-14 12:30 UTC',
    '2027-01-14 04:30-08',
    '2027-01-14 17:59:59',
    '2027/1/14 18:00',
    '14/01/2027 18:00',
    '14-01-27 18.00',
    '14.01.2027 18:00',
    '1/14/27 6:00 PM',
    '14-Jan-27 6 pm',
    'Thursday, January 14, 2027, 6:00:00\u202FPM',
  ])('reads %s as 18:00 IST on 14 January', (text) => {
    expect(parseForecastTime(text, NOW)).toBe('2027-01-14T12:30:00.000Z');
  });

  it('reads 12:00 AM as the start of the day', () => {
    expect(parseForecastTime('15 Jan 2027 12:00 AM', NOW)).toBe('2027-01-14T18:30:00.000Z');
  });

  it('refuses a date with two readings, naming both', () => {
    expect(() => parseForecastTime('02/03/2027 18:00', NOW)).toThrow('2027-03-02 or 2027-02-03');
  });

  it.each([
    '18:00',
    '2027-01-14',
    '2027-02-30 18:00',
    '2027-01-14 25:00',
    '2027-01-14 18:00 AM',
    '2027-01-14 18:00 PST',
    '46401.75',
  ])('refuses %s', (text) => {
    expect(() => parseForecastTime(text, NOW)).toThrow('is not a date and time');
  });
});

describe('parseForecastCsv', () => {
  const sites = [{ name: 'Imphal', lat: 24.82, lng: 93.94 }];

  it.each([
    ['a name in another case', `${HEADER}\n IMPHAL ,2027-01-14 18:00,40,4`],
    ['coordinates', 'lat,lng,hourAt,cloudPct,seeing\n24.82° N,93.94,2027-01-14 18:00,40,4'],
    ['a percent sign', `${HEADER}\nImphal,2027-01-14 18:00,40%,4`],
    ['an exponent', `${HEADER}\nImphal,2027-01-14 18:00,4.0E+01,4`],
    ['decimal commas', 'Lat;Lon;Time;Cloud %;Seeing\n24,82;93,94;14.01.2027 18:00;39,6;4,0'],
    ['date and zone columns', `date,zone,${HEADER}\n2027-01-14,UTC,Imphal,12:30,40,4`],
  ])('reads a file with %s', (_description, text) => {
    expect(parseForecastCsv(text, sites, NOW)).toMatchObject([
      { lat: 24.82, lng: 93.94, hourAt: '2027-01-14T12:30:00.000Z', cloudPct: 40, seeing: 4 },
    ]);
  });

  it.each([
    ['Imphal,2027-01-14 18:00,,4', 'Row 2: The cloud is missing.'],
    ['Imphal,2027-01-14 18:00,%,4', 'Row 2: The cloud "%" is not a percentage'],
    ['Imphal,2027-01-14 18:00,140,4', 'Row 2: The cloud "140" is not a percentage'],
    ['Imphal,2027-01-14 18:00,0.8,4', 'Row 2: The cloud could be 0.8% or 80%'],
    ['Imphal,2027-01-14 18:00,40,2.5', 'Row 2: The seeing "2.5" is not a whole number'],
    ['Imphall,2027-01-14 18:00,40,4', 'Row 2: The site "Imphall" is not Imphal'],
    [',2027-01-14 18:00,40,4', 'Row 2: The site, or its lat and lng, is missing.'],
  ])('refuses the row %s', (row, expectedMessage) => {
    expect(() => parseForecastCsv(`${HEADER}\n${row}`, sites, NOW)).toThrow(expectedMessage);
  });
});

describe('importing', async () => {
  const backend = await setUpTestBackend();
  const { database, clock, sendRequest } = backend;

  beforeEach(() => clock.setNow(NOW));

  async function postRows(rows) {
    const member = await insertAdmin(database);
    const body = { text: [HEADER, ...rows].join('\n') };
    return (await sendRequest('POST', '/admin/conditions/import', { member, body })).json();
  }

  function listStoredRows() {
    return database.selectFrom('conditions').select(['locationKey', 'cloudPct']).execute();
  }

  it('resolves the name of a dark-sky spot', async () => {
    const spot = { name: 'Loktak Lake', lat: 24.551, lng: 93.812, bortle: 4, notes: '' };
    await database.insertInto('spots').values(spot).execute();

    await postRows(['loktak  lake,2027-01-14 18:00,40,4']);

    expect(await listStoredRows()).toEqual([{ locationKey: '24.55,93.81', cloudPct: 40 }]);
  });

  it('stores a repeated row once, and counts the rows skipped as too old', async () => {
    const result = await postRows([VALID_ROW, VALID_ROW, 'Imphal,2027-01-10 18:00,40,4']);

    expect(result).toMatchObject({ rowCount: 1, skippedRowCount: 1 });
  });

  it.each([
    [[VALID_ROW, 'Imphal,2027-01-14 19:00,,4'], 'Row 3: The cloud is missing.'],
    [[VALID_ROW, 'Imphal,2027-01-14 18:30,40,4'], 'Row 3: Row 2 already covers'],
    [[VALID_ROW, 'Imphal,2027-01-14 18:00,45,4'], 'Row 3: Row 2 already covers'],
    [[VALID_ROW, 'Imphal,2028-01-14 19:00,40,4'], /^Row 3: .* more than 16 days ahead/],
    [['Imphal,2027-01-14 06:00,40,4'], /^Row 2: .* has already passed/],
    [[], 'The forecast has no rows.'],
    [Array(5001).fill(VALID_ROW), 'at most 5000 rows'],
  ])('changes nothing for rejected file %#', async (rows, expectedMessage) => {
    await postRows(['Imphal,2027-01-14 18:00,5,4']);

    const { fieldErrors } = await postRows(rows);

    expect(fieldErrors.text).toMatch(expectedMessage);
    expect(await listStoredRows()).toEqual([{ locationKey: '24.82,93.94', cloudPct: 5 }]);
  });

  it('imports standard input with the import-forecast command', async () => {
    const input = `${HEADER}\nImphal,${new Date().toISOString()},40,4`;

    const { stdout } = await runCommand(backend, ['import-forecast', '-'], { input });

    expect(stdout).toContain('(rows: 1, sites: 1)');
    expect(await listStoredRows()).toEqual([{ locationKey: '24.82,93.94', cloudPct: 40 }]);
  });
});
