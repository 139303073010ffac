import { MakeTime, Search } from 'astronomy-engine';

import { normalizeDegrees, normalizeSignedDegrees } from './angles';
import { getSiderealDegrees, SIDEREAL_DEGREES_PER_MS } from './nightFrame';
import { createSpan, type TimeSpan } from './timeSpan';
import { computeTrackPosition, type Track } from './track';

// Each iteration divides the error by 27 for the Moon, whose right ascension changes fastest.
const HOUR_ANGLE_ITERATION_COUNT = 3;

function getHourAngleDegrees(track: Track, timeMs: number): number {
  const { rightAscensionDegrees } = track.getEquatorialPosition(timeMs);
  return getSiderealDegrees(track.frame, timeMs) - rightAscensionDegrees;
}

/** Timestamps in `range` at which the object is at `hourAngleDegrees`; 0 is the upper transit. */
export function findHourAngleTimesMs(
  track: Track,
  hourAngleDegrees: number,
  range: TimeSpan,
): number[] {
  const timesMs: number[] = [];
  let timeMs = range.startsAt.getTime();
  let advanceDegrees = normalizeDegrees(hourAngleDegrees - getHourAngleDegrees(track, timeMs));
  for (;;) {
    timeMs += advanceDegrees / SIDEREAL_DEGREES_PER_MS;
    for (let iteration = 0; iteration < HOUR_ANGLE_ITERATION_COUNT; iteration++) {
      const errorDegrees = hourAngleDegrees - getHourAngleDegrees(track, timeMs);
      timeMs += normalizeSignedDegrees(errorDegrees) / SIDEREAL_DEGREES_PER_MS;
    }
    if (!(timeMs <= range.endsAt.getTime())) return timesMs;
    timesMs.push(Math.round(timeMs));
    advanceDegrees = 360;
  }
}

function findAscendingRootMs(
  getValue: (timeMs: number) => number,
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

/** The parts of `range` in which the object's centre is above `altitudeDegrees`, in time order. */
export function findSpansAbove(track: Track, altitudeDegrees: number, range: TimeSpan): TimeSpan[] {
  const getExcessDegrees = (timeMs: number): number =>
    computeTrackPosition(track, timeMs).altitudeDegrees - altitudeDegrees;
  // Altitude is monotonic between culminations, so each bracket holds at most one crossing.
  const bracketEndsMs = [
    ...findHourAngleTimesMs(track, 0, range),
    ...findHourAngleTimesMs(track, 180, range),
    range.endsAt.getTime(),
  ].sort((first, second) => first - second);

  const spans: TimeSpan[] = [];
  let startMs = range.startsAt.getTime();
  let riseMs = getExcessDegrees(startMs) >= 0 ? startMs : null;
  for (const endMs of bracketEndsMs) {
    const endsAbove = getExcessDegrees(endMs) >= 0;
    if (riseMs === null && endsAbove) {
      riseMs = findAscendingRootMs(getExcessDegrees, startMs, endMs);
    } else if (riseMs !== null && !endsAbove) {
      const setMs = findAscendingRootMs((timeMs) => -getExcessDegrees(timeMs), startMs, endMs);
      spans.push(createSpan(riseMs, setMs));
      riseMs = null;
    }
    startMs = endMs;
  }
  if (riseMs !== null) spans.push(createSpan(riseMs, range.endsAt.getTime()));
  return spans;
}
