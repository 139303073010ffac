import type { Night } from './night';
import { isWithinSpan, subtractSpans, type TimeSpan } from './timeSpan';

/** Darkness (Sun below −12°) is `astronomical_twilight` and `full_darkness` together. */
export type LightLevel =
  'day' | 'civil_twilight' | 'nautical_twilight' | 'astronomical_twilight' | 'full_darkness';

export type TwilightBand = TimeSpan & { level: LightLevel };

/** Each level with the span in which the sky is at least that dark, darkest first. */
function listNestedSpans(night: Night): { level: LightLevel; span: TimeSpan | null }[] {
  return [
    { level: 'full_darkness', span: night.fullDarkness },
    { level: 'astronomical_twilight', span: night.darkness },
    { level: 'nautical_twilight', span: night.civilDarkness },
    { level: 'civil_twilight', span: night.sunDown },
    { level: 'day', span: night.timeline },
  ];
}

export function getLightLevel(night: Night, time: Date): LightLevel {
  return listNestedSpans(night).find(({ span }) => isWithinSpan(time, span))?.level ?? 'day';
}

/** Partitions the night's timeline into bands of one light level, in time order. */
export function listTwilightBands(night: Night): TwilightBand[] {
  return listNestedSpans(night)
    .flatMap(({ level, span }, index, nestedSpans) => {
      const darkerSpan = nestedSpans[index - 1]?.span;
      return subtractSpans(span, darkerSpan ? [darkerSpan] : []).map((band) => ({
        ...band,
        level,
      }));
    })
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
}
