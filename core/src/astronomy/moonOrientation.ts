import { MOON_OBJECT } from '../catalog/solarSystem';
import { RADIANS_PER_DEGREE } from '../geography/coordinates';
import { normalizeDegrees } from './angles';
import type { Night } from './night';
import { getObjectTrack } from './objectTrack';
import type { HorizontalPosition } from './positions';
import { computeTrackPosition } from './track';

/** Angles on the Moon's disc, clockwise from the zenith as in SVG: 90 is right and 180 is down. */
export type MoonOrientation = {
  /** Direction of the midpoint of the lit limb. */
  brightLimbAngleDegrees: number;
  /** Direction of celestial north: the rotation to apply to a north-up image. */
  parallacticAngleDegrees: number;
};

function computeBearingDegrees(from: HorizontalPosition, to: HorizontalPosition): number {
  const fromAltitude = from.altitudeDegrees * RADIANS_PER_DEGREE;
  const toAltitude = to.altitudeDegrees * RADIANS_PER_DEGREE;
  const azimuthDifference = (to.azimuthDegrees - from.azimuthDegrees) * RADIANS_PER_DEGREE;
  const right = Math.cos(toAltitude) * Math.sin(azimuthDifference);
  const up =
    Math.sin(toAltitude) * Math.cos(fromAltitude) -
    Math.cos(toAltitude) * Math.sin(fromAltitude) * Math.cos(azimuthDifference);
  return normalizeDegrees(Math.atan2(right, up) / RADIANS_PER_DEGREE);
}

export function computeMoonOrientation(night: Night, time: Date): MoonOrientation {
  const moon = computeTrackPosition(getObjectTrack(night.frame, MOON_OBJECT), time.getTime());
  const sun = computeTrackPosition(night.sunTrack, time.getTime());
  const northPole = { altitudeDegrees: night.frame.observer.latitudeDegrees, azimuthDegrees: 0 };
  return {
    brightLimbAngleDegrees: computeBearingDegrees(moon, sun),
    parallacticAngleDegrees: computeBearingDegrees(moon, northPole),
  };
}
