import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';

import { Notice } from '../Notice';
import { QueryContent, type QueryState } from '../QueryContent';
import { GroupedRow } from './GroupedRow';
import { KeyboardSpacer } from './KeyboardSpacer';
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
    /** For server data: supplies the loading and error states, pull to refresh and more pages. */
    query?: QueryState<unknown> & Partial<Pagination>;
    items: readonly Item[] | undefined;
    renderItem: (item: Item) => ReactElement;
    emptyState: ReactElement;
    skeleton?: ReactNode;
    columnCount?: number;
    /** Draws the rows as one card with dividers, like RowGroup. */
    isGrouped?: boolean;
    listRef?: Ref<FlatList<Item>>;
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
  isGrouped = false,
  listRef,
  headerAction,
  footer,
  children,
  ...headingProps
}: Props<Item>): ReactElement {
  const handleScroll = useCollapsingTitle(headingProps.title);
  const refreshControl = useRefreshControl(query && (() => query.refetch()));
  const isGrid = columnCount > 1;

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <ScreenFrame headerAction={headerAction} footer={footer}>
      <FlatList
        testID="screen-scroll-view"
        data={items}
        ref={listRef}
        renderItem={({ item, index }) =>
          isGrouped ? (
            <GroupedRow isFirst={index === 0} isLast={item === items?.at(-1)}>
              {renderItem(item)}
            </GroupedRow>
          ) : (
            renderItem(item)
          )
        }
        numColumns={columnCount}
        columnWrapperStyle={isGrid ? styles.grid : undefined}
        contentContainerStyle={[
          styles.content,
          isGrid && styles.grid,
          isGrouped && styles.groupedContent,
        ]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View
            style={[styles.header, isGrid && styles.gridHeader, isGrouped && styles.groupedHeader]}
          >
            <ScreenHeading {...headingProps} />
            {children}
          </View>
        }
        ListEmptyComponent={
          query ? (
            <QueryContent query={query} skeleton={skeleton}>
              {() => emptyState}
            </QueryContent>
          ) : (
            emptyState
          )
        }
        ListFooterComponent={
          <>
            {query?.isFetchingNextPage && <ActivityIndicator color={colors.accent} />}
            {query?.isFetchNextPageError && (
              <Notice
                message="Could not load more"
                action={{ label: 'Retry', onPress: loadNextPage }}
              />
            )}
            <KeyboardSpacer />
          </>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, padding: spacing.screen, paddingTop: spacing.small },
  grid: { gap: 6 },
  gridHeader: { marginBottom: 6 },
  groupedContent: { gap: 0 },
  groupedHeader: { marginBottom: spacing.medium },
  header: { gap: spacing.medium },
});
