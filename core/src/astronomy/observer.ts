import { Observer as EngineObserver } from 'astronomy-engine';

import type { Coordinates } from '../geography/coordinates';

/** A site at sea level. */
export type Observer = Coordinates;

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (!Number.isFinite(value) || Math.abs(value) > limit) {
    throw new RangeError(`${name} must be in [-${limit}, ${limit}], received ${value}`);
  }
}

export function assertValidObserver(observer: Observer): void {
  assertWithinLimit('latitudeDegrees', observer.latitudeDegrees, 90);
  assertWithinLimit('longitudeDegrees', observer.longitudeDegrees, 180);
}

export function assertValidTime(time: Date): void {
  if (Number.isNaN(time.getTime())) {
    throw new RangeError('time must be a valid Date, received Invalid Date');
  }
}

/** Validates `observer` and converts it to astronomy-engine's type. */
export function toEngineObserver(observer: Observer): EngineObserver {
  assertValidObserver(observer);
  return new EngineObserver(observer.latitudeDegrees, observer.longitudeDegrees, 0);
}
