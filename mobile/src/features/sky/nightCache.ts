import { computeNight, type Night } from '@atiya/core/astronomy/night';
import type { Observer } from '@atiya/core/astronomy/observer';
import type { CalendarDate } from '@atiya/core/time/timeZone';

const MAX_CACHED_NIGHT_COUNT = 16;

/** In order of last use. */
const nightsByKey = new Map<string, Night>();

/** Returns one instance per observer and date, so that screens share its per-object results. */
export function getNight(observer: Observer, date: CalendarDate): Night {
  const key = `${observer.latitudeDegrees},${observer.longitudeDegrees},${date}`;
  const night = nightsByKey.get(key) ?? computeNight(observer, date);
  nightsByKey.delete(key);
  nightsByKey.set(key, night);

  const [oldestKey] = nightsByKey.keys();
  if (oldestKey && nightsByKey.size > MAX_CACHED_NIGHT_COUNT) nightsByKey.delete(oldestKey);
  return night;
}

export function clearNightCache(): void {
  nightsByKey.clear();
}
