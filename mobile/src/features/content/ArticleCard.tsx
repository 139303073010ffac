import type { ContentItem } from '@atiya/core/schemas/content';
import type { ReactElement } from 'react';

import { ThumbnailCard } from '@/features/images/ThumbnailCard';

import { describeArticle } from './articleText';

type Props = { article: ContentItem; onPress: () => void };

export function ArticleCard({ article, onPress }: Props): ReactElement {
  return (
    <ThumbnailCard
      thumbnailUrl={article.thumbnailUrl}
      title={article.title}
      summary={article.summary}
      detail={describeArticle(article)}
      onPress={onPress}
    />
  );
}
