import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import {
  type CalendarDate,
  type DisplayZone,
  getCalendarDate,
  type Instant,
  isDeviceInSocietyZone,
  toWallClock,
} from './timeZone';

const PATTERNS = {
  time: 'HH:mm',
  day: 'd',
  weekday: 'EEE',
  month: 'MMM',
  longMonth: 'MMMM',
  monthYear: 'MMMM yyyy',
  dayMonth: 'd MMM',
  date: 'd MMM yyyy',
  dateTime: 'd MMM yyyy, HH:mm',
  weekdayTime: 'EEE HH:mm',
  longWeekdayTime: 'EEEE HH:mm',
  weekdayDate: 'EEE d MMM',
  longWeekdayDate: 'EEEE d MMMM',
  fullDate: 'EEE d MMM yyyy',
} as const;

export type DateStyle = keyof typeof PATTERNS;

/** Seconds are truncated, as on a clock, so that one instant reads the same on every screen. */
export function formatInstant(time: Instant, style: DateStyle, zone: DisplayZone): string {
  return format(toWallClock(time, zone), PATTERNS[style]);
}

export function formatCalendarDate(date: CalendarDate, style: DateStyle): string {
  return format(new UTCDateMini(date), PATTERNS[style]);
}

/** Returns "21:00" when `time` is on the same date as `referenceTime`, and "Fri 00:22" if not. */
export function formatTimeFrom(time: Instant, referenceTime: Instant, zone: DisplayZone): string {
  const isSameDate = getCalendarDate(time, zone) === getCalendarDate(referenceTime, zone);
  return formatInstant(time, isSameDate ? 'time' : 'weekdayTime', zone);
}

/** Returns the suffix for a time shown in the society's zone: " IST" on a device in another. */
export function getSocietyZoneSuffix(time: Instant): string {
  return isDeviceInSocietyZone(time) ? '' : ' IST';
}
