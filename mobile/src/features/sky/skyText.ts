import type { HorizonEvent } from '@atiya/core/astronomy/altitudeSearch';
import { describePosition, getCompassDirection } from '@atiya/core/astronomy/compass';
import type { MoonPhase } from '@atiya/core/astronomy/moonPhase';
import type { Night } from '@atiya/core/astronomy/night';
import type { HorizontalPosition } from '@atiya/core/astronomy/positions';
import { findLongestSpan, getDurationMs, type TimeSpan } from '@atiya/core/astronomy/timeSpan';
import type { ObjectState, Visibility } from '@atiya/core/astronomy/visibility';
import { formatInstant, formatTimeFrom } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { millisecondsInHour } from 'date-fns/constants';

import type { Stat } from '@/components/StatRow';

import type { SkyMoment } from './skyMoment';

/** A shorter moonless span at the end of darkness is already in morning twilight. */
const MIN_DARKEST_SPAN_MS = millisecondsInHour;

const VISIBILITY_LABELS: Record<Visibility, string> = {
  visible: 'Visible',
  below_horizon: 'Below the horizon',
  daylight: 'Hidden by daylight',
  too_low: 'Too low to see',
  twilight: 'Lost in twilight',
};

const HORIZON_EVENT_LABELS = {
  rise: { past: 'Rose', future: 'Rises' },
  set: { past: 'Set', future: 'Sets' },
} as const;

/** Uses U+2212, and no sign for a value that rounds to zero. */
function formatSignedNumber(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) > 0 ? `−${digits}` : digits;
}

/** "−2.5" */
export function formatMagnitude(magnitude: number): string {
  return formatSignedNumber(magnitude, 1);
}

/** "26°" */
export function formatAltitude(altitudeDegrees: number): string {
  return `${formatSignedNumber(altitudeDegrees, 0)}°`;
}

/** "26° E", for an object that has risen. Its centre is below 0° for the first minutes. */
export function formatPosition({ altitudeDegrees, azimuthDegrees }: HorizontalPosition): string {
  const altitude = formatAltitude(Math.max(altitudeDegrees, 0));
  return `${altitude}\u00A0${getCompassDirection(azimuthDegrees).short}`;
}

/** "17:38 – 05:08" */
export function formatTimeSpan({ startsAt, endsAt }: TimeSpan, zone: DisplayZone): string {
  return `${formatInstant(startsAt, 'time', zone)} – ${formatInstant(endsAt, 'time', zone)}`;
}

/** "About 44% lit" */
export function describeIllumination({ illuminationFraction }: MoonPhase): string {
  return `About ${Math.round(illuminationFraction * 100)}% lit`;
}

/** "Visible now", "Appears 19:20", or why the object cannot be seen for the rest of the night. */
export function getVisibilityLabel(state: ObjectState, { isLive, zone }: SkyMoment): string {
  if (state.appearsAt) return `Appears ${formatInstant(state.appearsAt, 'time', zone)}`;
  if (state.visibility === 'visible' && isLive) return 'Visible now';
  return VISIBILITY_LABELS[state.visibility];
}

/** "Visible now · 26° up in the east", or "Below the horizon · appears 19:20" */
export function describeVisibility(state: ObjectState, moment: SkyMoment): string {
  const timeSuffix = moment.isLive ? '' : ` at ${formatInstant(moment.time, 'time', moment.zone)}`;
  const label = getVisibilityLabel(state, moment);
  if (state.visibility === 'visible') return `${label}${timeSuffix} · ${describePosition(state)}`;
  if (state.appearsAt)
    return `${VISIBILITY_LABELS[state.visibility]}${timeSuffix} · ${label.toLowerCase()}`;
  return label + timeSuffix;
}

/** "Rose" with "19:02", or "Sets" with "Fri 07:58" */
export function createHorizonEventStat(event: HorizonEvent, moment: SkyMoment): Stat {
  const isPast = event.time <= moment.time && event.time <= moment.now;
  return {
    label: HORIZON_EVENT_LABELS[event.kind][isPast ? 'past' : 'future'],
    value: formatTimeFrom(event.time, moment.referenceTime, moment.zone),
  };
}

/** "No Moon, dark from 17:51" */
export function summarizeNight(night: Night, zone: DisplayZone): string {
  const { sunDown, darkness, moonlessSpans } = night;
  if (!sunDown) return 'The Sun does not set';
  if (!darkness) return 'Twilight all night, no darkness';

  const formatSiteTime = (time: Date): string => formatInstant(time, 'time', zone);
  const darknessStart =
    darkness.startsAt > night.timeline.startsAt
      ? `from ${formatSiteTime(darkness.startsAt)}`
      : 'all day';
  const moonless = findLongestSpan(moonlessSpans);
  if (!moonless) return `Dark ${darknessStart}, Moon up throughout`;
  if (moonless.startsAt > darkness.startsAt) {
    const moonset = formatSiteTime(moonless.startsAt);
    return getDurationMs(moonless) < MIN_DARKEST_SPAN_MS
      ? `Dark ${darknessStart}, Moon up until ${moonset}`
      : `Darkest after moonset at ${moonset}`;
  }
  if (moonless.endsAt < darkness.endsAt) {
    return `Dark ${darknessStart}, no Moon until ${formatSiteTime(moonless.endsAt)}`;
  }
  return `No Moon, dark ${darknessStart}`;
}
