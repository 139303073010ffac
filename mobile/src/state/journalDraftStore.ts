import type { JournalDetails } from '@atiya/core/schemas/journalEntry';

import type { FileAdapter } from '@/device/DeviceAdapters';

import { createPersistedStore } from './createPersistedStore';

/** A photo that the server has, by its path, or a file on the device that is not uploaded yet. */
export type PhotoSource = { origin: 'server' | 'device'; uri: string };

export type JournalDraft = {
  /** The id of the entry that the draft creates or replaces. */
  id: string;
  memberId: string;
  details: JournalDetails;
  photo: PhotoSource | null;
  /** True when the server may hold a photo for this entry, which a null `photo` then removes. */
  hadPhoto: boolean;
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

/** Replaces the draft `draftId`, or removes it for null, and deletes a file that is left unused. */
export async function replaceDraft(
  draftId: string,
  newDraft: JournalDraft | null,
  files: FileAdapter,
): Promise<void> {
  const { drafts } = useJournalDraftStore.getState();
  const oldPhoto = drafts.find(({ id }) => id === draftId)?.photo;
  const otherDrafts = drafts.filter(({ id }) => id !== draftId);
  useJournalDraftStore.setState({ drafts: newDraft ? [newDraft, ...otherDrafts] : otherDrafts });
  if (oldPhoto?.origin === 'device' && oldPhoto.uri !== newDraft?.photo?.uri) {
    await files.deleteFile(oldPhoto.uri);
  }
}

export async function discardDrafts(memberId: string, files: FileAdapter): Promise<void> {
  await Promise.all(listDrafts(memberId).map(({ id }) => replaceDraft(id, null, files)));
}
