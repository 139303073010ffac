import {
  CENTERED,
  HORIZONTAL_PLACEMENTS,
  type LabelRequest,
  type PositionedLabel,
  positionLabels,
  VERTICAL_PLACEMENTS,
} from '@atiya/core/chart/labelPlacement';
import { type Coordinates, IMPHAL } from '@atiya/core/geography/coordinates';

import type { MapMarker } from '@/device/DeviceAdapters';
import { spacing } from '@/theme/tokens';

import { type MapProjection, projectCoordinates } from './mapProjection';

export const MAP_FONT_SIZE = 12;

const MAX_LABEL_LENGTH = 18;
const SUBJECT_RADII = { marker: 8, city: 4, territory: 0 };

export type MapLabelKind = keyof typeof SUBJECT_RADII;

const TERRITORY_ANCHORS: [name: string, latitudeDegrees: number, longitudeDegrees: number][] = [
  ['NAGALAND', 25.72, 93.84],
  ['ASSAM', 25.32, 93.08],
  ['MIZORAM', 23.88, 93.08],
  ['MYANMAR', 24.2, 94.6],
];

function truncateLabel(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_LABEL_LENGTH) return text;
  return `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}

/** Markers take priority over the reference labels of a regional map. */
export function layOutMapLabels(
  projection: MapProjection,
  markers: MapMarker[],
): PositionedLabel<MapLabelKind>[] {
  function createRequest(
    kind: MapLabelKind,
    text: string,
    coordinates: Coordinates,
  ): LabelRequest<MapLabelKind> {
    return {
      kind,
      text: truncateLabel(text),
      subject: { ...projectCoordinates(projection, coordinates), radius: SUBJECT_RADII[kind] },
      placements:
        kind === 'territory' ? [CENTERED] : [...HORIZONTAL_PLACEMENTS, ...VERTICAL_PLACEMENTS],
    };
  }

  const requests = markers.map(({ label, coordinates }) =>
    createRequest('marker', label, coordinates),
  );
  if (projection.isRegional) {
    requests.push(createRequest('city', 'Imphal', IMPHAL));
    for (const [name, latitudeDegrees, longitudeDegrees] of TERRITORY_ANCHORS) {
      requests.push(createRequest('territory', name, { latitudeDegrees, longitudeDegrees }));
    }
  }
  const symbols = requests.map(({ subject }) => subject).filter(({ radius }) => radius > 0);
  const labelArea = { width: projection.width - spacing.small, height: projection.height };
  return positionLabels(requests, symbols, labelArea, MAP_FONT_SIZE);
}
