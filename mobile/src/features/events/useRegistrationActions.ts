import type { ActiveRegistrationStatus } from '@atiya/core/schemas/registration';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useDevice } from '@/device/DeviceContext';
import { requestConfirmation } from '@/state/confirmationStore';
import { useSettingsStore } from '@/state/settingsStore';
import { showToast } from '@/state/toastStore';

import { enableEventReminders } from './eventReminders';
import { useCancelRegistration, useCreateRegistration } from './registrationQueries';

type RegistrationActions = {
  isPending: boolean;
  registerForEvent(): void;
  joinWaitingList(): void;
  confirmCancellation(): void;
  confirmLeavingList(): void;
};

export function useRegistrationActions(eventId: string): RegistrationActions {
  const { reminders } = useDevice();
  const creation = useCreateRegistration(eventId);
  const cancellation = useCancelRegistration(eventId);

  function announceResult(status: ActiveRegistrationStatus): void {
    void notificationAsync(NotificationFeedbackType.Success);
    if (status === 'waiting')
      return showToast('You are on the waiting list. We will email you if you get a seat.');
    const reminderOffer = { label: 'Remind me', onPress: () => enableEventReminders(reminders) };
    showToast(
      'You have a seat',
      useSettingsStore.getState().notifyEvents ? undefined : reminderOffer,
    );
  }

  return {
    isPending: creation.isPending || cancellation.isPending,
    registerForEvent: () => creation.run('registration', announceResult),
    joinWaitingList: () => creation.run('waiting-list', announceResult),
    confirmCancellation: () =>
      requestConfirmation({
        title: 'Give up your seat?',
        message: 'It goes to the next person waiting, so you may not get it back.',
        confirmLabel: 'Cancel registration',
        dismissLabel: 'Keep my seat',
        onConfirm: () =>
          cancellation.run('registration', () => showToast('Your registration is cancelled')),
      }),
    confirmLeavingList: () =>
      requestConfirmation({
        title: 'Leave the waiting list?',
        message: 'If you join again, you start at the back of the line.',
        confirmLabel: 'Leave',
        dismissLabel: 'Keep my place',
        onConfirm: () =>
          cancellation.run('waiting-list', () => showToast('You have left the waiting list')),
      }),
  };
}
