import { type Coordinates, roundCoordinates } from '@atiya/core/geography/coordinates';

import type {
  DeviceAdapters,
  DeviceCalendarEntry,
  Heading,
  Reminder,
  TextFile,
} from '@/device/DeviceAdapters';

import { TextDateTimePicker } from './TextDateTimePicker';

/** `undetermined` becomes `granted` when the app asks. */
type Permission = 'undetermined' | 'granted' | 'denied';

/** What a test can set before or while the app runs, and inspect afterwards. */
export type FakeDeviceState = {
  locationPermission: Permission;
  calendarPermission: Permission;
  reminderPermission: Permission;
  /** Null: location services are off. `pending`: the request never settles. */
  coordinates: Coordinates | null | 'pending';
  /** Null: the device has no compass. */
  heading: Heading | null;
  secureItems: Record<string, string | null>;
  calendarEntries: Record<string, DeviceCalendarEntry>;
  reminders: Reminder[];
  sharedTexts: string[];
  sharedFiles: TextFile[];
  /** The text of the file that the document picker returns. */
  documentText: string | null;
};

export type FakeDevice = { state: FakeDeviceState; adapters: DeviceAdapters };

export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  const state: FakeDeviceState = {
    locationPermission: 'undetermined',
    calendarPermission: 'undetermined',
    reminderPermission: 'undetermined',
    coordinates: { latitudeDegrees: 24.498765, longitudeDegrees: 93.776543 },
    heading: null,
    secureItems: {},
    calendarEntries: {},
    reminders: [],
    sharedTexts: [],
    sharedFiles: [],
    documentText: null,
    ...overrides,
  };
  let createdEntryCount = 0;

  async function requestPermission(
    name: keyof FakeDeviceState & `${string}Permission`,
  ): Promise<boolean> {
    if (state[name] === 'undetermined') state[name] = 'granted';
    return state[name] === 'granted';
  }

  const adapters: DeviceAdapters = {
    secureStore: {
      getItem: async (key) => state.secureItems[key] ?? null,
      async setItem(key, value) {
        state.secureItems[key] = value;
      },
      async removeItem(key) {
        state.secureItems[key] = null;
      },
    },
    location: {
      hasPermission: async () => state.locationPermission === 'granted',
      requestPermission: () => requestPermission('locationPermission'),
      async getCoordinates() {
        if (state.coordinates === 'pending') return new Promise(() => {});
        return state.coordinates && roundCoordinates(state.coordinates);
      },
    },
    compass: {
      isAvailable: async () => state.heading !== null,
      async watchHeading(listener) {
        const interval = setInterval(() => state.heading && listener(state.heading), 100);
        return () => clearInterval(interval);
      },
    },
    calendar: {
      requestPermission: () => requestPermission('calendarPermission'),
      async saveEntry(entry, existingId) {
        const isExisting = existingId !== undefined && existingId in state.calendarEntries;
        const id = isExisting ? existingId : `entry-${++createdEntryCount}`;
        state.calendarEntries[id] = entry;
        return id;
      },
    },
    reminders: {
      hasPermission: async () => state.reminderPermission === 'granted',
      requestPermission: () => requestPermission('reminderPermission'),
      listReminderIds: async () => state.reminders.map(({ id }) => id),
      async scheduleReminder(reminder) {
        state.reminders = [...state.reminders.filter(({ id }) => id !== reminder.id), reminder];
      },
      async cancelReminder(reminderId) {
        state.reminders = state.reminders.filter(({ id }) => id !== reminderId);
      },
    },
    share: {
      async shareText(text) {
        state.sharedTexts.push(text);
      },
      async shareFile(file) {
        state.sharedFiles.push(file);
      },
      async shareDownload({ url, headers, ...file }) {
        const response = await fetch(url, { headers });
        if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
        state.sharedFiles.push({ ...file, text: await response.text() });
      },
    },
    files: {
      async pickDocument() {
        const text = state.documentText;
        return text === null ? null : { byteCount: text.length, readText: async () => text };
      },
      createUploadPart: async (uri) => new Blob([uri]),
      persistFile: async (uri) => uri,
      getPersistedFileUri: (fileName) => fileName,
      deleteFile: async () => {},
      deleteTemporaryFiles: async () => {},
    },
    DateTimePicker: TextDateTimePicker,
    NativeMap: null,
  };
  return { state, adapters };
}
