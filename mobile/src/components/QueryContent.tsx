import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, isNotFoundError, NEEDS_INTERNET_MESSAGE } from '@/services/ApiError';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
  refetch(): Promise<unknown>;
};

type Props<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, cached data included, or else its loading, offline or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>): ReactNode {
  const { data, error, refetch } = query;

  if (isNotFoundError(error)) {
    return (
      <EmptyState
        icon="telescope-outline"
        title={getErrorMessage(error)}
        message="It may have been removed."
      />
    );
  }
  if (data !== undefined) return children(data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={NEEDS_INTERNET_MESSAGE}
        message="This loads as soon as you are back online."
      />
    );
  }
  if (error === null || query.fetchStatus === 'fetching') return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Could not load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}
