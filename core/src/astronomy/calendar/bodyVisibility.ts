import { describePosition } from '../compass';
import { CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES, DARKNESS_SUN_ALTITUDE_DEGREES } from '../darkness';
import type { BodyName } from '../positions';
import { createBodyTrack } from '../track';
import type { CalendarContext, EntryVisibility } from './entry';
import { createTopocentricEphemeris, measureSeparationDegrees } from './ephemeris';
import { createTimeFormatter, getInstrumentNote, joinSentences } from './notes';
import { findViewingWindow } from './viewingWindow';

/** Nearer to the Sun than this, an object is lost in twilight from every latitude. */
export const MIN_ELONGATION_DEGREES = 12;

const TWILIGHT_ELONGATION_DEGREES = 30;
const LOW_ALTITUDE_DEGREES = 15;

function describeSeparation(
  { ephemerides, observer }: CalendarContext,
  body: BodyName,
  companion: BodyName,
  timeMs: number,
): string {
  const separationDegrees = measureSeparationDegrees(
    createTopocentricEphemeris(ephemerides[body], observer),
    createTopocentricEphemeris(ephemerides[companion], observer),
    timeMs,
  );
  const angle = separationDegrees < 0.1 ? 'under 0.1' : separationDegrees.toFixed(1);
  return `They are then ${angle}° apart.`;
}

/** Says when and where to see `body`, and a `companion` beside it, in the night nearest `peakMs`. */
export function assessBodyVisibility(
  context: CalendarContext,
  peakMs: number,
  body: BodyName,
  companion?: BodyName,
): EntryVisibility {
  const { ephemerides, observer, zone } = context;
  const instrumentNote = joinSentences(
    getInstrumentNote(body),
    companion && getInstrumentNote(companion),
  );
  const elongationDegrees = measureSeparationDegrees(ephemerides[body], ephemerides.Sun, peakMs);
  const viewingWindow =
    elongationDegrees >= MIN_ELONGATION_DEGREES &&
    findViewingWindow(
      (frame) => createBodyTrack(body, frame),
      observer,
      peakMs,
      instrumentNote ? DARKNESS_SUN_ALTITUDE_DEGREES : CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES,
    );
  if (!viewingWindow) {
    const visibilityNote =
      elongationDegrees < TWILIGHT_ELONGATION_DEGREES
        ? `Too near the Sun to see: only ${Math.round(elongationDegrees)}° away.`
        : 'Not visible from here: never clear of the horizon in a dark sky.';
    return { isVisible: false, visibilityNote };
  }

  const { span, highest } = viewingWindow;
  const formatTime = createTimeFormatter(peakMs, zone);
  const visibilityNote = joinSentences(
    `Visible from ${formatTime(span.startsAt)} until ${formatTime(span.endsAt)}.`,
    `Highest at ${formatTime(highest.timeMs)}, ${describePosition(highest)}.`,
    companion && describeSeparation(context, body, companion, highest.timeMs),
    highest.altitudeDegrees < LOW_ALTITUDE_DEGREES && 'Find a clear horizon.',
    instrumentNote,
  );
  return { isVisible: true, visibilityNote, viewingSpan: span };
}
