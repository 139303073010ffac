import { expect, it } from 'vitest';

import {
  countDaysUntilDeadline,
  findCurrentChallenge,
  getDefaultDeadline,
} from '../../src/rules/challenges';

const DECEMBER = { month: '2026-12', deadline: '2027-01-05T18:29:00.000Z' };
const JANUARY = { month: '2027-01', deadline: '2027-01-31T18:29:00.000Z' };

it.each([
  ['2026-12-31T18:29:00Z', DECEMBER],
  ['2026-12-31T18:30:00Z', JANUARY],
  ['2027-01-31T18:30:00Z', undefined],
])("finds the current challenge at %s by the society's month", (now, expectedChallenge) => {
  expect(findCurrentChallenge([JANUARY, DECEMBER], new Date(now))).toBe(expectedChallenge);
});

it('falls back to an earlier challenge that is still open', () => {
  expect(findCurrentChallenge([DECEMBER], new Date('2027-01-03T00:00:00Z'))).toBe(DECEMBER);
});

it.each([
  ['2027-01-14T15:30:00Z', 17],
  ['2027-01-30T18:30:00Z', 0],
])('at %s counts %i days until the deadline', (now, expectedDayCount) => {
  expect(countDaysUntilDeadline(JANUARY, new Date(now))).toBe(expectedDayCount);
});

it('defaults the deadline to 23:59 IST on the last day of a leap February', () => {
  expect(getDefaultDeadline('2028-02')).toBe('2028-02-29T18:29:00.000Z');
});
