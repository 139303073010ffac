import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendarAdapter } from '@/device/calendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  getDefaultCalendarAsync: jest.fn(async () => ({ id: 'default' })),
  getCalendarsAsync: jest.fn(),
  createCalendarAsync: jest.fn(async () => 'local'),
  getEventAsync: jest.fn(),
  createEventAsync: jest.fn(async () => 'created'),
  updateEventAsync: jest.fn(),
}));

const ENTRY = {
  title: 'Star party',
  startsAt: new Date('2027-02-06T12:00Z'),
  endsAt: new Date('2027-02-06T17:30Z'),
  timeZone: 'Asia/Kolkata',
  location: 'Ukhrul',
  notes: '',
};

beforeEach(() => {
  jest.clearAllMocks();
  Calendar.getCalendarsAsync.mockResolvedValue([
    { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: true },
    { id: 'secondary', allowsModifications: true, isVisible: true, isPrimary: false },
    { id: 'default', allowsModifications: true, isVisible: true, isPrimary: true },
  ]);
});

it("creates an entry with its instants and time zone in the user's main calendar", async () => {
  await calendarAdapter.saveEntry(ENTRY, undefined);

  expect(Calendar.createEventAsync).toHaveBeenCalledWith('default', {
    title: 'Star party',
    startDate: ENTRY.startsAt,
    endDate: ENTRY.endsAt,
    timeZone: 'Asia/Kolkata',
    location: 'Ukhrul',
    notes: '',
  });
});

it('creates an entry on a phone with no calendar account', async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([]);

  await calendarAdapter.saveEntry(ENTRY, undefined);

  expect(Calendar.createEventAsync.mock.lastCall[0]).toBe(
    Platform.select({ ios: 'default', android: 'local' }),
  );
});

it("updates an existing entry and keeps the user's alarms", async () => {
  const alarms = [{ relativeOffset: -30 }];
  Calendar.getEventAsync.mockResolvedValue({ id: 'existing', alarms });

  await calendarAdapter.saveEntry(ENTRY, 'existing');

  expect(Calendar.updateEventAsync).toHaveBeenCalledWith(
    'existing',
    expect.objectContaining({ startDate: ENTRY.startsAt, alarms }),
  );
  expect(Calendar.createEventAsync).not.toHaveBeenCalled();
});

it('creates a new entry when the user has deleted the old one', async () => {
  Calendar.getEventAsync.mockRejectedValue({
    code: Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' }),
  });

  expect(await calendarAdapter.saveEntry(ENTRY, 'deleted')).toBe('created');
});

it('creates no duplicate when the lookup fails for another reason', async () => {
  Calendar.getEventAsync.mockRejectedValue(new Error('Provider unavailable'));

  await expect(calendarAdapter.saveEntry(ENTRY, 'existing')).rejects.toThrow(
    'Provider unavailable',
  );
});
