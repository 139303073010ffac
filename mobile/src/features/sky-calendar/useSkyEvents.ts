import type { SkyEvent, SkyEventInput } from '@atiya/core/schemas/skyEvent';
import type { CalendarMonth } from '@atiya/core/time/calendarMonth';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';
import { type EditorMutations, useEditorMutations } from '@/hooks/useEditorMutations';

const PUBLIC_QUERY_KEY = ['public', 'skyEvents'] as const;
const ADMIN_QUERY_KEY = ['member', 'adminSkyEvents'] as const;
const ADMIN_URL = '/admin/sky-events';

/** Requests the whole year that contains `month`, so that its other months can be read offline. */
export function usePublishedSkyEvents(month: CalendarMonth): UseQueryResult<SkyEvent[]> {
  const year = month.slice(0, 'YYYY'.length);
  return useApiQuery({
    queryKey: [...PUBLIC_QUERY_KEY, year],
    url: '/sky-events',
    params: { year },
    isPersisted: true,
  });
}

export function useAdminSkyEvents(): UseInfiniteQueryResult<SkyEvent[]> {
  return usePagedApiQuery({ queryKey: ADMIN_QUERY_KEY, url: ADMIN_URL });
}

export function useSkyEventMutations(
  skyEventId: string | undefined,
): EditorMutations<SkyEventInput> {
  return useEditorMutations(ADMIN_URL, skyEventId, [PUBLIC_QUERY_KEY, ADMIN_QUERY_KEY]);
}
