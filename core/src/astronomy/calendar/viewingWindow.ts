import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { findHighestTimeMs, findSpansAbove, findUpSpans } from '../altitudeSearch';
import { findSunBelowSpan } from '../darkness';
import { createNightFrame, getPeriodDate, type NightFrame } from '../nightFrame';
import type { Observer } from '../observer';
import type { BodyName, HorizontalPosition } from '../positions';
import { clampToSpanMs, getDurationMs, type TimeSpan } from '../timeSpan';
import { computeTrackPosition, createBodyTrack, type Track } from '../track';

/** A span in which an object is up in a dark sky, and its highest point in that span. */
export type ViewingWindow = {
  frame: NightFrame;
  span: TimeSpan;
  highest: HorizontalPosition & { timeMs: number };
};

const MIN_VIEWING_ALTITUDE_DEGREES = 5;
const MIN_VIEWING_DURATION_MS = 15 * millisecondsInMinute;

function createFrameAt(observer: Observer, timeMs: number): NightFrame {
  return createNightFrame(observer, getPeriodDate(observer, new Date(timeMs)));
}

/** Returns the window nearest to `peakMs` in the two nights around it, or null if there is none. */
export function findViewingWindow(
  createTrack: (frame: NightFrame) => Track,
  observer: Observer,
  peakMs: number,
  maxSunAltitudeDegrees: number,
): ViewingWindow | null {
  const candidates = [-0.5, 0.5].flatMap((offsetDays) => {
    const frame = createFrameAt(observer, peakMs + offsetDays * millisecondsInDay);
    const darkSpan = findSunBelowSpan(createBodyTrack('Sun', frame), maxSunAltitudeDegrees);
    if (!darkSpan) return [];
    const track = createTrack(frame);
    return findSpansAbove(track, MIN_VIEWING_ALTITUDE_DEGREES, darkSpan).map((span) => ({
      track,
      span,
      distanceMs: Math.abs(clampToSpanMs(peakMs, span) - peakMs),
    }));
  });
  const [nearest] = candidates
    .filter(({ span }) => getDurationMs(span) >= MIN_VIEWING_DURATION_MS)
    .sort((first, second) => first.distanceMs - second.distanceMs);
  if (!nearest) return null;

  const { track, span } = nearest;
  const timeMs = findHighestTimeMs(track, span);
  const highest = { timeMs, ...computeTrackPosition(track, timeMs) };
  return { frame: track.frame, span, highest };
}

/** Returns the first part of `span`, at most a day long, in which `body` is above the horizon. */
export function findAboveHorizonSpan(
  body: BodyName,
  observer: Observer,
  span: TimeSpan,
): TimeSpan | null {
  const track = createBodyTrack(body, createFrameAt(observer, span.startsAt.getTime()));
  return findUpSpans(track, span)[0] ?? null;
}
