import type { AdminEvent, EventInput, EventPeriod } from '@atiya/core/schemas/event';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

import { PUBLIC_EVENTS_KEY } from '../eventQueries';
import { OWN_REGISTRATIONS_KEY } from '../registrationQueries';

export const ADMIN_EVENTS_KEY = ['member', 'adminEvents'] as const;
export const EVENT_QUERY_KEYS = [ADMIN_EVENTS_KEY, PUBLIC_EVENTS_KEY, OWN_REGISTRATIONS_KEY];

/** `version` is null for an event that does not exist yet. */
type EventSave = { id: string; version: number | null; input: EventInput };

export function useAdminEvents(period: EventPeriod): UseInfiniteQueryResult<AdminEvent[]> {
  return usePagedApiQuery({
    queryKey: [...ADMIN_EVENTS_KEY, 'list', period],
    url: '/admin/events',
    params: { period },
  });
}

export function useAdminEvent(eventId: string | undefined): UseQueryResult<AdminEvent> {
  return useApiQuery({
    queryKey: [...ADMIN_EVENTS_KEY, 'detail', eventId],
    url: `/admin/events/${eventId}`,
    isEnabled: eventId !== undefined,
  });
}

export function useSaveEvent(): ApiMutation<EventSave, AdminEvent> {
  return useApiMutation(async ({ id, version, input }) => {
    const response = await (version === null
      ? memberClient.post<AdminEvent>('/admin/events', { ...input, id })
      : memberClient.put<AdminEvent>(`/admin/events/${id}`, { ...input, version }));
    return response.data;
  }, EVENT_QUERY_KEYS);
}

export function useCancelEvent(eventId: string): ApiMutation<{ reason: string }> {
  return useApiMutation(
    (input) => memberClient.post(`/admin/events/${eventId}/cancellation`, input),
    EVENT_QUERY_KEYS,
  );
}

export function useDeleteEvent(): ApiMutation<string> {
  return useApiMutation((id) => memberClient.delete(`/admin/events/${id}`), EVENT_QUERY_KEYS);
}
