import type { SkyEvent } from '../../schemas/skyEvent';
import { type CalendarMonth, getCalendarMonth } from '../../time/calendarMonth';
import type { DisplayZone } from '../../time/timeZone';
import type { SkyCalendarEntry } from './entry';

/** `type` does not say which body is eclipsed, so only an unambiguous title rules out the Sun. */
function isPossibleSolarEclipse({ type, title }: SkyEvent): boolean {
  return type === 'eclipse' && (/solar/i.test(title) || !/lunar/i.test(title));
}

function toCalendarEntry(skyEvent: SkyEvent): SkyCalendarEntry {
  return {
    ...skyEvent,
    peakAt: new Date(skyEvent.peakAt),
    isVisible: true,
    isPublished: true,
    needsEyeSafetyWarning: isPossibleSolarEclipse(skyEvent),
  };
}

/** Returns `computedEntries` and those of `skyEvents` that peak in `month`, in time order. */
export function mergePublishedEntries(
  computedEntries: SkyCalendarEntry[],
  skyEvents: SkyEvent[],
  month: CalendarMonth,
  zone: DisplayZone,
): SkyCalendarEntry[] {
  const publishedEntries = skyEvents
    .filter(({ peakAt }) => getCalendarMonth(peakAt, zone) === month)
    .map(toCalendarEntry);
  return [...computedEntries, ...publishedEntries].sort(
    (first, second) => first.peakAt.getTime() - second.peakAt.getTime(),
  );
}
