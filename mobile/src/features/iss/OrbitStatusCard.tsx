import { getOrbitExpiry, getOrbitFreshness } from '@atiya/core/astronomy/iss/orbitAge';
import { formatInstant, getSocietyZoneSuffix } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { useNow } from '@/hooks/useNow';

import { isOrbitUnavailable, useIssStatus } from './useIssStatus';

export const MISSING_ORBIT_MESSAGE =
  'There is no recent Space Station orbit, so the app shows no position or passes.';

export function formatEpoch(epochAt: string): string {
  return formatInstant(epochAt, 'dateTime', 'society') + getSocietyZoneSuffix(epochAt);
}

export function OrbitStatusCard(): ReactElement {
  const query = useIssStatus();
  const now = useNow();

  if (isOrbitUnavailable(query.error)) {
    return <Notice tone="accent" icon="planet-outline" message={MISSING_ORBIT_MESSAGE} />;
  }
  return (
    <QueryContent query={query} skeleton={<Skeleton cardCount={1} />}>
      {({ elements }) => (
        <RowGroup>
          <ListRow
            title={`Dated ${formatEpoch(elements.epochAt)}`}
            subtitle={`In use now · expires ${formatInstant(getOrbitExpiry(elements), 'dayMonth', 'society')}`}
            trailing={
              getOrbitFreshness(elements, now) === 'fresh' ? (
                <Badge label="Fresh" tone="success" />
              ) : (
                <Badge label="Stale" tone="accent" />
              )
            }
          />
        </RowGroup>
      )}
    </QueryContent>
  );
}
