import { EclipseKind } from 'astronomy-engine';

import { EARTH_RADIUS_KM, MOON_RADIUS_KM, SUN_RADIUS_KM } from '../radii';
import type { CalendarContext } from './entry';
import { computeAngularRadiusDegrees, measureSeparationDegrees } from './ephemeris';
import type { DiscGeometry } from './eventSearch';

// Danjon's allowance for the Earth's atmosphere.
const SHADOW_ENLARGEMENT_FACTOR = 1.01;

/** The fraction of the Moon's diameter that is inside the Earth's penumbra. */
export function computePenumbralMagnitude(
  { ephemerides }: CalendarContext,
  timeMs: number,
): number {
  const { Moon: moon, Sun: sun } = ephemerides;
  const moonRadiusDegrees = computeAngularRadiusDegrees(MOON_RADIUS_KM, moon(timeMs));
  const penumbraRadiusDegrees =
    SHADOW_ENLARGEMENT_FACTOR * computeAngularRadiusDegrees(EARTH_RADIUS_KM, moon(timeMs)) +
    computeAngularRadiusDegrees(SUN_RADIUS_KM + EARTH_RADIUS_KM, sun(timeMs));
  const offsetDegrees = 180 - measureSeparationDegrees(moon, sun, timeMs);
  return (penumbraRadiusDegrees + moonRadiusDegrees - offsetDegrees) / (2 * moonRadiusDegrees);
}

/** Whether the Moon's penumbra reaches any point of the Earth. */
export function isMoonShadowOnEarth({ ephemerides }: CalendarContext, timeMs: number): boolean {
  const { Moon: moon, Sun: sun } = ephemerides;
  const limitDegrees =
    computeAngularRadiusDegrees(EARTH_RADIUS_KM + MOON_RADIUS_KM, moon(timeMs)) +
    computeAngularRadiusDegrees(SUN_RADIUS_KM, sun(timeMs));
  return measureSeparationDegrees(moon, sun, timeMs) <= limitDegrees;
}

export function getLocalKind(geometry: DiscGeometry): EclipseKind {
  const radiusExcessDegrees = geometry.moonRadiusDegrees - geometry.targetRadiusDegrees;
  if (geometry.separationDegrees > Math.abs(radiusExcessDegrees)) return EclipseKind.Partial;
  return radiusExcessDegrees >= 0 ? EclipseKind.Total : EclipseKind.Annular;
}

/** Area of the part of a circle beyond its common chord with another, `distance` away. */
function computeSegmentArea(radius: number, otherRadius: number, distance: number): number {
  const cosine = (distance ** 2 + radius ** 2 - otherRadius ** 2) / (2 * distance * radius);
  // Clamping covers circles that are disjoint or nested.
  const angle = 2 * Math.acos(Math.min(Math.max(cosine, -1), 1));
  return (radius ** 2 * (angle - Math.sin(angle))) / 2;
}

export function computeObscurationFraction(geometry: DiscGeometry): number {
  const { separationDegrees, moonRadiusDegrees, targetRadiusDegrees } = geometry;
  const overlapArea =
    computeSegmentArea(moonRadiusDegrees, targetRadiusDegrees, separationDegrees) +
    computeSegmentArea(targetRadiusDegrees, moonRadiusDegrees, separationDegrees);
  return overlapArea / (Math.PI * targetRadiusDegrees ** 2);
}
