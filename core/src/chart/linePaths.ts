import constellationRecords from '../catalog/data/constellationLines.json';
import milkyWayRecords from '../catalog/data/milkyWay.json';
import { RADIANS_PER_DEGREE } from '../geography/coordinates';
import { type ChartProjection, createUnitVector, type UnitVector } from './projection';

type PolylineRecord = [rightAscensionDegrees: number, declinationDegrees: number][];

/** Stroke with round caps and joins at a low opacity, clipped to the horizon: the layers add up. */
export type MilkyWayPath = { id: string; path: string; strokeWidth: number };

// A stroke has one width, so it uses the projection's scale at 30° altitude: 1 / (1 + sin 30°).
const MEAN_PROJECTION_SCALE = 2 / 3;

function createPolylines(records: PolylineRecord[]): UnitVector[][] {
  return records.map((record) => record.map((coordinates) => createUnitVector(...coordinates)));
}

const CONSTELLATION_POLYLINES = createPolylines(constellationRecords as PolylineRecord[]);

const MILKY_WAY_LAYERS = (milkyWayRecords as [number, PolylineRecord[]][]).map(
  ([widthDegrees, records]) => ({ widthDegrees, polylines: createPolylines(records) }),
);

/** The point at which the great circle between vectors on opposite sides meets the horizon. */
function findHorizonIntersection(
  first: UnitVector,
  second: UnitVector,
  zenith: UnitVector,
): UnitVector {
  const firstWeight = Math.abs(second.x * zenith.x + second.y * zenith.y + second.z * zenith.z);
  const secondWeight = Math.abs(first.x * zenith.x + first.y * zenith.y + first.z * zenith.z);
  const x = first.x * firstWeight + second.x * secondWeight;
  const y = first.y * firstWeight + second.y * secondWeight;
  const z = first.z * firstWeight + second.z * secondWeight;
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

function buildClippedPath(
  polylines: UnitVector[][],
  { projectToPathPoint, zenith }: ChartProjection,
): string {
  let path = '';
  for (const polyline of polylines) {
    let previousVector: UnitVector | null = null;
    let isDrawing = false;
    for (const vector of polyline) {
      const point = projectToPathPoint(vector);
      const isAboveHorizon = point !== null;
      if (previousVector && isAboveHorizon !== isDrawing) {
        const crossing = projectToPathPoint(
          findHorizonIntersection(previousVector, vector, zenith),
        );
        if (crossing) path += (isDrawing ? 'L' : 'M') + crossing;
      }
      if (point) path += (previousVector ? 'L' : 'M') + point;
      previousVector = vector;
      isDrawing = isAboveHorizon;
    }
  }
  return path;
}

export function buildConstellationPath(projection: ChartProjection): string {
  return buildClippedPath(CONSTELLATION_POLYLINES, projection);
}

export function buildMilkyWayPaths(projection: ChartProjection): MilkyWayPath[] {
  const unitsPerDegree = projection.horizon.radius * MEAN_PROJECTION_SCALE * RADIANS_PER_DEGREE;
  return MILKY_WAY_LAYERS.map(({ widthDegrees, polylines }, index) => ({
    id: `milky-way-${index}`,
    path: buildClippedPath(polylines, projection),
    strokeWidth: widthDegrees * unitsPerDegree,
  })).filter(({ path }) => path !== '');
}
