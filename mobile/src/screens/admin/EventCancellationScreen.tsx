import { eventCancellationSchema } from '@atiya/core/schemas/event';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Notice } from '@/components/Notice';
import { useAdminEvent, useCancelEvent } from '@/features/events/admin/adminEventQueries';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { formatCount } from '@/utils/formatCount';

type Props = StaticScreenProps<{ eventId: string }>;

export function EventCancellationScreen({ route }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const event = useAdminEvent(route.params.eventId).data;
  const cancelEvent = useCancelEvent(route.params.eventId);
  const form = useForm({
    initialValues: { reason: '' },
    schema: eventCancellationSchema,
    onSubmit: cancelEvent.submit,
    onSuccess: () => closeScreen('The event is cancelled'),
  });
  const recipients = event && formatCount(event.registeredCount + event.waitingCount, 'member');

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Manage event"
      title="Cancel this event?"
      subtitle={event?.title}
      submitLabel="Cancel the event"
    >
      <TextField
        name="reason"
        label="Reason"
        placeholder="For example, the forecast or the road"
        hint={recipients && `Shown in the app, and emailed to ${recipients}`}
        multiline
      />
      <Notice
        tone="accent"
        icon="alert-circle-outline"
        message="This cannot be undone. To hold it on another day, move it instead, and everyone keeps their place."
      />
    </FormScreenLayout>
  );
}
