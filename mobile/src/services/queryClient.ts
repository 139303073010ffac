import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { isRetryableError } from './ApiError';

/** `member` queries are removed when the session changes; `computed` ones never use the network. */
type QueryScope = 'public' | 'member' | 'computed';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
    queryMeta: { isPersisted?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Garbage collection would also remove a query from the device's offline copy.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
    },
    // An offline write is refused at once by the API client instead of being queued.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const persistenceOptions: PersistQueryClientOptions = {
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'atiya.queries' }),
  // Increment when the shape of a persisted response changes.
  buster: '1',
  maxAge: Infinity,
  dehydrateOptions: {
    // A query whose refetch failed has status `error`, and must keep its data.
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.isPersisted === true && state.data !== undefined,
  },
};

/** Pull to refresh for a screen whose sections each have their own query. */
export function refetchServerQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'computed' });
}
