import type { ChartCircle, ChartPoint } from './viewport';

// Text cannot be measured here, so widths are an upper estimate for a proportional typeface.
const CHARACTER_WIDTH_EM = 0.58;
const LINE_HEIGHT_EM = 1.1;
const BASELINE_OFFSET_EM = 0.35;
const MARKER_GAP = 3;

export type ViewSize = { width: number; height: number };

type LabelBounds = { left: number; top: number; right: number; bottom: number };

/** `x`, `y` (the baseline) and `textAnchor` are the attributes of an SVG text element. */
export type PositionedLabel<Kind> = ChartPoint & {
  text: string;
  kind: Kind;
  textAnchor: 'start' | 'middle' | 'end';
  bounds: LabelBounds;
};

/** The direction from a label's subject to the label, each component -1, 0 or 1. */
type Placement = ChartPoint & Pick<PositionedLabel<unknown>, 'textAnchor'>;

export type LabelRequest<Kind> = {
  text: string;
  kind: Kind;
  subject: ChartCircle;
  placements: Placement[];
};

export const CENTERED: Placement = { x: 0, y: 0, textAnchor: 'middle' };
export const HORIZONTAL_PLACEMENTS: Placement[] = [
  { x: 1, y: 0, textAnchor: 'start' },
  { x: -1, y: 0, textAnchor: 'end' },
];
export const VERTICAL_PLACEMENTS: Placement[] = [
  { x: 0, y: 1, textAnchor: 'middle' },
  { x: 0, y: -1, textAnchor: 'middle' },
];

function createBounds(x: number, y: number, halfWidth: number, halfHeight: number): LabelBounds {
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

function createLabel<Kind>(
  { text, kind, subject }: LabelRequest<Kind>,
  placement: Placement,
  fontSize: number,
): PositionedLabel<Kind> {
  const halfWidth = (Math.max(text.length * CHARACTER_WIDTH_EM, 1) * fontSize) / 2;
  const halfHeight = (LINE_HEIGHT_EM * fontSize) / 2;
  const x = subject.x + placement.x * (subject.radius + MARKER_GAP);
  const centerY = subject.y + placement.y * (subject.radius + MARKER_GAP + halfHeight);
  return {
    text,
    kind,
    x,
    y: centerY + BASELINE_OFFSET_EM * fontSize,
    textAnchor: placement.textAnchor,
    bounds: createBounds(x + placement.x * halfWidth, centerY, halfWidth, halfHeight),
  };
}

function isAreaAvailable(
  { left, top, right, bottom }: LabelBounds,
  obstacles: LabelBounds[],
  viewSize: ViewSize,
): boolean {
  if (left < 0 || top < 0 || right > viewSize.width || bottom > viewSize.height) return false;
  return !obstacles.some(
    (other) => left < other.right && right > other.left && top < other.bottom && bottom > other.top,
  );
}

/**
 * Greedy layout in the order of `requests`. A label is omitted if each of its placements leaves the
 * view or overlaps a circle in `markers` or an earlier label.
 */
export function positionLabels<Kind>(
  requests: LabelRequest<Kind>[],
  markers: ChartCircle[],
  viewSize: ViewSize,
  fontSize: number,
): PositionedLabel<Kind>[] {
  const obstacles = markers.map(({ x, y, radius }) => createBounds(x, y, radius, radius));
  const labels: PositionedLabel<Kind>[] = [];
  for (const request of requests) {
    for (const placement of request.placements) {
      const label = createLabel(request, placement, fontSize);
      if (!isAreaAvailable(label.bounds, obstacles, viewSize)) continue;
      labels.push(label);
      obstacles.push(label.bounds);
      break;
    }
  }
  return labels;
}
