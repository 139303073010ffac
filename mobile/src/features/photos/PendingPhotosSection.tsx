import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme/tokens';

import { PhotoFacts } from './PhotoFacts';
import { usePendingPhotos } from './photoQueries';
import { PhotoReviewButtons } from './PhotoReviewButtons';
import { PhotoRow } from './PhotoRow';

// The section is not virtualised. Each review moves the next oldest photo into it.
const MAX_VISIBLE_PHOTO_COUNT = 10;

export function PendingPhotosSection(): ReactElement {
  const query = usePendingPhotos();

  return (
    <>
      <SectionHeader title="Pending photos" />
      <QueryContent query={query} skeleton={<Skeleton cardCount={1} />}>
        {(photos) => (
          <>
            {photos.length === 0 && (
              <Notice icon="checkmark-circle-outline" message="No photos are waiting" />
            )}
            {photos.slice(0, MAX_VISIBLE_PHOTO_COUNT).map((photo) => (
              <Card key={photo.id} style={styles.card}>
                <View>
                  <PhotoRow
                    photo={photo}
                    subtitle={`${photo.memberName} · ${formatInstant(photo.createdAt, 'dayMonth', 'society')}`}
                  />
                  <PhotoFacts photo={photo} />
                </View>
                <PhotoReviewButtons photo={photo} />
              </Card>
            ))}
            {photos.length > MAX_VISIBLE_PHOTO_COUNT && (
              <Notice message="More photos appear here as you review these" />
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tiny },
});
