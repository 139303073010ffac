import { describe, expect, it } from 'vitest';

import { normalizeSignedDegrees } from '../../src/astronomy/angles';
import { computeMoonOrientation } from '../../src/astronomy/moonOrientation';
import { computeMoonPhase } from '../../src/astronomy/moonPhase';
import { listNextMoonQuarters } from '../../src/astronomy/moonQuarters';
import { computeTonight } from '../../src/astronomy/night';
import { IMPHAL } from '../../src/geography/coordinates';
import { readReferenceTable } from '../support/readReferenceTable';
import { expectTimeNear, parseIst } from '../support/skyFixtures';

/** Julian date 2451550.1. */
const REFERENCE_NEW_MOON_MS = Date.parse('2000-01-06T14:24Z');

describe('computeMoonPhase', () => {
  it.each([
    [0.99, 'New Moon'],
    [1.01, 'Waxing crescent'],
    [6.37, 'Waxing crescent'],
    [6.39, 'First quarter'],
    [8.39, 'Waxing gibbous'],
    [15.76, 'Full Moon'],
    [15.77, 'Waning gibbous'],
    [22, 'Last quarter'],
    [28.52, 'Waning crescent'],
    [28.54, 'New Moon'],
  ])('names age %d days "%s"', (ageDays, expectedName) => {
    const phase = computeMoonPhase(new Date(REFERENCE_NEW_MOON_MS + ageDays * 86_400_000));

    expect(phase.ageDays).toBeCloseTo(ageDays, 6);
    expect(phase.phaseName).toBe(expectedName);
  });

  it('returns a positive age before the reference epoch', () => {
    expect(computeMoonPhase(new Date('2000-01-05T14:24Z')).ageDays).toBeCloseTo(28.530589, 5);
  });

  it('is within 9 percentage points of every reference illumination', () => {
    for (const row of readReferenceTable('positions.csv').filter(({ body }) => body === 'Moon')) {
      const { illuminationFraction } = computeMoonPhase(new Date(row.time_utc));

      expect(Math.abs(illuminationFraction * 100 - row.illumination_percent)).toBeLessThan(9);
    }
  });

  it('throws a RangeError for an invalid time', () => {
    expect(() => computeMoonPhase(new Date(NaN))).toThrow(RangeError);
  });
});

describe('listNextMoonQuarters', () => {
  it('matches every reference quarter within 120 s', () => {
    for (const row of readReferenceTable('moon-phases.csv')) {
      const quarters = listNextMoonQuarters(new Date(Date.parse(row.time_utc) - 5 * 86_400_000));

      expect(quarters).toHaveLength(4);
      expect(quarters[0].phaseName.toLowerCase()).toBe(row.phase.replace('_', ' '));
      expectTimeNear(quarters[0].time, row.time_utc, 120);
    }
  });
});

describe('computeMoonOrientation', () => {
  function computeOrientationAt(dateTime) {
    const time = parseIst(dateTime);
    return computeMoonOrientation(computeTonight(IMPHAL, time), time);
  }

  it('lights a March evening crescent from below', () => {
    const { brightLimbAngleDegrees } = computeOrientationAt('2027-03-11T18:15');

    expect(Math.abs(brightLimbAngleDegrees - 180)).toBeLessThan(20);
  });

  it('lights a September evening crescent from the right', () => {
    const { brightLimbAngleDegrees } = computeOrientationAt('2027-09-05T18:15');

    expect(Math.abs(brightLimbAngleDegrees - 90)).toBeLessThan(45);
  });

  it.each([
    ['left', 'east', '2027-01-22T18:00', -1],
    ['right', 'west', '2027-01-23T05:00', 1],
  ])(
    'tilts north to the %s when the Moon is in the %s',
    (_side, _direction, dateTime, expectedSign) => {
      const { parallacticAngleDegrees } = computeOrientationAt(dateTime);

      expect(normalizeSignedDegrees(parallacticAngleDegrees) * expectedSign).toBeGreaterThan(55);
    },
  );
});
