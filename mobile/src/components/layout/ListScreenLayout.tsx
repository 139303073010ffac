import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { Notice } from '../Notice';
import { QueryContent, type QueryState } from '../QueryContent';
import { ScreenFrame, type ScreenFrameOptions } from './ScreenFrame';
import { ScreenHeading, type ScreenHeadingProps } from './ScreenHeading';
import { useCollapsingTitle } from './useCollapsingTitle';
import { useRefreshControl } from './useRefreshControl';

type Pagination = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & {
  fetchNextPage(): Promise<unknown>;
};

type Props<Item> = ScreenHeadingProps &
  ScreenFrameOptions & {
    /** Supplies the loading, offline and error states, pull to refresh and further pages. */
    query: QueryState<unknown> & Partial<Pagination>;
    items: readonly Item[] | undefined;
    renderItem: (item: Item) => ReactElement;
    emptyState: ReactElement;
    skeleton?: ReactNode;
    columnCount?: number;
    /** Shown between the heading and the list. */
    children?: ReactNode;
  };

/** A screen whose content is one virtualised list. */
export function ListScreenLayout<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  skeleton,
  columnCount = 1,
  headerAction,
  footer,
  children,
  ...headingProps
}: Props<Item>): ReactElement {
  const handleScroll = useCollapsingTitle(headingProps.title);
  const refreshControl = useRefreshControl(() => query.refetch());
  const isGrid = columnCount > 1;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <ScreenFrame headerAction={headerAction} footer={footer}>
      <FlatList
        testID="screen-scroll-view"
        data={items}
        renderItem={({ item }) => renderItem(item)}
        numColumns={columnCount}
        columnWrapperStyle={isGrid ? styles.grid : undefined}
        contentContainerStyle={[styles.content, isGrid && styles.grid]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeading {...headingProps} />
            {children}
          </View>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        }
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && <ActivityIndicator color={colors.accent} />}
            {query.isFetchNextPageError && (
              <Notice
                message="Could not load more"
                action={{ label: 'Retry', onPress: loadNextPage }}
              />
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, padding: spacing.screen, paddingTop: spacing.small },
  grid: { gap: 6 },
  header: { gap: spacing.medium },
});
