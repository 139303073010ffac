import {
  createStaticNavigation,
  type InitialState,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useSessionStore } from '@/state/sessionStore';
import { showToast } from '@/state/toastStore';
import { navigationTheme } from '@/theme/libraryThemes';

import { RootStack } from './RootStack';

type Props = { initialState?: InitialState };

const Navigation = createStaticNavigation(RootStack);

/** Counts the sign-ins of a different member after a 401, which leaves the previous screens open. */
function useMemberSwitchCount(): number {
  const [switchCount, setSwitchCount] = useState(0);

  useEffect(() => {
    let lastMemberId: string | undefined;
    return useSessionStore.subscribe(({ session }, previousState) => {
      lastMemberId = previousState.session?.member.id ?? lastMemberId;
      const isDifferentMember = session !== null && session.member.id !== lastMemberId;
      if (previousState.isExpired && isDifferentMember) setSwitchCount((count) => count + 1);
    });
  }, []);

  return switchCount;
}

export function AppNavigation({ initialState }: Props): ReactElement {
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const memberSwitchCount = useMemberSwitchCount();

  useEffect(() => {
    if (!isSessionExpired) return;
    showToast('You were signed out. Please sign in again.');
    navigationRef.navigate('SignIn');
  }, [isSessionExpired, navigationRef]);

  return (
    <Navigation
      key={memberSwitchCount}
      ref={navigationRef}
      theme={navigationTheme}
      initialState={memberSwitchCount === 0 ? initialState : undefined}
      documentTitle={{ enabled: false }}
    />
  );
}
