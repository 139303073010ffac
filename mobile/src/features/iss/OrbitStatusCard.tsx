import { getOrbitFreshness } from '@atiya/core/astronomy/iss/orbitAge';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { useNow } from '@/hooks/useNow';

import { formatEpoch, formatOrbitExpiry, MISSING_ORBIT_MESSAGE } from './orbitText';
import { isOrbitUnavailable, useIssStatus } from './useIssStatus';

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
            subtitle={`In use now · expires ${formatOrbitExpiry(elements, 'society')}`}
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
