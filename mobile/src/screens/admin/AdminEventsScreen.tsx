import type { EventPeriod } from '@atiya/core/schemas/event';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import type { ChoiceOption } from '@/components/ChoiceProps';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AdminEventBadge } from '@/features/events/admin/AdminEventBadge';
import { useAdminEvents } from '@/features/events/admin/adminEventQueries';
import { EventCard } from '@/features/events/EventCard';
import { useNow } from '@/hooks/useNow';

const PERIOD_OPTIONS: ChoiceOption<EventPeriod>[] = [
  { value: 'current', label: 'Planned' },
  { value: 'past', label: 'Past' },
];

export function AdminEventsScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [period, setPeriod] = useState<EventPeriod>('current');
  const query = useAdminEvents(period);

  return (
    <ListScreenLayout
      eyebrow="Admin"
      title="Events"
      query={query}
      items={query.data}
      renderItem={(event) => (
        <EventCard
          event={event}
          now={now}
          badge={<AdminEventBadge event={event} />}
          onPress={() => navigation.navigate('AdminEvent', { eventId: event.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={period === 'past' ? 'No past events' : 'Nothing planned'}
          message="Add a talk, a workshop or a stargazing night."
        />
      }
      footer={
        <Button
          label="New event"
          icon="add"
          onPress={() => navigation.navigate('EventEditor', {})}
        />
      }
    >
      <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
    </ListScreenLayout>
  );
}
