import { describe, expect, it } from 'vitest';

import { getOrbitFreshness } from '../../../src/astronomy/iss/orbitAge';
import { computeIssGroundTrack, computeIssPosition } from '../../../src/astronomy/iss/position';
import { measureError } from '../../support/measureError';
import { readReferenceTable } from '../../support/readReferenceTable';
import { addDaysToEpoch, REFERENCE_ELEMENTS } from './referenceOrbit';

describe('getOrbitFreshness', () => {
  it.each([
    [-14.01, 'expired'],
    [-0.5, 'fresh'],
    [3, 'fresh'],
    [3.01, 'stale'],
    [14, 'stale'],
    [14.01, 'expired'],
  ])('rates an age of %d days as %s', (ageDays, expected) => {
    expect(getOrbitFreshness(REFERENCE_ELEMENTS, addDaysToEpoch(ageDays))).toBe(expected);
  });
});

describe('computeIssPosition', () => {
  it.each(readReferenceTable('iss-positions.csv'))('matches the table at $time_utc', (row) => {
    const position = computeIssPosition(REFERENCE_ELEMENTS, new Date(row.time_utc));

    expect(measureError(position.latitudeDegrees, row.latitude_degrees)).toBeLessThan(0.01);
    expect(measureError(position.longitudeDegrees, row.longitude_degrees)).toBeLessThan(0.01);
    expect(measureError(position.altitudeKm, row.altitude_km)).toBeLessThan(0.1);
    expect(measureError(position.speedKmPerSecond, row.speed_km_per_second)).toBeLessThan(0.001);
  });

  it('returns null for an element set 30 days old', () => {
    expect(computeIssPosition(REFERENCE_ELEMENTS, addDaysToEpoch(30))).toBeNull();
  });
});

describe('computeIssGroundTrack', () => {
  const segments = computeIssGroundTrack(
    REFERENCE_ELEMENTS,
    addDaysToEpoch(0),
    addDaysToEpoch(0.1),
  );

  it('continues at the same latitude across the antimeridian', () => {
    const [first, second] = segments;

    expect(first.at(-1).longitudeDegrees).toBe(180);
    expect(second[0]).toEqual({ ...first.at(-1), longitudeDegrees: -180 });
  });

  it('runs east within each segment', () => {
    const longitudes = segments.map((segment) => segment.map((point) => point.longitudeDegrees));

    expect(longitudes).toHaveLength(2);
    expect(longitudes).toEqual(longitudes.map((values) => values.toSorted((a, b) => a - b)));
  });

  it('is empty for an element set 30 days old', () => {
    expect(
      computeIssGroundTrack(REFERENCE_ELEMENTS, addDaysToEpoch(30), addDaysToEpoch(30.1)),
    ).toEqual([]);
  });
});
