import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { QueryState } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';

type Props = {
  query: QueryState<unknown>;
  skeleton: ReactElement;
  icon: IconName;
  title: string;
  emptyMessage: string;
  onPress: () => void;
};

/** The compact loading, empty, offline and error states of a section that leads to a full list. */
export function SectionFallback({
  query,
  skeleton,
  emptyMessage,
  ...rowProps
}: Props): ReactElement {
  if (query.data === undefined && query.fetchStatus === 'fetching') return skeleton;

  const failureMessage =
    query.fetchStatus === 'paused'
      ? 'Loads when you are back online'
      : 'Could not load. Tap to try again.';
  return (
    <RowGroup>
      <ListRow {...rowProps} subtitle={query.data === undefined ? failureMessage : emptyMessage} />
    </RowGroup>
  );
}
