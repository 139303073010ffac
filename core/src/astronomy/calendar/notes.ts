import { PLANET_OBJECTS } from '../../catalog/solarSystem';
import { formatTimeFrom } from '../../time/formatting';
import type { DisplayZone } from '../../time/timeZone';

export type TimeFormatter = (time: Date | number) => string;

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
