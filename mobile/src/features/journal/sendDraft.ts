import type { JournalEntry } from '@atiya/core/schemas/journalEntry';

import type { FileAdapter } from '@/device/DeviceAdapters';
import { memberClient } from '@/services/apiClients';
import { ApiError, getErrorMessage, isRetryableError } from '@/services/ApiError';
import { queryClient } from '@/services/queryClient';
import { uploadImage } from '@/services/uploadImage';
import { type JournalDraft, replaceDraft } from '@/state/journalDraftStore';
import { useSessionStore } from '@/state/sessionStore';

import { lockDraft } from './draftLockStore';
import { JOURNAL_QUERY_KEYS } from './journalQueries';

/** A deferred draft is sent again later; a refused one only after the member has saved it again. */
type DraftOutcome =
  | { status: 'saved' }
  | { status: 'deferred'; reason: string }
  | { status: 'refused'; error: unknown };

const SIGNED_OUT_OUTCOME: DraftOutcome = { status: 'deferred', reason: 'You were signed out' };

function isOwnerSignedIn({ memberId }: JournalDraft): boolean {
  return useSessionStore.getState().session?.member.id === memberId;
}

/** Both requests are idempotent, so a draft that was partly stored can be sent again in full. */
async function putEntry({ id, details, photo }: JournalDraft, files: FileAdapter): Promise<void> {
  const { data: entry } = await memberClient.put<JournalEntry>(`/journal/${id}`, details);
  const url = `/journal/${id}/image`;
  if (photo?.origin === 'draft') {
    const imagePart = await files.createUploadPart(files.getPersistedFileUri(photo.fileName));
    await uploadImage({ method: 'PUT', url, imagePart });
  } else if (photo === null && entry.imageUrl !== null) {
    await memberClient.delete(url);
  }
}

async function sendLockedDraft(draft: JournalDraft, files: FileAdapter): Promise<DraftOutcome> {
  if (!isOwnerSignedIn(draft)) return SIGNED_OUT_OUTCOME;
  try {
    await putEntry(draft, files);
  } catch (error) {
    if (!isOwnerSignedIn(draft)) return SIGNED_OUT_OUTCOME;
    if (error instanceof ApiError && (isRetryableError(error) || error.code === 'RATE_LIMITED')) {
      const reason = error.statusCode === null ? error.message : 'The server is unavailable';
      return { status: 'deferred', reason };
    }
    await replaceDraft(draft.id, { ...draft, refusalMessage: getErrorMessage(error) }, files);
    return { status: 'refused', error };
  }
  // The list holds the entry before the draft leaves it.
  await Promise.all(
    JOURNAL_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
  await replaceDraft(draft.id, null, files);
  return { status: 'saved' };
}

/** Sends a stored draft, and removes it from the device once the server has all of it. */
export function sendDraft(draft: JournalDraft, files: FileAdapter): Promise<DraftOutcome> {
  const releaseLock = lockDraft(draft.id, 'sendingIds');
  return sendLockedDraft(draft, files).finally(releaseLock);
}
