import { findTonightDate } from '@atiya/core/astronomy/darkness';
import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import type { Night } from '@atiya/core/astronomy/night';
import type { Observer } from '@atiya/core/astronomy/observer';
import { rankTargets } from '@atiya/core/astronomy/targetRanking';
import { clipSpans, intersectSpans, type TimeSpan } from '@atiya/core/astronomy/timeSpan';
import { computeObjectState, getVisibleSpans } from '@atiya/core/astronomy/visibility';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { MOON_OBJECT, PLANET_OBJECTS } from '@atiya/core/catalog/solarSystem';
import { formatInstant } from '@atiya/core/time/formatting';
import { addCalendarDays } from '@atiya/core/time/timeZone';

import { getNight } from '@/features/sky/nightCache';
import { getImageAssetId } from '@/features/sky/skyImages';
import { describeIllumination, summarizeNight } from '@/features/sky/skyText';

export const MAX_EVENT_OBJECT_COUNT = 5;
const MAX_BODY_COUNT = 3;

export type EventSky = {
  night: Night;
  /** The instant for which the Moon's phase is given. */
  time: Date;
  headline: string;
  notes: string[];
  objects: SkyObject[];
};

function formatEventClockTime(time: Date): string {
  return formatInstant(time, 'time', 'society');
}

function describeDarkness(darkSpan: TimeSpan, eventSpan: TimeSpan): string {
  if (darkSpan.startsAt > eventSpan.startsAt)
    return `dark from ${formatEventClockTime(darkSpan.startsAt)}`;
  if (darkSpan.endsAt < eventSpan.endsAt)
    return `dark until ${formatEventClockTime(darkSpan.endsAt)}`;
  return 'dark throughout';
}

function describeMoon(night: Night, darkSpan: TimeSpan): string {
  const [moonSpan] = clipSpans(night.moonUpSpans, darkSpan);
  if (!moonSpan) return 'No Moon';
  if (moonSpan.startsAt > darkSpan.startsAt)
    return `Moonrise ${formatEventClockTime(moonSpan.startsAt)}`;
  if (moonSpan.endsAt < darkSpan.endsAt) return `Moonset ${formatEventClockTime(moonSpan.endsAt)}`;
  return 'Moon up';
}

function createHeadline(night: Night, eventSpan: TimeSpan): string {
  const darkSpan = intersectSpans(night.darkness, eventSpan);
  if (darkSpan) return `${describeMoon(night, darkSpan)}, ${describeDarkness(darkSpan, eventSpan)}`;
  if (night.darkness && night.darkness.startsAt >= eventSpan.endsAt) {
    return `Twilight only, not dark until ${formatEventClockTime(night.darkness.startsAt)}`;
  }
  return 'Twilight only, no darkness';
}

/** The brightest of the Moon and planets, then deep-sky highlights, those with a photograph first. */
function listBestObjects(night: Night, span: TimeSpan, isMoonUp: boolean): SkyObject[] {
  const bodies = (isMoonUp ? [MOON_OBJECT, ...PLANET_OBJECTS] : PLANET_OBJECTS)
    .filter(
      (body) =>
        body.minInstrument === 'eye' && clipSpans(getVisibleSpans(night, body), span).length > 0,
    )
    .map((body) => computeObjectState(night, body, span.startsAt))
    .sort((first, second) => first.magnitude - second.magnitude)
    .slice(0, MAX_BODY_COUNT);
  const { targets } = rankTargets(night, {
    span,
    instrument: 'eye',
    filter: 'highlights',
    forecastHours: [],
  });
  const deepSkyTargets = targets.filter(
    ({ object, isWashedOutByMoon }) => object.kind === 'deep_sky' && !isWashedOutByMoon,
  );
  const photographedTargets = deepSkyTargets.filter(
    ({ object }) => getImageAssetId(object.id) !== undefined,
  );

  return [...new Set([...bodies, ...photographedTargets, ...deepSkyTargets])]
    .slice(0, MAX_EVENT_OBJECT_COUNT)
    .map(({ object }) => object);
}

/** Describes the first night of an event. `eventSpan` must have a positive duration. */
export function computeEventSky(observer: Observer, eventSpan: TimeSpan): EventSky {
  const night = getNight(observer, findTonightDate(observer, eventSpan.startsAt));
  const { period } = night.frame;
  const hasLaterNight =
    eventSpan.endsAt > period.endsAt &&
    intersectSpans(getNight(observer, addCalendarDays(night.date, 1)).sunDown, eventSpan) !== null;
  const startsAtDawn = night.darkness !== null && eventSpan.startsAt >= night.darkness.endsAt;
  if (startsAtDawn && hasLaterNight)
    return computeEventSky(observer, { ...eventSpan, startsAt: period.endsAt });

  const nightSpan = intersectSpans(night.sunDown, eventSpan);
  if (!nightSpan) {
    const notes = [`${summarizeNight(night, 'society')}.`];
    return {
      night,
      time: eventSpan.startsAt,
      headline: 'The Sun is up for the whole event',
      notes,
      objects: [],
    };
  }

  const [moonSpan] = clipSpans(
    night.moonUpSpans,
    intersectSpans(night.darkness, eventSpan) ?? nightSpan,
  );
  const time = (moonSpan ?? nightSpan).startsAt;
  const notes = hasLaterNight ? ['This is the first night.'] : [];
  if (moonSpan)
    notes.push(`The Moon is ${describeIllumination(computeMoonPhase(time)).toLowerCase()}.`);
  return {
    night,
    time,
    headline: createHeadline(night, eventSpan),
    notes,
    objects: listBestObjects(night, nightSpan, moonSpan !== undefined),
  };
}
