import type { OrderedAttendee } from '@atiya/core/rules/attendees';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SearchField } from '@/components/SearchField';
import { useAdminEvent } from '@/features/events/admin/adminEventQueries';
import { useAttendees, useShareAttendees } from '@/features/events/admin/attendeeQueries';
import { AttendeeRow } from '@/features/events/admin/AttendeeRow';

type Props = StaticScreenProps<{ eventId: string }>;

function describeAttendance(attendees: OrderedAttendee[]): string {
  const checkedInCount = attendees.filter(({ checkedInAt }) => checkedInAt !== null).length;
  const waitingCount = attendees.filter(({ status }) => status === 'waiting').length;
  const summary = `${checkedInCount} of ${attendees.length - waitingCount} checked in`;
  return waitingCount > 0 ? `${summary}, ${waitingCount} waiting` : summary;
}

function searchAttendees(attendees: OrderedAttendee[], searchText: string): OrderedAttendee[] {
  const term = searchText.trim().toLowerCase();
  return attendees.filter(({ name, email, membershipNo }) =>
    [name, email, membershipNo].some((field) => field?.toLowerCase().includes(term)),
  );
}

export function EventAttendeesScreen({ route }: Props): ReactElement {
  const { eventId } = route.params;
  const [searchText, setSearchText] = useState('');
  const event = useAdminEvent(eventId).data;
  const query = useAttendees(eventId);
  const shareAttendees = useShareAttendees(eventId);
  const attendees = query.data ?? [];
  const hasAttendees = attendees.length > 0;

  return (
    <ListScreenLayout
      eyebrow={event?.title ?? 'Event'}
      title="Attendees"
      subtitle={hasAttendees ? describeAttendance(attendees) : undefined}
      query={query}
      items={searchAttendees(attendees, searchText)}
      isGrouped
      renderItem={(attendee) => <AttendeeRow attendee={attendee} />}
      emptyState={
        hasAttendees ? (
          <EmptyState
            icon="search-outline"
            title="Nobody matches"
            message="Try part of a name, an email or a member number."
          />
        ) : (
          <EmptyState
            icon="people-outline"
            title="Nobody has registered"
            message="Members appear here as they sign up."
          />
        )
      }
      footer={
        hasAttendees && (
          <Button
            label="Export CSV"
            variant="outlined"
            icon="share-outline"
            isLoading={shareAttendees.isPending}
            onPress={() => shareAttendees.run()}
          />
        )
      }
    >
      {hasAttendees && (
        <SearchField placeholder="Search attendees" value={searchText} onChange={setSearchText} />
      )}
    </ListScreenLayout>
  );
}
