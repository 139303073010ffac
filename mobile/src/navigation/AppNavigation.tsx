import {
  createStaticNavigation,
  type InitialState,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useSessionStore } from '@/state/sessionStore';
import { showToast } from '@/state/toastStore';
import { navigationTheme } from '@/theme/libraryThemes';

import { RootStack } from './RootStack';

type Props = { initialState?: InitialState };

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation({ initialState }: Props): ReactElement {
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const isSessionExpired = useSessionStore((state) => state.isExpired);

  useEffect(() => {
    if (!isSessionExpired) return;
    showToast('You were signed out. Please sign in again.');
    navigationRef.navigate('SignIn');
  }, [isSessionExpired, navigationRef]);

  return (
    <Navigation
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    />
  );
}
