import { formatEventSchedule } from '@atiya/core/time/eventTimes';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { StatRow } from '@/components/StatRow';
import { AdminEventActions } from '@/features/events/admin/AdminEventActions';
import { useAdminEvent } from '@/features/events/admin/adminEventQueries';
import { EventChangeNotice } from '@/features/events/EventChangeNotice';
import { useNow } from '@/hooks/useNow';

type Props = StaticScreenProps<{ eventId: string }>;

export function AdminEventScreen({ route }: Props): ReactElement {
  const now = useNow();
  const query = useAdminEvent(route.params.eventId);

  return (
    <ScreenLayout
      eyebrow="Manage event"
      title={query.data?.title ?? 'Event'}
      subtitle={query.data && `${formatEventSchedule(query.data)}\n${query.data.venue}`}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(event) => (
          <>
            {!event.published && (
              <Notice icon="eye-off-outline" message="This is a draft. Only admins can see it." />
            )}
            <EventChangeNotice event={event} now={now} />
            <Card isEmphasized>
              <StatRow
                stats={[
                  { label: 'Registered', value: String(event.registeredCount) },
                  { label: 'Waiting', value: String(event.waitingCount) },
                  { label: 'Capacity', value: String(event.capacity ?? 'No limit') },
                ]}
              />
            </Card>
            <AdminEventActions event={event} now={now} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
