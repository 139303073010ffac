import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { calendarAdapter } from './calendar';
import { compassAdapter } from './compass';
import { DateTimePicker } from './DateTimePicker';
import type { DeviceAdapters } from './DeviceAdapters';
import { fileAdapter } from './files';
import { locationAdapter } from './location';
import { NativeMap } from './NativeMap';
import { reminderAdapter } from './reminders';
import { secureStoreAdapter } from './secureStore';
import { shareAdapter } from './share';

// Mounting a Google map without a key crashes the app. iOS uses Apple Maps, which needs none.
const canMountMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const expoAdapters: DeviceAdapters = {
  secureStore: secureStoreAdapter,
  location: locationAdapter,
  compass: compassAdapter,
  calendar: calendarAdapter,
  reminders: reminderAdapter,
  share: shareAdapter,
  files: fileAdapter,
  DateTimePicker,
  NativeMap: canMountMap ? NativeMap : null,
};
