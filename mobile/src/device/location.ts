import { roundCoordinates } from '@atiya/core/geography/coordinates';
import * as Location from 'expo-location';

import type { LocationAdapter } from './DeviceAdapters';

const MAX_CACHED_FIX_AGE_MS = 10 * 60_000;

async function getPosition(): Promise<Location.LocationObject | null> {
  if (!(await Location.hasServicesEnabledAsync())) return null;
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS })) ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const locationAdapter: LocationAdapter = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  async getCoordinates() {
    // Both platforms reject when they cannot get a fix, which is the same outcome as having none.
    const position = await getPosition().catch(() => null);
    if (position === null) return null;
    return roundCoordinates({
      latitudeDegrees: position.coords.latitude,
      longitudeDegrees: position.coords.longitude,
    });
  },
};
