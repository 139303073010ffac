import type { HorizontalPosition } from '@atiya/core/astronomy/positions';
import {
  type ChartPoint,
  type ChartViewport,
  getHorizonCircle,
  panViewport,
} from '@atiya/core/chart/viewport';

const MAX_CAMERA_ZOOM = 8;
const FOCUS_ZOOM = 4;

/** `x` and `y` are the zenith's offset from the centre of the view. */
export type ChartCamera = ChartPoint & { zoom: number };

export const ALL_SKY_CAMERA: ChartCamera = { x: 0, y: 0, zoom: 1 };

export function createFocusedCamera(
  allSkyViewport: ChartViewport,
  center: HorizontalPosition,
): ChartCamera {
  const { x, y } = getHorizonCircle({ ...allSkyViewport, center, zoom: FOCUS_ZOOM });
  return { x: x - allSkyViewport.width / 2, y: y - allSkyViewport.height / 2, zoom: FOCUS_ZOOM };
}

export function applyCamera(allSkyViewport: ChartViewport, camera: ChartCamera): ChartViewport {
  return panViewport({ ...allSkyViewport, zoom: camera.zoom }, camera);
}

/** At zoom 1 the sky is centred; from zoom 2 its horizon can reach the centre of the view. */
export function clampCamera({ x, y, zoom }: ChartCamera, allSkyRadius: number): ChartCamera {
  'worklet';
  const maxOffset = allSkyRadius * zoom * Math.min(zoom - 1, 1);
  const offset = Math.hypot(x, y);
  const scale = offset > maxOffset ? maxOffset / offset : 1;
  return { x: x * scale, y: y * scale, zoom };
}

/** Keeps the sky at `focalOffset`, measured from the centre of the view, stationary. */
export function zoomCamera(
  camera: ChartCamera,
  scale: number,
  focalOffset: ChartPoint,
): ChartCamera {
  'worklet';
  const zoom = Math.min(Math.max(camera.zoom * scale, 1), MAX_CAMERA_ZOOM);
  const appliedScale = zoom / camera.zoom;
  return {
    x: focalOffset.x + (camera.x - focalOffset.x) * appliedScale,
    y: focalOffset.y + (camera.y - focalOffset.y) * appliedScale,
    zoom,
  };
}
