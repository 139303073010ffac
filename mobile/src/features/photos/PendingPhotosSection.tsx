import type { Photo } from '@atiya/core/schemas/photo';
import { formatInstant } from '@atiya/core/time/formatting';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RemoteImage } from '@/components/RemoteImage';
import { ReviewQueueSection } from '@/components/ReviewQueueSection';
import { Touchable } from '@/components/Touchable';
import { colors, radii } from '@/theme/tokens';

import { PhotoFacts } from './PhotoFacts';
import { usePendingPhotos } from './photoQueries';
import { PhotoReviewButtons } from './PhotoReviewButtons';

type CardProps = { photo: Photo };

function PendingPhotoCard({ photo }: CardProps): ReactElement {
  const { id, title, memberName, createdAt, thumbnailUrl } = photo;
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        aria-label={`${title}, full size`}
        onPress={() => navigation.navigate('PhotoViewer', { photoId: id })}
      >
        <RemoteImage path={thumbnailUrl} isPrivate contentFit="contain" style={styles.image} />
      </Touchable>
      <View>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary">{`${memberName} · ${formatInstant(createdAt, 'dayMonth', 'society')}`}</AppText>
      </View>
      <PhotoFacts photo={photo} />
      <PhotoReviewButtons photo={photo} />
    </Card>
  );
}

export function PendingPhotosSection(): ReactElement {
  const query = usePendingPhotos();

  return (
    <ReviewQueueSection
      title="Pending photos"
      emptyMessage="No photos are waiting"
      query={query}
      renderItem={(photo) => <PendingPhotoCard photo={photo} />}
    />
  );
}

const styles = StyleSheet.create({
  image: { height: 180, borderRadius: radii.button, backgroundColor: colors.background },
});
