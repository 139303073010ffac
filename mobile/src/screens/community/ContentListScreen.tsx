import type { ContentKind } from '@atiya/core/schemas/content';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ArticleCard } from '@/features/content/ArticleCard';
import { ArticleListLayout } from '@/features/content/ArticleListLayout';
import { CONTENT_SECTIONS } from '@/features/content/contentSections';

type Props = StaticScreenProps<{ kind: ContentKind }>;

export function ContentListScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { kind } = route.params;
  const { title, subtitle } = CONTENT_SECTIONS[kind];

  return (
    <ArticleListLayout
      eyebrow="Read"
      title={title}
      subtitle={subtitle}
      kind={kind}
      renderItem={(article) => (
        <ArticleCard
          article={article}
          onPress={() => navigation.navigate('ContentDetail', { contentId: article.id })}
        />
      )}
    />
  );
}
