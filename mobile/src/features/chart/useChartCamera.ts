import type { ChartCircle } from '@atiya/core/chart/viewport';
import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type ChartCamera, clampCamera, zoomCamera } from './chartCamera';

const REDRAW_DISTANCE = 56;
const REDRAW_ZOOM_FRACTION = 0.25;

type ChartCameraControls = {
  /** The camera with which to draw the chart. It lags behind a gesture. */
  camera: ChartCamera;
  gesture: ComposedGesture;
  /** For an animated view that contains the view with `drawingStyle`. */
  gestureStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  drawingStyle: ViewStyle;
  multiplyZoom: (scale: number) => void;
};

/**
 * A gesture transforms the last drawing on the UI thread, and requests a new one at intervals.
 * `gestureStyle` applies the gesture's camera and `drawingStyle` inverts the drawing's, so a
 * drawing and its correction arrive in one commit and the chart does not jump.
 */
export function useChartCamera(
  initialCamera: ChartCamera,
  allSkyHorizon: ChartCircle,
): ChartCameraControls {
  const [camera, setCamera] = useState(initialCamera);
  const gestureCamera = useSharedValue(initialCamera);
  const requestedCamera = useSharedValue(initialCamera);

  const requestDrawing = (): void => {
    'worklet';
    requestedCamera.set(gestureCamera.get());
    scheduleOnRN(setCamera, gestureCamera.get());
  };

  const moveCamera = (unclampedCamera: ChartCamera): void => {
    'worklet';
    const next = clampCamera(unclampedCamera, allSkyHorizon.radius);
    const requested = requestedCamera.get();
    gestureCamera.set(next);
    const distance = Math.hypot(next.x - requested.x, next.y - requested.y);
    const zoomFraction = Math.abs(next.zoom / requested.zoom - 1);
    if (distance > REDRAW_DISTANCE || zoomFraction > REDRAW_ZOOM_FRACTION) requestDrawing();
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, zoom } = gestureCamera.get();
      moveCamera({ x: x + changeX, y: y + changeY, zoom });
    })
    .onEnd(requestDrawing);

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focalOffset = { x: focalX - allSkyHorizon.x, y: focalY - allSkyHorizon.y };
      moveCamera(zoomCamera(gestureCamera.get(), scaleChange, focalOffset));
    })
    .onEnd(requestDrawing);

  const gestureStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, zoom } = gestureCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function multiplyZoom(scale: number): void {
    const next = clampCamera(zoomCamera(camera, scale, { x: 0, y: 0 }), allSkyHorizon.radius);
    gestureCamera.set(next);
    requestedCamera.set(next);
    setCamera(next);
  }

  return {
    camera,
    gesture: Gesture.Simultaneous(pan, pinch),
    gestureStyle,
    drawingStyle: {
      transform: [{ scale: 1 / camera.zoom }, { translateX: -camera.x }, { translateY: -camera.y }],
    },
    multiplyZoom,
  };
}
