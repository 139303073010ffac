import { SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { computeNight, computeTonight } from '../../src/astronomy/night';
import { findNextHorizonEvent } from '../../src/astronomy/objectSchedule';
import { toEngineObserver } from '../../src/astronomy/observer';
import { findNextRise, findNextSet } from '../../src/astronomy/riseSet';
import { MOON_OBJECT, PLANET_OBJECTS } from '../../src/catalog/solarSystem';
import { addCalendarDays } from '../../src/time/timeZone';
import { readReferenceTable } from '../support/readReferenceTable';
import { expectTimeNear, parseRowObserver } from '../support/skyFixtures';
import { KIRUNA } from '../support/testSites';

function searchFromTime(row, startsAt) {
  const observer = parseRowObserver(row);
  return {
    rise: findNextRise(row.body, observer, startsAt),
    set: findNextSet(row.body, observer, startsAt),
  };
}

function searchNights(row, startsAt) {
  const observer = parseRowObserver(row);
  const night = computeNight(observer, row.local_date);
  if (row.body === 'Sun') {
    return {
      rise: computeNight(observer, addCalendarDays(row.local_date, -1)).sunriseAt,
      set: night.sunsetAt,
    };
  }
  const first = findNextHorizonEvent(night, MOON_OBJECT, startsAt);
  const second = first && findNextHorizonEvent(night, MOON_OBJECT, first.time);
  return Object.fromEntries([first, second].filter(Boolean).map(({ kind, time }) => [kind, time]));
}

describe('rise and set', () => {
  it.each([
    ['findNextRise and findNextSet', searchFromTime],
    ['the events of computeNight', searchNights],
  ])('%s match every reference row within 10 s', (_name, searchEvents) => {
    for (const row of readReferenceTable('rise-set.csv')) {
      vi.stubEnv('TZ', row.time_zone);
      const endsAt = new Date(`${addCalendarDays(row.local_date, 1)}T00:00`);

      const events = searchEvents(row, new Date(`${row.local_date}T00:00`));

      for (const kind of ['rise', 'set']) {
        const expected = row[`${kind}_utc`];
        if (expected) expectTimeNear(events[kind], expected, 10);
        else expect(Number(events[kind] ?? Infinity)).toBeGreaterThan(Number(endsAt));
      }
    }
  });

  it('returns null when the Sun does not rise in the search range', () => {
    expect(findNextRise('Sun', KIRUNA, new Date('2027-12-18T00:00Z'))).toBeNull();
  });

  it("agrees with astronomy-engine's search for any body, site and time", () => {
    const observers = fc.record({
      latitudeDegrees: fc.integer({ min: -60, max: 60 }),
      longitudeDegrees: fc.integer({ min: -180, max: 180 }),
    });
    const times = fc.date({ min: new Date('2027'), max: new Date('2036'), noInvalidDate: true });
    const objects = fc.constantFrom(MOON_OBJECT, ...PLANET_OBJECTS);

    fc.assert(
      fc.property(observers, times, objects, (observer, time, object) => {
        const event = findNextHorizonEvent(computeTonight(observer, time), object, time);

        const findNextEvent = event.kind === 'rise' ? findNextRise : findNextSet;
        const direction = event.kind === 'rise' ? 1 : -1;
        const expected = SearchRiseSet(object.body, toEngineObserver(observer), direction, time, 2);

        expectTimeNear(event.time, expected.date, 10);
        expectTimeNear(findNextEvent(object.body, observer, time), expected.date, 10);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
