import {
  Body,
  GeoVector,
  Illumination,
  KM_PER_AU,
  ObserverVector,
  RotateVector,
} from 'astronomy-engine';
import { millisecondsInHour } from 'date-fns/constants';

import { RADIANS_PER_DEGREE } from '../geography/coordinates';
import { getSiderealDegrees, type NightFrame } from './nightFrame';
import { toEngineObserver } from './observer';
import {
  type BodyName,
  computeHorizontalPosition,
  type EquatorialPosition,
  type HorizontalPosition,
  precessToDate,
} from './positions';
import { MOON_RADIUS_KM, SUN_RADIUS_KM } from './radii';
import { createSpan, type TimeSpan } from './timeSpan';

const HORIZON_REFRACTION_DEGREES = 34 / 60;
const RADII_KM: Partial<Record<BodyName, number>> = { Sun: SUN_RADIUS_KM, Moon: MOON_RADIUS_KM };
const TRACK_HALF_RANGE_MS = 36 * millisecondsInHour;
const SAMPLE_INTERVAL_MS = 16 * millisecondsInHour;

/** An object's motion during one night. Reading it makes no ephemeris call. */
export type Track = {
  frame: NightFrame;
  /** Airless altitude of the object's centre at rise and set. */
  riseAltitudeDegrees: number;
  /** Topocentric coordinates, referred to the equator of date. */
  getEquatorialPosition: (timeMs: number) => EquatorialPosition;
  getMagnitude: (timeMs: number) => number;
};

/** The range in which a body's track is accurate: the night's period and a day on either side. */
export function getTrackRange(frame: NightFrame): TimeSpan {
  return createSpan(frame.midnightMs - TRACK_HALF_RANGE_MS, frame.midnightMs + TRACK_HALF_RANGE_MS);
}

function listSampleTimes(frame: NightFrame, sampleCount: number): Date[] {
  return Array.from(
    { length: sampleCount },
    (_, index) => new Date(frame.midnightMs + (index - (sampleCount - 1) / 2) * SAMPLE_INTERVAL_MS),
  );
}

/** Newton's forward-difference polynomial through `samples`, taken at `listSampleTimes`. */
function createInterpolator(frame: NightFrame, samples: number[]): (timeMs: number) => number {
  const coefficients: number[] = [];
  for (let differences = samples; differences[0] !== undefined;) {
    coefficients.push(differences[0]);
    differences = differences.slice(1).map((value, index) => value - (differences[index] ?? 0));
  }
  const degree = samples.length - 1;
  return (timeMs) => {
    const sampleIndex = (timeMs - frame.midnightMs) / SAMPLE_INTERVAL_MS + degree / 2;
    let value = 0;
    for (let order = degree; order >= 0; order--) {
      value = (coefficients[order] ?? 0) + (value * (sampleIndex - order)) / (order + 1);
    }
    return value;
  };
}

/** Interpolates the geocentric vector, which is smooth, and applies parallax at each reading. */
export function createBodyTrack(body: BodyName, frame: NightFrame): Track {
  const vectors = listSampleTimes(frame, body === 'Moon' ? 5 : 3).map((time) =>
    RotateVector(frame.precession, GeoVector(Body[body], time, true)),
  );
  const magnitudes = listSampleTimes(frame, 3).map((time) => Illumination(Body[body], time).mag);
  const interpolateAxis = (axis: 'x' | 'y' | 'z'): ((timeMs: number) => number) =>
    createInterpolator(
      frame,
      vectors.map((vector) => vector[axis]),
    );
  const [getX, getY, getZ] = [interpolateAxis('x'), interpolateAxis('y'), interpolateAxis('z')];

  const { midnightMs } = frame;
  const site = ObserverVector(new Date(midnightMs), toEngineObserver(frame.observer), true);
  const siteAxisDistanceAu = Math.hypot(site.x, site.y);
  const distanceKm = Math.hypot(getX(midnightMs), getY(midnightMs), getZ(midnightMs)) * KM_PER_AU;
  const angularRadiusDegrees = (RADII_KM[body] ?? 0) / distanceKm / RADIANS_PER_DEGREE;

  return {
    frame,
    riseAltitudeDegrees: -HORIZON_REFRACTION_DEGREES - angularRadiusDegrees,
    getMagnitude: createInterpolator(frame, magnitudes),
    getEquatorialPosition: (timeMs) => {
      const siderealRadians = getSiderealDegrees(frame, timeMs) * RADIANS_PER_DEGREE;
      const x = getX(timeMs) - siteAxisDistanceAu * Math.cos(siderealRadians);
      const y = getY(timeMs) - siteAxisDistanceAu * Math.sin(siderealRadians);
      const z = getZ(timeMs) - site.z;
      return {
        rightAscensionDegrees: Math.atan2(y, x) / RADIANS_PER_DEGREE,
        declinationDegrees: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
      };
    },
  };
}

/** The track of a catalogue object, from its J2000 coordinates. */
export function createFixedTrack(
  object: EquatorialPosition & { magnitude: number },
  frame: NightFrame,
): Track {
  const position = precessToDate(object, new Date(frame.midnightMs), frame.precession);
  return {
    frame,
    riseAltitudeDegrees: -HORIZON_REFRACTION_DEGREES,
    getEquatorialPosition: () => position,
    getMagnitude: () => object.magnitude,
  };
}

export function computeTrackPosition(track: Track, timeMs: number): HorizontalPosition {
  return computeHorizontalPosition(
    track.getEquatorialPosition(timeMs),
    getSiderealDegrees(track.frame, timeMs),
    track.frame.observer.latitudeDegrees,
  );
}

export type TimedPosition = HorizontalPosition & { time: Date };

export function computeTimedPosition(track: Track, timeMs: number): TimedPosition {
  return { ...computeTrackPosition(track, timeMs), time: new Date(timeMs) };
}
