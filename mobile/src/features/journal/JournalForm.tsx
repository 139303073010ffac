import { getSocietyZoneSuffix } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';

import { PhotoPickerField } from '../photos/PhotoPickerField';
import { useIsDraftSending } from './draftLockStore';
import { useDeleteDraft, useDeleteJournalEntry } from './journalQueries';
import { SEEING_OPTIONS } from './journalText';
import { type JournalFormValues, useJournalForm } from './useJournalForm';

const FORM_TITLES = { new: 'New entry', entry: 'Edit entry', draft: 'Edit draft' } as const;

export type JournalFormSource = { kind: keyof typeof FORM_TITLES; values: JournalFormValues };

type Props = { entryId: string; memberId: string; source: JournalFormSource };

export function JournalForm({ entryId, memberId, source }: Props): ReactElement {
  const form = useJournalForm(entryId, memberId, source.values);
  const entryDeletion = useDeleteJournalEntry();
  const draftDeletion = useDeleteDraft();
  const deletion = source.kind === 'draft' ? draftDeletion : entryDeletion;
  // Two requests for one entry could reach the server in either order.
  const isSending = useIsDraftSending(entryId);
  const zoneSuffix = getSocietyZoneSuffix(form.values.observedAt);

  return (
    <FormScreenLayout
      eyebrow="Journal"
      title={FORM_TITLES[source.kind]}
      form={form}
      submitLabel="Save entry"
      isSubmitDisabled={deletion.isPending || (isSending && !form.isSubmitting)}
    >
      <TextField
        name="target"
        label="Target"
        placeholder="What you observed"
        autoCapitalize="words"
        nextField="locationName"
      />
      <DateTimeField
        name="observedAt"
        label="Observed"
        zone="society"
        hint={zoneSuffix ? `In${zoneSuffix}` : undefined}
      />
      <TextField
        name="locationName"
        label="Location (optional)"
        hint="Only you ever see this"
        autoCapitalize="words"
        nextField="notes"
      />
      <ChoiceField
        name="seeing"
        label="Seeing"
        options={SEEING_OPTIONS}
        hint="1 is a boiling, blurred view; 5 is perfectly steady"
      />
      <TextField name="notes" label="Notes" placeholder="What you saw, and with what" multiline />
      <PhotoPickerField name="photo" label="Photo (optional)" />
      {source.kind !== 'new' && !isSending && (
        <DeleteButton itemName={source.kind} itemId={entryId} mutation={deletion} form={form} />
      )}
    </FormScreenLayout>
  );
}
