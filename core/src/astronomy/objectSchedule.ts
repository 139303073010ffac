import type { SkyObject } from '../catalog/skyObject';
import {
  findHighestTimeMs,
  findNearestTransitMs,
  findUpSpans,
  type HorizonEvent,
  listHorizonEvents,
} from './altitudeSearch';
import type { Night } from './night';
import { getObjectTrack, memoizePerObject } from './objectTrack';
import {
  clipSpans,
  getDurationMs,
  getRemainingSpan,
  isWithinSpan,
  type TimeSpan,
} from './timeSpan';
import {
  computeTimedPosition,
  computeTrackPosition,
  getTrackRange,
  type TimedPosition,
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

const getUpSpans = memoizePerObject((night: Night, object) =>
  findUpSpans(getObjectTrack(night.frame, object), getTrackRange(night.frame)),
);

const getHorizonEvents = memoizePerObject((night: Night, object) =>
  listHorizonEvents(getUpSpans(night, object), getTrackRange(night.frame)),
);

/** The highest point of `object` while it is visible in `range`. Null if it is not visible. */
function findBestPosition(
  night: Night,
  object: SkyObject,
  range: TimeSpan | null,
): TimedPosition | null {
  const track = getObjectTrack(night.frame, object);
  const positions = clipSpans(getVisibleSpans(night, object), range).map((span) =>
    computeTimedPosition(track, findHighestTimeMs(track, span)),
  );
  return (
    positions.sort((first, second) => second.altitudeDegrees - first.altitudeDegrees)[0] ?? null
  );
}

/** Describes the night from `startsAt`, or all of it if `object` is not visible after that. */
export function computeObjectSchedule(
  night: Night,
  object: SkyObject,
  startsAt = night.timeline.startsAt,
): ObjectSchedule {
  const track = getObjectTrack(night.frame, object);
  const best =
    findBestPosition(night, object, getRemainingSpan(night.timeline, startsAt)) ??
    findBestPosition(night, object, night.timeline);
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
