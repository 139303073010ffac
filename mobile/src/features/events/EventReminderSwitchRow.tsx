import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useDevice } from '@/device/DeviceContext';
import { useSettingsStore } from '@/state/settingsStore';

import { enableEventReminders } from './eventReminders';

export function EventReminderSwitchRow(): ReactElement {
  const { reminders } = useDevice();
  const notifyEvents = useSettingsStore((settings) => settings.notifyEvents);

  return (
    <SwitchRow
      icon="notifications-outline"
      title="Event reminders"
      subtitle="A day and two hours before"
      value={notifyEvents}
      onChange={(isChecked) => {
        if (isChecked) enableEventReminders(reminders);
        else useSettingsStore.setState({ notifyEvents: false });
      }}
    />
  );
}
