import type { Night } from '@atiya/core/astronomy/night';
import type { ObjectSchedule } from '@atiya/core/astronomy/objectSchedule';
import type { TimedPosition } from '@atiya/core/astronomy/track';
import { isSolarSystemObject, type SkyObject } from '@atiya/core/catalog/skyObject';
import { formatInstant } from '@atiya/core/time/formatting';

import type { SkyMoment } from '@/features/sky/skyMoment';
import { formatAltitude } from '@/features/sky/skyText';

const LOW_TRANSIT_ALTITUDE_DEGREES = 5;

/** `position` is when and where to look, or null if the object cannot be seen that night. */
type ViewingAdvice = { headline: string; position: TimedPosition | null };

function describeAltitude(altitudeDegrees: number): string {
  return Math.round(altitudeDegrees) > 0
    ? `${formatAltitude(altitudeDegrees)} high`
    : 'on the horizon';
}

function explainInvisibility(
  night: Night,
  object: SkyObject,
  transit: TimedPosition | null,
): string {
  if (!transit)
    return `It does not rise ${isSolarSystemObject(object) ? 'on this night' : 'from here'}`;
  if (object.kind === 'moon') return 'Up only in daylight';
  if (transit.altitudeDegrees < LOW_TRANSIT_ALTITUDE_DEGREES) return 'Too low to see from here';
  if (!night.sunDown) return 'The Sun does not set, so it stays hidden';
  if (!night.darkness) return 'The sky does not get dark enough';
  return 'High enough only in daylight or twilight';
}

/** The schedule must start at the current time, so that a past best time is the last one. */
export function createViewingAdvice(
  { best, transit }: ObjectSchedule,
  object: SkyObject,
  { night, now, zone }: SkyMoment,
): ViewingAdvice {
  if (!best) return { headline: explainInvisibility(night, object, transit), position: null };

  if (best.time.getTime() === now.getTime()) {
    return { headline: `Best now, ${describeAltitude(best.altitudeDegrees)}`, position: best };
  }
  const summary = `around ${formatInstant(best.time, 'time', zone)}, ${describeAltitude(best.altitudeDegrees)}`;
  return { headline: `${best.time < now ? 'Was best' : 'Best'} ${summary}`, position: best };
}
