import type { Night } from '../astronomy/night';
import { type ChartLabel, layOutLabels } from './labels';
import { buildConstellationPath, buildMilkyWayPaths, type MilkyWayPath } from './linePaths';
import { type ChartMarker, listMarkers, projectTrack } from './markers';
import { createChartProjection } from './projection';
import { buildStarPaths, type StarPath } from './starPaths';
import type { ChartCircle, ChartPoint, ChartViewport } from './viewport';

export type ChartOptions = {
  /** This object is marked at any zoom, and its label is positioned first. */
  selectedObjectId?: string;
};

/** In drawing order. Paths cover the sky above the horizon; markers and labels, only the view. */
export type ChartGeometry = {
  horizon: ChartCircle;
  milkyWayPaths: MilkyWayPath[];
  constellationPath: string;
  starPaths: StarPath[];
  /** Null while the Sun is below the horizon. */
  sun: ChartPoint | null;
  markers: ChartMarker[];
  labels: ChartLabel[];
};

/** `time` must be in `night` or in the daytime that precedes it. */
export function computeChartGeometry(
  night: Night,
  time: Date,
  viewport: ChartViewport,
  { selectedObjectId }: ChartOptions = {},
): ChartGeometry {
  const projection = createChartProjection(night.frame, time, viewport);
  const markers = listMarkers(night.frame, time, projection, selectedObjectId);
  return {
    horizon: projection.horizon,
    milkyWayPaths: buildMilkyWayPaths(projection),
    constellationPath: buildConstellationPath(projection),
    starPaths: buildStarPaths(projection),
    sun: projectTrack(night.sunTrack, time, projection),
    markers,
    labels: layOutLabels(projection, markers, selectedObjectId),
  };
}
