import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';

import { DigestCard } from './DigestCard';
import { useCurrentDigest } from './digestQueries';

type Props = { now: Date };

/** One quiet row, so that a missing digest does not outweigh tonight's sky. */
function renderStatus(message: string, action?: ReactElement): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="newspaper-outline"
        title="Society digest"
        subtitle={message}
        trailing={action}
      />
    </RowGroup>
  );
}

export function DigestSection({ now }: Props): ReactElement {
  const { data, isError, isPaused, refetch } = useCurrentDigest();

  if (data?.digest) return <DigestCard key={data.digest.id} digest={data.digest} now={now} />;
  if (data) return renderStatus('The society’s notes on the night sky will appear here.');
  if (isPaused) return renderStatus('It will appear here when you are back online.');
  if (!isError) return <Skeleton cardCount={1} cardHeight={156} />;
  return renderStatus(
    'It could not be loaded.',
    <TextButton
      label="Retry"
      accessibilityLabel="Retry the digest"
      onPress={() => void refetch()}
    />,
  );
}
