import type { SkyEvent } from '@atiya/core/schemas/skyEvent';
import type { CalendarMonth } from '@atiya/core/time/calendarMonth';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';

/** Requests the whole year that contains `month`, so that its other months can be read offline. */
export function usePublishedSkyEvents(month: CalendarMonth): UseQueryResult<SkyEvent[]> {
  const year = month.slice(0, 'YYYY'.length);
  return useApiQuery({
    queryKey: ['public', 'sky-events', year],
    url: '/sky-events',
    params: { year },
    isPersisted: true,
  });
}

export function useAdminSkyEvents(): UseInfiniteQueryResult<SkyEvent[]> {
  return usePagedApiQuery({ queryKey: ['member', 'sky-events'], url: '/admin/sky-events' });
}
