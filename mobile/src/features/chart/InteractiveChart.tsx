import type { Night } from '@atiya/core/astronomy/night';
import { computeObjectState } from '@atiya/core/astronomy/visibility';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { findMarkerAt, listMarkers } from '@atiya/core/chart/markers';
import { createChartProjection } from '@atiya/core/chart/projection';
import { createAllSkyViewport, getHorizonCircle } from '@atiya/core/chart/viewport';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { ALL_SKY_CAMERA, applyCamera, createFocusedCamera } from './chartCamera';
import { ChartControls } from './ChartControls';
import { SkyChart } from './SkyChart';
import { useChartCamera } from './useChartCamera';
import type { CompassFollowing } from './useCompassFollowing';

type Props = {
  width: number;
  height: number;
  night: Night;
  time: Date;
  compass: CompassFollowing;
  /** The chart opens centred on this object, if it is above the horizon. */
  selectedObject: SkyObject | undefined;
  onSelect: (object: SkyObject | undefined) => void;
};

export function InteractiveChart({
  width,
  height,
  night,
  time,
  compass,
  selectedObject,
  onSelect,
}: Props): ReactElement {
  const [initialCenter] = useState(() => {
    const position = selectedObject && computeObjectState(night, selectedObject, time);
    return position && position.altitudeDegrees >= 0 ? position : null;
  });

  const allSkyViewport = createAllSkyViewport(
    width,
    height,
    compass.heading?.headingDegrees ?? initialCenter?.azimuthDegrees,
  );
  const { camera, gesture, gestureStyle, drawingStyle, multiplyZoom } = useChartCamera(
    initialCenter ? createFocusedCamera(allSkyViewport, initialCenter) : ALL_SKY_CAMERA,
    getHorizonCircle(allSkyViewport),
  );
  const viewport = applyCamera(allSkyViewport, camera);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => {
      const projection = createChartProjection(night.frame, time, viewport);
      const markers = listMarkers(night.frame, time, projection, selectedObject?.id);
      onSelect(findMarkerAt(markers, point)?.object);
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <View accessible role="img" aria-label="Sky chart" style={styles.chart}>
          <Animated.View style={[styles.drawing, gestureStyle]}>
            <View style={drawingStyle}>
              <SkyChart
                night={night}
                time={time}
                viewport={viewport}
                highlightedObjectId={selectedObject?.id}
              />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <ChartControls viewSize={viewport} compass={compass} onZoom={multiplyZoom} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
