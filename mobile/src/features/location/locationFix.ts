import { shallow } from 'zustand/shallow';

import type { LocationAdapter } from '@/device/DeviceAdapters';
import { CONDITIONS_QUERY_KEY } from '@/features/conditions/useConditions';
import { clearNightCache } from '@/features/sky/nightCache';
import { queryClient } from '@/services/queryClient';
import { useSettingsStore } from '@/state/settingsStore';
import { resolveWithinTimeout } from '@/utils/resolveWithinTimeout';

const FIX_TIMEOUT_MS = 10_000;

/** Only the newest request may save its result. */
let latestRequestId = 0;

/** Erases the saved fix, a fix in flight, and every cached result that could be keyed by one. */
export function disableLocation(): void {
  latestRequestId += 1;
  useSettingsStore.setState({ useLocation: false, lastCoordinates: null });
  queryClient.removeQueries({ queryKey: CONDITIONS_QUERY_KEY });
  queryClient.removeQueries({ queryKey: ['computed'] });
  clearNightCache();
}

/** Replaces the saved fix, with null if none arrives within FIX_TIMEOUT_MS. Never prompts. */
export async function updateLocationFix(location: LocationAdapter): Promise<void> {
  if (!useSettingsStore.getState().useLocation) return;
  const requestId = ++latestRequestId;
  const hasPermission = await location.hasPermission();
  const coordinates = hasPermission
    ? await resolveWithinTimeout(location.getCoordinates(), FIX_TIMEOUT_MS)
    : null;
  if (requestId !== latestRequestId) return;

  if (!hasPermission) {
    disableLocation();
  } else if (!shallow(coordinates, useSettingsStore.getState().lastCoordinates)) {
    useSettingsStore.setState({ lastCoordinates: coordinates });
  }
}
