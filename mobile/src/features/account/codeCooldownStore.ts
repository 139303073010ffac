import { RESEND_INTERVAL_SECONDS } from '@atiya/core/rules/accountLimits';
import { useCallback, useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';

export type CodePurpose = 'verification' | 'reset';

/** When each cooldown ends, in epoch milliseconds. It outlives the screen that requested the code. */
const useCodeCooldownStore = create<Record<CodePurpose, number>>(() => ({
  verification: 0,
  reset: 0,
}));

export function startCodeCooldown(purpose: CodePurpose): void {
  useCodeCooldownStore.setState({ [purpose]: Date.now() + RESEND_INTERVAL_SECONDS * 1000 });
}

/** Returns the seconds until another code may be requested, or 0. */
export function useCodeCooldownSeconds(purpose: CodePurpose): number {
  const endTimeMs = useCodeCooldownStore((endTimes) => endTimes[purpose]);
  const isActive = useIsScreenActive();

  const subscribeToSeconds = useCallback(
    (listener: () => void) => {
      const interval = isActive ? setInterval(listener, 1000) : undefined;
      return () => clearInterval(interval);
    },
    [isActive],
  );
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(Math.ceil((endTimeMs - Date.now()) / 1000), 0),
  );
}
