import { getCompassDirection } from '@atiya/core/astronomy/compass';
import type { IssPass } from '@atiya/core/astronomy/iss/passes';
import { formatInstant } from '@atiya/core/time/formatting';
import { addCalendarDays, type DisplayZone, getCalendarDate } from '@atiya/core/time/timeZone';
import { daysInWeek, secondsInMinute } from 'date-fns/constants';

import { formatAltitude } from '../sky/skyText';

/** "Today 18:12", "Friday 18:12" or, where the weekday alone would be ambiguous, "22 Jan, 18:12" */
export function formatPassStart(
  { startsAt }: IssPass,
  { now, zone }: { now: Date; zone: DisplayZone },
  weekdayStyle: 'weekdayTime' | 'longWeekdayTime' = 'longWeekdayTime',
): string {
  const today = getCalendarDate(now, zone);
  const date = getCalendarDate(startsAt, zone);
  const time = formatInstant(startsAt, 'time', zone);
  if (date === today) return `Today ${time}`;
  if (date < addCalendarDays(today, daysInWeek)) return formatInstant(startsAt, weekdayStyle, zone);
  return `${formatInstant(startsAt, 'dayMonth', zone)}, ${time}`;
}

/** "NW to SE · 64° high" */
export function formatPassPath(pass: IssPass): string {
  const start = getCompassDirection(pass.startAzimuthDegrees).short;
  const end = getCompassDirection(pass.endAzimuthDegrees).short;
  const direction = start === end ? start : `${start} to ${end}`;
  return `${direction} · ${formatAltitude(pass.peakAltitudeDegrees)}\u00A0high`;
}

/** "5 min · NW to SE · 64° high" */
export function summarizePass(pass: IssPass): string {
  const minuteCount = Math.round(pass.durationSeconds / secondsInMinute);
  return `${minuteCount || 'Under 1'} min · ${formatPassPath(pass)}`;
}
