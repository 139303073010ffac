import type { JournalEntry } from '@atiya/core/schemas/journalEntry';

import type { FileAdapter } from '@/device/DeviceAdapters';
import { memberClient } from '@/services/apiClients';
import { ApiError, getErrorMessage, isRetryableError } from '@/services/ApiError';
import { uploadImage } from '@/services/uploadImage';
import { type JournalDraft, replaceDraft } from '@/state/journalDraftStore';
import { useSessionStore } from '@/state/sessionStore';

import { lockDraft } from './draftLockStore';
import { cacheSavedEntry } from './journalQueries';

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
async function putEntry(
  { id, details, photo }: JournalDraft,
  files: FileAdapter,
): Promise<JournalEntry> {
  const { data: entry } = await memberClient.put<JournalEntry>(`/journal/${id}`, details);
  if (photo?.origin === 'server') return entry;

  const url = `/journal/${id}/image`;
  if (photo === null) {
    if (entry.imageUrl !== null) await memberClient.delete(url);
    return { ...entry, imageUrl: null, thumbnailUrl: null };
  }
  const imagePart = await files.createUploadPart(files.getPersistedFileUri(photo.fileName));
  await uploadImage({ method: 'PUT', url, imagePart });
  // A new `version` keeps the image cache from showing the photo that was replaced.
  const query = `?version=${Date.now()}`;
  return { ...entry, imageUrl: `${url}/full${query}`, thumbnailUrl: `${url}/thumbnail${query}` };
}

async function sendLockedDraft(draft: JournalDraft, files: FileAdapter): Promise<DraftOutcome> {
  if (!isOwnerSignedIn(draft)) return SIGNED_OUT_OUTCOME;
  try {
    const entry = await putEntry(draft, files);
    // The cache may by now belong to another member.
    if (isOwnerSignedIn(draft)) cacheSavedEntry(entry);
  } catch (error) {
    if (!isOwnerSignedIn(draft)) return SIGNED_OUT_OUTCOME;
    if (error instanceof ApiError && (isRetryableError(error) || error.code === 'RATE_LIMITED')) {
      const reason = error.statusCode === null ? error.message : 'The server is unavailable';
      return { status: 'deferred', reason };
    }
    await replaceDraft(draft.id, { ...draft, refusalMessage: getErrorMessage(error) }, files);
    return { status: 'refused', error };
  }
  await replaceDraft(draft.id, null, files);
  return { status: 'saved' };
}

/** Sends a stored draft, and removes it from the device once the server has all of it. */
export function sendDraft(draft: JournalDraft, files: FileAdapter): Promise<DraftOutcome> {
  const releaseLock = lockDraft(draft.id, 'sendingIds');
  return sendLockedDraft(draft, files).finally(releaseLock);
}
