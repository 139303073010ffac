import type { Coordinates } from '@atiya/core/geography/coordinates';
import type { ComponentType } from 'react';

export type SecureStoreAdapter = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type LocationAdapter = {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts for coarse foreground access, unless it was refused for good. */
  requestPermission(): Promise<boolean>;
  /** Rounded to 2 decimals; null when location services are off or fail. May never settle. */
  getCoordinates(): Promise<Coordinates | null>;
};

/** `headingDegrees` runs from north through east. */
export type Heading = { headingDegrees: number; needsCalibration: boolean };

export type CompassAdapter = {
  isAvailable(): Promise<boolean>;
  /** Needs location permission. Resolves to a function that stops the updates. */
  watchHeading(listener: (heading: Heading) => void): Promise<() => void>;
};

export type DeviceCalendarEntry = {
  title: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  location: string;
  notes: string;
};

export type CalendarAdapter = {
  requestPermission(): Promise<boolean>;
  /** Updates the entry `existingId` if the calendar still has it, or creates one. Returns its id. */
  saveEntry(entry: DeviceCalendarEntry, existingId: string | undefined): Promise<string>;
};

export type Reminder = { id: string; title: string; body: string; time: Date };

export type ReminderAdapter = {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listReminderIds(): Promise<string[]>;
  /** Replaces any scheduled reminder with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
};

export type TextFile = { fileName: string; mimeType: string; text: string };

export type RemoteFile = Omit<TextFile, 'text'> & { url: string; headers: Record<string, string> };

export type ShareAdapter = {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Streams the response to disk, so its size is not limited by memory or the request timeout. */
  shareDownload(file: RemoteFile): Promise<void>;
};

export type FileAdapter = {
  /** Returns null when the picker is dismissed. `readText` decodes the file as UTF-8. */
  pickDocument(): Promise<{ byteCount: number; readText(): Promise<string> } | null>;
  /** Returns the FormData value that uploads the JPEG at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Copies a cached file to storage that the system never clears, and returns its name there. */
  persistFile(uri: string): Promise<string>;
  /** The result must not be stored: iOS moves the app's directories when the app is updated. */
  getPersistedFileUri(fileName: string): string;
  deleteFile(fileName: string): Promise<void>;
  /** Deletes the copies that picking, converting and sharing files leave in the cache. */
  deleteTemporaryFiles(): Promise<void>;
};

/** The picker is open while mounted. Values are wall-clock text: `YYYY-MM-DD` or `HH:mm`. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
};

export type MapMarker = {
  id: string;
  coordinates: Coordinates;
  label: string;
  isSelected: boolean;
};

/** A map fills its parent. It is a static picture unless `onMarkerPress` is given. */
export type MapProps = {
  region: { center: Coordinates; latitudeSpanDegrees: number; longitudeSpanDegrees: number };
  markers: MapMarker[];
  tracks?: Coordinates[][];
  onMarkerPress?: (markerId: string) => void;
};

/** The device features that have no browser implementation, or that tests need to control. */
export type DeviceAdapters = {
  secureStore: SecureStoreAdapter;
  location: LocationAdapter;
  compass: CompassAdapter;
  calendar: CalendarAdapter;
  reminders: ReminderAdapter;
  share: ShareAdapter;
  files: FileAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null where react-native-maps cannot be mounted: on Android without a maps key. */
  NativeMap: ComponentType<MapProps> | null;
};
