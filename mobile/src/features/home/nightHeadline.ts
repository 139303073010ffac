import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import type { Night } from '@atiya/core/astronomy/night';
import {
  clipSpans,
  findLongestSpan,
  getDurationMs,
  intersectSpans,
  type TimeSpan,
} from '@atiya/core/astronomy/timeSpan';
import { areConditionsStale, selectConditionsInSpan } from '@atiya/core/rules/conditions';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import { formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { millisecondsInHour } from 'date-fns/constants';

const MAX_CLEAR_CLOUD_PCT = 25;
const MIN_OVERCAST_CLOUD_PCT = 70;
const MIN_FORECAST_COVERAGE_FRACTION = 0.5;
const MIN_DARK_NIGHT_MOONLESS_FRACTION = 0.75;
const MAX_MOONLIT_NIGHT_MOONLESS_FRACTION = 0.25;
const MAX_FAINT_MOON_ILLUMINATION_FRACTION = 0.25;

type NightHeadline = {
  title: string;
  subtitle: string;
  /** The forecast's `fetchedAt`, when `title` depends on a stale forecast. */
  staleForecastAt?: string;
};

function describeCloud(rows: HourlyConditions[]): string {
  const meanCloudPct = rows.reduce((sum, { cloudPct }) => sum + cloudPct, 0) / rows.length;
  if (meanCloudPct <= MAX_CLEAR_CLOUD_PCT) return 'A clear night ahead';
  return meanCloudPct < MIN_OVERCAST_CLOUD_PCT ? 'Some cloud tonight' : 'A cloudy night ahead';
}

function describeMoonlight(night: Night, span: TimeSpan): string {
  const moonless = findLongestSpan(clipSpans(night.moonlessSpans, span));
  const moonlessFraction = moonless ? getDurationMs(moonless) / getDurationMs(span) : 0;
  const isMoonFaint =
    computeMoonPhase(span.startsAt).illuminationFraction <= MAX_FAINT_MOON_ILLUMINATION_FRACTION;

  if (isMoonFaint || moonlessFraction >= MIN_DARK_NIGHT_MOONLESS_FRACTION)
    return 'A dark night ahead';
  if (!moonless || moonlessFraction <= MAX_MOONLIT_NIGHT_MOONLESS_FRACTION)
    return 'A moonlit night ahead';
  return moonless.startsAt > span.startsAt ? 'Moonlit, then dark' : 'Dark, then moonlit';
}

/** "Dark from 17:38, and moonless after 22:25." */
function describeDarkness(night: Night, darkness: TimeSpan, zone: DisplayZone): string {
  const formatBound = (preposition: string, time: Date): string =>
    `${preposition} ${formatInstant(time, 'time', zone)}`;
  const darkPeriod =
    darkness.startsAt > night.timeline.startsAt
      ? formatBound('from', darkness.startsAt)
      : 'all day';
  const moonless = findLongestSpan(night.moonlessSpans);
  if (!moonless) return `Dark ${darkPeriod}, with the Moon up throughout.`;

  const moonlessBounds = [
    moonless.startsAt > darkness.startsAt && formatBound('after', moonless.startsAt),
    moonless.endsAt < darkness.endsAt && formatBound('until', moonless.endsAt),
  ].filter(Boolean);
  return `Dark ${darkPeriod}, and moonless ${moonlessBounds.join(', ') || 'throughout'}.`;
}

/** The title mentions cloud only if `forecast` covers at least half of the darkness that remains. */
export function createNightHeadline(
  night: Night,
  forecast: HourlyConditions[],
  now: Date,
  zone: DisplayZone,
): NightHeadline {
  const { sunDown, darkness, timeline } = night;
  if (!sunDown)
    return { title: 'The midnight Sun', subtitle: 'The Sun does not set here tonight.' };
  if (!darkness)
    return { title: 'Twilight all night', subtitle: 'The sky does not get dark here tonight.' };

  const remainingDarkness = intersectSpans(darkness, { startsAt: now, endsAt: timeline.endsAt });
  if (!remainingDarkness) {
    const endTime = formatInstant(darkness.endsAt, 'time', zone);
    return { title: 'Dawn is breaking', subtitle: `Darkness ended at ${endTime}.` };
  }

  const subtitle = describeDarkness(night, darkness, zone);
  const rows = selectConditionsInSpan(forecast, remainingDarkness);
  const coverageFraction = (rows.length * millisecondsInHour) / getDurationMs(remainingDarkness);
  if (coverageFraction < MIN_FORECAST_COVERAGE_FRACTION) {
    return { title: describeMoonlight(night, remainingDarkness), subtitle };
  }
  const staleForecastAt = rows.find((row) => areConditionsStale(row, now))?.fetchedAt;
  return { title: describeCloud(rows), subtitle, staleForecastAt };
}
