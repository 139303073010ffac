import type { IssPass } from '@atiya/core/astronomy/iss/passes';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { useDevice } from '@/device/DeviceContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { showErrorToast, showPermissionToast } from '@/services/errorToasts';
import { showToast } from '@/state/toastStore';

import type { Site } from '../location/useSite';
import { createPassReminder, isReminderForPass, REMINDER_LEAD_MINUTES } from './passReminders';
import { formatPassStart } from './passText';

export type PassProps = { pass: IssPass; site: Site; now: Date };

/** A toggle, or a badge once the time for the reminder has passed. */
export function PassReminderButton({ pass, site, now }: PassProps): ReactElement {
  const { reminders } = useDevice();
  const { data: reminderIds, refetch } = useQuery({
    queryKey: ['computed', 'reminder-ids'],
    queryFn: () => reminders.listReminderIds(),
    enabled: useIsScreenActive(),
    networkMode: 'always',
    staleTime: 0,
  });
  const reminder = createPassReminder(pass, site);
  const scheduledId = reminderIds?.find((id) => isReminderForPass(id, pass, site));

  async function toggleReminder(): Promise<void> {
    if (scheduledId) {
      await reminders.cancelReminder(scheduledId);
      showToast('Reminder removed');
    } else if (await reminders.requestPermission()) {
      await reminders.scheduleReminder(reminder);
      showToast(`Reminder set for ${REMINDER_LEAD_MINUTES} minutes before the pass`);
    } else {
      showPermissionToast('Allow notifications to get a reminder');
    }
    await refetch();
  }

  if (pass.startsAt <= now) return <Badge label="Now" tone="success" />;
  if (reminder.time <= now) return <Badge label="Soon" tone="accent" />;
  const passStart = formatPassStart(pass, { now, zone: site.zone });
  return (
    <IconButton
      icon={scheduledId ? 'notifications' : 'notifications-outline'}
      label={`${scheduledId ? 'Remove' : 'Set'} reminder: ${passStart}`}
      isActive={scheduledId !== undefined}
      onPress={() => toggleReminder().catch(showErrorToast)}
    />
  );
}
