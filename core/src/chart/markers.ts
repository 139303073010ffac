import type { NightFrame } from '../astronomy/nightFrame';
import { getObjectTrack } from '../astronomy/objectTrack';
import { computeTrackPosition, type Track } from '../astronomy/track';
import { SKY_OBJECTS } from '../catalog/catalog';
import { FIRST_MAGNITUDE_STARS } from '../catalog/namedStars';
import { isSolarSystemObject, type SkyObject } from '../catalog/skyObject';
import { type ChartProjection, createUnitVector, isInsideView } from './projection';
import { getStarRadius } from './starPaths';
import { type ChartCircle, type ChartPoint, projectPosition } from './viewport';

/** Half of a 44-unit touch target. */
const HIT_RADIUS = 22;
const ALL_SKY_LANDMARK_IDS = ['polaris', 'm45'];

/** A selectable object. A star's dot is already in the star paths; other kinds need a symbol. */
export type ChartMarker = ChartCircle & { object: SkyObject };

function getMinDetailLevel(object: SkyObject): number {
  if (ALL_SKY_LANDMARK_IDS.includes(object.id)) return 1;
  if (object.kind === 'star') return FIRST_MAGNITUDE_STARS.includes(object) ? 1 : 2.5;
  if (object.kind === 'deep_sky') return object.isHighlight ? 2 : 4.5;
  return object.minInstrument === 'eye' ? 1 : 2;
}

function getMarkerRadius(object: SkyObject): number {
  if (object.kind === 'star') return getStarRadius(object.magnitude);
  if (object.kind === 'moon') return 8;
  return object.kind === 'planet' && object.minInstrument === 'eye' ? 4 : 2.5;
}

const MARKER_CANDIDATES = SKY_OBJECTS.map((object) => ({
  object,
  minDetailLevel: getMinDetailLevel(object),
  radius: getMarkerRadius(object),
  vector: isSolarSystemObject(object)
    ? null
    : createUnitVector(object.rightAscensionDegrees, object.declinationDegrees),
}));

/** Returns null while the object is below the horizon. */
export function projectTrack(
  track: Track,
  time: Date,
  { horizon, viewport }: ChartProjection,
): ChartPoint | null {
  const position = computeTrackPosition(track, time.getTime());
  if (position.altitudeDegrees < 0) return null;
  return projectPosition(position, horizon, viewport.facingAzimuthDegrees);
}

/** Markers in the view, in order of label priority. The selected object shows at any zoom. */
export function listMarkers(
  frame: NightFrame,
  time: Date,
  projection: ChartProjection,
  selectedObjectId: string | undefined,
): ChartMarker[] {
  const { viewport, detailLevel, symbolScale, projectVector } = projection;
  const markers: ChartMarker[] = [];
  for (const { object, minDetailLevel, radius, vector } of MARKER_CANDIDATES) {
    const isSelected = object.id === selectedObjectId;
    if (detailLevel < minDetailLevel && !isSelected) continue;
    const point = vector
      ? projectVector(vector)
      : projectTrack(getObjectTrack(frame, object), time, projection);
    if (!point || !isInsideView(point, viewport)) continue;
    const marker = { object, x: point.x, y: point.y, radius: radius * symbolScale };
    if (isSelected) markers.unshift(marker);
    else markers.push(marker);
  }
  return markers;
}

/** The marker nearest to a tap at `point`, or null if none is within a touch target of it. */
export function findMarkerAt(markers: ChartMarker[], point: ChartPoint): ChartMarker | null {
  let nearestMarker: ChartMarker | null = null;
  let nearestDistance = HIT_RADIUS;
  for (const marker of markers) {
    const distance = Math.hypot(marker.x - point.x, marker.y - point.y);
    if (distance <= nearestDistance) {
      nearestMarker = marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}
