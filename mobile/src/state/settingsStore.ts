import type { Coordinates } from '@atiya/core/geography/coordinates';

import { createPersistedStore } from './createPersistedStore';

type Settings = {
  useLocation: boolean;
  /** The last fix, rounded to 2 decimals. Null whenever `useLocation` is false. */
  lastCoordinates: Coordinates | null;
  notifyEvents: boolean;
  isRedMode: boolean;
};

export const useSettingsStore = createPersistedStore<Settings>('settings', {
  useLocation: false,
  lastCoordinates: null,
  notifyEvents: false,
  isRedMode: false,
});
