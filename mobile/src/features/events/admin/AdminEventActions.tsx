import { isEventActive } from '@atiya/core/rules/eventGroup';
import type { AdminEvent } from '@atiya/core/schemas/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/form/DeleteButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';

import { useDeleteEvent } from './adminEventQueries';

type Props = { event: AdminEvent; now: Date };

export function AdminEventActions({ event, now }: Props): ReactElement {
  const navigation = useNavigation();
  const deleteEvent = useDeleteEvent();
  const eventId = event.id;

  return (
    <>
      <RowGroup>
        {event.published && (
          <ListRow
            icon="people-outline"
            title="Attendees"
            subtitle="Search, check in and export"
            onPress={() => navigation.navigate('EventAttendees', { eventId })}
          />
        )}
        {event.cancellationReason === null && (
          <ListRow
            icon="create-outline"
            title={event.published ? 'Edit or move' : 'Edit or publish'}
            onPress={() => navigation.navigate('EventEditor', { eventId })}
          />
        )}
        <ListRow
          icon="copy-outline"
          title="Duplicate"
          subtitle="Start a new event from this one"
          onPress={() => navigation.navigate('EventEditor', { duplicatedEventId: eventId })}
        />
        {event.published && isEventActive(event, now) && (
          <ListRow
            icon="close-circle-outline"
            title="Cancel event"
            subtitle="Emails everyone who signed up"
            onPress={() => navigation.navigate('EventCancellation', { eventId })}
          />
        )}
      </RowGroup>
      {event.registeredCount + event.waitingCount === 0 && (
        <DeleteButton itemName="event" itemId={eventId} mutation={deleteEvent} />
      )}
    </>
  );
}
