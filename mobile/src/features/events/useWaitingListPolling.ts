import { useEffect } from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';

import { refreshEvents } from './registrationQueries';

const POLL_INTERVAL_MS = 60_000;

/** The server pushes nothing to the app, so only a refetch shows a promotion on an open screen. */
export function useWaitingListPolling(isWaiting: boolean): void {
  const isEnabled = useIsScreenActive() && isWaiting;

  useEffect(() => {
    if (!isEnabled) return;
    const interval = setInterval(() => void refreshEvents(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isEnabled]);
}
