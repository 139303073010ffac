import type { AxiosResponse } from 'axios';
import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { memberClient } from '@/services/apiClients';
import { showErrorToast } from '@/services/errorToasts';
import { createPersistedStore } from '@/state/createPersistedStore';
import { discardDrafts } from '@/state/journalDraftStore';
import { useSessionStore } from '@/state/sessionStore';

const useUnconfirmedDeletionStore = createPersistedStore<{ memberId: string | null }>(
  'unconfirmedDeletion',
  { memberId: null },
);

/** Records that DELETE /me got no answer, so that the account may or may not exist. */
export function recordUnconfirmedDeletion(memberId: string): void {
  useUnconfirmedDeletionStore.setState({ memberId });
}

function clearUnconfirmedDeletion(): void {
  useUnconfirmedDeletionStore.setState({ memberId: null });
}

/**
 * Settles an unconfirmed deletion by the server's next answer. A success shows that the account
 * exists. A 401 shows that it is gone, so the drafts, which otherwise survive a 401, are discarded.
 */
export function useUnconfirmedDeletionCleanup(): void {
  const { files } = useDevice();
  const memberId = useUnconfirmedDeletionStore((state) => state.memberId);
  const isSessionExpired = useSessionStore((state) => state.isExpired);

  useEffect(() => {
    if (memberId === null) return;
    if (isSessionExpired) {
      discardDrafts(memberId, files).then(clearUnconfirmedDeletion, showErrorToast);
      return;
    }
    const interceptorId = memberClient.interceptors.response.use((response: AxiosResponse) => {
      clearUnconfirmedDeletion();
      return response;
    });
    return () => memberClient.interceptors.response.eject(interceptorId);
  }, [memberId, isSessionExpired, files]);
}
