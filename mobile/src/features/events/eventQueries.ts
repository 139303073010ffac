import type { EventType, SocietyEvent } from '@atiya/core/schemas/event';
import type { Page } from '@atiya/core/schemas/page';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { QueryState } from '@/components/QueryContent';
import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';
import { isNotFoundError } from '@/services/ApiError';
import { queryClient } from '@/services/queryClient';

export const PUBLIC_EVENTS_KEY = ['public', 'events'] as const;
export const CURRENT_EVENTS_KEY = [...PUBLIC_EVENTS_KEY, 'current'] as const;
const PAST_EVENTS_KEY = [...PUBLIC_EVENTS_KEY, 'past'] as const;

/** Every published event that was not past when it was fetched, by start time. */
export function useCurrentEvents(isEnabled = true): UseQueryResult<SocietyEvent[]> {
  return useApiQuery({
    queryKey: CURRENT_EVENTS_KEY,
    url: '/events',
    isPersisted: true,
    isEnabled,
  });
}

export function usePastEvents(
  type: EventType | undefined,
  isEnabled: boolean,
): UseInfiniteQueryResult<SocietyEvent[]> {
  return usePagedApiQuery({
    queryKey: [...PAST_EVENTS_KEY, { type }],
    url: '/events/past',
    params: { type },
    isPersisted: true,
    isEnabled,
  });
}

/** Returns the past events that are cached under any type filter, each in its latest version. */
export function listCachedPastEvents(): SocietyEvent[] {
  const events = queryClient
    .getQueryCache()
    .findAll({ queryKey: PAST_EVENTS_KEY })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(
      ({ state }) => (state.data as InfiniteData<Page<SocietyEvent>> | undefined)?.pages ?? [],
    )
    .flatMap((page) => page.items);
  return [...new Map(events.map((event) => [event.id, event])).values()];
}

/** Reads a listed event from its list, so that it opens offline and every screen agrees on it. */
export function useEventById(eventId: string): QueryState<SocietyEvent> {
  const listQuery = useCurrentEvents();
  const listedEvent = listQuery.data?.find((event) => event.id === eventId);
  const detailQuery = useApiQuery<SocietyEvent>({
    queryKey: [...PUBLIC_EVENTS_KEY, 'detail', eventId],
    url: `/events/${eventId}`,
    isEnabled: listedEvent === undefined && !listQuery.isLoading,
  });
  // An event leaves the list when it ends, which can happen while its screen is open.
  const [lastListedEvent, setLastListedEvent] = useState(listedEvent);
  if (listedEvent !== undefined && listedEvent !== lastListedEvent) setLastListedEvent(listedEvent);

  const { error, fetchStatus, refetch } = listedEvent ? listQuery : detailQuery;
  const data =
    listedEvent ??
    detailQuery.data ??
    [lastListedEvent, ...listCachedPastEvents()].find((event) => event?.id === eventId);
  const isRemoved = listedEvent === undefined && isNotFoundError(error);
  return { data: isRemoved ? undefined : data, error, fetchStatus, refetch };
}
