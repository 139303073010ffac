import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

export const SOCIETY_TIME_ZONE = 'Asia/Kolkata';

// Asia/Kolkata has no daylight saving, so a fixed offset is exact. A zone lookup through Intl
// would need polyfills on Hermes.
const SOCIETY_UTC_OFFSET = '+05:30';
const SOCIETY_UTC_OFFSET_MINUTES = 330;

/** The zone in which a time is read or shown: the society's, or the one set on the device. */
export type DisplayZone = 'society' | 'device';

/** A date without a time or zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A `Date`, or an ISO 8601 string with a zone, as the API returns. */
export type Instant = Date | string;

/** Returns a Date whose getters give the wall clock in `zone`. Its timestamp is not `time`'s. */
export function toWallClock(time: Instant, zone: DisplayZone): Date {
  const date = new Date(time);
  if (zone === 'device') return date;
  return new UTCDateMini(date.getTime() + SOCIETY_UTC_OFFSET_MINUTES * 60_000);
}

/** Returns the instant at which the wall clock in `zone` reads `clockTime` (`HH:mm`) on `date`. */
export function fromWallClock(date: CalendarDate, clockTime: string, zone: DisplayZone): Date {
  return new Date(`${date}T${clockTime}:00${zone === 'society' ? SOCIETY_UTC_OFFSET : ''}`);
}

export function getCalendarDate(time: Instant, zone: DisplayZone): CalendarDate {
  return lightFormat(toWallClock(time, zone), 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return lightFormat(addDays(new UTCDateMini(date), dayCount), 'yyyy-MM-dd');
}

export function isDeviceInSocietyZone(time: Instant): boolean {
  return new Date(time).getTimezoneOffset() === -SOCIETY_UTC_OFFSET_MINUTES;
}
