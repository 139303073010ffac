import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';

import { showToast } from '@/state/toastStore';

import { truncatePages } from './pagedQueries';
import { queryClient } from './queryClient';

// Each query has its own row. React Query's persister rewrites the whole cache as one row on every
// cache event, and stops writing when the device's clock is set back.

type StoredQuery = { version: number; queryKey: QueryKey; data: unknown };

const STORAGE_KEY_PREFIX = 'atiya.query.';

/** Increment when the shape of a persisted response changes. */
const STORAGE_VERSION = 1;

/** Android writes a row of over 2 MiB, but cannot read it back. */
const MAX_ROW_BYTES = 2_000_000;

/** Structural sharing keeps the identity of unchanged data, so an equal response is not rewritten. */
const savedDataByStorageKey = new Map<string, unknown>();

async function restoreQuery(storageKey: string): Promise<void> {
  const json = await AsyncStorage.getItem(storageKey);
  const { version, queryKey, data }: StoredQuery = JSON.parse(json ?? '{}');
  if (version !== STORAGE_VERSION) return AsyncStorage.removeItem(storageKey);
  savedDataByStorageKey.set(storageKey, data);
  queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
}

/** Loads the saved queries as stale data, and deletes any row that cannot be read. */
export async function restoreQueries(): Promise<void> {
  savedDataByStorageKey.clear();
  const storageKeys = await AsyncStorage.getAllKeys();
  await Promise.all(
    storageKeys
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .map((key) => restoreQuery(key).catch(() => AsyncStorage.removeItem(key))),
  );
}

function saveQuery(storageKey: string, queryKey: QueryKey, data: unknown): Promise<void> {
  const json = JSON.stringify({ version: STORAGE_VERSION, queryKey, data } satisfies StoredQuery);
  return new TextEncoder().encode(json).length > MAX_ROW_BYTES
    ? AsyncStorage.removeItem(storageKey)
    : AsyncStorage.setItem(storageKey, json);
}

async function persistCacheEvent({ type, query }: QueryCacheNotifyEvent): Promise<void> {
  const { queryKey, queryHash, meta, state } = query;
  const storageKey = STORAGE_KEY_PREFIX + queryHash;
  const isCleared = type === 'removed' || state.data === undefined;
  if (isCleared && savedDataByStorageKey.delete(storageKey)) {
    return AsyncStorage.removeItem(storageKey);
  }

  // A removed query still emits events until its observers have unsubscribed.
  const isCached = queryClient.getQueryCache().get(queryHash) === query;
  const hasNewData = state.data !== savedDataByStorageKey.get(storageKey);
  if (!meta?.isPersisted || !isCached || !hasNewData) return;
  savedDataByStorageKey.set(storageKey, state.data);
  await saveQuery(storageKey, queryKey, truncatePages(state.data));
}

/** Mirrors each `isPersisted` query to the device as it changes. Returns a function that stops it. */
export function watchPersistedQueries(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    persistCacheEvent(event).catch(() =>
      showToast('Could not update what is kept for offline use'),
    );
  });
}
