import type { IssStatus } from '@atiya/core/schemas/iss';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useNow } from '@/hooks/useNow';

import { fetchIssStatus, ISS_QUERY_KEY } from './useIssStatus';

const POLL_INTERVAL_MS = 10_000;
const MAX_FAILURE_COUNT = 3;
const MAX_LIVE_AGE_MS = 3 * POLL_INTERVAL_MS;

type IssPolling = {
  state: 'connecting' | 'live' | 'offline' | 'stopped';
  /** The response of the last successful poll. */
  status: IssStatus | undefined;
  error: Error | null;
  restartPolling: () => void;
};

/** Polls while the screen is active and online, until 3 consecutive requests fail. */
export function useIssPolling(): IssPolling {
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const now = useNow();
  // React Query's own failure count restarts at every poll.
  const [failureCount, setFailureCount] = useState(0);
  const isStopped = failureCount >= MAX_FAILURE_COUNT;

  const { data, dataUpdatedAt, error } = useQuery({
    queryKey: [...ISS_QUERY_KEY, 'live'],
    async queryFn() {
      try {
        const status = await fetchIssStatus();
        setFailureCount(0);
        return status;
      } catch (requestError) {
        setFailureCount((count) => count + 1);
        throw requestError;
      }
    },
    enabled: isActive && isOnline && !isStopped,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    retry: false,
  });

  function getState(): IssPolling['state'] {
    if (isStopped) return 'stopped';
    if (!isOnline) return 'offline';
    return !error && now.getTime() - dataUpdatedAt < MAX_LIVE_AGE_MS ? 'live' : 'connecting';
  }

  return { state: getState(), status: data, error, restartPolling: () => setFailureCount(0) };
}
