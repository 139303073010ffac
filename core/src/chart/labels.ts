import { getCompassDirection } from '../astronomy/compass';
import constellationRecords from '../catalog/data/constellationNames.json';
import { isSolarSystemObject, type SkyObject } from '../catalog/skyObject';
import type { ChartMarker } from './markers';
import { type ChartProjection, createUnitVector } from './projection';
import { type ChartCircle, type ChartPoint, type ChartViewport, projectPosition } from './viewport';

export const LABEL_FONT_SIZE = 11;

// Text cannot be measured here, so widths are an upper estimate for a proportional typeface.
const CHARACTER_WIDTH_EM = 0.58;
const LINE_HEIGHT_EM = 1.2;
const BASELINE_OFFSET_EM = 0.35;
const MARKER_GAP = 3;
const COMPASS_LABEL_OFFSET = 11;

/** The radius that labels leave clear around the selected object, for a selection ring. */
export const SELECTION_RING_RADIUS = 14;

export type LabelBounds = { left: number; top: number; right: number; bottom: number };

/** `x`, `y` (the baseline) and `textAnchor` are the attributes of an SVG text element. */
export type ChartLabel = ChartPoint & {
  text: string;
  kind: SkyObject['kind'] | 'constellation' | 'compass';
  textAnchor: 'start' | 'middle' | 'end';
  bounds: LabelBounds;
};

/** The direction from a label's subject to the label, each component -1, 0 or 1. */
type Placement = ChartPoint & Pick<ChartLabel, 'textAnchor'>;
type LabelRequest = Pick<ChartLabel, 'text' | 'kind'> & {
  subject: ChartCircle;
  placements: Placement[];
};

const CENTERED: Placement = { x: 0, y: 0, textAnchor: 'middle' };
const HORIZONTAL_PLACEMENTS: Placement[] = [
  { x: 1, y: 0, textAnchor: 'start' },
  { x: -1, y: 0, textAnchor: 'end' },
];
const VERTICAL_PLACEMENTS: Placement[] = [
  { x: 0, y: 1, textAnchor: 'middle' },
  { x: 0, y: -1, textAnchor: 'middle' },
];
const FIXED_OBJECT_PLACEMENTS = [...HORIZONTAL_PLACEMENTS, ...VERTICAL_PLACEMENTS];
const BODY_PLACEMENTS = [...VERTICAL_PLACEMENTS, ...HORIZONTAL_PLACEMENTS];
const CONSTELLATION_PLACEMENTS = [CENTERED, ...VERTICAL_PLACEMENTS];

const CONSTELLATION_ANCHORS = (constellationRecords as [string, number, number, number][]).map(
  ([name, rightAscensionDegrees, declinationDegrees, rank]) => ({
    name,
    vector: createUnitVector(rightAscensionDegrees, declinationDegrees),
    minDetailLevel: rank + 0.5,
  }),
);

function listCompassRequests({ horizon, viewport }: ChartProjection): LabelRequest[] {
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
): LabelRequest {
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
}: ChartProjection): LabelRequest[] {
  return CONSTELLATION_ANCHORS.filter(
    ({ minDetailLevel }) => detailLevel >= minDetailLevel,
  ).flatMap(({ name, vector }) => {
    const point = projectVector(vector);
    if (!point) return [];
    const subject = { x: point.x, y: point.y, radius: 0 };
    return { text: name, kind: 'constellation', subject, placements: CONSTELLATION_PLACEMENTS };
  });
}

function createBounds(x: number, y: number, halfWidth: number, halfHeight: number): LabelBounds {
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

function createLabel({ text, kind, subject }: LabelRequest, placement: Placement): ChartLabel {
  const halfWidth = (Math.max(text.length * CHARACTER_WIDTH_EM, 1) * LABEL_FONT_SIZE) / 2;
  const halfHeight = (LINE_HEIGHT_EM * LABEL_FONT_SIZE) / 2;
  const x = subject.x + placement.x * (subject.radius + MARKER_GAP);
  const centerY = subject.y + placement.y * (subject.radius + MARKER_GAP + halfHeight);
  return {
    text,
    kind,
    x,
    y: centerY + BASELINE_OFFSET_EM * LABEL_FONT_SIZE,
    textAnchor: placement.textAnchor,
    bounds: createBounds(x + placement.x * halfWidth, centerY, halfWidth, halfHeight),
  };
}

function isAreaAvailable(
  { left, top, right, bottom }: LabelBounds,
  obstacles: LabelBounds[],
  viewport: ChartViewport,
): boolean {
  if (left < 0 || top < 0 || right > viewport.width || bottom > viewport.height) return false;
  return !obstacles.some(
    (other) => left < other.right && right > other.left && top < other.bottom && bottom > other.top,
  );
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
  const obstacles = markerRequests.map(({ subject: { x, y, radius } }) =>
    createBounds(x, y, radius, radius),
  );
  const requests = [
    ...listCompassRequests(projection),
    ...markerRequests,
    ...listConstellationRequests(projection),
  ];

  const labels: ChartLabel[] = [];
  for (const request of requests) {
    for (const placement of request.placements) {
      const label = createLabel(request, placement);
      if (!isAreaAvailable(label.bounds, obstacles, projection.viewport)) continue;
      labels.push(label);
      obstacles.push(label.bounds);
      break;
    }
  }
  return labels;
}
