import type { Night } from '@atiya/core/astronomy/night';
import type { ObjectSchedule } from '@atiya/core/astronomy/objectSchedule';
import type { TimedPosition } from '@atiya/core/astronomy/track';
import type { ObjectState } from '@atiya/core/astronomy/visibility';
import { formatInstant } from '@atiya/core/time/formatting';

import type { SkyMoment } from '@/features/sky/skyMoment';
import { formatAltitude } from '@/features/sky/skyText';

const LOW_TRANSIT_ALTITUDE_DEGREES = 5;

/** `position` is when and where to look, or null if the object cannot be seen that night. */
type ViewingAdvice = { headline: string; position: TimedPosition | null };

function explainInvisibility(night: Night, transit: TimedPosition | null): string {
  if (!transit) return 'It does not rise from here';
  if (transit.altitudeDegrees < LOW_TRANSIT_ALTITUDE_DEGREES) return 'Too low to see from here';
  if (!night.sunDown) return 'The Sun does not set, so it stays hidden';
  if (!night.darkness) return 'The sky does not get dark enough';
  return 'Up only in daylight or twilight';
}

export function createViewingAdvice(
  { best, transit }: ObjectSchedule,
  state: ObjectState,
  { night, time, zone, isLive }: SkyMoment,
): ViewingAdvice {
  if (!best) return { headline: explainInvisibility(night, transit), position: null };

  const hasPassed = isLive && best.time <= time;
  if (hasPassed && state.visibility === 'visible') {
    return {
      headline: `Best now, ${formatAltitude(state.altitudeDegrees)} high`,
      position: { ...state, time },
    };
  }
  const summary = `around ${formatInstant(best.time, 'time', zone)}, ${formatAltitude(best.altitudeDegrees)} high`;
  return { headline: `${hasPassed ? 'Was best' : 'Best'} ${summary}`, position: best };
}
