import { MakeTime, Search } from 'astronomy-engine';

export type TimeFunction = (timeMs: number) => number;

/** `getValue` must be negative at `startMs` and not negative at `endMs`. */
export function findAscendingRootMs(
  getValue: TimeFunction,
  startMs: number,
  endMs: number,
): number {
  const root = Search(
    (time) => getValue(time.date.getTime()),
    MakeTime(new Date(startMs)),
    MakeTime(new Date(endMs)),
    { iter_limit: 50 },
  );
  if (!root) throw new Error(`No root between startMs ${startMs} and endMs ${endMs}`);
  return root.date.getTime();
}

/** Returns the times at which `getValue` ascends through zero, at most one per grid interval. */
export function findGridRootsMs(gridTimesMs: number[], getValue: TimeFunction): number[] {
  return gridTimesMs.flatMap((startMs, index) => {
    const endMs = gridTimesMs[index + 1];
    if (endMs === undefined || getValue(startMs) >= 0 || getValue(endMs) < 0) return [];
    return findAscendingRootMs(getValue, startMs, endMs);
  });
}
