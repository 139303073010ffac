import { create } from 'zustand';

type LockHolder = 'editor' | 'sync';

/** Who is using each draft, by id. Sending a draft deletes the file that an open editor shows. */
export const useDraftLockStore = create<Record<string, LockHolder | undefined>>(() => ({}));

/** Returns a function that releases the lock. */
export function lockDraft(draftId: string, holder: LockHolder): () => void {
  useDraftLockStore.setState({ [draftId]: holder });
  return () => useDraftLockStore.setState({ [draftId]: undefined });
}
