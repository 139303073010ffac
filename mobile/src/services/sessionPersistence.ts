import { getAccessState, isAdmin } from '@atiya/core/rules/access';
import { sessionSchema } from '@atiya/core/schemas/member';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { setSession, useSessionStore } from '@/state/sessionStore';

import { showErrorToast } from './errorToasts';
import { queryClient } from './queryClient';

export const SESSION_STORAGE_KEY = 'atiya.session';

const MEMBER_QUERIES = { queryKey: ['member'] } as const;

export async function restoreSession({ secureStore }: DeviceAdapters): Promise<void> {
  const storedSession = await secureStore.getItem(SESSION_STORAGE_KEY);
  setSession(storedSession === null ? null : sessionSchema.parse(JSON.parse(storedSession)));
}

export function clearMemberQueries(): void {
  queryClient.removeQueries(MEMBER_QUERIES);
}

/** Saves each session change and clears the previous member's data. Returns a function that stops it. */
export function watchSession({ secureStore, files }: DeviceAdapters): () => void {
  return useSessionStore.subscribe(({ session, isExpired }, { session: previousSession }) => {
    const storageWrite = session
      ? secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
      : secureStore.removeItem(SESSION_STORAGE_KEY);
    storageWrite.catch(showErrorToast);
    // After a 401, an open form may still need the photo that the member picked.
    if (session === null && !isExpired) files.deleteTemporaryFiles().catch(showErrorToast);

    const member = session?.member ?? null;
    const previousMember = previousSession?.member ?? null;
    if (member?.id !== previousMember?.id) {
      clearMemberQueries();
    } else if (isAdmin(previousMember) && !isAdmin(member)) {
      // A refused refetch keeps its data, which here includes other members' email addresses.
      void queryClient.resetQueries(MEMBER_QUERIES);
    } else if (getAccessState(member) !== getAccessState(previousMember)) {
      void queryClient.invalidateQueries(MEMBER_QUERIES);
    }
  });
}
