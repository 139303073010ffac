import type { InfiniteData } from '@tanstack/react-query';

import { queryClient, STALE_TIME_MS } from './queryClient';

// A refetch requests every loaded page, one after another. These two limits bound that cost.
const RETAINED_PAGE_COUNT = 3;
const LONG_LIST_STALE_TIME_MS = 10 * 60_000;

function hasExcessPages(data: unknown): data is InfiniteData<unknown> {
  const pages = (data as Partial<InfiniteData<unknown>> | null | undefined)?.pages;
  return pages !== undefined && pages.length > RETAINED_PAGE_COUNT;
}

export function getPagedStaleTimeMs(data: unknown): number {
  return hasExcessPages(data) ? LONG_LIST_STALE_TIME_MS : STALE_TIME_MS;
}

/** Returns the first RETAINED_PAGE_COUNT pages of paged `data`, and any other `data` unchanged. */
export function truncatePages(data: unknown): unknown {
  if (!hasExcessPages(data)) return data;
  return {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  };
}

/** Truncates a paged query when its last observer unmounts. Returns a function that stops it. */
export function watchPagedQueries(): () => void {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isUnobserved = type === 'observerRemoved' && query.getObserversCount() === 0;
    if (isUnobserved && hasExcessPages(query.state.data)) {
      query.setState({ data: truncatePages(query.state.data) });
    }
  });
}
