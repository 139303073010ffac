import { Body, GeoVector } from 'astronomy-engine';

import { normalizeSignedDegrees } from '../angles';
import { describePosition } from '../compass';
import { DARKNESS_SUN_ALTITUDE_DEGREES } from '../darkness';
import { computeMoonPhase } from '../moonPhase';
import { findGridRootsMs } from '../rootSearch';
import { createFixedTrack } from '../track';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type EntryVisibility,
  type SkyCalendarEntry,
} from './entry';
import { computeEclipticLongitudeDegrees, memoizeByTime } from './ephemeris';
import { createTimeFormatter, joinSentences, type TimeFormatter } from './notes';
import { findAboveHorizonSpan, findViewingWindow, type ViewingWindow } from './viewingWindow';

type AnnualShower = [
  name: string,
  peakSolarLongitudeDegrees: number,
  zenithalHourlyRate: number,
  radiantRightAscensionDegrees: number,
  radiantDeclinationDegrees: number,
];

/** From the International Meteor Organization's 2026 Meteor Shower Calendar. Equinox J2000. */
const ANNUAL_SHOWERS: AnnualShower[] = [
  ['Quadrantids', 283.15, 80, 230, 49],
  ['Lyrids', 32.32, 18, 271, 34],
  ['Eta Aquariids', 45.5, 50, 338, -1],
  ['Southern Delta Aquariids', 128, 25, 340, -16],
  ['Perseids', 140, 100, 48, 58],
  ['Orionids', 208, 20, 95, 16],
  ['Leonids', 235.27, 15, 152, 22],
  ['Geminids', 262.2, 150, 112, 33],
  ['Ursids', 270.7, 10, 217, 76],
];

function describeMoonlight({ frame, span }: ViewingWindow, formatTime: TimeFormatter): string {
  const { illuminationFraction } = computeMoonPhase(new Date(frame.midnightMs));
  const subject = `The Moon, about ${Math.round(illuminationFraction * 100)}% lit,`;
  const moonSpan = findAboveHorizonSpan('Moon', frame.observer, span);
  if (!moonSpan) return `${subject} stays below the horizon.`;
  const crossings = [
    moonSpan.startsAt > span.startsAt && `rises at ${formatTime(moonSpan.startsAt)}`,
    moonSpan.endsAt < span.endsAt && `sets at ${formatTime(moonSpan.endsAt)}`,
  ].filter(Boolean);
  return `${subject} ${crossings.join(' and ') || 'is up the whole time'}.`;
}

function assessShowerVisibility(
  { observer, zone }: CalendarContext,
  [, , zenithalHourlyRate, rightAscensionDegrees, declinationDegrees]: AnnualShower,
  peakMs: number,
): EntryVisibility {
  const viewingWindow = findViewingWindow(
    (frame) => createFixedTrack({ rightAscensionDegrees, declinationDegrees, magnitude: 0 }, frame),
    observer,
    peakMs,
    DARKNESS_SUN_ALTITUDE_DEGREES,
  );
  if (!viewingWindow) {
    return {
      isVisible: false,
      visibilityNote:
        'Not visible from here: the radiant is never clear of the horizon in a dark sky.',
    };
  }
  const { span, highest } = viewingWindow;
  const formatTime = createTimeFormatter(peakMs, zone);
  return {
    isVisible: true,
    viewingSpan: span,
    visibilityNote: joinSentences(
      `Watch from ${formatTime(span.startsAt)} until ${formatTime(span.endsAt)}.`,
      `The radiant is highest at ${formatTime(highest.timeMs)}, ${describePosition(highest)}.`,
      describeMoonlight(viewingWindow, formatTime),
      `Up to ${zenithalHourlyRate} meteors an hour in a perfect sky; expect fewer.`,
    ),
  };
}

export function* findMeteorShowerEntries(context: CalendarContext): EntryTask {
  // The peaks are tabulated against the geometric longitude, which has no aberration.
  const getSolarLongitudeDegrees = memoizeByTime((time) =>
    computeEclipticLongitudeDegrees(GeoVector(Body.Sun, time, false)),
  );
  const entries: SkyCalendarEntry[] = [];
  for (const shower of ANNUAL_SHOWERS) {
    const [name, peakSolarLongitudeDegrees] = shower;
    const [peakMs] = findGridRootsMs(context.gridTimesMs, (timeMs) =>
      normalizeSignedDegrees(getSolarLongitudeDegrees(timeMs) - peakSolarLongitudeDegrees),
    );
    if (peakMs === undefined) continue;
    yield;
    entries.push({
      id: createEntryId(name, peakMs),
      type: 'meteor_shower',
      title: `${name} meteor shower`,
      peakAt: new Date(peakMs),
      ...assessShowerVisibility(context, shower, peakMs),
    });
  }
  return entries;
}
