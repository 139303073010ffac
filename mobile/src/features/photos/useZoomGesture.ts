import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  applyPan,
  applyZoom,
  FITTED_TRANSFORM,
  type ZoomLayout,
  type ZoomTransform,
} from './zoomTransform';

type Zoom = { zoomGesture: ComposedGesture; transform: SharedValue<ZoomTransform> };

const DOUBLE_TAP_SCALE = 3;

/** Pinch, double tap and pan. The transform is reset when `photoId` changes. */
export function useZoomGesture(photoId: string, layout: ZoomLayout): Zoom {
  const transform = useSharedValue(FITTED_TRANSFORM);

  useEffect(() => transform.set(FITTED_TRANSFORM), [transform, photoId]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onTouchesMove(({ numberOfTouches }, stateManager) => {
      // A fitted image leaves a one-finger drag to paging and to the system's back gesture.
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

  return { zoomGesture: Gesture.Simultaneous(pinch, pan, doubleTap), transform };
}
