import { isVerifiedMember } from '@atiya/core/rules/access';
import { useEffect } from 'react';

import type { FileAdapter } from '@/device/DeviceAdapters';
import { useDevice } from '@/device/DeviceContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsForeground } from '@/hooks/useIsScreenActive';
import { showErrorToast } from '@/services/errorToasts';
import { listDrafts } from '@/state/journalDraftStore';
import { useMember } from '@/state/sessionStore';
import { showToast } from '@/state/toastStore';
import { formatCount } from '@/utils/formatCount';

import { isDraftLocked } from './draftLockStore';
import { sendDraft } from './sendDraft';
import { useOwnDrafts } from './useOwnDrafts';

const RETRY_INTERVAL_MS = 60_000;

async function sendWaitingDrafts(memberId: string, files: FileAdapter): Promise<void> {
  let savedCount = 0;
  for (const { id: draftId } of listDrafts(memberId)) {
    // A draft can be edited, discarded or sent while the ones before it are in transit.
    const draft = listDrafts(memberId).find(({ id }) => id === draftId);
    if (draft?.refusalMessage !== null || isDraftLocked(draftId)) continue;

    const { status } = await sendDraft(draft, files);
    if (status === 'saved') savedCount += 1;
  }
  if (savedCount > 0) showToast(`${formatCount(savedCount, 'draft')} saved to your journal`);
}

/** Sends the signed-in member's drafts whenever the app is online and in the foreground. */
export function useDraftSync(): void {
  const { files } = useDevice();
  const member = useMember();
  const memberId = isVerifiedMember(member) ? member?.id : undefined;
  const hasWaitingDrafts = useOwnDrafts().some(({ refusalMessage }) => refusalMessage === null);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSend = hasWaitingDrafts && isOnline && isForeground;

  useEffect(() => {
    if (!canSend || memberId === undefined) return;
    const startSending = (): void => void sendWaitingDrafts(memberId, files).catch(showErrorToast);
    startSending();
    const interval = setInterval(startSending, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [canSend, memberId, files]);
}
