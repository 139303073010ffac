import type { Spot } from '@atiya/core/schemas/spot';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';
import type { NamedSite } from '@/state/skySelectionStore';

export const SPOTS_QUERY_KEY = ['public', 'spots'] as const;

/** Every dark-sky spot, darkest first. */
export function useSpots(): UseQueryResult<Spot[]> {
  return useApiQuery({ queryKey: SPOTS_QUERY_KEY, url: '/spots', isPersisted: true });
}

export function toNamedSite({ name, lat, lng }: Spot): NamedSite {
  return { name, coordinates: { latitudeDegrees: lat, longitudeDegrees: lng } };
}
