import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureStoreAdapter } from '@/device/secureStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

it('returns an item that this installation saved', async () => {
  await secureStoreAdapter.setItem('session', 'token');

  expect(await secureStoreAdapter.getItem('session')).toBe('token');
});

it('deletes an item that the keychain kept from an earlier installation', async () => {
  await secureStoreAdapter.setItem('session', 'token');
  await AsyncStorage.clear();

  expect(await secureStoreAdapter.getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
