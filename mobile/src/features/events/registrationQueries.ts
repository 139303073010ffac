import type {
  ActiveRegistrationStatus,
  OwnRegistration,
  RegistrationResult,
} from '@atiya/core/schemas/registration';
import type { UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';
import { ApiError } from '@/services/ApiError';
import { queryClient } from '@/services/queryClient';

import { CURRENT_EVENTS_KEY, PUBLIC_EVENTS_KEY } from './eventQueries';

export const OWN_REGISTRATIONS_KEY = ['member', 'registrations'] as const;

type RegistrationResource = 'registration' | 'waiting-list';

export function useOwnRegistrations(isEnabled = true): UseQueryResult<OwnRegistration[]> {
  return useApiQuery({
    queryKey: OWN_REGISTRATIONS_KEY,
    url: '/me/registrations',
    isPersisted: true,
    isEnabled,
  });
}

/** Refetches the events together with the member's own status in them. */
export async function refreshEvents(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: PUBLIC_EVENTS_KEY }),
    queryClient.invalidateQueries({ queryKey: OWN_REGISTRATIONS_KEY }),
  ]);
}

export function findRegistration(
  registrations: OwnRegistration[] | undefined,
  eventId: string,
): OwnRegistration | undefined {
  return registrations?.find((registration) => registration.eventId === eventId);
}

/** Keeps a confirmed change on screen even if the connection drops before the refetch. */
function setCachedStatus(eventId: string, status: ActiveRegistrationStatus | null): void {
  queryClient.setQueryData<OwnRegistration[]>(OWN_REGISTRATIONS_KEY, (registrations = []) =>
    registrations
      .filter((registration) => registration.eventId !== eventId)
      .concat(status ? { eventId, status, waitingPosition: null } : []),
  );
}

async function postRegistration(url: string): Promise<ActiveRegistrationStatus> {
  try {
    return (await memberClient.post<RegistrationResult>(url, {})).data.status;
  } catch (error) {
    // A duplicate means that an earlier request succeeded and its response was lost.
    if (error instanceof ApiError && error.code === 'ALREADY_REGISTERED') return 'registered';
    if (error instanceof ApiError && error.code === 'ALREADY_WAITING') return 'waiting';
    throw error;
  }
}

export function useCreateRegistration(
  eventId: string,
): ApiMutation<RegistrationResource, ActiveRegistrationStatus> {
  return useApiMutation(
    async (resource) => {
      const status = await postRegistration(`/events/${eventId}/${resource}`);
      setCachedStatus(eventId, status);
      return status;
    },
    [OWN_REGISTRATIONS_KEY, CURRENT_EVENTS_KEY],
  );
}

export function useCancelRegistration(eventId: string): ApiMutation<RegistrationResource, void> {
  return useApiMutation(
    async (resource) => {
      await memberClient.delete(`/events/${eventId}/${resource}`);
      setCachedStatus(eventId, null);
    },
    [OWN_REGISTRATIONS_KEY, CURRENT_EVENTS_KEY],
  );
}
