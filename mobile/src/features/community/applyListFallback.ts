import type { QueryState } from '@/components/QueryContent';
import { isNotFoundError } from '@/services/ApiError';

/** Supplies an item's copy from a cached list while its own query is loading or offline. */
export function applyListFallback<Item>(
  query: QueryState<Item>,
  listedItem: Item | undefined,
): QueryState<Item> {
  return { ...query, data: isNotFoundError(query.error) ? undefined : (query.data ?? listedItem) };
}
