import type { EventTimes } from '../schemas/event';
import { formatInstant, getSocietyZoneSuffix } from './formatting';
import { getCalendarDate, type Instant, toWallClock } from './timeZone';

function isSingleDate({ startsAt, endsAt }: EventTimes): boolean {
  return getCalendarDate(startsAt, 'society') === getCalendarDate(endsAt, 'society');
}

function isInCurrentYear(time: Instant, now: Date): boolean {
  return toWallClock(time, 'society').getFullYear() === toWallClock(now, 'society').getFullYear();
}

/** Returns "Sat 17:30", or "6 Feb 2026, 17:30" in another year. */
export function formatEventStart({ startsAt }: EventTimes, now: Date): string {
  const style = isInCurrentYear(startsAt, now) ? 'weekdayTime' : 'dateTime';
  return formatInstant(startsAt, style, 'society') + getSocietyZoneSuffix(startsAt);
}

/** Returns "Saturday 6 February", or "Sat 6 Feb – Sun 7 Feb" for an event that passes midnight. */
export function formatEventDates(event: EventTimes, now: Date): string {
  const times = isSingleDate(event) ? [event.startsAt] : [event.startsAt, event.endsAt];
  const currentYearStyle = times.length === 1 ? 'longWeekdayDate' : 'weekdayDate';
  const style = isInCurrentYear(event.startsAt, now) ? currentYearStyle : 'fullDate';
  return times.map((time) => formatInstant(time, style, 'society')).join(' – ');
}

/** Returns "17:30 – 23:00". */
export function formatEventHours({ startsAt, endsAt }: EventTimes): string {
  const hours = [startsAt, endsAt].map((time) => formatInstant(time, 'time', 'society'));
  return hours.join(' – ') + getSocietyZoneSuffix(startsAt);
}

/** Returns "Sat 6 Feb 2027, 17:30 – 23:00 IST", which is unambiguous outside the app too. */
export function formatEventSchedule(event: EventTimes): string {
  const [start, end] = [event.startsAt, event.endsAt].map(
    (time) =>
      `${formatInstant(time, 'fullDate', 'society')}, ${formatInstant(time, 'time', 'society')}`,
  );
  return `${start} – ${isSingleDate(event) ? formatInstant(event.endsAt, 'time', 'society') : end} IST`;
}
