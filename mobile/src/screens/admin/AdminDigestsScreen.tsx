import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { describePublicationDate } from '@/features/content/editor/describePublicationDate';
import { useAdminDigests } from '@/features/digest/digestQueries';
import { ThumbnailCard } from '@/features/images/ThumbnailCard';
import { useNow } from '@/hooks/useNow';

export function AdminDigestsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useAdminDigests();
  const now = useNow();

  return (
    <ListScreenLayout
      eyebrow="Admin"
      title="Digest"
      subtitle="Home shows today’s digest, or else the latest."
      query={query}
      items={query.data}
      renderItem={(digest) => (
        <ThumbnailCard
          thumbnailUrl={digest.thumbnailUrl}
          title={digest.title}
          summary={digest.body}
          detail={describePublicationDate(digest, { items: query.data, homeItemCount: 1, now })}
          onPress={() => navigation.navigate('DigestEditor', { digest })}
        />
      )}
      emptyState={
        <EmptyState
          icon="newspaper-outline"
          title="No digests yet"
          message="Write a few lines on what to look for tonight."
        />
      }
      footer={
        <Button
          label="New digest"
          icon="add"
          onPress={() => navigation.navigate('DigestEditor', {})}
        />
      }
    />
  );
}
