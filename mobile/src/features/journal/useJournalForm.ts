import { type JournalDetails, journalDetailsSchema } from '@atiya/core/schemas/journalEntry';
import { useEffect } from 'react';

import { type Form, useForm } from '@/components/form/useForm';
import type { FileAdapter } from '@/device/DeviceAdapters';
import { useDevice } from '@/device/DeviceContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { UserFacingError } from '@/services/ApiError';
import { type DraftPhoto, replaceDraft } from '@/state/journalDraftStore';

import type { PhotoFieldValue } from '../photos/PhotoPickerField';
import { lockDraft } from './draftLockStore';
import { sendDraft } from './sendDraft';

export type JournalFormValues = Omit<JournalDetails, 'seeing'> & {
  seeing: number | null;
  photo: PhotoFieldValue;
};

async function persistPhoto(
  photo: PhotoFieldValue,
  files: FileAdapter,
): Promise<DraftPhoto | null> {
  if (photo?.origin !== 'picker') return photo;
  const fileName = await files.persistFile(photo.uri).catch((cause: unknown) => {
    throw new UserFacingError('The photo could not be kept. Remove it or choose it again.', {
      cause,
    });
  });
  return { origin: 'draft', fileName };
}

export function useJournalForm(
  entryId: string,
  memberId: string,
  initialValues: JournalFormValues,
): Form<JournalFormValues> {
  const closeScreen = useCloseScreen();
  const { files } = useDevice();

  useEffect(() => lockDraft(entryId, 'editingIds'), [entryId]);

  return useForm({
    initialValues,
    schema: journalDetailsSchema,
    async onSubmit(details, values) {
      const photo = await persistPhoto(values.photo, files);
      const draft = { id: entryId, memberId, details, photo, refusalMessage: null };
      // Stored before it is sent, so that closing the app during the request loses nothing.
      await replaceDraft(entryId, draft, files);
      const outcome = await sendDraft(draft, files);
      if (outcome.status === 'refused') throw outcome.error;
      return outcome;
    },
    onSuccess(outcome) {
      closeScreen(
        outcome.status === 'saved'
          ? 'Saved to your journal'
          : `${outcome.reason}. Kept as a draft on this phone.`,
      );
    },
  });
}
