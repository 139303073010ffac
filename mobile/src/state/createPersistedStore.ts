import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restoreCallbacks: (() => Promise<void> | void)[] = [];

/** Creates a store that is saved on the device. A change to `State` needs a version and a migration. */
export function createPersistedStore<State>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create(
    persist(() => initialState, {
      name: `atiya.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  restoreCallbacks.push(store.persist.rehydrate);
  return store;
}

/** Must finish before the first screen renders, or a write would replace the saved state. */
export async function restorePersistedStores(): Promise<void> {
  await Promise.all(restoreCallbacks.map((restoreStore) => restoreStore()));
}
