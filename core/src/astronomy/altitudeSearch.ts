import { normalizeSignedDegrees } from './angles';
import { getSiderealDegrees, SIDEREAL_DEGREES_PER_MS } from './nightFrame';
import { findAscendingRootMs } from './rootSearch';
import { clampToSpanMs, createSpan, type TimeSpan } from './timeSpan';
import { computeTrackPosition, type Track } from './track';

const HALF_SIDEREAL_DAY_MS = 180 / SIDEREAL_DEGREES_PER_MS;

// The residual after a correction is at most 1/22 of it, for the Moon.
const HOUR_ANGLE_CORRECTION_LIMIT_MS = 10_000;

export type HorizonEvent = { kind: 'rise' | 'set'; time: Date };

/** The timestamp nearest `estimateMs` at which the object is at `hourAngleDegrees`. */
function findHourAngleMs(track: Track, hourAngleDegrees: number, estimateMs: number): number {
  let timeMs = estimateMs;
  let correctionMs: number;
  do {
    const { rightAscensionDegrees } = track.getEquatorialPosition(timeMs);
    const errorDegrees =
      hourAngleDegrees + rightAscensionDegrees - getSiderealDegrees(track.frame, timeMs);
    correctionMs = normalizeSignedDegrees(errorDegrees) / SIDEREAL_DEGREES_PER_MS;
    timeMs += correctionMs;
  } while (Math.abs(correctionMs) > HOUR_ANGLE_CORRECTION_LIMIT_MS);
  return Math.round(timeMs);
}

/** Upper and lower culminations strictly between `startMs` and `endMs`, in time order. */
function listCulminationsMs(track: Track, startMs: number, endMs: number): number[] {
  const timesMs: number[] = [];
  let hourAngleDegrees = 0;
  let timeMs = findHourAngleMs(track, hourAngleDegrees, startMs);
  while (timeMs < endMs) {
    if (timeMs > startMs) timesMs.push(timeMs);
    hourAngleDegrees += 180;
    timeMs = findHourAngleMs(track, hourAngleDegrees, timeMs + HALF_SIDEREAL_DAY_MS);
  }
  return timesMs;
}

export function findNearestTransitMs(track: Track, timeMs: number): number {
  return findHourAngleMs(track, 0, timeMs);
}

/** The timestamp of greatest altitude in `span`: the transit, or the bound nearest to one. */
export function findHighestTimeMs(track: Track, span: TimeSpan): number {
  const middleMs = (span.startsAt.getTime() + span.endsAt.getTime()) / 2;
  return clampToSpanMs(findNearestTransitMs(track, middleMs), span);
}

/** The parts of `range` in which the object's centre is above `altitudeDegrees`, in time order. */
export function findSpansAbove(track: Track, altitudeDegrees: number, range: TimeSpan): TimeSpan[] {
  const getExcessDegrees = (timeMs: number): number =>
    computeTrackPosition(track, timeMs).altitudeDegrees - altitudeDegrees;
  let startMs = range.startsAt.getTime();
  const rangeEndMs = range.endsAt.getTime();
  // Altitude is monotonic between culminations, so each bracket holds at most one crossing.
  const bracketEndsMs = [...listCulminationsMs(track, startMs, rangeEndMs), rangeEndMs];

  const spans: TimeSpan[] = [];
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
  if (riseMs !== null) spans.push(createSpan(riseMs, rangeEndMs));
  return spans;
}

/** The parts of `range` between the object's rises and sets, in time order. */
export function findUpSpans(track: Track, range: TimeSpan): TimeSpan[] {
  return findSpansAbove(track, track.riseAltitudeDegrees, range);
}

/** The rises and sets that bound `upSpans`. A bound shared with the search `range` is neither. */
export function listHorizonEvents(upSpans: TimeSpan[], range: TimeSpan): HorizonEvent[] {
  return upSpans
    .flatMap((span): HorizonEvent[] => [
      { kind: 'rise', time: span.startsAt },
      { kind: 'set', time: span.endsAt },
    ])
    .filter(({ time }) => time > range.startsAt && time < range.endsAt);
}
