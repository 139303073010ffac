type Size = { width: number; height: number };

type Point = { x: number; y: number };

/** `x` and `y` are the offset of the image's centre from the viewport's, in points. */
export type ZoomTransform = Point & { scale: number };

export type ZoomLayout = { viewport: Size; imageAspectRatio: number };

export const FITTED_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 6;

function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(imageLength - viewportLength, 0) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Moves the image by `change`, but no further than to its edges. */
export function applyPan(
  { x, y, scale }: ZoomTransform,
  change: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const { viewport, imageAspectRatio } = layout;
  const imageWidth = Math.min(viewport.width, viewport.height * imageAspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x + change.x, imageWidth, viewport.width),
    y: clampOffset(y + change.y, imageWidth / imageAspectRatio, viewport.height),
  };
}

/** Scales the image about `focalPoint`, which is measured from the viewport's top left corner. */
export function applyZoom(
  transform: ZoomTransform,
  scaleFactor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * scaleFactor, 1), MAX_SCALE);
  const growthFraction = scale / transform.scale - 1;
  const change = {
    x: (layout.viewport.width / 2 + transform.x - focalPoint.x) * growthFraction,
    y: (layout.viewport.height / 2 + transform.y - focalPoint.y) * growthFraction,
  };
  return applyPan({ ...transform, scale }, change, layout);
}
