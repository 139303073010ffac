import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStoreAdapter } from './DeviceAdapters';

/** Uninstalling deletes this AsyncStorage row, but iOS keeps the app's keychain items. */
const INSTALLATION_MARKER_KEY = 'atiya.hasSecureItems';

export const secureStoreAdapter: SecureStoreAdapter = {
  async getItem(key) {
    const isNewInstallation = (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null;
    if (isNewInstallation) await SecureStore.deleteItemAsync(key);
    return SecureStore.getItemAsync(key);
  },

  async setItem(key, value) {
    await Promise.all([
      // The default accessibility lets a backup restore the item on another phone.
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
      AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true'),
    ]);
  },

  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
