import { computeDistanceKm, type Coordinates } from '@atiya/core/geography/coordinates';
import { useEffect } from 'react';

import { queryClient } from '@/services/queryClient';
import { useSettingsStore } from '@/state/settingsStore';

import { getConditionsQueryKey } from './useConditions';

/** Two coarse fixes of a stationary phone can be this far apart. */
const COARSE_FIX_ERROR_KM = 5;

function evictConditions(previousFix: Coordinates, fix: Coordinates | null): void {
  const distanceKm = fix ? computeDistanceKm(previousFix, fix) : Infinity;
  if (distanceKm === 0) return;
  const previousKey = getConditionsQueryKey(previousFix);
  if (fix && distanceKm <= COARSE_FIX_ERROR_KM) {
    // Keeps the forecast readable offline. `updatedAt` marks it as due for a refetch.
    const rows = queryClient.getQueryData(previousKey);
    queryClient.setQueryData(getConditionsQueryKey(fix), rows, { updatedAt: 0 });
  }
  queryClient.removeQueries({ queryKey: previousKey });
}

/** A persisted query's key holds its coordinates, so it must not outlive the device's fix. */
export function useConditionsEviction(): void {
  useEffect(
    () =>
      useSettingsStore.subscribe(({ lastCoordinates: fix }, { lastCoordinates: previousFix }) => {
        if (previousFix) evictConditions(previousFix, fix);
      }),
    [],
  );
}
