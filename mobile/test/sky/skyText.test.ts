import { computeNight } from '@atiya/core/astronomy/night';
import { IMPHAL } from '@atiya/core/geography/coordinates';

import { formatMagnitude, summarizeNight } from '@/features/sky/skyText';

it.each([
  ['2027-01-30', /^Dark from 17:\d\d, no Moon until 00:5[1-5]$/],
  ['2027-01-22', /^Dark from 17:\d\d, Moon up all night$/],
])('summarises the night of %s as %s', (date, expectedText) => {
  expect(summarizeNight(computeNight(IMPHAL, date), 'society')).toMatch(expectedText);
});

it.each([
  [-2.46, '−2.5'],
  [-0.04, '0.0'],
])('formats magnitude %d as %s', (magnitude, expectedText) => {
  expect(formatMagnitude(magnitude)).toBe(expectedText);
});
