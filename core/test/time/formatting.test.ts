import { describe, expect, it, vi } from 'vitest';

import {
  formatCalendarDate,
  formatInstant,
  formatTimeFrom,
  getSocietyZoneSuffix,
} from '../../src/time/formatting';
import { addCalendarDays, fromWallClock, getCalendarDate } from '../../src/time/timeZone';

describe.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a device in %s',
  (timeZone) => {
    it('formats an instant in the society zone', () => {
      vi.stubEnv('TZ', timeZone);

      expect(formatInstant('2027-01-08T18:45:59Z', 'dateTime', 'society')).toBe(
        '9 Jan 2027, 00:15',
      );
    });

    it('formats a society time that the device zone skips for daylight saving', () => {
      vi.stubEnv('TZ', timeZone);

      expect(formatInstant('2027-03-13T21:00:00Z', 'dateTime', 'society')).toBe(
        '14 Mar 2027, 02:30',
      );
    });

    it('formats a calendar date without shifting it', () => {
      vi.stubEnv('TZ', timeZone);

      expect(formatCalendarDate('2027-01-14', 'longWeekdayDate')).toBe('Thursday 14 January');
    });

    it('reads a wall clock time in the society zone', () => {
      vi.stubEnv('TZ', timeZone);

      expect(fromWallClock('2027-01-09', '00:15', 'society')).toEqual(
        new Date('2027-01-08T18:45Z'),
      );
    });

    it('adds days across the end of a month', () => {
      vi.stubEnv('TZ', timeZone);

      expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
    });
  },
);

it('returns the calendar date in the device zone', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(getCalendarDate('2027-01-09T02:00Z', 'device')).toBe('2027-01-08');
});

it.each([
  ['2027-01-16T17:00Z', '22:30'],
  ['2027-01-16T18:52Z', 'Sun 00:22'],
])('formats %s as %s on the evening of 16 January', (time, expectedText) => {
  expect(formatTimeFrom(time, '2027-01-16T15:00Z', 'society')).toBe(expectedText);
});

it.each([
  ['Asia/Kolkata', ''],
  ['Europe/London', ' IST'],
])('on a device in %s, returns the zone suffix "%s"', (timeZone, expectedSuffix) => {
  vi.stubEnv('TZ', timeZone);

  expect(getSocietyZoneSuffix('2027-01-16T15:00Z')).toBe(expectedSuffix);
});
