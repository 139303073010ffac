import { addCalendarDays } from '../time/timeZone';
import { findUpSpans, type HorizonEvent, listHorizonEvents } from './altitudeSearch';
import { createNightFrame, getPeriodDate } from './nightFrame';
import type { Observer } from './observer';
import type { BodyName } from './positions';
import { createBodyTrack } from './track';

// Noon-to-noon periods. Three cover at least 48 hours, and moonrises are over 24 hours apart.
const SEARCH_PERIOD_COUNT = 3;

function findNextHorizonCrossing(
  kind: HorizonEvent['kind'],
  body: BodyName,
  observer: Observer,
  time: Date,
): Date | null {
  const firstDate = getPeriodDate(observer, time);
  for (let index = 0; index < SEARCH_PERIOD_COUNT; index++) {
    const frame = createNightFrame(observer, addCalendarDays(firstDate, index));
    const upSpans = findUpSpans(createBodyTrack(body, frame), frame.period);
    const crossing = listHorizonEvents(upSpans, frame.period).find(
      (event) => event.kind === kind && event.time > time,
    );
    if (crossing) return crossing.time;
  }
  return null;
}

/** Upper limb, with 34′ of refraction. Null if there is none by the third local mean noon. */
export function findNextRise(body: BodyName, observer: Observer, time: Date): Date | null {
  return findNextHorizonCrossing('rise', body, observer, time);
}

/** Upper limb, with 34′ of refraction. Null if there is none by the third local mean noon. */
export function findNextSet(body: BodyName, observer: Observer, time: Date): Date | null {
  return findNextHorizonCrossing('set', body, observer, time);
}
