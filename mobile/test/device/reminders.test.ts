import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderAdapter } from '@/device/reminders';

jest.mock('expo-notifications', () => ({
  // The real module cannot load here: jest-expo does not mock its Android channel manager.
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'event:1' }]),
}));

it('reports a refused permission', async () => {
  expect(await reminderAdapter.requestPermission()).toBe(false);
});

it('checks the permission without prompting', async () => {
  Notifications.requestPermissionsAsync.mockClear();

  expect(await reminderAdapter.hasPermission()).toBe(true);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('creates a notification channel on Android only', async () => {
  Notifications.setNotificationChannelAsync.mockClear();

  await reminderAdapter.requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});

it("schedules a local notification under the reminder's id", async () => {
  const time = new Date('2027-02-06T10:00Z');

  await reminderAdapter.scheduleReminder({ id: 'event:1', title: 'Title', body: 'Body', time });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'event:1',
    trigger: { type: 'date', date: time },
  });
});

it('lists the ids of scheduled reminders', async () => {
  expect(await reminderAdapter.listReminderIds()).toEqual(['event:1']);
});
