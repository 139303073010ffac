import { normalizeSignedDegrees } from '@atiya/core/astronomy/angles';
import { getDurationMs, type TimeSpan } from '@atiya/core/astronomy/timeSpan';
import type { ChartPoint } from '@atiya/core/chart/viewport';
import { RADIANS_PER_DEGREE } from '@atiya/core/geography/coordinates';
import { type DisplayZone, toWallClock } from '@atiya/core/time/timeZone';
import { millisecondsInHour, minutesInHour } from 'date-fns/constants';

export const DIAL_DEGREES_PER_HOUR = 15;

/** Half the side of the dial's view box, whose origin is its centre. */
export const DIAL_EXTENT = 110;

export const RING_RADIUS = 92;

/** Clockwise from the top, which is midnight on the wall clock of `zone`. */
export function getDialAngleDegrees(time: Date, zone: DisplayZone): number {
  const wallClock = toWallClock(time, zone);
  return (wallClock.getHours() + wallClock.getMinutes() / minutesInHour) * DIAL_DEGREES_PER_HOUR;
}

export function getDialPoint(angleDegrees: number, radius: number): ChartPoint {
  const angleRadians = angleDegrees * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angleRadians), y: -radius * Math.cos(angleRadians) };
}

export function formatDialPoint(angleDegrees: number, radius: number): string {
  const { x, y } = getDialPoint(angleDegrees, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildDialArcPath(span: TimeSpan, radius: number, zone: DisplayZone): string {
  const startDegrees = getDialAngleDegrees(span.startsAt, zone);
  const elapsedDegrees = (getDurationMs(span) / millisecondsInHour) * DIAL_DEGREES_PER_HOUR;
  // An hour's worth when daylight saving starts or ends inside `span`.
  const clockShiftDegrees = normalizeSignedDegrees(
    getDialAngleDegrees(span.endsAt, zone) - startDegrees - elapsedDegrees,
  );
  const sweepDegrees = Math.max(elapsedDegrees + clockShiftDegrees, 0);
  // Three segments, because one SVG arc cannot close a circle.
  const points = [0, 1, 2, 3].map((index) =>
    formatDialPoint(startDegrees + (sweepDegrees * index) / 3, radius),
  );
  return `M${points.join(`A${radius} ${radius} 0 0 1 `)}`;
}
