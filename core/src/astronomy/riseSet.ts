import { Body, SearchRiseSet } from 'astronomy-engine';

import { assertValidTime, type Observer, toEngineObserver } from './observer';
import type { BodyName } from './positions';

// Successive moonrises are more than 24 hours apart, so one day is too short.
const SEARCH_RANGE_DAYS = 2;
const RISING = 1;
const SETTING = -1;

function findHorizonCrossing(
  body: BodyName,
  observer: Observer,
  time: Date,
  direction: typeof RISING | typeof SETTING,
): Date | null {
  assertValidTime(time);
  const site = toEngineObserver(observer);
  return SearchRiseSet(Body[body], site, direction, time, SEARCH_RANGE_DAYS)?.date ?? null;
}

/** Upper limb, with 34′ of refraction. Returns null if `body` does not rise within 2 days. */
export function findNextRise(body: BodyName, observer: Observer, time: Date): Date | null {
  return findHorizonCrossing(body, observer, time, RISING);
}

/** Upper limb, with 34′ of refraction. Returns null if `body` does not set within 2 days. */
export function findNextSet(body: BodyName, observer: Observer, time: Date): Date | null {
  return findHorizonCrossing(body, observer, time, SETTING);
}
