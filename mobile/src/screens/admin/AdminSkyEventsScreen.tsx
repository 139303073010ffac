import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { EntrySummary } from '@/features/sky-calendar/EntrySummary';
import { useAdminSkyEvents } from '@/features/sky-calendar/useSkyEvents';

export function AdminSkyEventsScreen(): ReactElement {
  const navigation = useNavigation();
  const skyEventsQuery = useAdminSkyEvents();

  return (
    <ListScreenLayout
      eyebrow="Admin"
      title="Sky events"
      subtitle="The Sky Calendar works out the major events by itself. Add only what it leaves out."
      query={skyEventsQuery}
      items={skyEventsQuery.data}
      renderItem={(skyEvent) => (
        <Card onPress={() => navigation.navigate('SkyEventEditor', { skyEvent })}>
          <EntrySummary entry={skyEvent} zone="society" dateStyle="dateTime" />
        </Card>
      )}
      footer={
        <Button
          label="New sky event"
          icon="add"
          onPress={() => navigation.navigate('SkyEventEditor', {})}
        />
      }
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title="No sky events added"
          message="Add one for a minor meteor shower, or an asteroid that hides a star."
        />
      }
    />
  );
}
