import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { runInSlices } from '@/utils/runInSlices';

/** Runs a long computation between frames and caches its result by `cacheKey`. Null waits. */
export function useSlicedComputation<Result>(
  cacheKey: unknown[],
  createTask: (() => Generator<void, Result>) | null,
): UseQueryResult<Result> {
  return useQuery({
    queryKey: ['computed', ...cacheKey],
    queryFn: createTask ? ({ signal }) => runInSlices(createTask(), signal) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  });
}
