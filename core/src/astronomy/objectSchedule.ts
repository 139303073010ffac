import type { SkyObject } from '../catalog/skyObject';
import {
  findHighestTimeMs,
  findNearestTransitMs,
  findSpansAbove,
  type HorizonEvent,
  listHorizonEvents,
} from './altitudeSearch';
import type { Night } from './night';
import { getObjectTrack, memoizePerObject } from './objectTrack';
import { clipSpans, getDurationMs, isWithinSpan, type TimeSpan } from './timeSpan';
import {
  computeTimedPosition,
  computeTrackPosition,
  getTrackRange,
  type TimedPosition,
  type Track,
} from './track';
import { getVisibleSpans } from './visibility';

const CURVE_SEGMENT_COUNT = 48;

export type ObjectSchedule = {
  /** Tonight's rise and set in time order. Empty if the object never rises or never sets. */
  horizonEvents: HorizonEvent[];
  /** The highest point, which may be in daylight. Null if the object never rises. */
  transit: TimedPosition | null;
  /** The highest point while visible between sunset and sunrise. Null if it is not visible. */
  best: TimedPosition | null;
};

const getUpSpans = memoizePerObject((night: Night, object) => {
  const track = getObjectTrack(night.frame, object);
  return findSpansAbove(track, track.riseAltitudeDegrees, getTrackRange(night.frame));
});

const getHorizonEvents = memoizePerObject((night: Night, object) =>
  listHorizonEvents(getUpSpans(night, object), getTrackRange(night.frame)),
);

function findHighestPosition(track: Track, spans: TimeSpan[]): TimedPosition | null {
  const positions = spans.map((span) =>
    computeTimedPosition(track, findHighestTimeMs(track, span)),
  );
  return (
    positions.sort((first, second) => second.altitudeDegrees - first.altitudeDegrees)[0] ?? null
  );
}

export function computeObjectSchedule(night: Night, object: SkyObject): ObjectSchedule {
  const track = getObjectTrack(night.frame, object);
  const best = findHighestPosition(
    track,
    clipSpans(getVisibleSpans(night, object), night.timeline),
  );
  const transit = computeTimedPosition(
    track,
    findNearestTransitMs(track, best?.time.getTime() ?? night.frame.midnightMs),
  );
  const upSpans = getUpSpans(night, object).filter((span) => isWithinSpan(transit.time, span));
  return {
    horizonEvents:
      object.kind === 'moon'
        ? night.moonEvents
        : listHorizonEvents(upSpans, getTrackRange(night.frame)),
    transit: upSpans.length > 0 ? transit : null,
    best,
  };
}

/** The first rise or set after `time`, or null if there is none within a day of the night. */
export function findNextHorizonEvent(
  night: Night,
  object: SkyObject,
  time: Date,
): HorizonEvent | null {
  return (
    getHorizonEvents(night, object).find((event) => event.time.getTime() > time.getTime()) ?? null
  );
}

/** Altitudes in degrees at equal steps from the start of the night's timeline to its end. */
export const getAltitudeCurve = memoizePerObject((night: Night, object): number[] => {
  const track = getObjectTrack(night.frame, object);
  const startMs = night.timeline.startsAt.getTime();
  const stepMs = getDurationMs(night.timeline) / CURVE_SEGMENT_COUNT;
  return Array.from(
    { length: CURVE_SEGMENT_COUNT + 1 },
    (_, index) => computeTrackPosition(track, startMs + index * stepMs).altitudeDegrees,
  );
});
