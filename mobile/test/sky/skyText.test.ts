import { computeNight } from '@atiya/core/astronomy/night';
import { IMPHAL } from '@atiya/core/geography/coordinates';

import { formatMagnitude, formatPosition, summarizeNight } from '@/features/sky/skyText';

it.each([
  ['2027-01-30', /^Dark from 17:\d\d, no Moon until 00:5[1-5]$/],
  ['2027-01-22', /^Dark from 17:\d\d, Moon up throughout$/],
  ['2027-01-20', /^Dark from 17:\d\d, Moon up until 04:\d\d$/],
])('summarises the night of %s as %s', (date, expectedText) => {
  expect(summarizeNight(computeNight(IMPHAL, date), 'society')).toMatch(expectedText);
});

it.each([
  [-2.46, '−2.5'],
  [-0.04, '0.0'],
])('formats magnitude %d as %s', (magnitude, expectedText) => {
  expect(formatMagnitude(magnitude)).toBe(expectedText);
});

it('gives a rising Moon no negative altitude', () => {
  expect(formatPosition({ altitudeDegrees: -0.8, azimuthDegrees: 90 })).toMatch(/^0°\sE$/);
});
