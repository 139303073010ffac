import type { QueryState } from '@/components/QueryContent';
import { ApiError } from '@/services/ApiError';

/** Supplies an item's copy from a cached list while its own query is loading or offline. */
export function applyListFallback<Item>(
  query: QueryState<Item>,
  listedItem: Item | undefined,
): QueryState<Item> {
  const isRemoved = query.error instanceof ApiError && query.error.statusCode === 404;
  return { ...query, data: isRemoved ? undefined : (query.data ?? listedItem) };
}
