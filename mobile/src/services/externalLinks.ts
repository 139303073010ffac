import type { Coordinates } from '@atiya/core/geography/coordinates';
import { Linking, Platform } from 'react-native';

import { showToast } from '@/state/toastStore';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('No app on this phone can open that link'));
}

/** Opens the device's maps app. The link holds the destination only, never the user's location. */
export function openDirections(destination: Coordinates | string): void {
  const query = encodeURIComponent(
    typeof destination === 'string'
      ? destination
      : `${destination.latitudeDegrees},${destination.longitudeDegrees}`,
  );
  openLink(Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`);
}
