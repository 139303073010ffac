import type { HorizontalPosition } from '../astronomy/positions';
import { normalizeDegrees } from '../astronomy/angles';
import { RADIANS_PER_DEGREE } from '../geography/coordinates';

const FINDER_ZOOM = 6;

/** Space for the compass letters between the horizon and the edge of the view at zoom 1. */
const HORIZON_MARGIN = 20;

/** Chart lengths are in the view's own units, from its top left corner, with y downwards. */
export type ChartPoint = { x: number; y: number };
export type ChartCircle = ChartPoint & { radius: number };

export type ChartViewport = {
  width: number;
  height: number;
  /** At 1 the whole sky fits the shorter side. */
  zoom: number;
  /** The direction drawn at the centre of the view. */
  center: HorizontalPosition;
  /** The rotation: this azimuth is drawn straight below the zenith. 180 puts north at the top. */
  facingAzimuthDegrees: number;
};

export function createAllSkyViewport(
  width: number,
  height: number,
  facingAzimuthDegrees = 180,
): ChartViewport {
  const center = { altitudeDegrees: 90, azimuthDegrees: 0 };
  return { width, height, zoom: 1, center, facingAzimuthDegrees };
}

/** A close view of `center`, upright for an observer who faces it. */
export function createFinderViewport(
  width: number,
  height: number,
  center: HorizontalPosition,
): ChartViewport {
  return { width, height, zoom: FINDER_ZOOM, center, facingAzimuthDegrees: center.azimuthDegrees };
}

/** The distance from the zenith at which `altitudeDegrees` is drawn. */
export function getAltitudeRadius(altitudeDegrees: number, horizon: ChartCircle): number {
  return horizon.radius * Math.tan(((90 - altitudeDegrees) / 2) * RADIANS_PER_DEGREE);
}

/** Stereographic projection from the nadir, which maps the horizon to the circle `horizon`. */
export function projectPosition(
  position: HorizontalPosition,
  horizon: ChartCircle,
  facingAzimuthDegrees: number,
): ChartPoint {
  const distance = getAltitudeRadius(position.altitudeDegrees, horizon);
  const angle = (position.azimuthDegrees - facingAzimuthDegrees) * RADIANS_PER_DEGREE;
  return { x: horizon.x + distance * Math.sin(angle), y: horizon.y + distance * Math.cos(angle) };
}

/** The horizon in view coordinates. Its centre is the zenith. */
export function getHorizonCircle(viewport: ChartViewport): ChartCircle {
  const { width, height, zoom, center, facingAzimuthDegrees } = viewport;
  const radius = zoom * Math.max(Math.min(width, height) / 2 - HORIZON_MARGIN, 1);
  const offset = projectPosition(center, { x: 0, y: 0, radius }, facingAzimuthDegrees);
  return { x: width / 2 - offset.x, y: height / 2 - offset.y, radius };
}

/** Moves the sky by `translation`. The centre of the view stops at the horizon. */
export function panViewport(viewport: ChartViewport, translation: ChartPoint): ChartViewport {
  const horizon = getHorizonCircle(viewport);
  const x = viewport.width / 2 - translation.x - horizon.x;
  const y = viewport.height / 2 - translation.y - horizon.y;
  const zenithDistance = 2 * Math.atan(Math.hypot(x, y) / horizon.radius);
  const center = {
    altitudeDegrees: Math.max(90 - zenithDistance / RADIANS_PER_DEGREE, 0),
    azimuthDegrees: normalizeDegrees(
      viewport.facingAzimuthDegrees + Math.atan2(x, y) / RADIANS_PER_DEGREE,
    ),
  };
  return { ...viewport, center };
}
