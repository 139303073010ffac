import { addCalendarMonths, type CalendarMonth } from '../../time/calendarMonth';
import { type DisplayZone, fromWallClock } from '../../time/timeZone';
import { assertValidObserver, type Observer } from '../observer';
import type { TimeSpan } from '../timeSpan';
import type { EntryTask, SkyCalendarEntry } from './entry';
import { createBodyEphemerides } from './ephemeris';
import { listGridTimesMs } from './eventSearch';
import { findLunarEclipseEntries } from './lunarEclipses';
import { findMeteorShowerEntries } from './meteorShowers';
import { findMoonApproachEntries } from './moonApproaches';
import { findConjunctionEntries, findOppositionEntries } from './planetEvents';
import { findQuarterEntries } from './quarters';
import { findSolarEclipseEntries } from './solarEclipses';

const ENTRY_FINDERS = [
  findQuarterEntries,
  findConjunctionEntries,
  findOppositionEntries,
  findMoonApproachEntries,
  findMeteorShowerEntries,
  findLunarEclipseEntries,
  findSolarEclipseEntries,
];

function getMonthSpan(month: CalendarMonth, zone: DisplayZone): TimeSpan {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(month)) {
    throw new RangeError(`month must be YYYY-MM from 1900-01 to 2199-12, received ${month}`);
  }
  return {
    startsAt: fromWallClock(`${month}-01`, '00:00', zone),
    endsAt: fromWallClock(`${addCalendarMonths(month, 1)}-01`, '00:00', zone),
  };
}

/** Computes the entries whose `peakAt` is in `month` in `zone`, in time order. */
export function* computeSkyCalendar(
  month: CalendarMonth,
  observer: Observer,
  zone: DisplayZone,
): EntryTask {
  assertValidObserver(observer);
  const span = getMonthSpan(month, zone);
  const context = {
    observer,
    zone,
    gridTimesMs: listGridTimesMs(span),
    ephemerides: createBodyEphemerides(),
  };
  const entries: SkyCalendarEntry[] = [];
  for (const findEntries of ENTRY_FINDERS) {
    entries.push(...(yield* findEntries(context)));
    yield;
  }
  return entries
    .filter(({ peakAt }) => peakAt >= span.startsAt && peakAt < span.endsAt)
    .sort((first, second) => first.peakAt.getTime() - second.peakAt.getTime());
}
