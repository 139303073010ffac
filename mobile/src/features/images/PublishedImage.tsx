import { getImageUrls } from '@atiya/core/schemas/publishedImage';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RemoteImage } from '@/components/RemoteImage';
import { imageColors } from '@/theme/imageColors';
import { colors } from '@/theme/tokens';

type Props = { imageId: string; contentFit: 'contain' | 'cover' };

/**
 * Fills its parent. The full image covers the thumbnail, which covers an icon, so the best one
 * that has loaded shows on a slow connection or with none.
 */
export function PublishedImage({ imageId, contentFit }: Props): ReactElement {
  const { thumbnailUrl, imageUrl } = getImageUrls(imageId);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Icon name="image-outline" size={28} />
      {[thumbnailUrl, imageUrl].map((path) => (
        <RemoteImage
          key={path}
          path={path}
          contentFit={contentFit}
          style={[StyleSheet.absoluteFill, styles.layer]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: imageColors.letterbox,
  },
  layer: { backgroundColor: colors.transparent },
});
