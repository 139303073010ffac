import type { ContentItem, ContentKind } from '@atiya/core/schemas/content';
import { type ReactElement, type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import type { ScreenHeadingProps } from '@/components/layout/ScreenHeading';
import { Notice } from '@/components/Notice';
import { SearchField } from '@/components/SearchField';
import { Skeleton } from '@/components/Skeleton';

import { searchArticles } from './articleText';
import { useArticles } from './useArticles';

type Props = ScreenHeadingProps & {
  kind: ContentKind;
  renderItem: (article: ContentItem) => ReactElement;
  footer?: ReactNode;
  /** Shown above the search field. */
  children?: ReactNode;
};

/** A searchable list of one section's articles. */
export function ArticleListLayout({ kind, children, ...layoutProps }: Props): ReactElement {
  const query = useArticles();
  const [searchText, setSearchText] = useState('');
  const articles = query.data?.filter((article) => article.kind === kind) ?? [];
  const hasArticles = articles.length > 0;

  return (
    <ListScreenLayout
      {...layoutProps}
      query={query}
      items={searchArticles(articles, searchText)}
      skeleton={<Skeleton cardCount={4} cardHeight={136} />}
      emptyState={
        hasArticles ? (
          <EmptyState
            icon="search-outline"
            title="No articles match"
            message="Check the spelling, or try fewer words."
            action={{ label: 'Show all', onPress: () => setSearchText('') }}
          />
        ) : (
          <EmptyState
            icon="library-outline"
            title="No articles yet"
            message="They appear here as the society publishes them."
          />
        )
      }
    >
      {children}
      {hasArticles && (
        <SearchField placeholder="Search articles" value={searchText} onChange={setSearchText} />
      )}
      {query.data && query.isIncomplete && (
        <Notice
          message="Could not load the members-only articles"
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
    </ListScreenLayout>
  );
}
