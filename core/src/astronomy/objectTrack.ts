import { isSolarSystemObject, type SkyObject } from '../catalog/skyObject';
import type { NightFrame } from './nightFrame';
import { createBodyTrack, createFixedTrack } from './track';

/** Caches `compute` per object for as long as its first argument is referenced. */
export function memoizePerObject<Scope extends object, Result>(
  compute: (scope: Scope, object: SkyObject) => Result,
): (scope: Scope, object: SkyObject) => Result {
  const caches = new WeakMap<Scope, Map<SkyObject, Result>>();
  return (scope, object) => {
    let cache = caches.get(scope);
    if (!cache) {
      cache = new Map();
      caches.set(scope, cache);
    }
    let result = cache.get(object);
    if (result === undefined) {
      result = compute(scope, object);
      cache.set(object, result);
    }
    return result;
  };
}

export const getObjectTrack = memoizePerObject((frame: NightFrame, object) =>
  isSolarSystemObject(object)
    ? createBodyTrack(object.body, frame)
    : createFixedTrack(object, frame),
);
