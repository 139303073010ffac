import type { Spot } from '@atiya/core/schemas/spot';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';
import type { NamedSite } from '@/state/skySelectionStore';

/** Every dark-sky spot, darkest first. */
export function useSpots(): UseQueryResult<Spot[]> {
  return useApiQuery({ queryKey: ['public', 'spots'], url: '/spots', isPersisted: true });
}

export function toNamedSite({ name, lat, lng }: Spot): NamedSite {
  return { name, coordinates: { latitudeDegrees: lat, longitudeDegrees: lng } };
}
