import { getCompassDirection } from '../astronomy/compass';
import constellationRecords from '../catalog/data/constellationNames.json';
import { isSolarSystemObject, type SkyObject } from '../catalog/skyObject';
import {
  CENTERED,
  HORIZONTAL_PLACEMENTS,
  type LabelRequest,
  type PositionedLabel,
  positionLabels,
  VERTICAL_PLACEMENTS,
} from './labelPlacement';
import type { ChartMarker } from './markers';
import { type ChartProjection, createUnitVector } from './projection';
import { projectPosition } from './viewport';

export const LABEL_FONT_SIZE = 11;
const COMPASS_LABEL_OFFSET = 11;

/** The radius that labels leave clear around the selected object, for a selection ring. */
export const SELECTION_RING_RADIUS = 14;

type ChartLabelKind = SkyObject['kind'] | 'constellation' | 'compass';
type ChartLabelRequest = LabelRequest<ChartLabelKind>;

export type ChartLabel = PositionedLabel<ChartLabelKind>;

const FIXED_OBJECT_PLACEMENTS = [...HORIZONTAL_PLACEMENTS, ...VERTICAL_PLACEMENTS];
const DIAGONAL_PLACEMENTS = HORIZONTAL_PLACEMENTS.flatMap((placement) =>
  VERTICAL_PLACEMENTS.map(({ y }) => ({ ...placement, y })),
);
const BODY_PLACEMENTS = [...VERTICAL_PLACEMENTS, ...HORIZONTAL_PLACEMENTS, ...DIAGONAL_PLACEMENTS];
const CONSTELLATION_PLACEMENTS = [CENTERED, ...VERTICAL_PLACEMENTS];

const CONSTELLATION_ANCHORS = (constellationRecords as [string, number, number, number][]).map(
  ([name, rightAscensionDegrees, declinationDegrees, rank]) => ({
    name,
    vector: createUnitVector(rightAscensionDegrees, declinationDegrees),
    minDetailLevel: rank + 0.5,
  }),
);

function listCompassRequests({ horizon, viewport }: ChartProjection): ChartLabelRequest[] {
  const ring = { x: horizon.x, y: horizon.y, radius: horizon.radius + COMPASS_LABEL_OFFSET };
  return [0, 90, 180, 270].map((azimuthDegrees) => {
    const position = { altitudeDegrees: 0, azimuthDegrees };
    const { x, y } = projectPosition(position, ring, viewport.facingAzimuthDegrees);
    const text = getCompassDirection(azimuthDegrees).short;
    return { text, kind: 'compass', subject: { x, y, radius: 0 }, placements: [CENTERED] };
  });
}

function createMarkerRequest(
  { object, x, y, radius }: ChartMarker,
  isSelected: boolean,
): ChartLabelRequest {
  return {
    text: object.name,
    kind: object.kind,
    subject: { x, y, radius: isSelected ? Math.max(radius, SELECTION_RING_RADIUS) : radius },
    placements: isSolarSystemObject(object) ? BODY_PLACEMENTS : FIXED_OBJECT_PLACEMENTS,
  };
}

function listConstellationRequests({
  detailLevel,
  projectVector,
}: ChartProjection): ChartLabelRequest[] {
  return CONSTELLATION_ANCHORS.filter(
    ({ minDetailLevel }) => detailLevel >= minDetailLevel,
  ).flatMap(({ name, vector }) => {
    const point = projectVector(vector);
    if (!point) return [];
    const subject = { x: point.x, y: point.y, radius: 0 };
    return { text: name, kind: 'constellation', subject, placements: CONSTELLATION_PLACEMENTS };
  });
}

/** Greedy layout in priority order. A label with no free placement inside the view is omitted. */
export function layOutLabels(
  projection: ChartProjection,
  markers: ChartMarker[],
  selectedObjectId: string | undefined,
): ChartLabel[] {
  const markerRequests = markers.map((marker) =>
    createMarkerRequest(marker, marker.object.id === selectedObjectId),
  );
  const requests = [
    ...listCompassRequests(projection),
    ...markerRequests,
    ...listConstellationRequests(projection),
  ];
  const subjects = markerRequests.map(({ subject }) => subject);
  return positionLabels(requests, subjects, projection.viewport, LABEL_FONT_SIZE);
}
