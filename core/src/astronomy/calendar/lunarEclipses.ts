import { EclipseKind, type LunarEclipseInfo, SearchLunarEclipse, Vector } from 'astronomy-engine';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { computeBodyPosition } from '../positions';
import { createSpan, isWithinSpan, type TimeSpan } from '../timeSpan';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type EntryVisibility,
  type SkyCalendarEntry,
} from './entry';
import {
  computeAngularRadiusDegrees,
  EARTH_RADIUS_KM,
  type Ephemeris,
  measureSeparationDegrees,
  MOON_RADIUS_KM,
  SUN_RADIUS_KM,
} from './ephemeris';
import { findClosestApproachesMs } from './eventSearch';
import {
  createTimeFormatter,
  describeCoverage,
  describeEclipseSpan,
  describeSkyPosition,
  ECLIPSE_KIND_NAMES,
  joinSentences,
} from './notes';
import { findAboveHorizonSpan } from './viewingWindow';

// Danjon's allowance for the Earth's atmosphere.
const SHADOW_ENLARGEMENT_FACTOR = 1.01;
const MIN_PERCEPTIBLE_PENUMBRAL_MAGNITUDE = 0.7;
// Below zero, so that astronomy-engine's shadow model decides the grazing cases.
const MIN_CANDIDATE_PENUMBRAL_MAGNITUDE = -0.02;

/** The fraction of the Moon's diameter that is inside the Earth's penumbra. */
function computePenumbralMagnitude({ ephemerides }: CalendarContext, timeMs: number): number {
  const { Moon: moon, Sun: sun } = ephemerides;
  const moonRadiusDegrees = computeAngularRadiusDegrees(MOON_RADIUS_KM, moon(timeMs));
  const penumbraRadiusDegrees =
    SHADOW_ENLARGEMENT_FACTOR * computeAngularRadiusDegrees(EARTH_RADIUS_KM, moon(timeMs)) +
    computeAngularRadiusDegrees(SUN_RADIUS_KM + EARTH_RADIUS_KM, sun(timeMs));
  const offsetDegrees = 180 - measureSeparationDegrees(moon, sun, timeMs);
  return (penumbraRadiusDegrees + moonRadiusDegrees - offsetDegrees) / (2 * moonRadiusDegrees);
}

function createPhaseSpan(eclipse: LunarEclipseInfo, semiDurationMinutes: number): TimeSpan {
  const peakMs = eclipse.peak.date.getTime();
  const semiDurationMs = semiDurationMinutes * millisecondsInMinute;
  return createSpan(peakMs - semiDurationMs, peakMs + semiDurationMs);
}

function assessEclipseVisibility(
  context: CalendarContext,
  eclipse: LunarEclipseInfo,
  span: TimeSpan,
): EntryVisibility {
  const peakAt = eclipse.peak.date;
  const visibleSpan = findAboveHorizonSpan('Moon', context.observer, span);
  if (!visibleSpan) {
    return {
      isVisible: false,
      visibilityNote: 'Not visible from here: the Moon is below the horizon.',
    };
  }
  if (computePenumbralMagnitude(context, peakAt.getTime()) < MIN_PERCEPTIBLE_PENUMBRAL_MAGNITUDE) {
    return {
      isVisible: false,
      visibilityNote: 'The Moon is up, but the shading is too faint to notice.',
    };
  }

  const formatTime = createTimeFormatter(peakAt, context.zone);
  const totality = createPhaseSpan(eclipse, eclipse.sd_total);
  const peakPosition = isWithinSpan(peakAt, visibleSpan)
    ? describeSkyPosition(computeBodyPosition('Moon', context.observer, peakAt))
    : 'below the horizon';
  const visibilityNote = joinSentences(
    describeEclipseSpan('Moon', span, visibleSpan, formatTime),
    `At the peak the Moon is ${peakPosition}.`,
    eclipse.kind === EclipseKind.Penumbral && 'Expect only a faint shading on one side.',
    eclipse.kind === EclipseKind.Partial &&
      `The Earth's shadow then covers ${describeCoverage(eclipse.obscuration)} of it.`,
    eclipse.kind === EclipseKind.Total &&
      `Totality lasts from ${formatTime(totality.startsAt)} until ${formatTime(totality.endsAt)}.`,
  );
  return { isVisible: true, visibilityNote };
}

/** An entry spans the umbral phase, or the penumbral phase of an eclipse that has no other. */
export function* findLunarEclipseEntries(context: CalendarContext): EntryTask {
  const { ephemerides, gridTimesMs } = context;
  const getShadowAxis: Ephemeris = (timeMs) => {
    const { x, y, z, t } = ephemerides.Sun(timeMs);
    return new Vector(-x, -y, -z, t);
  };
  const entries: SkyCalendarEntry[] = [];
  for (const approachMs of findClosestApproachesMs(gridTimesMs, ephemerides.Moon, getShadowAxis)) {
    // SearchLunarEclipse takes no end date: without this test it would run on for months.
    if (computePenumbralMagnitude(context, approachMs) < MIN_CANDIDATE_PENUMBRAL_MAGNITUDE)
      continue;
    yield;
    const eclipse = SearchLunarEclipse(new Date(approachMs - millisecondsInDay));
    if (eclipse.peak.date.getTime() > approachMs + millisecondsInDay) continue;
    yield;
    const span = createPhaseSpan(eclipse, eclipse.sd_partial || eclipse.sd_penum);
    entries.push({
      id: createEntryId('lunar eclipse', approachMs),
      type: 'eclipse',
      title: `${ECLIPSE_KIND_NAMES[eclipse.kind]} lunar eclipse`,
      peakAt: eclipse.peak.date,
      ...span,
      ...assessEclipseVisibility(context, eclipse, span),
    });
  }
  return entries;
}
