import type { Photo } from '@atiya/core/schemas/photo';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RemoteImage } from '@/components/RemoteImage';
import { colors } from '@/theme/tokens';

import { getPhotoRestriction } from './photoRestriction';
import { applyPan, applyZoom, type Size, type ZoomTransform } from './zoomTransform';

type Props = { photo: Photo };

const FITTED_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };
const DOUBLE_TAP_SCALE = 3;

export function ZoomablePhoto({ photo }: Props): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [imageAspectRatio, setImageAspectRatio] = useState(1);
  const transform = useSharedValue(FITTED_TRANSFORM);
  const layout = { viewport, imageAspectRatio };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onTouchesMove(({ numberOfTouches }, stateManager) => {
      // A fitted image leaves a one-finger drag to the system's back gesture.
      if (numberOfTouches === 1 && transform.get().scale === 1) stateManager.fail();
    })
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const zoomedTransform = applyZoom(FITTED_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, layout);
      transform.set(withTiming(transform.get().scale > 1 ? FITTED_TRANSFORM : zoomedTransform));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={photo.title}
        onLayout={({ nativeEvent }) =>
          setViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          {/* The cached thumbnail shows until the full image covers it. */}
          {[photo.thumbnailUrl, photo.imageUrl].map((path) => (
            <RemoteImage
              key={path}
              path={path}
              isPrivate={getPhotoRestriction(photo) !== null}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setImageAspectRatio(source.width / source.height)}
              style={[StyleSheet.absoluteFill, styles.image]}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  image: { backgroundColor: colors.transparent },
});
