import { mergePublishedEntries } from '@atiya/core/astronomy/calendar/publishedEntries';
import { computeSkyCalendar } from '@atiya/core/astronomy/calendar/skyCalendar';
import { getCalendarMonth } from '@atiya/core/time/calendarMonth';
import { type ReactElement, useState } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { MonthSwitcher } from '@/components/MonthSwitcher';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { LocationChip } from '@/features/location/LocationChip';
import { useSite } from '@/features/location/useSite';
import { MonthEntries } from '@/features/sky-calendar/MonthEntries';
import { usePublishedSkyEvents } from '@/features/sky-calendar/useSkyEvents';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useSlicedComputation } from '@/hooks/useSlicedComputation';

export function SkyCalendarScreen(): ReactElement {
  const site = useSite();
  const now = useNow();
  const isOnline = useIsOnline();
  const { coordinates, zone } = site;
  const currentMonth = getCalendarMonth(now, zone);
  const [month, setMonth] = useState(currentMonth);
  const { data: skyEvents, isLoadingError, refetch } = usePublishedSkyEvents(month);
  const computation = useSlicedComputation(['skyCalendar', month, coordinates, zone], () =>
    computeSkyCalendar(month, coordinates, zone),
  );

  return (
    <ScreenLayout
      eyebrow="Plan ahead"
      title="Sky Calendar"
      titleAccessory={<LocationChip />}
      headerAction={
        month !== currentMonth && (
          <TextButton label="This month" onPress={() => setMonth(currentMonth)} />
        )
      }
      onRefresh={() => refetch()}
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      {!isOnline && !skyEvents && (
        <Notice message="Entries from the society will be added when you are online." />
      )}
      {isOnline && isLoadingError && (
        <Notice
          message="Could not load the entries from the society."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      <QueryContent query={computation} skeleton={<Skeleton cardCount={4} cardHeight={150} />}>
        {(computedEntries) => (
          <MonthEntries
            entries={mergePublishedEntries(computedEntries, skyEvents ?? [], month, zone)}
            site={site}
            now={now}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
