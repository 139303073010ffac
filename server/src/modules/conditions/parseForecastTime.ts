import { instantSchema } from '@atiya/core/schemas/fields';
import { type CalendarDate, fromWallClock } from '@atiya/core/time/timeZone';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { CellError } from './CellError';

const MAX_TEXT_LENGTH = 80;
const FORMAT_CAUSE = 'is not a date and time such as 2027-01-31 18:00';

const DATE_TIME =
  /^(?<date>.+?)[ T](?<hour>\d\d?)(?:[:.](?<minute>\d\d)(?::(?<second>[0-5]\d)(?:[.,]\d+)?)?|(?= ?[AP]M)) ?(?<meridiem>[AP]M)? ?(?<zone>IST|Z|UTC|GMT|(?:UTC|GMT)?[+-]\d\d?(?::?\d\d)?)?$/;
const WEEKDAY_PREFIX = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]* /;

// In date-fns, `MMMM` also matches an abbreviated month.
const DATE_PATTERNS = [
  'yyyy M d',
  'yyyy MMMM d',
  ...['d M', 'M d', 'd MMMM', 'MMMM d'].flatMap((prefix) => [`${prefix} yyyy`, `${prefix} yy`]),
];

/** Returns every date that `text` can mean: two for 02/03/2027. */
function listDateReadings(text: string, now: Date): CalendarDate[] {
  const normalizedText = text
    .replace(/[ ,./-]+/g, ' ')
    .replace(WEEKDAY_PREFIX, '')
    .replace('SEPT ', 'SEP ')
    .trim();
  const readings = DATE_PATTERNS.map((pattern) => parse(normalizedText, pattern, now))
    // Excludes an invalid date, and a two-digit number matched by `yyyy`.
    .filter((date) => date.getFullYear() >= 1000)
    .map((date) => lightFormat(date, 'yyyy-MM-dd'));
  return [...new Set(readings)];
}

/** Returns NaN for an hour that a 12-hour clock does not have. */
function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined) return hour;
  if (hour < 1 || hour > 12) return NaN;
  return (hour % 12) + (meridiem === 'PM' ? 12 : 0);
}

function normalizeUtcOffset(zone: string): string {
  const [, sign, hours = '', minutes = '00'] = /([+-])(\d\d?):?(\d\d)?$/.exec(zone) ?? [];
  return sign ? `${sign}${hours.padStart(2, '0')}:${minutes}` : 'Z';
}

/**
 * Reads a date and time as a spreadsheet writes it, in the society's zone unless it names another.
 * `now` gives a two-digit year its century.
 */
export function parseForecastTime(text: string, now: Date): string {
  if (text.length > MAX_TEXT_LENGTH) throw new CellError('time', text, FORMAT_CAUSE);
  const parts = DATE_TIME.exec(text.toUpperCase().replace(/\s+/g, ' '))?.groups ?? {};
  const { date: dateText = '', minute = '00', second = '00', zone = 'IST' } = parts;

  const [date, alternativeDate] = listDateReadings(dateText, now);
  if (alternativeDate) {
    const cause = `could be on ${date} or ${alternativeDate}. Write its date as one of those`;
    throw new CellError('time', text, cause);
  }

  const hour = convertTo24Hour(Number(parts.hour), parts.meridiem);
  const clockTime = `${String(hour).padStart(2, '0')}:${minute}`;
  const isoTime = `${date}T${clockTime}:00${normalizeUtcOffset(zone)}`;
  if (!date || !instantSchema.safeParse(isoTime).success) {
    throw new CellError('time', text, FORMAT_CAUSE);
  }
  const time = zone === 'IST' ? fromWallClock(date, clockTime, 'society') : new Date(isoTime);
  time.setUTCSeconds(Number(second));
  // A spreadsheet's fill handle accumulates floating-point error, and writes 18:59:59 for 19:00.
  return roundToNearestMinutes(time).toISOString();
}
