import { roundCoordinates } from '@atiya/core/geography/coordinates';
import * as Location from 'expo-location';

import { resolveWithinTimeout } from '@/utils/resolveWithinTimeout';

import type { LocationAdapter } from './DeviceAdapters';

const MAX_RECENT_FIX_AGE_MS = 10 * 60_000;
const MAX_FALLBACK_FIX_AGE_MS = 24 * 60 * 60_000;

/** Shorter than the timeout of `updateLocationFix`, so that the fallback fix arrives in time. */
const CURRENT_FIX_TIMEOUT_MS = 8000;

function getCurrentPosition(): Promise<Location.LocationObject | null> {
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
  // Both platforms reject when they cannot get a fix, which is the same outcome as a timeout.
  return resolveWithinTimeout(request, CURRENT_FIX_TIMEOUT_MS).catch(() => null);
}

async function getPosition(): Promise<Location.LocationObject | null> {
  if (!(await Location.hasServicesEnabledAsync())) return null;
  return (
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_RECENT_FIX_AGE_MS })) ??
    (await getCurrentPosition()) ??
    // Android derives a coarse fix from the network, so there is no new one without a signal.
    Location.getLastKnownPositionAsync({ maxAge: MAX_FALLBACK_FIX_AGE_MS })
  );
}

export const locationAdapter: LocationAdapter = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  async getCoordinates() {
    // The library rejects when the permission is revoked during the request.
    const position = await getPosition().catch(() => null);
    if (position === null) return null;
    return roundCoordinates({
      latitudeDegrees: position.coords.latitude,
      longitudeDegrees: position.coords.longitude,
    });
  },
};
