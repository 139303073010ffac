import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ZoomTransform } from './zoomTransform';

type Options = {
  index: number;
  pageCount: number;
  pageWidth: number;
  /** While the page is zoomed, a drag pans it instead. */
  transform: SharedValue<ZoomTransform>;
  onIndexChange: (index: number) => void;
};

/** `scrollIndex` is the scroll offset, as a fractional page index. */
type Paging = { pagingGesture: PanGesture; scrollIndex: SharedValue<number> };

const ACTIVATION_DISTANCE = 12;
const BACK_GESTURE_WIDTH = 24;
const MOMENTUM_SECONDS = 0.3;

export function usePagingGesture({
  index,
  pageCount,
  pageWidth,
  transform,
  onIndexChange,
}: Options): Paging {
  const scrollIndex = useSharedValue(index);
  const minIndex = Math.max(index - 1, 0);
  const maxIndex = Math.min(index + 1, pageCount - 1);

  useEffect(() => scrollIndex.set(withTiming(index)), [scrollIndex, index]);

  function getDraggedIndex(distance: number): number {
    'worklet';
    if (transform.get().scale > 1) return index;
    return clamp(index - distance / pageWidth, minIndex, maxIndex);
  }

  const pagingGesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onUpdate(({ translationX }) => scrollIndex.set(getDraggedIndex(translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = isCompleted ? translationX + velocityX * MOMENTUM_SECONDS : 0;
      const targetIndex = Math.round(getDraggedIndex(distance));
      scrollIndex.set(withTiming(targetIndex));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    });

  return { pagingGesture, scrollIndex };
}
