import { findTonightDate } from '@atiya/core/astronomy/darkness';
import { computeOrbitAgeDays, ORBIT_STALE_AGE_DAYS } from '@atiya/core/astronomy/iss/orbitAge';
import { IMPHAL } from '@atiya/core/geography/coordinates';
import {
  areConditionsStale,
  CONDITIONS_STALE_AGE_HOURS,
  hasHourEnded,
  selectConditionsInSpan,
} from '@atiya/core/rules/conditions';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';
import { formatInstant, getSocietyZoneSuffix } from '@atiya/core/time/formatting';
import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { formatOrbitExpiry, MISSING_ORBIT_MESSAGE } from '@/features/iss/orbitText';
import { useNow } from '@/hooks/useNow';

import { isOrbitUnavailable, useIssStatus } from '../iss/useIssStatus';
import { getNight } from '../sky/nightCache';
import { useConditions } from './useConditions';

const FORECAST_WARNING_LEAD_MINUTES = 30;
const ORBIT_WARNING_AGE_DAYS = ORBIT_STALE_AGE_DAYS - 1;

function getForecastWarning(rows: HourlyConditions[], now: Date): string | undefined {
  const { timeline } = getNight(IMPHAL, findTonightDate(IMPHAL, now));
  const row = selectConditionsInSpan(rows, timeline).find(
    ({ hourAt }) => !hasHourEnded(hourAt, now),
  );
  if (!row) return 'Imphal has no forecast for tonight.';
  if (areConditionsStale(row, now)) return "Tonight's forecast for Imphal is stale.";
  if (!areConditionsStale(row, addMinutes(now, FORECAST_WARNING_LEAD_MINUTES))) return undefined;
  const staleAt = addHours(row.fetchedAt, CONDITIONS_STALE_AGE_HOURS);
  const staleTime = formatInstant(staleAt, 'time', 'society') + getSocietyZoneSuffix(staleAt);
  return `Tonight's forecast for Imphal goes stale at ${staleTime}.`;
}

function getOrbitWarning(elements: OrbitElements, now: Date): string | undefined {
  const ageDays = computeOrbitAgeDays(elements, now);
  if (ageDays <= ORBIT_WARNING_AGE_DAYS) return undefined;
  if (ageDays <= ORBIT_STALE_AGE_DAYS) return 'The Space Station orbit goes stale within a day.';
  const expiryDate = formatOrbitExpiry(elements, 'society');
  return `The Space Station orbit is stale, and stops working on ${expiryDate}.`;
}

export function SkyDataNotices(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { data: rows } = useConditions(IMPHAL);
  const { data: issStatus, error: issError } = useIssStatus();

  const forecastWarning = rows && getForecastWarning(rows, now);
  const orbitWarning = isOrbitUnavailable(issError)
    ? MISSING_ORBIT_MESSAGE
    : issStatus && getOrbitWarning(issStatus.elements, now);

  return (
    <>
      {forecastWarning !== undefined && (
        <Notice
          tone="accent"
          icon="cloudy-night-outline"
          message={forecastWarning}
          action={{ label: 'Enter', onPress: () => navigation.navigate('ForecastEditor') }}
        />
      )}
      {orbitWarning !== undefined && (
        <Notice
          tone="accent"
          icon="planet-outline"
          message={orbitWarning}
          action={{ label: 'Update', onPress: () => navigation.navigate('OrbitEditor') }}
        />
      )}
    </>
  );
}
