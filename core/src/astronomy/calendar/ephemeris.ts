import {
  AngleBetween,
  Body,
  GeoVector,
  KM_PER_AU,
  ObserverVector,
  RotateVector,
  Rotation_EQJ_ECL,
  SphereFromVector,
  Vector,
} from 'astronomy-engine';

import { RADIANS_PER_DEGREE } from '../../geography/coordinates';
import { type Observer, toEngineObserver } from '../observer';
import type { BodyName } from '../positions';

/** An object's position in AU on the J2000 equator; geocentric unless stated otherwise. */
export type Ephemeris = (timeMs: number) => Vector;

export const OUTER_PLANETS = ['Mars', 'Jupiter', 'Saturn', 'Uranus', 'Neptune'] as const;
export const ALL_PLANETS = ['Mercury', 'Venus', ...OUTER_PLANETS] as const;

export function memoizeByTime<T>(computeValue: (time: Date) => T): (timeMs: number) => T {
  const values = new Map<number, T>();
  return (timeMs) => {
    const value = values.get(timeMs) ?? computeValue(new Date(timeMs));
    values.set(timeMs, value);
    return value;
  };
}

/** Apparent positions. Every search samples the same grid, so each sample is computed once. */
export function createBodyEphemerides(): Record<BodyName, Ephemeris> {
  const createEphemeris = (body: Body): Ephemeris =>
    memoizeByTime((time) => GeoVector(body, time, true));
  return {
    Sun: createEphemeris(Body.Sun),
    Moon: createEphemeris(Body.Moon),
    Mercury: createEphemeris(Body.Mercury),
    Venus: createEphemeris(Body.Venus),
    Mars: createEphemeris(Body.Mars),
    Jupiter: createEphemeris(Body.Jupiter),
    Saturn: createEphemeris(Body.Saturn),
    Uranus: createEphemeris(Body.Uranus),
    Neptune: createEphemeris(Body.Neptune),
  };
}

export function createTopocentricEphemeris(ephemeris: Ephemeris, observer: Observer): Ephemeris {
  const site = toEngineObserver(observer);
  return (timeMs) => {
    const { x, y, z, t } = ephemeris(timeMs);
    const origin = ObserverVector(t, site, false);
    return new Vector(x - origin.x, y - origin.y, z - origin.z, t);
  };
}

export function measureSeparationDegrees(
  first: Ephemeris,
  second: Ephemeris,
  timeMs: number,
): number {
  return AngleBetween(first(timeMs), second(timeMs));
}

export function computeAngularRadiusDegrees(radiusKm: number, position: Vector): number {
  return Math.asin(radiusKm / (position.Length() * KM_PER_AU)) / RADIANS_PER_DEGREE;
}

/** Longitude on the J2000 ecliptic. */
export function computeEclipticLongitudeDegrees(position: Vector): number {
  return SphereFromVector(RotateVector(Rotation_EQJ_ECL(), position)).lon;
}
