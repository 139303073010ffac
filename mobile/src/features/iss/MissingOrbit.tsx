import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent, type QueryState } from '@/components/QueryContent';

import { isOrbitUnavailable } from './useIssStatus';

type Props = { query: QueryState<unknown> };

/** Explains why the phone has no usable element set. */
export function MissingOrbit({ query }: Props): ReactElement {
  const emptyState = (
    <EmptyState
      icon="planet-outline"
      title="No recent orbit"
      message="Passes appear here once the society has updated the station's orbit."
      action={{ label: 'Check again', onPress: () => void query.refetch() }}
    />
  );

  if (isOrbitUnavailable(query.error)) return emptyState;
  return <QueryContent query={query}>{() => emptyState}</QueryContent>;
}
