import {
  Body,
  Equator,
  Illumination,
  RotateVector,
  Rotation_EQJ_EQD,
  type RotationMatrix,
  SiderealTime,
  SphereFromVector,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';

import { RADIANS_PER_DEGREE } from '../geography/coordinates';
import { normalizeDegrees } from './angles';
import { assertValidTime, type Observer, toEngineObserver } from './observer';

const DEGREES_PER_HOUR = 15;

export type PlanetName = 'Mercury' | 'Venus' | 'Mars' | 'Jupiter' | 'Saturn' | 'Uranus' | 'Neptune';
export type BodyName = 'Sun' | 'Moon' | PlanetName;

export type EquatorialPosition = { rightAscensionDegrees: number; declinationDegrees: number };

/** Altitude has no refraction. Azimuth runs from north through east. */
export type HorizontalPosition = { altitudeDegrees: number; azimuthDegrees: number };

export type BodyPosition = HorizontalPosition & { magnitude: number };

/** Local apparent sidereal time, in [0, 360). */
export function computeLocalSiderealDegrees(observer: Observer, time: Date): number {
  return normalizeDegrees(SiderealTime(time) * DEGREES_PER_HOUR + observer.longitudeDegrees);
}

/** The conversion that every object uses. `position` is referred to the equator of date. */
export function computeHorizontalPosition(
  position: EquatorialPosition,
  localSiderealDegrees: number,
  latitudeDegrees: number,
): HorizontalPosition {
  const hourAngle = (localSiderealDegrees - position.rightAscensionDegrees) * RADIANS_PER_DEGREE;
  const declination = position.declinationDegrees * RADIANS_PER_DEGREE;
  const latitude = latitudeDegrees * RADIANS_PER_DEGREE;
  const polar = Math.sin(declination);
  const meridional = Math.cos(declination) * Math.cos(hourAngle);
  const east = -Math.cos(declination) * Math.sin(hourAngle);
  const north = polar * Math.cos(latitude) - meridional * Math.sin(latitude);
  const up = polar * Math.sin(latitude) + meridional * Math.cos(latitude);
  return {
    altitudeDegrees: Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
    azimuthDegrees: normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE),
  };
}

/** Converts J2000 coordinates to the equator of date. Pass `precession` to reuse one matrix. */
export function precessToDate(
  j2000Position: EquatorialPosition,
  time: Date,
  precession: RotationMatrix = Rotation_EQJ_EQD(time),
): EquatorialPosition {
  const { rightAscensionDegrees, declinationDegrees } = j2000Position;
  const vector = VectorFromSphere(
    new Spherical(declinationDegrees, rightAscensionDegrees, 1),
    time,
  );
  const { lon, lat } = SphereFromVector(RotateVector(precession, vector));
  return { rightAscensionDegrees: lon, declinationDegrees: lat };
}

/** Topocentric apparent position and visual magnitude. */
export function computeBodyPosition(body: BodyName, observer: Observer, time: Date): BodyPosition {
  assertValidTime(time);
  const { ra, dec } = Equator(Body[body], time, toEngineObserver(observer), true, true);
  const position = computeHorizontalPosition(
    { rightAscensionDegrees: ra * DEGREES_PER_HOUR, declinationDegrees: dec },
    computeLocalSiderealDegrees(observer, time),
    observer.latitudeDegrees,
  );
  return { ...position, magnitude: Illumination(Body[body], time).mag };
}
