import { Rotation_EQJ_EQD, type RotationMatrix } from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDate } from '../time/timeZone';
import { assertValidObserver, assertValidTime, type Observer } from './observer';
import { computeLocalSiderealDegrees } from './positions';
import { createSpan, type TimeSpan } from './timeSpan';

export const SIDEREAL_DEGREES_PER_MS = 360.98564736629 / millisecondsInDay;

/** The Earth's orientation during one night. It depends on longitude, never on a time zone. */
export type NightFrame = {
  /** The date of the night's evening, in local mean solar time. */
  date: CalendarDate;
  observer: Observer;
  /** The 24 hours from local mean noon on `date`. */
  period: TimeSpan;
  /** Local mean midnight, the centre of `period`, as a Unix timestamp. */
  midnightMs: number;
  midnightSiderealDegrees: number;
  /** Rotates J2000 vectors to the equator of date. */
  precession: RotationMatrix;
};

/** Time from 00:00 UTC to local mean noon of the same date. */
function getNoonOffsetMs(observer: Observer): number {
  return Math.round((0.5 - observer.longitudeDegrees / 360) * millisecondsInDay);
}

function getUtcDate(timeMs: number): CalendarDate {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the date of the noon-to-noon period that contains `time`. */
export function getPeriodDate(observer: Observer, time: Date): CalendarDate {
  assertValidObserver(observer);
  assertValidTime(time);
  return getUtcDate(time.getTime() - getNoonOffsetMs(observer));
}

export function createNightFrame(observer: Observer, date: CalendarDate): NightFrame {
  assertValidObserver(observer);
  const dateMs = Date.parse(date);
  if (Number.isNaN(dateMs) || getUtcDate(dateMs) !== date) {
    throw new RangeError(`date must be a calendar date as YYYY-MM-DD, received ${date}`);
  }
  const noonMs = dateMs + getNoonOffsetMs(observer);
  const midnight = new Date(noonMs + millisecondsInDay / 2);
  return {
    date,
    observer,
    period: createSpan(noonMs, noonMs + millisecondsInDay),
    midnightMs: midnight.getTime(),
    midnightSiderealDegrees: computeLocalSiderealDegrees(observer, midnight),
    precession: Rotation_EQJ_EQD(midnight),
  };
}

/** Local sidereal time, not reduced to [0, 360). */
export function getSiderealDegrees(frame: NightFrame, timeMs: number): number {
  return frame.midnightSiderealDegrees + (timeMs - frame.midnightMs) * SIDEREAL_DEGREES_PER_MS;
}
