import { getSiderealDegrees, type NightFrame } from '../astronomy/nightFrame';
import { computeHorizontalPosition, precessToDate } from '../astronomy/positions';
import { RADIANS_PER_DEGREE } from '../geography/coordinates';
import {
  type ChartCircle,
  type ChartPoint,
  type ChartViewport,
  getHorizonCircle,
} from './viewport';

export type UnitVector = { x: number; y: number; z: number };

/** Maps J2000 unit vectors to the view at one instant. */
export type ChartProjection = {
  viewport: ChartViewport;
  horizon: ChartCircle;
  zenith: UnitVector;
  /** Returns null for a direction below the horizon. */
  projectVector: (vector: UnitVector) => ChartPoint | null;
};

// Admits a point that was computed to lie on the horizon, despite rounding.
const HORIZON_SINE_TOLERANCE = -1e-9;

export function createUnitVector(longitudeDegrees: number, latitudeDegrees: number): UnitVector {
  const longitude = longitudeDegrees * RADIANS_PER_DEGREE;
  const latitude = latitudeDegrees * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latitude) * Math.cos(longitude),
    y: Math.cos(latitude) * Math.sin(longitude),
    z: Math.sin(latitude),
  };
}

/**
 * Precession and the horizontal conversion are both rotations, so converting the three J2000 axes
 * gives a matrix that positions every star without trigonometry.
 */
export function createChartProjection(
  frame: NightFrame,
  time: Date,
  viewport: ChartViewport,
): ChartProjection {
  const convertAxis = (rightAscensionDegrees: number, declinationDegrees: number): UnitVector => {
    const { altitudeDegrees, azimuthDegrees } = computeHorizontalPosition(
      precessToDate({ rightAscensionDegrees, declinationDegrees }, time, frame.precession),
      getSiderealDegrees(frame, time.getTime()),
      frame.observer.latitudeDegrees,
    );
    return createUnitVector(azimuthDegrees - viewport.facingAzimuthDegrees, altitudeDegrees);
  };
  const { x: frontX, y: rightX, z: upX } = convertAxis(0, 0);
  const { x: frontY, y: rightY, z: upY } = convertAxis(90, 0);
  const { x: frontZ, y: rightZ, z: upZ } = convertAxis(0, 90);
  const horizon = getHorizonCircle(viewport);
  const { x: zenithX, y: zenithY, radius } = horizon;

  return {
    viewport,
    horizon,
    zenith: { x: upX, y: upY, z: upZ },
    projectVector: ({ x, y, z }) => {
      const altitudeSine = x * upX + y * upY + z * upZ;
      if (altitudeSine < HORIZON_SINE_TOLERANCE) return null;
      const scale = radius / (1 + altitudeSine);
      return {
        x: zenithX + scale * (x * rightX + y * rightY + z * rightZ),
        y: zenithY + scale * (x * frontX + y * frontY + z * frontZ),
      };
    },
  };
}

export function isInsideView(point: ChartPoint, viewport: ChartViewport): boolean {
  return point.x >= 0 && point.y >= 0 && point.x <= viewport.width && point.y <= viewport.height;
}

/** Formats a point for an SVG path, to a tenth of a unit. */
export function formatPathPoint({ x, y }: ChartPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}
