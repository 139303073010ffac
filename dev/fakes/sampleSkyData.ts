import { normalizeDegrees } from '@atiya/core/astronomy/angles';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';
import { addCalendarDays, fromWallClock, getCalendarDate } from '@atiya/core/time/timeZone';
import { SunPosition } from 'astronomy-engine';
import { addHours } from 'date-fns/addHours';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';

/** Indexed by the hour of the day in the society's zone. */
const CLOUD_PCT_BY_HOUR = [
  8, 10, 16, 30, 48, 62, 66, 60, 52, 45, 40, 38, 40, 44, 48, 50, 46, 40, 34, 26, 18, 12, 8, 8,
];
const DAY_OFFSETS = [-1, 0, 1, 2, 3];

/** With the node this far west of the Sun, the orbit crosses Manipur soon after dusk. */
const NODE_OFFSET_DEGREES = 50;

export function createSampleConditions(now: Date): HourlyConditions[] {
  const today = getCalendarDate(now, 'society');
  const fetchedAt = roundToNearestHours(now, { roundingMethod: 'floor' }).toISOString();
  return DAY_OFFSETS.flatMap((dayOffset) => {
    const midnight = fromWallClock(addCalendarDays(today, dayOffset), '00:00', 'society');
    return CLOUD_PCT_BY_HOUR.map((cloudPct, hour) => ({
      hourAt: addHours(midnight, hour).toISOString(),
      cloudPct,
      seeing: cloudPct < 30 ? 4 : 3,
      fetchedAt,
    }));
  });
}

/** An invented orbit of the ISS's shape. It does not predict the real station. */
export function createSampleOrbit(now: Date): OrbitElements {
  const epoch = fromWallClock(getCalendarDate(now, 'society'), '00:00', 'society');
  return {
    epochAt: epoch.toISOString(),
    meanMotionRevolutionsPerDay: 15.4926,
    eccentricity: 0.0007,
    inclinationDegrees: 51.632,
    ascendingNodeDegrees: normalizeDegrees(SunPosition(epoch).elon - NODE_OFFSET_DEGREES),
    argumentOfPerigeeDegrees: 0,
    meanAnomalyDegrees: 55,
    dragTermPerEarthRadius: 0.0002,
  };
}
