import { describe, expect, it } from 'vitest';

import { measureError, measureErrorSeconds } from '../../support/measureError';
import { readReferenceTable } from '../../support/readReferenceTable';
import { listYearEntries } from './listEntries';

const ENTRIES = [2027, 2028].flatMap(listYearEntries);
const EVENT_ROWS = readReferenceTable('sky-events.csv');

function selectEntries(idPattern) {
  return ENTRIES.filter((entry) => idPattern.test(entry.id));
}

function selectRows(eventType) {
  return EVENT_ROWS.filter((row) => row.event_type === eventType);
}

function pairByIndex(rows, entries) {
  return rows.map((row, index) => ({ ...row, entry: entries[index] }));
}

const QUARTER_ROWS = readReferenceTable('moon-phases.csv').map((row) => ({
  name: row.phase.replace('_', ' '),
  peak_utc: row.time_utc,
}));
// The entry for an eclipse that Imphal sees has its local circumstances, not its global ones.
const SOLAR_ECLIPSE_ROWS = EVENT_ROWS.filter(
  (row) =>
    row.event_type === 'local_solar_eclipse' ||
    (row.event_type === 'solar_eclipse' && row.visible_from_imphal === 'false'),
);
const CONJUNCTIONS = selectEntries(/^conjunction-(?!moon)/);
const OCCULTATIONS = selectEntries(/^occultation/).filter((entry) => entry.isVisible);
const LUNAR_ECLIPSES = selectEntries(/^lunar-eclipse/);
const SOLAR_ECLIPSES = selectEntries(/^solar-eclipse/);
const SHOWERS = ENTRIES.filter((entry) => entry.type === 'meteor_shower');

describe.each([
  ['quarters', QUARTER_ROWS, selectEntries(/(moon|quarter)-2027/), 120],
  ['conjunctions', selectRows('conjunction'), CONJUNCTIONS, 900],
  ['oppositions', selectRows('opposition'), selectEntries(/^opposition/), 1800],
  ['visible occultations', selectRows('occultation'), OCCULTATIONS, 60],
  ['meteor showers', selectRows('meteor_shower'), SHOWERS, 300],
  ['lunar eclipses', selectRows('lunar_eclipse'), LUNAR_ECLIPSES, 60],
  ['solar eclipses', SOLAR_ECLIPSE_ROWS, SOLAR_ECLIPSES, 60],
])('%s', (_description, rows, entries, toleranceSeconds) => {
  it('are as many as in the table', () => {
    expect(entries).toHaveLength(rows.length);
  });

  it.each(pairByIndex(rows, entries))('include $name at $peak_utc', ({ entry, ...row }) => {
    const expectedTitle = entry.type === 'eclipse' ? row.subtype : row.name.replace('-', ' and ');

    expect(entry.title.toLowerCase()).toContain(expectedTitle.toLowerCase());
    expect(measureErrorSeconds(entry.peakAt, row.peak_utc)).toBeLessThan(toleranceSeconds);
  });
});

describe('event details', () => {
  const lunarEclipses = pairByIndex(selectRows('lunar_eclipse'), LUNAR_ECLIPSES);
  const solarEclipses = pairByIndex(SOLAR_ECLIPSE_ROWS, SOLAR_ECLIPSES);

  it.each([
    ...pairByIndex(selectRows('occultation'), OCCULTATIONS),
    ...solarEclipses.filter((row) => row.start_utc),
    ...lunarEclipses.map((row) => ({
      ...row,
      toleranceSeconds: row.eclipse_magnitude < 0.01 ? 600 : 180,
    })),
  ])(
    'match the contacts of the $event_type at $peak_utc',
    ({ entry, toleranceSeconds = 60, ...row }) => {
      expect(measureErrorSeconds(entry.startsAt, row.start_utc)).toBeLessThan(toleranceSeconds);
      expect(measureErrorSeconds(entry.endsAt, row.end_utc)).toBeLessThan(toleranceSeconds);
    },
  );

  it.each([...lunarEclipses, ...solarEclipses])(
    'say if Imphal misses the eclipse at $peak_utc',
    (row) => {
      const isMissed = row.entry.visibilityNote.startsWith('Not visible from here');

      expect(isMissed).toBe(row.visible_from_imphal === 'false');
    },
  );

  it.each(pairByIndex(selectRows('conjunction'), CONJUNCTIONS))(
    'give the separation of $name at $peak_utc to one decimal',
    (row) => {
      const [, separationDegrees] = row.entry.title.match(/([\d.]+)° apart/);

      expect(measureError(separationDegrees, row.separation_degrees)).toBeLessThan(0.06);
    },
  );

  it('flag the solar eclipses, and nothing else, for the eye-safety warning', () => {
    expect(ENTRIES.filter((entry) => entry.needsEyeSafetyWarning)).toEqual(SOLAR_ECLIPSES);
  });

  it('have unique identifiers over 24 months', () => {
    expect(new Set(ENTRIES.map((entry) => entry.id)).size).toBe(ENTRIES.length);
  });

  it('are in time order', () => {
    expect(ENTRIES).toEqual(ENTRIES.toSorted((first, second) => first.peakAt - second.peakAt));
  });
});
