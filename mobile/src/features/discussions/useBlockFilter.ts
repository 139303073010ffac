import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBlockedMembers } from './blockQueries';

export type FilteredQuery<Item> = Omit<UseInfiniteQueryResult<Item[]>, 'data'> & {
  data: Item[] | undefined;
};

/**
 * Removes the items of blocked members from a public list. The server cannot: a public list is
 * requested without the token.
 */
export function useBlockFilter<Item>(
  query: UseInfiniteQueryResult<Item[]>,
  getMemberId: (item: Item) => string | undefined,
): FilteredQuery<Item> {
  const {
    data: blockedMembers,
    hasNextPage,
    isSuccess,
    fetchStatus,
    fetchNextPage,
  } = useBlockedMembers();
  const canLoadNextPage = hasNextPage && isSuccess && fetchStatus === 'idle';

  useEffect(() => {
    if (canLoadNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [canLoadNextPage, fetchNextPage, blockedMembers]);

  const data = query.data?.filter(
    (item) => !blockedMembers?.some(({ id }) => id === getMemberId(item)),
  );
  return { ...query, data };
}
