import type { SocietyEvent } from '@atiya/core/schemas/event';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useIsForeground } from '@/hooks/useIsScreenActive';
import { useMember } from '@/state/sessionStore';
import { useSettingsStore } from '@/state/settingsStore';
import { showToast } from '@/state/toastStore';

import { useCurrentEvents } from './eventQueries';
import { disableRevokedEventReminders, syncEventReminders } from './eventReminders';
import { findRegistration, useOwnRegistrations } from './registrationQueries';

/** Synchronises the device's reminders with the member's seats and the notifications setting. */
export function useEventReminders(): void {
  const { reminders } = useDevice();
  const isForeground = useIsForeground();
  const isSignedIn = useMember() !== null;
  const isEnabled = useSettingsStore((settings) => settings.notifyEvents) && isSignedIn;
  const events = useCurrentEvents(isEnabled).data;
  const registrations = useOwnRegistrations(isEnabled).data;

  const { mutate: syncReminders } = useMutation({
    // Mutations in one scope run in series, so the latest state is the last one applied.
    scope: { id: 'eventReminders' },
    mutationFn: (ownEvents: SocietyEvent[]) => syncEventReminders(reminders, ownEvents),
    onError: () => showToast('Could not update your event reminders'),
  });

  useEffect(() => {
    if (isForeground) disableRevokedEventReminders(reminders);
  }, [isForeground, reminders]);

  useEffect(() => {
    if (!isEnabled) {
      syncReminders([]);
    } else if (events !== undefined && registrations !== undefined) {
      syncReminders(
        events.filter(
          (event) =>
            event.cancellationReason === null &&
            findRegistration(registrations, event.id)?.status === 'registered',
        ),
      );
    }
  }, [isEnabled, events, registrations, syncReminders]);
}
