import { QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './ApiError';

/** `member` queries are removed when the session changes; `computed` ones never use the network. */
type QueryScope = 'public' | 'member' | 'computed';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
    queryMeta: { isPersisted?: boolean };
  }
}

export const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // Garbage collection would also remove a query from the device's offline copy.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
    },
    // An offline write is refused at once by the API client instead of being queued.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Pull to refresh for a screen whose sections each have their own query. */
export function refetchServerQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'computed' });
}
