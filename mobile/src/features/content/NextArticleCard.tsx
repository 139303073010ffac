import type { ContentItem } from '@atiya/core/schemas/content';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/SectionHeader';

import { ArticleCard } from './ArticleCard';

type Props = { article: ContentItem };

export function NextArticleCard({ article }: Props): ReactElement {
  const navigation = useNavigation();
  // Replacing the screen keeps the list one Back away, however many articles are read.
  const openAction = StackActions.replace('ContentDetail', { contentId: article.id });

  return (
    <>
      <SectionHeader title="Next article" />
      <ArticleCard article={article} onPress={() => navigation.dispatch(openAction)} />
    </>
  );
}
