import type { SocietyEvent } from '@atiya/core/schemas/event';
import { subHours } from 'date-fns/subHours';

import type { Reminder, ReminderAdapter } from '@/device/DeviceAdapters';
import { showErrorToast, showPermissionToast } from '@/services/errorToasts';
import { useSettingsStore } from '@/state/settingsStore';

import { formatEventSummary } from './eventText';

const REMINDER_ID_PREFIX = 'event:';

const REMINDER_OFFSETS = [
  { leadTimeHours: 24, label: 'Tomorrow' },
  { leadTimeHours: 2, label: 'In two hours' },
];

function createReminders(event: SocietyEvent): Reminder[] {
  return REMINDER_OFFSETS.map(({ leadTimeHours, label }) => {
    const time = subHours(event.startsAt, leadTimeHours);
    return {
      id: `${REMINDER_ID_PREFIX}${event.id}:${leadTimeHours}h`,
      title: `${label}: ${event.title}`,
      // A closed app cannot learn of a change, so this text may be out of date when it is shown.
      body: `${formatEventSummary(event, time)}. Check the app for changes before you go.`,
      time,
    };
  });
}

/** Leaves the device with the future reminders of `events` and of no other event. */
export async function syncEventReminders(
  adapter: ReminderAdapter,
  events: SocietyEvent[],
): Promise<void> {
  const scheduledIds = await adapter.listReminderIds();
  const reminders = events.flatMap(createReminders).filter(({ time }) => time > new Date());
  const obsoleteIds = scheduledIds.filter(
    (id) => id.startsWith(REMINDER_ID_PREFIX) && !reminders.some((reminder) => reminder.id === id),
  );
  await Promise.all([
    ...obsoleteIds.map((id) => adapter.cancelReminder(id)),
    ...reminders.map((reminder) => adapter.scheduleReminder(reminder)),
  ]);
}

/** Notifications can be turned off in system settings, and no reminder would then be shown. */
export function disableRevokedEventReminders(adapter: ReminderAdapter): void {
  if (!useSettingsStore.getState().notifyEvents) return;
  adapter.hasPermission().then((isGranted) => {
    if (!isGranted) useSettingsStore.setState({ notifyEvents: false });
  }, showErrorToast);
}

export function enableEventReminders(adapter: ReminderAdapter): void {
  adapter.requestPermission().then((isGranted) => {
    if (isGranted) useSettingsStore.setState({ notifyEvents: true });
    else showPermissionToast('Allow notifications to get reminders');
  }, showErrorToast);
}
