import { addCalendarDays, type CalendarDate } from '../time/timeZone';
import { findSpansAbove } from './altitudeSearch';
import { createNightFrame, getPeriodDate } from './nightFrame';
import type { Observer } from './observer';
import { findLongestSpan, subtractSpans, type TimeSpan } from './timeSpan';
import { createBodyTrack, type Track } from './track';

export const CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES = -6;
export const DARKNESS_SUN_ALTITUDE_DEGREES = -12;
export const FULL_DARKNESS_SUN_ALTITUDE_DEGREES = -18;

/** The part of the night's period with the Sun's centre below `altitudeDegrees`, or null. */
export function findSunBelowSpan(sunTrack: Track, altitudeDegrees: number): TimeSpan | null {
  const { period } = sunTrack.frame;
  return findLongestSpan(subtractSpans(period, findSpansAbove(sunTrack, altitudeDegrees, period)));
}

/**
 * Returns the evening date of "tonight": the night in progress until sunrise, then the next.
 * Where the Sun does not rise or does not set, the night changes at local mean noon.
 */
export function findTonightDate(observer: Observer, time: Date): CalendarDate {
  const date = getPeriodDate(observer, time);
  const sunTrack = createBodyTrack('Sun', createNightFrame(observer, date));
  const sunDownSpan = findSunBelowSpan(sunTrack, sunTrack.riseAltitudeDegrees);
  return sunDownSpan && time >= sunDownSpan.endsAt ? addCalendarDays(date, 1) : date;
}

/**
 * Tonight's span with the Sun below −12°, or null if there is none. Continuous darkness is
 * returned as the 24 hours from local mean noon.
 */
export function computeDarknessWindow(observer: Observer, time: Date): TimeSpan | null {
  const frame = createNightFrame(observer, findTonightDate(observer, time));
  return findSunBelowSpan(createBodyTrack('Sun', frame), DARKNESS_SUN_ALTITUDE_DEGREES);
}
