import { addHours } from 'date-fns/addHours';

import type { TimeSpan } from '../timeSpan';
import type { SkyCalendarEntry, SkyCalendarEntryType } from './entry';

const TYPES_BY_INTEREST: SkyCalendarEntryType[] = [
  'eclipse',
  'occultation',
  'meteor_shower',
  'opposition',
  'conjunction',
  'moon_quarter',
];

/** The viewing span or the contacts; for an entry with neither, the hour from its peak. */
export function getObservingSpan({
  viewingSpan,
  startsAt,
  endsAt,
  peakAt,
}: SkyCalendarEntry): TimeSpan {
  return viewingSpan ?? { startsAt: startsAt ?? peakAt, endsAt: endsAt ?? addHours(peakAt, 1) };
}

export function hasEntryEnded(entry: SkyCalendarEntry, now: Date): boolean {
  return now > entry.peakAt && now > getObservingSpan(entry).endsAt;
}

/** Returns the first entry of the most interesting type among those computed to be visible. */
export function findHighlight(entries: SkyCalendarEntry[]): SkyCalendarEntry | undefined {
  return TYPES_BY_INTEREST.flatMap((type) =>
    entries.filter((entry) => entry.isVisible && !entry.isPublished && entry.type === type),
  )[0];
}
