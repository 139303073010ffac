import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { useAdminEvent } from '@/features/events/admin/adminEventQueries';
import { EventForm } from '@/features/events/admin/EventForm';
import {
  createDuplicateValues,
  createNewEventValues,
  toEventFormValues,
} from '@/features/events/admin/eventFormValues';

/** Edits `eventId`, starts a new event from `duplicatedEventId`, or starts an empty one. */
type Props = StaticScreenProps<{ eventId?: string; duplicatedEventId?: string }>;

export function EventEditorScreen({ route }: Props): ReactElement {
  const { eventId, duplicatedEventId } = route.params;
  const sourceId = eventId ?? duplicatedEventId;
  const sourceQuery = useAdminEvent(sourceId);
  // Held in state, so that the form outlives a 401, which removes the query's data.
  const [initialValues, setInitialValues] = useState(() =>
    sourceId === undefined ? createNewEventValues(new Date()) : null,
  );

  if (initialValues !== null) return <EventForm eventId={eventId} initialValues={initialValues} />;

  const source = sourceQuery.data;
  if (source !== undefined) {
    setInitialValues(
      eventId ? toEventFormValues(source) : createDuplicateValues(source, new Date()),
    );
  }
  return (
    <ScreenLayout eyebrow="Event editor" title="Event">
      <QueryContent query={sourceQuery}>{() => null}</QueryContent>
    </ScreenLayout>
  );
}
