import { normalizeSignedDegrees } from '../angles';
import { findGridRootsMs } from '../rootSearch';
import { assessBodyVisibility } from './bodyVisibility';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type SkyCalendarEntry,
} from './entry';
import {
  ALL_PLANETS,
  computeEclipticLongitudeDegrees,
  measureSeparationDegrees,
  OUTER_PLANETS,
} from './ephemeris';
import { findClosestApproachesMs } from './eventSearch';

const MAX_CONJUNCTION_SEPARATION_DEGREES = 2;

const PLANET_PAIRS = ALL_PLANETS.flatMap((inner, index) =>
  ALL_PLANETS.slice(index + 1).map((outer) => [inner, outer] as const),
);

/** A conjunction is a minimum of the geocentric angle between two planets. */
export function* findConjunctionEntries(context: CalendarContext): EntryTask {
  const entries: SkyCalendarEntry[] = [];
  for (const [inner, outer] of PLANET_PAIRS) {
    const pair = [context.ephemerides[inner], context.ephemerides[outer]] as const;
    for (const timeMs of findClosestApproachesMs(context.gridTimesMs, ...pair)) {
      const separationDegrees = measureSeparationDegrees(...pair, timeMs);
      if (separationDegrees >= MAX_CONJUNCTION_SEPARATION_DEGREES) continue;
      yield;
      entries.push({
        id: createEntryId(`conjunction ${inner} ${outer}`, timeMs),
        type: 'conjunction',
        title: `${inner} and ${outer} ${separationDegrees.toFixed(separationDegrees < 0.1 ? 2 : 1)}° apart`,
        peakAt: new Date(timeMs),
        ...assessBodyVisibility(context, timeMs, inner, outer),
      });
    }
    yield;
  }
  return entries;
}

/** At opposition, a planet's apparent ecliptic longitude is 180° from the Sun's. */
export function* findOppositionEntries(context: CalendarContext): EntryTask {
  const { ephemerides, gridTimesMs } = context;
  const entries: SkyCalendarEntry[] = [];
  for (const planet of OUTER_PLANETS) {
    const timesMs = findGridRootsMs(gridTimesMs, (timeMs) => {
      const sunDegrees = computeEclipticLongitudeDegrees(ephemerides.Sun(timeMs));
      const planetDegrees = computeEclipticLongitudeDegrees(ephemerides[planet](timeMs));
      return normalizeSignedDegrees(sunDegrees - planetDegrees - 180);
    });
    for (const timeMs of timesMs) {
      entries.push({
        id: createEntryId(`opposition ${planet}`, timeMs),
        type: 'opposition',
        title: `${planet} at opposition`,
        peakAt: new Date(timeMs),
        ...assessBodyVisibility(context, timeMs, planet),
      });
    }
    yield;
  }
  return entries;
}
