import { millisecondsInHour } from 'date-fns/constants';

import { SKY_OBJECTS } from '../catalog/catalog';
import { type Instrument, INSTRUMENTS, type SkyObject } from '../catalog/skyObject';
import { findHighestTimeMs } from './altitudeSearch';
import { computeMoonPhase } from './moonPhase';
import { isMoonUp, type Night } from './night';
import { getObjectTrack } from './objectTrack';
import { createSpan, getRemainingSpan, intersectSpans, type TimeSpan } from './timeSpan';
import { computeTrackPosition, type TimedPosition, type Track } from './track';

const MIN_TARGET_ALTITUDE_DEGREES = 15;
const NEXT_HOURS_DURATION_MS = 3 * millisecondsInHour;
const MAGNITUDE_LIMITS: Record<Instrument, number> = { eye: 6, binocular: 9, telescope: 12 };
const BRIGHT_MOON_ILLUMINATION_FRACTION = 0.5;
const MOONLIT_CLUSTER_MAGNITUDE_LIMIT = 5;

const FILTER_PREDICATES = {
  highlights: (object) => object.isHighlight,
  planets: (object) => object.kind === 'planet',
  stars: (object) => object.kind === 'star',
  deep_sky: (object) => object.kind === 'deep_sky',
  all: () => true,
} satisfies Record<string, (object: SkyObject) => boolean>;

export type TargetFilter = keyof typeof FILTER_PREDICATES;
export type RankingSpanOption = 'next_3_hours' | 'rest_of_night';

/** The forecast for the hour that starts at `hourAt` (ISO 8601). */
export type RankingForecastHour = { hourAt: string; cloudPct: number; seeing: number };

export type RankingOptions = {
  /** Only its dark part counts. */
  span: TimeSpan | null;
  instrument: Instrument;
  filter: TargetFilter;
  forecastHours: RankingForecastHour[];
};

/** `time` and the position are those of the target's best score. */
export type RankedTarget = TimedPosition & {
  object: SkyObject;
  /** altitude/90 × (1 − cloudPct/100) × seeing/5, in [0, 1]. */
  score: number;
  magnitude: number;
  isWashedOutByMoon: boolean;
};

export type TargetRanking = {
  /** The dark part of the requested span; null if it has none. */
  darkSpan: TimeSpan | null;
  /** False if no forecast hour overlaps `darkSpan`, so that cloud 0 and seeing 5 were used. */
  usesForecast: boolean;
  targets: RankedTarget[];
};

type WeightedSpan = { span: TimeSpan; weatherFactor: number };
type ScoredPosition = TimedPosition & { score: number };

/** The darkness that remains after `time`, or its first 3 hours. Null if none remains. */
export function getRankingSpan(
  night: Night,
  time: Date,
  option: RankingSpanOption,
): TimeSpan | null {
  const remaining = getRemainingSpan(night.darkness, time);
  if (!remaining || option === 'rest_of_night') return remaining;
  const startMs = remaining.startsAt.getTime();
  return intersectSpans(remaining, createSpan(startMs, startMs + NEXT_HOURS_DURATION_MS));
}

/** The parts of `darkSpan` that have a forecast, in order of decreasing `weatherFactor`. */
function listForecastSpans(
  darkSpan: TimeSpan,
  forecastHours: RankingForecastHour[],
): WeightedSpan[] {
  return forecastHours
    .flatMap(({ hourAt, cloudPct, seeing }) => {
      const startMs = Date.parse(hourAt);
      const span = intersectSpans(darkSpan, createSpan(startMs, startMs + millisecondsInHour));
      return span ? { span, weatherFactor: (1 - cloudPct / 100) * (seeing / 5) } : [];
    })
    .sort((first, second) => second.weatherFactor - first.weatherFactor);
}

function compareScores(first: ScoredPosition, second: ScoredPosition): number {
  return second.score - first.score || second.altitudeDegrees - first.altitudeDegrees;
}

/** Scores the highest point in `span`. Returns null if it is not above the minimum altitude. */
function scoreSpan(track: Track, { span, weatherFactor }: WeightedSpan): ScoredPosition | null {
  const timeMs = findHighestTimeMs(track, span);
  const { altitudeDegrees, azimuthDegrees } = computeTrackPosition(track, timeMs);
  if (altitudeDegrees <= MIN_TARGET_ALTITUDE_DEGREES) return null;
  const score = (altitudeDegrees / 90) * weatherFactor;
  return { time: new Date(timeMs), altitudeDegrees, azimuthDegrees, score };
}

function findBestScore(
  track: Track,
  darkSpan: TimeSpan,
  forecastSpans: WeightedSpan[],
): ScoredPosition | null {
  const clearSkyBest = scoreSpan(track, { span: darkSpan, weatherFactor: 1 });
  if (!clearSkyBest || forecastSpans.length === 0) return clearSkyBest;
  let best: ScoredPosition | null = null;
  for (const forecastSpan of forecastSpans) {
    // The product is an upper bound on the score of this span and of every later one.
    if (best && clearSkyBest.score * forecastSpan.weatherFactor < best.score) break;
    const candidate = scoreSpan(track, forecastSpan);
    if (candidate && (!best || compareScores(candidate, best) < 0)) best = candidate;
  }
  return best;
}

function isSensitiveToMoonlight(object: SkyObject): boolean {
  if (object.kind !== 'deep_sky' || object.category === 'double star') return false;
  const isStellar = object.category.endsWith('cluster') || object.category === 'asterism';
  return !isStellar || object.magnitude > MOONLIT_CLUSTER_MAGNITUDE_LIMIT;
}

function isBrightMoonUp(night: Night, time: Date): boolean {
  return (
    isMoonUp(night, time) &&
    computeMoonPhase(time).illuminationFraction >= BRIGHT_MOON_ILLUMINATION_FRACTION
  );
}

/** Ranks targets by their best score in the dark part of `span`. Ties go to the higher one. */
export function rankTargets(night: Night, options: RankingOptions): TargetRanking {
  const { span, instrument, filter, forecastHours } = options;
  const darkSpan = intersectSpans(span, night.darkness);
  if (!darkSpan) return { darkSpan, usesForecast: false, targets: [] };

  const forecastSpans = listForecastSpans(darkSpan, forecastHours);
  const targets: RankedTarget[] = [];
  for (const object of SKY_OBJECTS.filter(FILTER_PREDICATES[filter])) {
    if (INSTRUMENTS.indexOf(object.minInstrument) > INSTRUMENTS.indexOf(instrument)) continue;
    const track = getObjectTrack(night.frame, object);
    const best = findBestScore(track, darkSpan, forecastSpans);
    if (!best) continue;
    const magnitude = track.getMagnitude(best.time.getTime());
    if (magnitude > MAGNITUDE_LIMITS[instrument]) continue;
    const isWashedOutByMoon = isSensitiveToMoonlight(object) && isBrightMoonUp(night, best.time);
    targets.push({ object, magnitude, isWashedOutByMoon, ...best });
  }
  return { darkSpan, usesForecast: forecastSpans.length > 0, targets: targets.sort(compareScores) };
}
