import { EclipseKind, type LunarEclipseInfo, SearchLunarEclipse, Vector } from 'astronomy-engine';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { describePosition } from '../compass';
import { computeBodyPosition } from '../positions';
import { createSpan, isWithinSpan, type TimeSpan } from '../timeSpan';
import { computePenumbralMagnitude } from './eclipseGeometry';
import { describeCoverage, describeEclipseSpan, ECLIPSE_KIND_NAMES } from './eclipseNotes';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type EntryVisibility,
  type SkyCalendarEntry,
} from './entry';
import type { Ephemeris } from './ephemeris';
import { findClosestApproachesMs } from './eventSearch';
import { createTimeFormatter, joinSentences } from './notes';
import { findAboveHorizonSpan } from './viewingWindow';

const MIN_PERCEPTIBLE_PENUMBRAL_MAGNITUDE = 0.7;
// Below zero, so that astronomy-engine's shadow model decides the grazing cases.
const MIN_CANDIDATE_PENUMBRAL_MAGNITUDE = -0.02;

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
    ? describePosition(computeBodyPosition('Moon', context.observer, peakAt))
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
  return { isVisible: true, visibilityNote, viewingSpan: visibleSpan };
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
