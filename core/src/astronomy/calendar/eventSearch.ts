import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Observer } from '../observer';
import { MOON_RADIUS_KM } from '../radii';
import { findGridRootsMs, type TimeFunction } from '../rootSearch';
import { createSpan, type TimeSpan } from '../timeSpan';
import {
  computeAngularRadiusDegrees,
  createTopocentricEphemeris,
  type Ephemeris,
  measureSeparationDegrees,
} from './ephemeris';

/** The topocentric discs of the Moon and of an object behind it. */
export type DiscGeometry = {
  separationDegrees: number;
  moonRadiusDegrees: number;
  targetRadiusDegrees: number;
};

export type LocalContacts = {
  peakAt: Date;
  span: TimeSpan;
  getGeometry: (timeMs: number) => DiscGeometry;
};

// Shorter than the time between two sign changes of any function that is searched.
const GRID_STEP_MS = 2 * millisecondsInDay;
const DIFFERENCE_STEP_MS = 2 * millisecondsInMinute;
// Parallax moves the Moon's closest approach and its contacts by less than this.
const LOCAL_SEARCH_RADIUS_MS = 8 * millisecondsInHour;

/**
 * The grid is aligned to the Unix epoch, not to `span`. Adjacent months thus refine an event from
 * the same bracket and get the same instant, which falls in exactly one of them.
 */
export function listGridTimesMs(span: TimeSpan): number[] {
  const firstIndex = Math.floor((span.startsAt.getTime() - LOCAL_SEARCH_RADIUS_MS) / GRID_STEP_MS);
  const lastIndex = Math.ceil((span.endsAt.getTime() + LOCAL_SEARCH_RADIUS_MS) / GRID_STEP_MS);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => (firstIndex + offset) * GRID_STEP_MS,
  );
}

/** Returns the times of the local minima of the angle between two objects. */
export function findClosestApproachesMs(
  gridTimesMs: number[],
  first: Ephemeris,
  second: Ephemeris,
): number[] {
  // The squared angle is nearly a parabola, so the search for its vertex converges in a few steps.
  const getSquare: TimeFunction = (timeMs) => measureSeparationDegrees(first, second, timeMs) ** 2;
  return findGridRootsMs(
    gridTimesMs,
    (timeMs) => getSquare(timeMs + DIFFERENCE_STEP_MS) - getSquare(timeMs),
  ).map((timeMs) => timeMs + DIFFERENCE_STEP_MS / 2);
}

/**
 * Finds when the Moon's mean limb overlaps `target` for `observer`, near their geocentric closest
 * approach. Ignores the horizon, and returns null if the discs do not touch.
 */
export function* findLocalContacts(
  moon: Ephemeris,
  target: { ephemeris: Ephemeris; radiusKm: number },
  observer: Observer,
  approachMs: number,
): Generator<void, LocalContacts | null> {
  const localMoon = createTopocentricEphemeris(moon, observer);
  const localTarget = createTopocentricEphemeris(target.ephemeris, observer);
  const getGeometry = (timeMs: number): DiscGeometry => ({
    separationDegrees: measureSeparationDegrees(localMoon, localTarget, timeMs),
    moonRadiusDegrees: computeAngularRadiusDegrees(MOON_RADIUS_KM, localMoon(timeMs)),
    targetRadiusDegrees: computeAngularRadiusDegrees(target.radiusKm, localTarget(timeMs)),
  });
  const getGapDegrees: TimeFunction = (timeMs) => {
    const { separationDegrees, moonRadiusDegrees, targetRadiusDegrees } = getGeometry(timeMs);
    return separationDegrees - moonRadiusDegrees - targetRadiusDegrees;
  };

  const earliestMs = approachMs - LOCAL_SEARCH_RADIUS_MS;
  const latestMs = approachMs + LOCAL_SEARCH_RADIUS_MS;
  const [peakMs] = findClosestApproachesMs([earliestMs, latestMs], localMoon, localTarget);
  yield;
  if (peakMs === undefined) return null;
  const [startMs] = findGridRootsMs([earliestMs, peakMs], (timeMs) => -getGapDegrees(timeMs));
  const [endMs] = findGridRootsMs([peakMs, latestMs], getGapDegrees);
  yield;
  if (startMs === undefined || endMs === undefined) return null;
  return { peakAt: new Date(peakMs), span: createSpan(startMs, endMs), getGeometry };
}
