import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderAdapter } from './DeviceAdapters';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const reminderAdapter: ReminderAdapter = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows no permission prompt until the app has a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async listReminderIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async scheduleReminder({ id, title, body, time }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
