import { type EventGroup, isEventActive } from '@atiya/core/rules/eventGroup';
import type { EventType } from '@atiya/core/schemas/event';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ChoiceOption } from '@/components/ChoiceProps';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { EventCard } from '@/features/events/EventCard';
import { EventStatusBadge } from '@/features/events/EventStatusBadge';
import {
  findRegistration,
  refreshEvents,
  useOwnRegistrations,
} from '@/features/events/registrationQueries';
import { useEventList } from '@/features/events/useEventList';
import { useNow } from '@/hooks/useNow';

const GROUP_OPTIONS: ChoiceOption<EventGroup>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'ongoing', label: 'Ongoing' },
  { value: 'past', label: 'Past' },
];

const TYPE_OPTIONS: ChoiceOption<EventType | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'talk', label: 'Talks' },
  { value: 'workshop', label: 'Workshops' },
  { value: 'stargazing', label: 'Stargazing' },
];

const EMPTY_MESSAGES: Record<EventGroup, string> = {
  upcoming: 'New events appear here as the society announces them.',
  ongoing: 'An event appears here while it is taking place.',
  past: 'An event moves here once it has ended.',
};

export function EventsScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [group, setGroup] = useState<EventGroup>('upcoming');
  const [type, setType] = useState<EventType>();
  const { query, events } = useEventList(group, type, now);
  const registrations = useOwnRegistrations().data;

  const emptyAction = type
    ? { label: 'Show all types', onPress: () => setType(undefined) }
    : { label: 'See tonight’s sky', onPress: () => navigation.navigate('Tabs', { screen: 'Sky' }) };

  return (
    <ListScreenLayout
      eyebrow="Society programme"
      title="Events"
      query={{ ...query, refetch: refreshEvents }}
      items={events}
      renderItem={(event) => (
        <EventCard
          event={event}
          now={now}
          hasArt={event.type === 'stargazing' && isEventActive(event, now)}
          badge={
            <EventStatusBadge
              event={event}
              registration={findRegistration(registrations, event.id)}
              now={now}
            />
          }
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title="No events in this group"
          message={EMPTY_MESSAGES[group]}
          action={emptyAction}
        />
      }
    >
      <SegmentedControl options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      <FilterChips options={TYPE_OPTIONS} value={type} onChange={setType} />
    </ListScreenLayout>
  );
}
