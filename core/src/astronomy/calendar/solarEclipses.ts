import {
  EclipseKind,
  type GlobalSolarEclipseInfo,
  SearchGlobalSolarEclipse,
} from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import { describePosition } from '../compass';
import { computeBodyPosition } from '../positions';
import { SUN_RADIUS_KM } from '../radii';
import { clampToSpanMs } from '../timeSpan';
import { computeObscurationFraction, getLocalKind, isMoonShadowOnEarth } from './eclipseGeometry';
import { describeCoverage, describeEclipseSpan, ECLIPSE_KIND_NAMES } from './eclipseNotes';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type SkyCalendarEntry,
} from './entry';
import { findClosestApproachesMs, findLocalContacts } from './eventSearch';
import { createTimeFormatter, joinSentences } from './notes';
import { findAboveHorizonSpan } from './viewingWindow';

type Circumstances = Omit<SkyCalendarEntry, 'id' | 'type' | 'needsEyeSafetyWarning'>;

function findGlobalEclipse(
  context: CalendarContext,
  approachMs: number,
): GlobalSolarEclipseInfo | null {
  // SearchGlobalSolarEclipse takes no end date: without this test it would run on for months.
  if (!isMoonShadowOnEarth(context, approachMs)) return null;
  const eclipse = SearchGlobalSolarEclipse(new Date(approachMs - millisecondsInDay));
  return eclipse.peak.date.getTime() < approachMs + millisecondsInDay ? eclipse : null;
}

/** SearchLocalSolarEclipse is not used: it blocks until it finds an eclipse, often years later. */
function* findCircumstances(
  { ephemerides, observer, zone }: CalendarContext,
  eclipse: GlobalSolarEclipseInfo,
): Generator<void, Circumstances> {
  const sun = { ephemeris: ephemerides.Sun, radiusKm: SUN_RADIUS_KM };
  const greatestAt = eclipse.peak.date;
  const contacts = yield* findLocalContacts(ephemerides.Moon, sun, observer, greatestAt.getTime());
  const visibleSpan = contacts && findAboveHorizonSpan('Sun', observer, contacts.span);
  if (!contacts || !visibleSpan) {
    const isSunDown =
      contacts || computeBodyPosition('Sun', observer, greatestAt).altitudeDegrees < 0;
    const cause = isSunDown ? 'the Sun is below the horizon' : "the Moon's shadow passes elsewhere";
    return {
      title: `${ECLIPSE_KIND_NAMES[eclipse.kind]} solar eclipse`,
      peakAt: greatestAt,
      isVisible: false,
      visibilityNote: `Not visible from here: ${cause}.`,
    };
  }

  const { peakAt, span, getGeometry } = contacts;
  const deepestVisibleMs = clampToSpanMs(peakAt.getTime(), visibleSpan);
  const geometry = getGeometry(deepestVisibleMs);
  const kind = getLocalKind(geometry);
  const coverage =
    kind === EclipseKind.Total ? 'all' : describeCoverage(computeObscurationFraction(geometry));
  const position = computeBodyPosition('Sun', observer, new Date(deepestVisibleMs));
  const formatTime = createTimeFormatter(peakAt, zone);
  return {
    title: `${ECLIPSE_KIND_NAMES[kind]} solar eclipse`,
    peakAt,
    ...span,
    isVisible: true,
    viewingSpan: visibleSpan,
    visibilityNote: joinSentences(
      describeEclipseSpan('Sun', span, visibleSpan, formatTime),
      `At ${formatTime(deepestVisibleMs)} the Moon covers ${coverage} of the Sun, ${describePosition(position)}.`,
      kind === EclipseKind.Partial &&
        eclipse.kind !== kind &&
        `The eclipse is ${eclipse.kind} elsewhere.`,
    ),
  };
}

/** A visible eclipse has its local type and times; any other has its global type and peak. */
export function* findSolarEclipseEntries(context: CalendarContext): EntryTask {
  const { ephemerides, gridTimesMs } = context;
  const entries: SkyCalendarEntry[] = [];
  for (const timeMs of findClosestApproachesMs(gridTimesMs, ephemerides.Moon, ephemerides.Sun)) {
    yield;
    const eclipse = findGlobalEclipse(context, timeMs);
    if (!eclipse) continue;
    yield;
    entries.push({
      id: createEntryId('solar eclipse', timeMs),
      type: 'eclipse',
      needsEyeSafetyWarning: true,
      ...(yield* findCircumstances(context, eclipse)),
    });
  }
  return entries;
}
