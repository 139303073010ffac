import { getSiderealDegrees, type NightFrame } from '../astronomy/nightFrame';
import { computeHorizontalPosition, precessToDate } from '../astronomy/positions';
import { RADIANS_PER_DEGREE } from '../geography/coordinates';
import { formatPathPoint } from './pathFormat';
import {
  type ChartCircle,
  type ChartPoint,
  type ChartViewport,
  getHorizonCircle,
} from './viewport';

export type UnitVector = { x: number; y: number; z: number };

/** Returns null for a direction below the horizon. */
type Projector<Point> = (vector: UnitVector) => Point | null;

/** Maps J2000 unit vectors to the view at one instant. */
export type ChartProjection = {
  viewport: ChartViewport;
  horizon: ChartCircle;
  /** 1 for an all-sky chart on a phone, rising in proportion to the horizon's radius. */
  detailLevel: number;
  /** Symbols grow more slowly than the sky, so that zooming in separates them. */
  symbolScale: number;
  zenith: UnitVector;
  projectVector: Projector<ChartPoint>;
  /** Returns SVG path coordinates without allocating a point. */
  projectToPathPoint: Projector<string>;
};

const ALL_SKY_HORIZON_RADIUS = 160;
const SYMBOL_SCALE_EXPONENT = 0.3;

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
  const detailLevel = Math.max(radius / ALL_SKY_HORIZON_RADIUS, 1);

  function createProjector<Point>(createPoint: (x: number, y: number) => Point): Projector<Point> {
    return ({ x, y, z }) => {
      const altitudeSine = x * upX + y * upY + z * upZ;
      if (altitudeSine < HORIZON_SINE_TOLERANCE) return null;
      const scale = radius / (1 + altitudeSine);
      return createPoint(
        zenithX + scale * (x * rightX + y * rightY + z * rightZ),
        zenithY + scale * (x * frontX + y * frontY + z * frontZ),
      );
    };
  }

  return {
    viewport,
    horizon,
    detailLevel,
    symbolScale: detailLevel ** SYMBOL_SCALE_EXPONENT,
    zenith: { x: upX, y: upY, z: upZ },
    projectVector: createProjector((x, y) => ({ x, y })),
    projectToPathPoint: createProjector(formatPathPoint),
  };
}

export function isInsideView(point: ChartPoint, viewport: ChartViewport): boolean {
  return point.x >= 0 && point.y >= 0 && point.x <= viewport.width && point.y <= viewport.height;
}
