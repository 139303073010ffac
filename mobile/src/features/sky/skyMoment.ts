import type { Night } from '@atiya/core/astronomy/night';
import { getTimeAtFraction, isWithinSpan } from '@atiya/core/astronomy/timeSpan';
import { type DisplayZone, fromWallClock } from '@atiya/core/time/timeZone';

import type { SelectedNight } from './useSelectedNight';

const DEFAULT_CLOCK_TIME = '21:00';

/** The instant that a screen shows. */
export type SkyMoment = {
  night: Night;
  zone: DisplayZone;
  time: Date;
  now: Date;
  /** True when `time` is the current time. */
  isLive: boolean;
  /** A time on a different date from this one is shown with its weekday. */
  referenceTime: Date;
};

function getDefaultTime(night: Night, zone: DisplayZone): Date {
  const time = fromWallClock(night.date, DEFAULT_CLOCK_TIME, zone);
  return isWithinSpan(time, night.darkness) ? time : getTimeAtFraction(night.timeline, 0.5);
}

/** Ignores a `sliderTime` outside the night, such as one left over from before sunrise. */
export function createSkyMoment(
  { site: { zone }, night, isTonight, now }: SelectedNight,
  sliderTime: Date | null,
): SkyMoment {
  const referenceTime = isTonight ? now : night.timeline.startsAt;
  if (sliderTime && isWithinSpan(sliderTime, night.timeline)) {
    return { night, zone, now, referenceTime, time: sliderTime, isLive: false };
  }
  const time = isTonight ? now : getDefaultTime(night, zone);
  return { night, zone, now, referenceTime, time, isLive: isTonight };
}
