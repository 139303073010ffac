import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import { QueryContent } from './QueryContent';
import { SectionHeader } from './SectionHeader';
import { Skeleton } from './Skeleton';

type Props<Item> = {
  title: string;
  emptyMessage: string;
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
};

/** A titled, paginated list of the items that await a decision. */
export function ReviewQueueSection<Item extends { id: string }>({
  title,
  emptyMessage,
  query,
  renderItem,
}: Props<Item>): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <QueryContent query={query} skeleton={<Skeleton cardCount={1} cardHeight={160} />}>
        {(items) => items.map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>)}
      </QueryContent>
      {query.data?.length === 0 && (
        <Notice icon="checkmark-circle-outline" message={emptyMessage} />
      )}
      {query.hasNextPage && (
        <Button
          label={`Show more ${title.toLowerCase()}`}
          variant="plain"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
