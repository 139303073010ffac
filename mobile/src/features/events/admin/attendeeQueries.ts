import { orderAttendees, type OrderedAttendee } from '@atiya/core/rules/attendees';
import type { Page } from '@atiya/core/schemas/page';
import type { Attendee, AttendeeExport, CheckInResult } from '@atiya/core/schemas/registration';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/device/DeviceContext';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useQueryOptions } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';
import { queryClient } from '@/services/queryClient';

import { ADMIN_EVENTS_KEY } from './adminEventQueries';

const ATTENDEES_KEY = [...ADMIN_EVENTS_KEY, 'attendees'] as const;

async function fetchAllPages(
  url: string,
  signal: AbortSignal,
  cursor?: string,
): Promise<Attendee[]> {
  const { data: page } = await memberClient.get<Page<Attendee>>(url, {
    params: { cursor },
    signal,
  });
  if (page.nextCursor === null) return page.items;
  return [...page.items, ...(await fetchAllPages(url, signal, page.nextCursor))];
}

/** Has every page or none, so that the counts and the search are complete with no signal. */
export function useAttendees(eventId: string): UseQueryResult<OrderedAttendee[]> {
  const url = `/admin/events/${eventId}/attendees`;
  return useQuery({
    ...useQueryOptions({ queryKey: [...ATTENDEES_KEY, eventId], url }),
    queryFn: ({ signal }) => fetchAllPages(url, signal),
    select: orderAttendees,
  });
}

export function useCheckIn(registrationId: string): ApiMutation<boolean> {
  return useApiMutation(
    async (isCheckedIn) => {
      const url = `/admin/registrations/${registrationId}/check-in`;
      const { data: result } = await memberClient.put<CheckInResult>(url, { isCheckedIn });
      // The refetch of every page can be slow, or fail, after the check-in has been saved.
      queryClient.setQueriesData<Attendee[]>({ queryKey: ATTENDEES_KEY }, (attendees) =>
        attendees?.map((attendee) =>
          attendee.id === registrationId ? { ...attendee, ...result } : attendee,
        ),
      );
    },
    [ATTENDEES_KEY],
  );
}

export function useShareAttendees(eventId: string): ApiMutation {
  const { share } = useDevice();
  return useApiMutation(async () => {
    const { data } = await memberClient.get<AttendeeExport>(
      `/admin/events/${eventId}/attendees/export`,
    );
    await share.shareFile({ ...data, mimeType: 'text/csv' });
  }, []);
}
