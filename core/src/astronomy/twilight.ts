import type { Night } from './night';
import { isWithinSpan, type TimeSpan } from './timeSpan';

/** Darkness (Sun below −12°) is `astronomical_twilight` and `full_darkness` together. */
export type LightLevel =
  'day' | 'civil_twilight' | 'nautical_twilight' | 'astronomical_twilight' | 'full_darkness';

/** Each level with the span in which the sky is at least that dark, darkest first. */
function listNestedSpans(night: Night): { level: LightLevel; span: TimeSpan | null }[] {
  return [
    { level: 'full_darkness', span: night.fullDarkness },
    { level: 'astronomical_twilight', span: night.darkness },
    { level: 'nautical_twilight', span: night.civilDarkness },
    { level: 'civil_twilight', span: night.sunDown },
  ];
}

export function getLightLevel(night: Night, time: Date): LightLevel {
  return listNestedSpans(night).find(({ span }) => isWithinSpan(time, span))?.level ?? 'day';
}
