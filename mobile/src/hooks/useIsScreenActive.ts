import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** True while the calling screen is visible and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
