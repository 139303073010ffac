import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { Coordinates } from '../../geography/coordinates';
import type { OrbitElements } from '../../schemas/orbitElements';
import { CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES } from '../darkness';
import { assertValidObserver } from '../observer';
import { findTransitionMs, restrictRange, type TimeRange } from './bisection';
import { getOrbitExpiry, getOrbitFreshness } from './orbitAge';
import {
  computeSunPositionKm,
  convertToTopocentric,
  isOutsideEarthShadow,
  type TopocentricPosition,
} from './passGeometry';
import { createPropagator, type Propagator } from './propagator';

/** Times are whole seconds, and do not depend on when the search started. */
export type IssPass = {
  startsAt: Date;
  startAltitudeDegrees: number;
  startAzimuthDegrees: number;
  peakAt: Date;
  peakAltitudeDegrees: number;
  peakAzimuthDegrees: number;
  endsAt: Date;
  endAltitudeDegrees: number;
  endAzimuthDegrees: number;
  durationSeconds: number;
};

type PassContext = { propagate: Propagator; observer: Coordinates };

const MIN_PASS_ALTITUDE_DEGREES = 10;

// These bounds hold for every orbit that orbitElementsSchema accepts.
const MAX_PASS_RANGE_KM = 2100;
const MAX_RANGE_RATE_KM_PER_MS = 0.008;
const MAX_PASS_DURATION_MS = 10 * millisecondsInMinute;
const MIN_PASS_INTERVAL_MS = 60 * millisecondsInMinute;

const MIN_STEP_MS = 10 * millisecondsInSecond;
const STEPS_PER_SLICE = 200;
const DECAYED_POSITION = { altitudeDegrees: -90, azimuthDegrees: 0, rangeKm: Infinity };

function locateIss({ propagate, observer }: PassContext, timeMs: number): TopocentricPosition {
  const state = propagate(timeMs);
  return state ? convertToTopocentric(state.position, observer, timeMs) : DECAYED_POSITION;
}

function createPass(context: PassContext, range: TimeRange, culminationMs: number): IssPass {
  const { startMs, endMs } = range;
  const peakMs = Math.min(Math.max(culminationMs, startMs), endMs);
  const start = locateIss(context, startMs);
  const peak = locateIss(context, peakMs);
  const end = locateIss(context, endMs);
  return {
    startsAt: new Date(startMs),
    startAltitudeDegrees: start.altitudeDegrees,
    startAzimuthDegrees: start.azimuthDegrees,
    peakAt: new Date(peakMs),
    peakAltitudeDegrees: peak.altitudeDegrees,
    peakAzimuthDegrees: peak.azimuthDegrees,
    endsAt: new Date(endMs),
    endAltitudeDegrees: end.altitudeDegrees,
    endAzimuthDegrees: end.azimuthDegrees,
    durationSeconds: (endMs - startMs) / millisecondsInSecond,
  };
}

/** `approachMs` is the time at which the ISS comes within MAX_PASS_RANGE_KM. */
function findPassAfterApproach(context: PassContext, approachMs: number): IssPass | null {
  const getAltitude = (timeMs: number): number => locateIss(context, timeMs).altitudeDegrees;
  const culminationMs = findTransitionMs(
    { startMs: approachMs, endMs: approachMs + MAX_PASS_DURATION_MS },
    (timeMs) => getAltitude(timeMs + millisecondsInSecond) < getAltitude(timeMs),
  );
  if (getAltitude(culminationMs) < MIN_PASS_ALTITUDE_DEGREES) return null;

  const startMs = findTransitionMs(
    { startMs: culminationMs - MAX_PASS_DURATION_MS / 2, endMs: culminationMs },
    (timeMs) => getAltitude(timeMs) >= MIN_PASS_ALTITUDE_DEGREES,
  );
  const endMs = findTransitionMs(
    { startMs: culminationMs, endMs: culminationMs + MAX_PASS_DURATION_MS / 2 },
    (timeMs) => getAltitude(timeMs) < MIN_PASS_ALTITUDE_DEGREES,
  );
  return createPass(context, { startMs, endMs }, culminationMs);
}

function findVisiblePart(context: PassContext, pass: IssPass): IssPass | null {
  const sun = computeSunPositionKm(pass.peakAt);
  const darkRange = restrictRange(
    { startMs: pass.startsAt.getTime(), endMs: pass.endsAt.getTime() },
    (timeMs) =>
      convertToTopocentric(sun, context.observer, timeMs).altitudeDegrees <
      CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES,
  );
  if (!darkRange) return null;
  const visibleRange = restrictRange(darkRange, (timeMs) => {
    const state = context.propagate(timeMs);
    return state !== null && isOutsideEarthShadow(state.position, sun);
  });
  if (!visibleRange || visibleRange.startMs === visibleRange.endMs) return null;
  return createPass(context, visibleRange, pass.peakAt.getTime());
}

/** Finds every pass above 10°, from the one in progress at `now` until `elements` expire. */
export function* findIssPasses(
  elements: OrbitElements,
  observer: Coordinates,
  now: Date,
): Generator<void, IssPass[]> {
  assertValidObserver(observer);
  if (getOrbitFreshness(elements, now) === 'expired') return [];
  const context = { propagate: createPropagator(elements), observer };
  const expiryMs = getOrbitExpiry(elements).getTime();
  const passes: IssPass[] = [];

  let timeMs = now.getTime() - MAX_PASS_DURATION_MS;
  for (let stepCount = 1; timeMs < expiryMs; stepCount += 1) {
    if (stepCount % STEPS_PER_SLICE === 0) yield;
    const excessRangeKm = locateIss(context, timeMs).rangeKm - MAX_PASS_RANGE_KM;
    if (excessRangeKm > 0) {
      timeMs += Math.max(excessRangeKm / MAX_RANGE_RATE_KM_PER_MS, MIN_STEP_MS);
      continue;
    }
    const pass = findPassAfterApproach(context, timeMs);
    if (pass && pass.endsAt > now && pass.endsAt.getTime() <= expiryMs) passes.push(pass);
    timeMs += MIN_PASS_INTERVAL_MS;
  }
  return passes;
}

/**
 * Like `findIssPasses`, but each result covers only the part of a pass in which the ISS is sunlit
 * and the Sun is below −6°. Its peak is the highest point of that part.
 */
export function* findVisibleIssPasses(
  elements: OrbitElements,
  observer: Coordinates,
  now: Date,
): Generator<void, IssPass[]> {
  const context = { propagate: createPropagator(elements), observer };
  const visiblePasses: IssPass[] = [];
  for (const pass of yield* findIssPasses(elements, observer, now)) {
    const visiblePart = findVisiblePart(context, pass);
    if (visiblePart && visiblePart.endsAt > now) visiblePasses.push(visiblePart);
    yield;
  }
  return visiblePasses;
}
