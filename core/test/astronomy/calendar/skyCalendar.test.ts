import { afterEach, describe, expect, it, vi } from 'vitest';

import { IMPHAL } from '../../../src/geography/coordinates';
import { listMonthEntries } from './listEntries';

const SYDNEY = { latitudeDegrees: -33.87, longitudeDegrees: 151.21 };
const LUXOR = { latitudeDegrees: 25.69, longitudeDegrees: 32.64 };
const NORTH_POLE = { latitudeDegrees: 90, longitudeDegrees: 0 };

function findEntry(id, observer = IMPHAL) {
  const month = id.slice(-10, -3);
  return listMonthEntries(month, observer).find((entry) => entry.id === id);
}

describe('month boundaries', () => {
  afterEach(() => vi.unstubAllEnvs());

  function listMonthsWithEntry(id, months, zone) {
    return months.filter((month) =>
      listMonthEntries(month, IMPHAL, zone).some((entry) => entry.id === id),
    );
  }

  it.each([
    ['society', '2027-08'],
    ['device', '2027-07'],
  ])('put a peak at 19:37 UTC on 31 July in one month of the %s zone', (zone, expectedMonth) => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    const months = listMonthsWithEntry(
      'southern-delta-aquariids-2027-07-31',
      ['2027-07', '2027-08'],
      zone,
    );

    expect(months).toEqual([expectedMonth]);
  });

  it.each([
    ['Asia/Bangkok', '2028-12'],
    ['Asia/Singapore', '2029-01'],
  ])(
    'put an eclipse that spans the new year in %s in the month of its peak',
    (timeZone, expectedMonth) => {
      vi.stubEnv('TZ', timeZone);

      const months = listMonthsWithEntry(
        'lunar-eclipse-2028-12-31',
        ['2028-12', '2029-01'],
        'device',
      );

      expect(months).toEqual([expectedMonth]);
    },
  );

  it.each(['2027-13', '2027-1', '2027-01-01', '2200-01'])('refuse the month %s', (month) => {
    expect(() => listMonthEntries(month)).toThrow(`received ${month}`);
  });
});

describe('visibility from Imphal', () => {
  it.each([
    ['conjunction-venus-jupiter-2027-08-26', false, 'Too near the Sun to see: only 4° away.'],
    ['conjunction-venus-neptune-2028-02-11', true, 'Neptune needs a telescope.'],
    ['conjunction-venus-neptune-2027-04-24', false, 'Too near the Sun'],
    ['conjunction-moon-jupiter-2027-01-23', true, '° apart'],
    ['opposition-uranus-2027-11-30', true, 'Uranus needs binoculars.'],
    ['lunar-eclipse-2027-02-20', true, 'until moonset'],
    ['lunar-eclipse-2027-07-18', false, 'too faint to notice'],
    ['lunar-eclipse-2027-08-17', false, 'the Moon is below the horizon'],
    ['lunar-eclipse-2028-12-31', true, 'the Moon is 77° up'],
    ['solar-eclipse-2027-02-06', false, 'the Sun is below the horizon'],
    ['solar-eclipse-2027-08-02', true, 'covers 0.6% of the Sun, 16° up in the west'],
    ['solar-eclipse-2028-07-22', false, 'shadow passes elsewhere'],
    ['occultation-antares-2028-01-22', true, '19° up in the south-east'],
    ['occultation-antares-2028-04-12', false, 'in daylight'],
    ['geminids-2027-12-14', true, /The Moon, about 9\d% lit, is up the whole time/],
    ['new-moon-2027-01-07', false, 'free of moonlight'],
  ])('rates %s as %s', (id, expectedVisibility, expectedNote) => {
    const entry = findEntry(id);

    expect(entry.isVisible).toBe(expectedVisibility);
    expect(entry.visibilityNote).toMatch(expectedNote);
  });

  it('lists a visible occultation of a planet instead of the close pass', () => {
    const entries = listMonthEntries('2023-03').filter(({ id }) => id.endsWith('venus-2023-03-24'));

    expect(entries.map((entry) => entry.type)).toEqual(['occultation']);
  });
});

describe('visibility from other sites', () => {
  it('has the eclipse of 2027-08-02 total at Luxor', () => {
    const entry = findEntry('solar-eclipse-2027-08-02', LUXOR);

    expect(entry).toMatchObject({ title: 'Total solar eclipse', isVisible: true });
  });

  it('has no Ursids in Sydney, where the radiant never rises', () => {
    expect(findEntry('ursids-2027-12-23', SYDNEY).isVisible).toBe(false);
  });

  it("omits Imphal's occultation of Alcyone in Sydney, where the Moon has set", () => {
    expect(findEntry('occultation-alcyone-2028-03-30', SYDNEY)).toBeUndefined();
  });

  it('has nothing visible in the polar day', () => {
    const visibilities = listMonthEntries('2027-06', NORTH_POLE).map((entry) => entry.isVisible);

    expect(new Set(visibilities)).toEqual(new Set([false]));
  });
});
