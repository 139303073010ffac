import type { Spot, SpotInput } from '@atiya/core/schemas/spot';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';
import { type EditorMutations, useEditorMutations } from '@/hooks/useEditorMutations';
import type { NamedSite } from '@/state/skySelectionStore';

const SPOTS_QUERY_KEY = ['public', 'spots'] as const;

/** Every dark-sky spot, darkest first. */
export function useSpots(): UseQueryResult<Spot[]> {
  return useApiQuery({ queryKey: SPOTS_QUERY_KEY, url: '/spots', isPersisted: true });
}

export function toNamedSite({ name, lat, lng }: Spot): NamedSite {
  return { name, coordinates: { latitudeDegrees: lat, longitudeDegrees: lng } };
}

export function useSpotMutations(spotId: string | undefined): EditorMutations<SpotInput> {
  return useEditorMutations('/admin/spots', spotId, [SPOTS_QUERY_KEY]);
}
