import { create } from 'zustand';

type DraftLocks = { editingIds: string[]; sendingIds: string[] };

/**
 * A draft is not sent in the background while it is edited, nor opened while it is sent: sending
 * removes the draft, and the file that the editor shows.
 */
const useDraftLockStore = create<DraftLocks>(() => ({ editingIds: [], sendingIds: [] }));

export function useIsDraftSending(draftId: string): boolean {
  return useDraftLockStore(({ sendingIds }) => sendingIds.includes(draftId));
}

export function isDraftLocked(draftId: string): boolean {
  return Object.values(useDraftLockStore.getState()).some((ids) => ids.includes(draftId));
}

/** Returns a function that releases the lock. */
export function lockDraft(draftId: string, lockName: keyof DraftLocks): () => void {
  useDraftLockStore.setState((locks) => ({ [lockName]: [...locks[lockName], draftId] }));
  return () =>
    useDraftLockStore.setState((locks) => ({
      [lockName]: locks[lockName].filter((id) => id !== draftId),
    }));
}
