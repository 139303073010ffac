import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import type { Night } from '@atiya/core/astronomy/night';
import {
  clipSpans,
  findLongestSpan,
  getDurationMs,
  getRemainingSpan,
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

/** "A clear night ahead", without "ahead" once `span` starts after local mean midnight. */
function createOutlookTitle(adjective: string, night: Night, span: TimeSpan): string {
  const isAfterMidnight = span.startsAt.getTime() > night.frame.midnightMs;
  return `A ${adjective} night${isAfterMidnight ? '' : ' ahead'}`;
}

function describeCloud(night: Night, span: TimeSpan, rows: HourlyConditions[]): string {
  const meanCloudPct = rows.reduce((sum, { cloudPct }) => sum + cloudPct, 0) / rows.length;
  if (meanCloudPct <= MAX_CLEAR_CLOUD_PCT) return createOutlookTitle('clear', night, span);
  if (meanCloudPct >= MIN_OVERCAST_CLOUD_PCT) return createOutlookTitle('cloudy', night, span);
  return 'Some cloud tonight';
}

function isMoonFaint(time: Date): boolean {
  return computeMoonPhase(time).illuminationFraction <= MAX_FAINT_MOON_ILLUMINATION_FRACTION;
}

function describeMoonlight(night: Night, span: TimeSpan): string {
  const moonless = findLongestSpan(clipSpans(night.moonlessSpans, span));
  const moonlessFraction = moonless ? getDurationMs(moonless) / getDurationMs(span) : 0;

  if (isMoonFaint(span.startsAt) || moonlessFraction >= MIN_DARK_NIGHT_MOONLESS_FRACTION)
    return createOutlookTitle('dark', night, span);
  if (!moonless || moonlessFraction <= MAX_MOONLIT_NIGHT_MOONLESS_FRACTION)
    return createOutlookTitle('moonlit', night, span);
  return moonless.startsAt > span.startsAt ? 'Moonlit, then dark' : 'Dark, then moonlit';
}

/** "from 17:38" before darkness, and "until 05:08" during it. */
function describeDarkHours(night: Night, span: TimeSpan, now: Date, zone: DisplayZone): string {
  if (span.startsAt > now) return `from ${formatInstant(span.startsAt, 'time', zone)}`;
  if (span.endsAt < night.timeline.endsAt)
    return `until ${formatInstant(span.endsAt, 'time', zone)}`;
  return 'all day';
}

/** "and moonless after 22:25" */
function describeMoonlessHours(night: Night, span: TimeSpan, zone: DisplayZone): string {
  const moonless = findLongestSpan(clipSpans(night.moonlessSpans, span));
  if (!moonless) return `with ${isMoonFaint(span.startsAt) ? 'a thin' : 'the'} Moon up throughout`;

  const bounds = [
    moonless.startsAt > span.startsAt && `after ${formatInstant(moonless.startsAt, 'time', zone)}`,
    moonless.endsAt < span.endsAt && `until ${formatInstant(moonless.endsAt, 'time', zone)}`,
  ].filter(Boolean);
  return `and moonless ${bounds.join(', ') || 'throughout'}`;
}

/** Describes the darkness that remains. Cloud is mentioned only if `forecast` covers half of it. */
export function createNightHeadline(
  night: Night,
  forecast: HourlyConditions[],
  now: Date,
  zone: DisplayZone,
): NightHeadline {
  const { sunDown, darkness } = night;
  if (!sunDown)
    return { title: 'The midnight Sun', subtitle: 'The Sun does not set here tonight.' };
  if (!darkness)
    return { title: 'Twilight all night', subtitle: 'The sky does not get dark here tonight.' };

  const remainingDarkness = getRemainingSpan(darkness, now);
  if (!remainingDarkness) {
    const endTime = formatInstant(darkness.endsAt, 'time', zone);
    return { title: 'Dawn is breaking', subtitle: `Darkness ended at ${endTime}.` };
  }

  const darkHours = describeDarkHours(night, remainingDarkness, now, zone);
  const subtitle = `Dark ${darkHours}, ${describeMoonlessHours(night, remainingDarkness, zone)}.`;
  const rows = selectConditionsInSpan(forecast, remainingDarkness);
  const coverageFraction = (rows.length * millisecondsInHour) / getDurationMs(remainingDarkness);
  if (coverageFraction < MIN_FORECAST_COVERAGE_FRACTION) {
    return { title: describeMoonlight(night, remainingDarkness), subtitle };
  }
  const staleForecastAt = rows.find((row) => areConditionsStale(row, now))?.fetchedAt;
  return { title: describeCloud(night, remainingDarkness, rows), subtitle, staleForecastAt };
}
