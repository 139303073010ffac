import records from '../catalog/data/stars.json';
import { classifyStarColor, type StarColor } from '../catalog/skyObject';
import { type ChartProjection, createUnitVector, type UnitVector } from './projection';

/** Stars of one size and colour. Stroke `path` with round caps: each subpath is one dot. */
export type StarPath = {
  id: string;
  path: string;
  strokeWidth: number;
  opacity: number;
  color: StarColor;
};

type SizeClass = { magnitudeLimit: number; diameter: number; opacity: number; hasColor: boolean };
type StarBucket = { id: string; sizeClass: SizeClass; color: StarColor; vectors: UnitVector[] };

const FAINTEST_SIZE_CLASS = { magnitudeLimit: 4.5, diameter: 1.1, opacity: 0.6, hasColor: false };
const SIZE_CLASSES: SizeClass[] = [
  { magnitudeLimit: 0.5, diameter: 5, opacity: 1, hasColor: true },
  { magnitudeLimit: 1.5, diameter: 4, opacity: 1, hasColor: true },
  { magnitudeLimit: 2.5, diameter: 3, opacity: 1, hasColor: true },
  { magnitudeLimit: 3.2, diameter: 2.2, opacity: 0.9, hasColor: false },
  { magnitudeLimit: 3.9, diameter: 1.6, opacity: 0.75, hasColor: false },
];

function getSizeClass(magnitude: number): SizeClass {
  return (
    SIZE_CLASSES.find(({ magnitudeLimit }) => magnitude <= magnitudeLimit) ?? FAINTEST_SIZE_CLASS
  );
}

function createStarBuckets(): StarBucket[] {
  const buckets = new Map<string, StarBucket>();
  for (const record of records as [number, number, number, number][]) {
    const [rightAscensionDegrees, declinationDegrees, magnitude, colorIndex] = record;
    const sizeClass = getSizeClass(magnitude);
    const color = sizeClass.hasColor ? classifyStarColor(colorIndex) : 'white';
    const id = `${color}-${sizeClass.magnitudeLimit}`;
    const bucket = buckets.get(id) ?? { id, sizeClass, color, vectors: [] };
    bucket.vectors.push(createUnitVector(rightAscensionDegrees, declinationDegrees));
    buckets.set(id, bucket);
  }
  // Faintest first, so that bright stars are drawn on top.
  return [...buckets.values()].reverse();
}

const STAR_BUCKETS = createStarBuckets();

/** The radius of a star's dot on the all-sky chart. */
export function getStarRadius(magnitude: number): number {
  return getSizeClass(magnitude).diameter / 2;
}

export function buildStarPaths({ projectToPathPoint, symbolScale }: ChartProjection): StarPath[] {
  return STAR_BUCKETS.map(({ id, sizeClass, color, vectors }) => {
    let path = '';
    for (const vector of vectors) {
      const point = projectToPathPoint(vector);
      // The length is not zero because renderers differ on whether an empty subpath has caps.
      if (point) path += `M${point}h.01`;
    }
    const { diameter, opacity } = sizeClass;
    return { id, path, strokeWidth: diameter * symbolScale, opacity, color };
  }).filter(({ path }) => path !== '');
}
