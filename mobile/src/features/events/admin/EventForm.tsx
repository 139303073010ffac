import { eventInputSchema } from '@atiya/core/schemas/event';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { showToast } from '@/state/toastStore';

import { EVENT_TYPE_NAMES } from '../eventText';
import { useAdminEvent, useSaveEvent } from './adminEventQueries';
import { type EventFormValues, toEventInput } from './eventFormValues';
import { EventSaveNotice } from './EventSaveNotice';
import { EventTimeFields } from './EventTimeFields';
import { EventVenueFields } from './EventVenueFields';

const TYPE_OPTIONS = Object.entries(EVENT_TYPE_NAMES).map(([value, label]) => ({ value, label }));

/** `eventId` is undefined for a new event. */
type Props = { eventId?: string; initialValues: EventFormValues };

export function EventForm({ eventId, initialValues }: Props): ReactElement {
  const navigation = useNavigation();
  const [id] = useState(() => eventId ?? randomUUID());
  const savedEvent = useAdminEvent(eventId).data;
  const saveEvent = useSaveEvent();
  const form = useForm({
    initialValues,
    schema: eventInputSchema,
    toInput: toEventInput,
    onSubmit: (input, { version }) => saveEvent.submit({ id, version, input }),
    onSuccess(event) {
      showToast(event.published ? 'The event is saved' : 'The draft is saved');
      if (!navigation.isFocused()) return;
      if (eventId === undefined)
        navigation.dispatch(StackActions.replace('AdminEvent', { eventId: id }));
      else navigation.goBack();
    },
  });
  const publishLabel = savedEvent?.published ? 'Save changes' : 'Publish event';

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Event editor"
      title={eventId === undefined ? 'New event' : 'Edit event'}
      submitLabel={form.values.published ? publishLabel : 'Save draft'}
      footer={savedEvent && <EventSaveNotice savedEvent={savedEvent} />}
    >
      <TextField name="title" label="Title" nextField="description" />
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField
        name="description"
        label="Description"
        placeholder="What to expect and what to bring"
        multiline
      />
      <SectionHeader title="Where" />
      <EventVenueFields />
      <SectionHeader title="When" />
      <EventTimeFields />
      <SectionHeader title="Registration" />
      <TextField
        name="capacity"
        label="Capacity"
        hint="Leave it empty for no limit"
        keyboardType="number-pad"
      />
      <RowGroup>
        <SwitchField
          name="registrationOpen"
          label="Registration open"
          hint="Closing it pauses the waiting list"
        />
        <SwitchField name="calendarSupported" label="Offer “Add to calendar”" />
        <SwitchField name="published" label="Published" hint="Only admins see a draft" />
      </RowGroup>
    </FormScreenLayout>
  );
}
