import {
  SKY_EVENT_TYPES,
  type SkyEvent,
  type SkyEventInput,
  skyEventInputSchema,
} from '@atiya/core/schemas/skyEvent';
import { fromWallClock, getCalendarDate } from '@atiya/core/time/timeZone';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useAdminEditor } from '@/components/form/useAdminEditor';
import { Notice } from '@/components/Notice';
import { ENTRY_TYPE_NAMES } from '@/features/sky-calendar/entryText';

const TYPE_OPTIONS = SKY_EVENT_TYPES.map((value) => ({ value, label: ENTRY_TYPE_NAMES[value] }));

type Props = StaticScreenProps<{ skyEvent?: SkyEvent }>;

function createDefaultValues(): SkyEventInput {
  const peakAt = fromWallClock(getCalendarDate(new Date(), 'society'), '21:00', 'society');
  return { type: 'conjunction', title: '', peakAt: peakAt.toISOString(), visibilityNote: '' };
}

export function SkyEventEditorScreen({ route }: Props): ReactElement {
  const { skyEvent } = route.params;
  const [defaultValues] = useState(createDefaultValues);
  const { form, deleteMutation } = useAdminEditor({
    resource: 'sky-events',
    itemName: 'sky event',
    savedItemId: skyEvent?.id,
    initialValues: skyEvent ?? defaultValues,
    schema: skyEventInputSchema,
  });

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title={skyEvent ? 'Edit sky event' : 'New sky event'}
      form={form}
      submitLabel="Save sky event"
    >
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
      {form.values.type === 'eclipse' && (
        <Notice message="An eclipse carries the eye-safety warning unless its title calls it lunar." />
      )}
      <TextField name="title" label="Title" nextField="visibilityNote" />
      <DateTimeField name="peakAt" label="Peak" hint="Indian Standard Time" zone="society" />
      <TextField
        name="visibilityNote"
        label="Visibility note"
        hint="When and where to look. Everyone sees the same note, wherever they are."
        multiline
      />
      {skyEvent && (
        <DeleteButton
          itemName="sky event"
          itemId={skyEvent.id}
          mutation={deleteMutation}
          form={form}
        />
      )}
    </FormScreenLayout>
  );
}
