import { getEventGroup } from '@atiya/core/rules/eventGroup';
import type { SocietyEvent } from '@atiya/core/schemas/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { useNow } from '@/hooks/useNow';

import { useCurrentEvents } from './eventQueries';
import { EventSummaryRow } from './EventSummaryRow';
import { findRegistration, useOwnRegistrations } from './registrationQueries';

export function MyEventsSection(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const eventsQuery = useCurrentEvents();
  const registrationsQuery = useOwnRegistrations();
  const skeleton = <Skeleton cardCount={1} />;

  function renderOwnEvents(events: SocietyEvent[]): ReactElement {
    const ownEvents = events.filter(
      (event) =>
        findRegistration(registrationsQuery.data, event.id) && getEventGroup(event, now) !== 'past',
    );
    return (
      <RowGroup>
        {ownEvents.map((event) => (
          <EventSummaryRow key={event.id} event={event} />
        ))}
        {ownEvents.length === 0 && (
          <ListRow
            icon="calendar-outline"
            title="Nothing booked yet"
            subtitle="See what the society has planned"
            onPress={() => navigation.navigate('Tabs', { screen: 'Events' })}
          />
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader title="My events" />
      <QueryContent query={registrationsQuery} skeleton={skeleton}>
        {() => (
          <QueryContent query={eventsQuery} skeleton={skeleton}>
            {renderOwnEvents}
          </QueryContent>
        )}
      </QueryContent>
    </>
  );
}
