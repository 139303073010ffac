import { MOON_OBJECT } from '../catalog/solarSystem';
import type { CalendarDate } from '../time/timeZone';
import { findUpSpans, type HorizonEvent, listHorizonEvents } from './altitudeSearch';
import {
  CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES,
  DARKNESS_SUN_ALTITUDE_DEGREES,
  findSunBelowSpan,
  findTonightDate,
  FULL_DARKNESS_SUN_ALTITUDE_DEGREES,
} from './darkness';
import { createNightFrame, type NightFrame } from './nightFrame';
import { getObjectTrack } from './objectTrack';
import type { Observer } from './observer';
import { isWithinSpan, subtractSpans, type TimeSpan } from './timeSpan';
import { createBodyTrack, getTrackRange, type Track } from './track';

/** One night at one site. Per-object results are cached against it, so reuse the instance. */
export type Night = {
  /** The date of the evening. */
  date: CalendarDate;
  frame: NightFrame;
  sunTrack: Track;
  /** Null in polar day and polar night, as is `sunriseAt`. */
  sunsetAt: Date | null;
  sunriseAt: Date | null;
  /** The Sun is below the horizon. Null in polar day; noon to noon in polar night. */
  sunDown: TimeSpan | null;
  /** The Sun is below −6°. */
  civilDarkness: TimeSpan | null;
  /** The Sun is below −12°. */
  darkness: TimeSpan | null;
  /** The Sun is below −18°. */
  fullDarkness: TimeSpan | null;
  /** Sunset to sunrise, with local mean noon in place of either if it does not occur. */
  timeline: TimeSpan;
  /** The Moon is above the horizon, within the night's period and a day on either side. */
  moonUpSpans: TimeSpan[];
  /** The parts of `darkness` with the Moon below the horizon. */
  moonlessSpans: TimeSpan[];
  /** Tonight's moonrise and moonset in time order. Near the poles there may be fewer or more. */
  moonEvents: HorizonEvent[];
};

/** Selects the events on either side of sunset, or those of the night if it has several. */
function selectMoonEvents(events: HorizonEvent[], timeline: TimeSpan): HorizonEvent[] {
  const nightEvents = events.filter(({ time }) => isWithinSpan(time, timeline));
  if (nightEvents.length >= 2) return nightEvents;
  return [
    ...events.filter(({ time }) => time < timeline.startsAt).slice(-1),
    ...events.filter(({ time }) => time >= timeline.startsAt).slice(0, 1),
  ];
}

/** The night that begins on the evening of `date` at the observer's longitude. */
export function computeNight(observer: Observer, date: CalendarDate): Night {
  const frame = createNightFrame(observer, date);
  const sunTrack = createBodyTrack('Sun', frame);
  const sunDown = findSunBelowSpan(sunTrack, sunTrack.riseAltitudeDegrees);
  const darkness = findSunBelowSpan(sunTrack, DARKNESS_SUN_ALTITUDE_DEGREES);
  const timeline = sunDown ?? frame.period;

  const trackRange = getTrackRange(frame);
  const moonUpSpans = findUpSpans(getObjectTrack(frame, MOON_OBJECT), trackRange);

  return {
    date,
    frame,
    sunTrack,
    sunsetAt: timeline.startsAt > frame.period.startsAt ? timeline.startsAt : null,
    sunriseAt: timeline.endsAt < frame.period.endsAt ? timeline.endsAt : null,
    sunDown,
    civilDarkness: findSunBelowSpan(sunTrack, CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES),
    darkness,
    fullDarkness: findSunBelowSpan(sunTrack, FULL_DARKNESS_SUN_ALTITUDE_DEGREES),
    timeline,
    moonUpSpans,
    moonlessSpans: subtractSpans(darkness, moonUpSpans),
    moonEvents: selectMoonEvents(listHorizonEvents(moonUpSpans, trackRange), timeline),
  };
}

/** The night in progress at `time` until sunrise, then the next one. */
export function computeTonight(observer: Observer, time: Date): Night {
  return computeNight(observer, findTonightDate(observer, time));
}

export function isMoonUp(night: Night, time: Date): boolean {
  return night.moonUpSpans.some((span) => isWithinSpan(time, span));
}
