import type { Photo } from '@atiya/core/schemas/photo';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RemoteImage } from '@/components/RemoteImage';
import { colors } from '@/theme/tokens';

import { getPhotoRestriction } from './photoRestriction';
import { FITTED_TRANSFORM, type ZoomTransform } from './zoomTransform';

type Props = {
  photo: Photo;
  index: number;
  isCurrent: boolean;
  width: number;
  scrollIndex: SharedValue<number>;
  /** Applies to the current page only. */
  transform: SharedValue<ZoomTransform>;
  onLoad: (aspectRatio: number) => void;
};

/** Only the current page loads the full image. Its thumbnail shows until that covers it. */
export function PhotoPage({
  photo,
  index,
  isCurrent,
  width,
  scrollIndex,
  transform,
  onLoad,
}: Props): ReactElement {
  const paths = isCurrent ? [photo.thumbnailUrl, photo.imageUrl] : [photo.thumbnailUrl];
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = isCurrent ? transform.get() : FITTED_TRANSFORM;
    const pageOffset = (index - scrollIndex.get()) * width;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {paths.map((path) => (
        <RemoteImage
          key={path}
          path={path}
          isPrivate={getPhotoRestriction(photo) !== null}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => onLoad(source.width / source.height)}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: colors.transparent, pointerEvents: 'none' },
});
