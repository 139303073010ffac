import type { ChartPoint } from '@atiya/core/chart/viewport';

import { sizes } from '@/theme/tokens';

type TouchTarget = { left: number; top: number; width: number; height: number };

/** Returns the start and length on one axis. `neighborOffsets` are relative to `position`. */
function computeTargetRange(position: number, neighborOffsets: number[]): [number, number] {
  const lowerLimit = position + Math.max(...neighborOffsets.filter((offset) => offset < 0)) / 2;
  const upperLimit = position + Math.min(...neighborOffsets.filter((offset) => offset > 0)) / 2;
  const length = Math.min(sizes.touchTarget, upperLimit - lowerLimit);
  return [Math.min(Math.max(position - length / 2, lowerLimit), upperLimit - length), length];
}

/**
 * Returns a 44 pt square that contains `pin` and ends halfway to every other of `pins`, so that no
 * two targets overlap. It is smaller only when close pins lie on opposite sides.
 */
export function computeTouchTarget(pin: ChartPoint, pins: ChartPoint[]): TouchTarget {
  const offsets = pins.map(({ x, y }) => ({ x: x - pin.x, y: y - pin.y }));
  const xOffsets = offsets.filter(({ x, y }) => Math.abs(x) >= Math.abs(y)).map(({ x }) => x);
  const yOffsets = offsets.filter(({ x, y }) => Math.abs(x) < Math.abs(y)).map(({ y }) => y);
  const [left, width] = computeTargetRange(pin.x, xOffsets);
  const [top, height] = computeTargetRange(pin.y, yOffsets);
  return { left, top, width, height };
}
