import { normalizeSignedDegrees } from '@atiya/core/astronomy/angles';
import type { ViewSize } from '@atiya/core/chart/labelPlacement';
import { formatPathPoint } from '@atiya/core/chart/pathFormat';
import type { ChartPoint } from '@atiya/core/chart/viewport';
import { type Coordinates, RADIANS_PER_DEGREE } from '@atiya/core/geography/coordinates';

import type { MapProps } from '@/device/DeviceAdapters';

const MAX_REGIONAL_SPAN_DEGREES = 6;

/** An equirectangular projection. Lengths are points from the view's top left corner. */
export type MapProjection = ViewSize & {
  /** A regional map shows state borders, and has a true scale at its central latitude. */
  isRegional: boolean;
  center: Coordinates;
  pointsPerLongitudeDegree: number;
  pointsPerLatitudeDegree: number;
};

/** Fits `region` inside `size`. The view spans at most 360° and is not centred past a pole. */
export function createMapProjection(region: MapProps['region'], size: ViewSize): MapProjection {
  const { center, latitudeSpanDegrees, longitudeSpanDegrees } = region;
  const isRegional =
    Math.max(latitudeSpanDegrees, longitudeSpanDegrees) <= MAX_REGIONAL_SPAN_DEGREES;
  const longitudeFactor = isRegional ? Math.cos(center.latitudeDegrees * RADIANS_PER_DEGREE) : 1;
  const pointsPerLatitudeDegree = Math.max(
    Math.min(
      size.height / latitudeSpanDegrees,
      size.width / (longitudeSpanDegrees * longitudeFactor),
    ),
    size.width / 360,
  );
  const limitDegrees = Math.max(90 - size.height / 2 / pointsPerLatitudeDegree, 0);
  const latitudeDegrees = Math.min(Math.max(center.latitudeDegrees, -limitDegrees), limitDegrees);
  return {
    ...size,
    isRegional,
    center: { ...center, latitudeDegrees },
    pointsPerLongitudeDegree: pointsPerLatitudeDegree * longitudeFactor,
    pointsPerLatitudeDegree,
  };
}

/** Projects the position that is within 180° of longitude of the view's centre. */
export function projectCoordinates(
  projection: MapProjection,
  coordinates: Coordinates,
): ChartPoint {
  const { center, width, height } = projection;
  const eastDegrees = normalizeSignedDegrees(
    coordinates.longitudeDegrees - center.longitudeDegrees,
  );
  const northDegrees = coordinates.latitudeDegrees - center.latitudeDegrees;
  return {
    x: width / 2 + eastDegrees * projection.pointsPerLongitudeDegree,
    y: height / 2 - northDegrees * projection.pointsPerLatitudeDegree,
  };
}

/** A segment that crosses the map's seam leaves by one side and enters by the other. */
export function createPolylinePath(projection: MapProjection, polyline: Coordinates[]): string {
  const worldWidth = 360 * projection.pointsPerLongitudeDegree;
  const points = polyline.map((coordinates) => projectCoordinates(projection, coordinates));
  const commands = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${formatPathPoint(x, y)}`;
    const wrapOffset = Math.round((x - previous.x) / worldWidth) * worldWidth;
    if (wrapOffset === 0) return `L${formatPathPoint(x, y)}`;
    const exit = formatPathPoint(x - wrapOffset, y);
    const entry = formatPathPoint(previous.x + wrapOffset, previous.y);
    return `L${exit}M${entry}L${formatPathPoint(x, y)}`;
  });
  return commands.join('');
}

function listGridOffsets(origin: number, interval: number, length: number): number[] {
  const firstOffset = origin - Math.floor(origin / interval) * interval;
  const lineCount = Math.ceil((length - firstOffset) / interval);
  return Array.from({ length: lineCount }, (_, index) => firstOffset + index * interval);
}

export function createGraticulePath(projection: MapProjection): string {
  const { width, height, pointsPerLongitudeDegree, pointsPerLatitudeDegree } = projection;
  const intervalDegrees = projection.isRegional ? 0.5 : 30;
  const origin = projectCoordinates(projection, { latitudeDegrees: 0, longitudeDegrees: 0 });
  const meridians = listGridOffsets(origin.x, intervalDegrees * pointsPerLongitudeDegree, width);
  const parallels = listGridOffsets(origin.y, intervalDegrees * pointsPerLatitudeDegree, height);
  return [
    ...meridians.map((x) => `M${formatPathPoint(x, 0)}V${height}`),
    ...parallels.map((y) => `M${formatPathPoint(0, y)}H${width}`),
  ].join('');
}
