import type { ContentInput } from '@atiya/core/schemas/content';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ArticleLayout } from '@/features/content/ArticleLayout';
import { CONTENT_SECTIONS } from '@/features/content/contentSections';

type Props = StaticScreenProps<{ article: ContentInput }>;

export function ContentPreviewScreen({ route }: Props): ReactElement {
  const { article } = route.params;
  return (
    <ArticleLayout
      eyebrow={`Preview · ${CONTENT_SECTIONS[article.kind].title}`}
      article={article}
    />
  );
}
