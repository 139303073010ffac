import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { Skeleton } from '@/components/Skeleton';
import { SpotBrowser } from '@/features/spots/SpotBrowser';
import { useSpots } from '@/features/spots/useSpots';

export function DarkSkyMapScreen(): ReactElement {
  const spotsQuery = useSpots();

  return (
    <ScreenLayout
      eyebrow="Stargazing in Manipur"
      title="Dark-Sky Map"
      onRefresh={() => spotsQuery.refetch()}
    >
      <QueryContent query={spotsQuery} skeleton={<Skeleton cardCount={1} cardHeight={400} />}>
        {(spots) => <SpotBrowser spots={spots} />}
      </QueryContent>
    </ScreenLayout>
  );
}
