import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ReviewQueueSection } from '@/components/ReviewQueueSection';
import { spacing } from '@/theme/tokens';

import { PhotoFacts } from './PhotoFacts';
import { usePendingPhotos } from './photoQueries';
import { PhotoReviewButtons } from './PhotoReviewButtons';
import { PhotoRow } from './PhotoRow';

export function PendingPhotosSection(): ReactElement {
  const query = usePendingPhotos();

  return (
    <ReviewQueueSection
      title="Pending photos"
      emptyMessage="No photos are waiting"
      query={query}
      renderItem={(photo) => (
        <Card style={styles.card}>
          <View>
            <PhotoRow
              photo={photo}
              subtitle={`${photo.memberName} · ${formatInstant(photo.createdAt, 'dayMonth', 'society')}`}
            />
            <PhotoFacts photo={photo} />
          </View>
          <PhotoReviewButtons photo={photo} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tiny },
});
