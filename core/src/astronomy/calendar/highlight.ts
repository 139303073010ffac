import { millisecondsInDay } from 'date-fns/constants';

import type { SkyCalendarEntry, SkyCalendarEntryType } from './entry';

const TYPES_BY_INTEREST: SkyCalendarEntryType[] = [
  'eclipse',
  'occultation',
  'meteor_shower',
  'opposition',
  'conjunction',
  'moon_quarter',
];

/** An entry without contacts is observed in a night next to its peak, so it lasts one more day. */
export function hasEntryEnded({ peakAt, endsAt }: SkyCalendarEntry, now: Date): boolean {
  return now.getTime() > (endsAt?.getTime() ?? peakAt.getTime() + millisecondsInDay);
}

/** Returns the first entry of the most interesting type among those computed to be visible. */
export function findHighlight(entries: SkyCalendarEntry[]): SkyCalendarEntry | undefined {
  return TYPES_BY_INTEREST.flatMap((type) =>
    entries.filter((entry) => entry.isVisible && !entry.isPublished && entry.type === type),
  )[0];
}
