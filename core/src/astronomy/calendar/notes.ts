import type { EclipseKind } from 'astronomy-engine';

import { PLANET_OBJECTS } from '../../catalog/solarSystem';
import { formatTimeFrom } from '../../time/formatting';
import type { DisplayZone } from '../../time/timeZone';
import { getCompassDirection } from '../compass';
import type { HorizontalPosition } from '../positions';
import type { TimeSpan } from '../timeSpan';

export type TimeFormatter = (time: Date | number) => string;

export const ECLIPSE_KIND_NAMES: Record<EclipseKind, string> = {
  penumbral: 'Penumbral',
  partial: 'Partial',
  annular: 'Annular',
  total: 'Total',
};

const OVERHEAD_ALTITUDE_DEGREES = 80;

const INSTRUMENT_PHRASES = { binocular: 'binoculars', telescope: 'a telescope' };

/** The formatter adds the weekday to a time that is not on the date of `peak`. */
export function createTimeFormatter(peak: Date | number, zone: DisplayZone): TimeFormatter {
  return (time) => formatTimeFrom(new Date(time), new Date(peak), zone);
}

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns undefined for an object that the unaided eye can see. */
export function getInstrumentNote(objectName: string): string | undefined {
  const planet = PLANET_OBJECTS.find(({ name }) => name === objectName);
  if (!planet || planet.minInstrument === 'eye') return undefined;
  return `${objectName} needs ${INSTRUMENT_PHRASES[planet.minInstrument]}.`;
}

export function describeSkyPosition(position: HorizontalPosition): string {
  if (position.altitudeDegrees >= OVERHEAD_ALTITUDE_DEGREES) return 'almost overhead';
  const direction = getCompassDirection(position.azimuthDegrees).long;
  return position.altitudeDegrees < 1
    ? `on the horizon in the ${direction}`
    : `${Math.round(position.altitudeDegrees)}° up in the ${direction}`;
}

/** For a disc that is partly covered, so the result is never 0% or 100%. */
export function describeCoverage(fraction: number): string {
  const percent = Math.min(Math.max(fraction * 100, 0.1), 99.9);
  return `${percent.toFixed(percent < 1 || percent > 99 ? 1 : 0)}%`;
}

/** Says how much of `eclipseSpan` happens with `body` above the horizon. */
export function describeEclipseSpan(
  body: 'Sun' | 'Moon',
  eclipseSpan: TimeSpan,
  visibleSpan: TimeSpan,
  formatTime: TimeFormatter,
): string {
  const prefix = body.toLowerCase();
  const startLabel = visibleSpan.startsAt > eclipseSpan.startsAt ? `${prefix}rise at ` : '';
  const endLabel = visibleSpan.endsAt < eclipseSpan.endsAt ? `${prefix}set at ` : '';
  return `Visible from ${startLabel}${formatTime(visibleSpan.startsAt)} until ${endLabel}${formatTime(visibleSpan.endsAt)}.`;
}
