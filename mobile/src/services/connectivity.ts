import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

function setNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

export async function refreshNetworkState(): Promise<void> {
  setNetworkState(await getNetworkStateAsync());
}

/** Reports network and foreground changes to React Query. Returns a function that stops it. */
export function watchConnectivity(): () => void {
  const networkSubscription = addNetworkStateListener(setNetworkState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // Network changes are not delivered while the app is suspended.
    if (appState === 'active') void refreshNetworkState();
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
