import { expect } from 'vitest';

import { RADIANS_PER_DEGREE } from '../../src/geography/coordinates';
import { measureErrorSeconds } from './measureError';

export function parseRowObserver(row) {
  return {
    latitudeDegrees: Number(row.latitude_degrees),
    longitudeDegrees: Number(row.longitude_degrees),
  };
}

/** Parses `YYYY-MM-DDTHH:mm` as Indian Standard Time. */
export function parseIst(dateTime) {
  return new Date(`${dateTime}+05:30`);
}

export function expectTimeNear(actual, expected, toleranceSeconds = 120) {
  const errorSeconds = measureErrorSeconds(actual, expected);
  expect(errorSeconds, `${actual?.toISOString()} against ${expected}`).toBeLessThan(
    toleranceSeconds,
  );
}

/** The larger of the altitude error and the azimuth error × cos(altitude), against a table row. */
export function computePositionErrorDegrees({ altitudeDegrees, azimuthDegrees }, row) {
  const azimuthError = Math.abs(((azimuthDegrees - row.azimuth_degrees + 540) % 360) - 180);
  return Math.max(
    Math.abs(altitudeDegrees - row.altitude_degrees),
    azimuthError * Math.cos(altitudeDegrees * RADIANS_PER_DEGREE),
  );
}
