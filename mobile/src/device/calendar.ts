// The package's current API is absent from Expo Go; this one works there and in a store build.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { colors } from '@/theme/tokens';

import type { CalendarAdapter } from './DeviceAdapters';

const LOCAL_CALENDAR_NAME = 'Atiya';

async function getWritableCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await Calendar.getDefaultCalendarAsync()).id;

  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  const calendar = writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
  if (calendar !== undefined) return calendar.id;

  // An Android phone with no account has no calendar.
  return Calendar.createCalendarAsync({
    title: LOCAL_CALENDAR_NAME,
    name: LOCAL_CALENDAR_NAME,
    ownerAccount: LOCAL_CALENDAR_NAME,
    color: colors.accent,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    source: { name: LOCAL_CALENDAR_NAME, type: Calendar.SourceType.LOCAL, isLocalAccount: true },
  });
}

function findEvent(eventId: string): Promise<Calendar.Event | null> {
  return Calendar.getEventAsync(eventId).catch((error: { code?: string }) => {
    // The code is E_EVENT_NOT_FOUND on Android and ERR_EVENT_NOT_FOUND on iOS.
    if (error.code?.endsWith('EVENT_NOT_FOUND')) return null;
    throw error;
  });
}

export const calendarAdapter: CalendarAdapter = {
  requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,

  async saveEntry({ startsAt, endsAt, ...fields }, existingId) {
    const details = { ...fields, startDate: startsAt, endDate: endsAt };
    const existingEvent = existingId === undefined ? null : await findEvent(existingId);
    if (existingEvent === null)
      return Calendar.createEventAsync(await getWritableCalendarId(), details);

    // iOS removes the user's alarms from an event that is updated without them.
    await Calendar.updateEventAsync(existingEvent.id, { ...details, alarms: existingEvent.alarms });
    return existingEvent.id;
  },
};
