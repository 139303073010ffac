import { expect, it } from 'vitest';

import { computeDistanceKm, IMPHAL, roundCoordinates } from '../../src/geography/coordinates';

it('rounds coordinates to 2 decimals', () => {
  expect(roundCoordinates(IMPHAL)).toEqual({ latitudeDegrees: 24.82, longitudeDegrees: 93.94 });
});

it('computes 55 km from Imphal to Ukhrul', () => {
  const ukhrul = { latitudeDegrees: 25.1167, longitudeDegrees: 94.3667 };

  expect(computeDistanceKm(IMPHAL, ukhrul)).toBeCloseTo(55, 0);
});
