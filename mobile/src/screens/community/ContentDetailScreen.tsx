import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { ArticleLayout } from '@/features/content/ArticleLayout';
import { CONTENT_SECTIONS } from '@/features/content/contentSections';
import { NextArticleCard } from '@/features/content/NextArticleCard';
import { useArticles } from '@/features/content/useArticles';

type Props = StaticScreenProps<{ contentId: string }>;

export function ContentDetailScreen({ route }: Props): ReactElement {
  const query = useArticles();
  const articles = query.data ?? [];
  const index = articles.findIndex(({ id }) => id === route.params.contentId);
  const article = articles[index];

  if (article === undefined) {
    return (
      <ScreenLayout eyebrow="Read" title="Article">
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="library-outline"
              title="This article is not available"
              message="It may have been removed, or be for verified members only."
            />
          )}
        </QueryContent>
      </ScreenLayout>
    );
  }

  const nextArticle = articles.slice(index + 1).find(({ kind }) => kind === article.kind);
  return (
    <ArticleLayout eyebrow={CONTENT_SECTIONS[article.kind].title} article={article}>
      {nextArticle && <NextArticleCard article={nextArticle} />}
    </ArticleLayout>
  );
}
