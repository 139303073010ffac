import type { Night } from '../astronomy/night';
import { getAltitudeCurve } from '../astronomy/objectSchedule';
import type { SkyObject } from '../catalog/skyObject';
import { formatPathPoint } from './pathFormat';

/** The zenith is at y = 0. Altitudes below the horizon are drawn on it, at y = `height`. */
export function getAltitudeY(altitudeDegrees: number, height: number): number {
  return height * (1 - Math.max(altitudeDegrees, 0) / 90);
}

/** SVG paths of an object's altitude across the night's timeline, and of the area below it. */
export function buildAltitudePaths(
  night: Night,
  object: SkyObject,
  width: number,
  height: number,
): { linePath: string; areaPath: string } {
  const points = getAltitudeCurve(night, object).map((altitudeDegrees, index, curve) =>
    formatPathPoint((width * index) / (curve.length - 1), getAltitudeY(altitudeDegrees, height)),
  );
  const linePath = `M${points.join('L')}`;
  return { linePath, areaPath: `${linePath}V${height}H0Z` };
}
