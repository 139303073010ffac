import { type IssStatus, ORBIT_UNAVAILABLE_CODE } from '@atiya/core/schemas/iss';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { publicClient } from '@/services/apiClients';
import { ApiError } from '@/services/ApiError';
import { useOrbitStore } from '@/state/orbitStore';

export const ISS_QUERY_KEY = ['public', 'iss'] as const;

/** Also saves the element set, whose identity changes only when its values do. */
export async function fetchIssStatus(): Promise<IssStatus> {
  const { data } = await publicClient.get<IssStatus>('/iss');
  const savedElements = useOrbitStore.getState().elements;
  const elements = replaceEqualDeep(savedElements, data.elements);
  if (elements !== savedElements) useOrbitStore.setState({ elements });
  return data;
}

/** Refreshes the saved element set when the screen becomes active, without polling. */
export function useIssStatus(): UseQueryResult<IssStatus> {
  return useQuery({
    queryKey: ISS_QUERY_KEY,
    queryFn: fetchIssStatus,
    enabled: useIsScreenActive(),
    retry: false,
  });
}

/** True when the server answered that its orbit is missing or has expired. */
export function isOrbitUnavailable(error: Error | null): boolean {
  return error instanceof ApiError && error.code === ORBIT_UNAVAILABLE_CODE;
}
