import type { Page } from '@atiya/core/schemas/page';
import { NavigationContext } from '@react-navigation/native';
import {
  hashKey,
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { memberClient, publicClient } from '@/services/apiClients';
import { getPagedStaleTimeMs } from '@/services/pagedQueries';
import { queryClient } from '@/services/queryClient';
import { useSessionStore } from '@/state/sessionStore';

type ApiQuery = {
  /** A `public` key is requested without the token; a `member` key with it, once signed in. */
  queryKey: QueryKey;
  url: string;
  params?: object;
  /** Keeps the response on the device for offline reading. */
  isPersisted?: boolean;
  isEnabled?: boolean;
};

async function fetchData<Data>(
  { queryKey, url, params }: ApiQuery,
  cursor?: string,
): Promise<Data> {
  const client = queryKey[0] === 'member' ? memberClient : publicClient;
  const response = await client.get<Data>(url, { params: { ...params, cursor } });
  return response.data;
}

function refetchIfStale(queryHash: string): void {
  void queryClient.refetchQueries(
    { predicate: (query) => query.queryHash === queryHash, stale: true },
    { cancelRefetch: false },
  );
}

/** Returns the options that both hooks share, and refetches stale data when the screen regains focus. */
export function useQueryOptions({ queryKey, isPersisted, isEnabled = true }: ApiQuery): {
  queryKey: QueryKey;
  enabled: boolean;
  meta: { isPersisted?: boolean };
} {
  const navigation = use(NavigationContext);
  const isMemberQuery = queryKey[0] === 'member';
  const memberId = useSessionStore((state) =>
    isMemberQuery ? state.session?.member.id : undefined,
  );

  // Not useEffectEvent: React 19.2 never updates its callback inside a memo component.
  const queryHash = hashKey(queryKey);
  useEffect(
    () => navigation?.addListener('focus', () => refetchIfStale(queryHash)),
    [navigation, queryHash],
  );

  return {
    queryKey,
    enabled: isEnabled && (!isMemberQuery || memberId !== undefined),
    meta: { isPersisted },
  };
}

export function useApiQuery<Data>(query: ApiQuery): UseQueryResult<Data> {
  return useQuery({ ...useQueryOptions(query), queryFn: () => fetchData<Data>(query) });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** For a route that is paginated by cursor. `data` holds the items of every loaded page. */
export function usePagedApiQuery<Item>(query: ApiQuery): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...useQueryOptions(query),
    queryFn: ({ pageParam }) => fetchData<Page<Item>>(query, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: ({ state }) => getPagedStaleTimeMs(state.data),
    select: flattenPages<Item>,
  });
}
