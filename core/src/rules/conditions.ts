import { millisecondsInHour } from 'date-fns/constants';

import type { TimeSpan } from '../astronomy/timeSpan';
import type { HourlyConditions } from '../schemas/conditions';

export const CONDITIONS_STALE_AGE_HOURS = 3;

/** Conditions are still fresh at exactly 3 hours after `fetchedAt`. */
export function areConditionsStale(
  { fetchedAt }: Pick<HourlyConditions, 'fetchedAt'>,
  now: Date,
): boolean {
  return now.getTime() - Date.parse(fetchedAt) > CONDITIONS_STALE_AGE_HOURS * millisecondsInHour;
}

export function hasHourEnded(hourAt: string, time: Date): boolean {
  return Date.parse(hourAt) + millisecondsInHour <= time.getTime();
}

/** Returns the row whose hour contains `time`. */
export function findConditionsAt(
  rows: HourlyConditions[],
  time: Date,
): HourlyConditions | undefined {
  return rows.find(({ hourAt }) => new Date(hourAt) <= time && !hasHourEnded(hourAt, time));
}

/** Lists the starts of the hours that lie mostly in `span`, at whole hours from `alignmentTime`. */
export function listHourStarts(span: TimeSpan, alignmentTime: Date): Date[] {
  const alignmentMs = alignmentTime.getTime();
  const firstIndex = Math.round((span.startsAt.getTime() - alignmentMs) / millisecondsInHour);
  const endIndex = Math.round((span.endsAt.getTime() - alignmentMs) / millisecondsInHour);
  return Array.from(
    { length: endIndex - firstIndex },
    (_, index) => new Date(alignmentMs + (firstIndex + index) * millisecondsInHour),
  );
}

/** Returns the rows whose hour overlaps `span`. */
export function selectConditionsInSpan(
  rows: HourlyConditions[],
  span: TimeSpan,
): HourlyConditions[] {
  return rows.filter(
    ({ hourAt }) => new Date(hourAt) < span.endsAt && !hasHourEnded(hourAt, span.startsAt),
  );
}
