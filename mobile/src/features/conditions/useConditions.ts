import { type Coordinates, roundCoordinates } from '@atiya/core/geography/coordinates';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';

export const CONDITIONS_QUERY_KEY = ['public', 'conditions'] as const;

export function getConditionsQueryKey(coordinates: Coordinates): QueryKey {
  return [...CONDITIONS_QUERY_KEY, roundCoordinates(coordinates)];
}

/** The hourly forecast nearest to `coordinates`, in time order. It is empty where there is none. */
export function useConditions(coordinates: Coordinates): UseQueryResult<HourlyConditions[]> {
  const { latitudeDegrees, longitudeDegrees } = roundCoordinates(coordinates);
  return useApiQuery({
    queryKey: getConditionsQueryKey(coordinates),
    url: '/conditions',
    params: { lat: latitudeDegrees, lng: longitudeDegrees },
    isPersisted: true,
  });
}
