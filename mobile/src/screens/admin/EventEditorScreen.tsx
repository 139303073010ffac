import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { useAdminEvent } from '@/features/events/admin/adminEventQueries';
import { EventForm } from '@/features/events/admin/EventForm';
import {
  createDuplicateValues,
  createNewEventValues,
  toEventFormValues,
} from '@/features/events/admin/eventFormValues';
import { useFirstDefined } from '@/hooks/useFirstDefined';

/** Edits `eventId`, starts a new event from `duplicatedEventId`, or starts an empty one. */
type Props = StaticScreenProps<{ eventId?: string; duplicatedEventId?: string }>;

export function EventEditorScreen({ route }: Props): ReactElement {
  const { eventId, duplicatedEventId } = route.params;
  const sourceId = eventId ?? duplicatedEventId;
  const sourceQuery = useAdminEvent(sourceId);
  // The form must outlive a 401, which removes the query's data.
  const sourceEvent = useFirstDefined(sourceQuery.data);

  if (sourceId === undefined) return <EventForm initialValues={createNewEventValues(new Date())} />;
  if (sourceEvent !== undefined) {
    const initialValues = eventId
      ? toEventFormValues(sourceEvent)
      : createDuplicateValues(sourceEvent, new Date());
    return <EventForm eventId={eventId} initialValues={initialValues} />;
  }
  return (
    <ScreenLayout eyebrow="Event editor" title="Event">
      <QueryContent query={sourceQuery}>{() => null}</QueryContent>
    </ScreenLayout>
  );
}
