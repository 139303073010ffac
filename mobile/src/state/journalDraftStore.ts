import type { JournalDetails } from '@atiya/core/schemas/journalEntry';

import type { FileAdapter } from '@/device/DeviceAdapters';

import { createPersistedStore } from './createPersistedStore';

/** A photo that the server already has, or a persisted file that is still to be uploaded. */
export type DraftPhoto = { origin: 'server'; path: string } | { origin: 'draft'; fileName: string };

export type JournalDraft = {
  /** The id of the entry that the draft creates or replaces. */
  id: string;
  memberId: string;
  details: JournalDetails;
  photo: DraftPhoto | null;
  /** The server's reason for refusing the draft, which is not sent again until it is edited. */
  refusalMessage: string | null;
};

export const useJournalDraftStore = createPersistedStore<{ drafts: JournalDraft[] }>(
  'journalDrafts',
  { drafts: [] },
);

export function listDrafts(memberId: string): JournalDraft[] {
  return useJournalDraftStore.getState().drafts.filter((draft) => draft.memberId === memberId);
}

export function countDrafts(memberId: string): number {
  return listDrafts(memberId).length;
}

function getPhotoFileName(draft: JournalDraft | null | undefined): string | undefined {
  return draft?.photo?.origin === 'draft' ? draft.photo.fileName : undefined;
}

/** Replaces the draft `draftId`, or removes it for null, and deletes a file that is left unused. */
export async function replaceDraft(
  draftId: string,
  newDraft: JournalDraft | null,
  files: FileAdapter,
): Promise<void> {
  const { drafts } = useJournalDraftStore.getState();
  const oldFileName = getPhotoFileName(drafts.find(({ id }) => id === draftId));
  const otherDrafts = drafts.filter(({ id }) => id !== draftId);
  useJournalDraftStore.setState({ drafts: newDraft ? [newDraft, ...otherDrafts] : otherDrafts });
  if (oldFileName !== undefined && oldFileName !== getPhotoFileName(newDraft)) {
    await files.deleteFile(oldFileName);
  }
}

export async function discardDrafts(memberId: string, files: FileAdapter): Promise<void> {
  await Promise.all(listDrafts(memberId).map(({ id }) => replaceDraft(id, null, files)));
}
