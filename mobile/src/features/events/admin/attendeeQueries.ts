import type { Attendee, AttendeeExport } from '@atiya/core/schemas/registration';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/device/DeviceContext';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

import { ADMIN_EVENTS_KEY } from './adminEventQueries';

const ATTENDEES_KEY = [...ADMIN_EVENTS_KEY, 'attendees'] as const;

export function useAttendees(eventId: string): UseQueryResult<Attendee[]> {
  return useApiQuery({
    queryKey: [...ATTENDEES_KEY, eventId],
    url: `/admin/events/${eventId}/attendees`,
  });
}

export function useCheckIn(registrationId: string): ApiMutation<boolean> {
  return useApiMutation(
    (isCheckedIn) =>
      memberClient.put(`/admin/registrations/${registrationId}/check-in`, { isCheckedIn }),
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
