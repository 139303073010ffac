import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { setApiUrl } from '@/services/apiClients';
import { refreshNetworkState, watchConnectivity } from '@/services/connectivity';
import { watchPagedQueries } from '@/services/pagedQueries';
import { restoreQueries, watchPersistedQueries } from '@/services/queryPersistence';
import { clearMemberQueries, restoreSession, watchSession } from '@/services/sessionPersistence';
import { restorePersistedStores } from '@/state/createPersistedStore';
import { useSessionStore } from '@/state/sessionStore';
import { fontAssets } from '@/theme/typography';

async function restoreDeviceState(adapters: DeviceAdapters): Promise<void> {
  // Unreadable storage leaves that part at its defaults; the sky needs none of it.
  await Promise.allSettled([
    restoreSession(adapters),
    restorePersistedStores(),
    restoreQueries(),
    refreshNetworkState(),
  ]);
  // The saved session can be missing or unreadable while its member's queries are still saved.
  if (useSessionStore.getState().session === null) clearMemberQueries();
}

/** Loads fonts and saved state, then keeps that state saved. Returns true once screens can render. */
export function useAppStartup(adapters: DeviceAdapters, apiUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => watchPersistedQueries(), []);

  useEffect(() => {
    setApiUrl(apiUrl);
    void restoreDeviceState(adapters).then(() => setIsRestored(true));
  }, [adapters, apiUrl]);

  useEffect(() => {
    if (!isRestored) return;
    const unsubscribeCallbacks = [watchConnectivity(), watchSession(adapters), watchPagedQueries()];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [adapters, isRestored]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
