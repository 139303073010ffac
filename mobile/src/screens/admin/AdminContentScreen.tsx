import type { ContentKind } from '@atiya/core/schemas/content';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { ArticleListLayout } from '@/features/content/ArticleListLayout';
import { SECTION_OPTIONS } from '@/features/content/contentSections';
import { ThumbnailCard } from '@/features/images/ThumbnailCard';

export function AdminContentScreen(): ReactElement {
  const navigation = useNavigation();
  const [kind, setKind] = useState<ContentKind>('learning');

  return (
    <ArticleListLayout
      eyebrow="Admin"
      title="Articles"
      kind={kind}
      renderItem={(article) => (
        <ThumbnailCard
          thumbnailUrl={article.thumbnailUrl}
          title={article.title}
          detail={`Position ${article.position} · ${article.public ? 'Public' : 'Members only'}`}
          onPress={() => navigation.navigate('ContentEditor', { kind, article })}
        />
      )}
      footer={
        <Button
          label="New article"
          icon="add"
          onPress={() => navigation.navigate('ContentEditor', { kind })}
        />
      }
    >
      <FilterChips options={SECTION_OPTIONS} value={kind} onChange={setKind} />
    </ArticleListLayout>
  );
}
