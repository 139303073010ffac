import { CAROUSEL_IMAGE_COUNT } from '@atiya/core/schemas/featuredImage';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { describePublicationDate } from '@/features/content/editor/describePublicationDate';
import { useAdminFeaturedImages } from '@/features/featured-images/featuredImageQueries';
import { ThumbnailCard } from '@/features/images/ThumbnailCard';
import { useNow } from '@/hooks/useNow';

export function AdminFeaturedImagesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useAdminFeaturedImages();
  const listContext = { items: query.data, homeItemCount: CAROUSEL_IMAGE_COUNT, now: useNow() };

  return (
    <ListScreenLayout
      eyebrow="Admin"
      title="Featured images"
      subtitle={`Home shows the latest ${CAROUSEL_IMAGE_COUNT}.`}
      query={query}
      items={query.data}
      renderItem={(image) => (
        <ThumbnailCard
          thumbnailUrl={image.thumbnailUrl}
          title={image.title}
          detail={describePublicationDate(image, listContext)}
          onPress={() => navigation.navigate('FeaturedImageEditor', { image })}
        />
      )}
      emptyState={
        <EmptyState
          icon="images-outline"
          title="No featured images yet"
          message="Add an image that the society has permission to show."
        />
      }
      footer={
        <Button
          label="New featured image"
          icon="add"
          onPress={() => navigation.navigate('FeaturedImageEditor', {})}
        />
      }
    />
  );
}
