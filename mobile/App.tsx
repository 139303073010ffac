import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationDialog } from '@/components/root/ConfirmationDialog';
import { DialogUnderlay } from '@/components/root/DialogUnderlay';
import { ErrorFallback } from '@/components/root/ErrorFallback';
import { RedModeOverlay } from '@/components/root/RedModeOverlay';
import { ThemeProvider } from '@/components/root/ThemeProvider';
import { Toast } from '@/components/root/Toast';
import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { DeviceContext } from '@/device/DeviceContext';
import { BackgroundSync } from '@/features/BackgroundSync';
import { useAppStartup } from '@/hooks/useAppStartup';
import { AppNavigation } from '@/navigation/AppNavigation';
import { queryClient } from '@/services/queryClient';
import { colors } from '@/theme/tokens';

type Props = { adapters: DeviceAdapters; apiUrl: string; initialNavigationState?: InitialState };

export function App({ adapters, apiUrl, initialNavigationState }: Props): ReactElement | null {
  const isReady = useAppStartup(adapters, apiUrl);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={ErrorFallback}>
                  <DialogUnderlay>
                    <AppNavigation initialState={initialNavigationState} />
                  </DialogUnderlay>
                  <BackgroundSync />
                </ErrorBoundary>
                <ConfirmationDialog />
                <Toast />
              </ThemeProvider>
            </QueryClientProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
      <RedModeOverlay />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background, isolation: 'isolate' },
});
