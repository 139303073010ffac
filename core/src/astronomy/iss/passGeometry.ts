import { Body, GeoVector, KM_PER_AU, RotateVector, Rotation_EQJ_EQD } from 'astronomy-engine';
import {
  degreesToRadians,
  ecfToLookAngles,
  eciToEcf,
  type EciVec3,
  gstime,
  radiansToDegrees,
} from 'satellite.js';

import type { Coordinates } from '../../geography/coordinates';
import { EARTH_RADIUS_KM } from '../radii';

type PositionKm = EciVec3<number>;

export type TopocentricPosition = {
  altitudeDegrees: number;
  azimuthDegrees: number;
  rangeKm: number;
};

export function convertToTopocentric(
  position: PositionKm,
  observer: Coordinates,
  timeMs: number,
): TopocentricPosition {
  const { elevation, azimuth, rangeSat } = ecfToLookAngles(
    {
      latitude: degreesToRadians(observer.latitudeDegrees),
      longitude: degreesToRadians(observer.longitudeDegrees),
      height: 0,
    },
    eciToEcf(position, gstime(new Date(timeMs))),
  );
  return {
    altitudeDegrees: radiansToDegrees(elevation),
    azimuthDegrees: radiansToDegrees(azimuth),
    rangeKm: rangeSat,
  };
}

/**
 * Geocentric, on the equator of date, which is within 20″ of TEME. `sunPos` in satellite.js 6.0.2
 * is not used: it adds degrees to radians in the Sun's mean anomaly.
 */
export function computeSunPositionKm(time: Date): PositionKm {
  const { x, y, z } = RotateVector(Rotation_EQJ_EQD(time), GeoVector(Body.Sun, time, true));
  return { x: x * KM_PER_AU, y: y * KM_PER_AU, z: z * KM_PER_AU };
}

/** Models the Earth's shadow as a cylinder, whose edge is the middle of the penumbra. */
export function isOutsideEarthShadow(satellite: PositionKm, sun: PositionKm): boolean {
  const sunwardKm =
    (satellite.x * sun.x + satellite.y * sun.y + satellite.z * sun.z) /
    Math.hypot(sun.x, sun.y, sun.z);
  const radiusKm = Math.hypot(satellite.x, satellite.y, satellite.z);
  return sunwardKm > 0 || radiusKm ** 2 - sunwardKm ** 2 > EARTH_RADIUS_KM ** 2;
}
