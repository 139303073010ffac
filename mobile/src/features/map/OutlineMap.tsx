import type { ViewSize } from '@atiya/core/chart/labelPlacement';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Touchable } from '@/components/Touchable';
import type { MapProps } from '@/device/DeviceAdapters';
import { colors } from '@/theme/tokens';

import { ManipurLayer } from './ManipurLayer';
import {
  createGraticulePath,
  createMapProjection,
  createPolylinePath,
  projectCoordinates,
} from './mapProjection';
import { MarkerLayer } from './MarkerLayer';
import { ScaleBar } from './ScaleBar';
import { computeTouchTarget } from './touchTargets';
import { WorldLayer } from './WorldLayer';

function MapContent({
  size,
  region,
  markers,
  tracks = [],
  onMarkerPress,
}: MapProps & { size: ViewSize }): ReactElement {
  const projection = createMapProjection(region, size);
  const pins = markers.map((marker) => ({
    ...marker,
    ...projectCoordinates(projection, marker.coordinates),
  }));

  return (
    <>
      <View aria-hidden style={styles.drawing}>
        <Svg {...size}>
          {projection.isRegional ? (
            <ManipurLayer projection={projection} />
          ) : (
            <WorldLayer projection={projection} />
          )}
          <Path
            d={createGraticulePath(projection)}
            stroke={colors.cloud}
            strokeOpacity={0.16}
            strokeWidth={0.5}
          />
          {tracks.map((track, index) => (
            <Path
              key={index}
              d={createPolylinePath(projection, track)}
              fill="none"
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {projection.isRegional && <ScaleBar projection={projection} />}
          <MarkerLayer projection={projection} markers={markers} />
        </Svg>
      </View>
      {onMarkerPress &&
        pins.map((pin) => (
          <Touchable
            key={pin.id}
            aria-label={`Map pin: ${pin.label}`}
            onPress={() => onMarkerPress(pin.id)}
            style={[styles.touchTarget, computeTouchTarget(pin, pins)]}
          />
        ))}
    </>
  );
}

/** A map drawn from bundled outlines, which needs neither a network nor a maps key. */
export function OutlineMap(props: MapProps): ReactElement {
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });

  return (
    <View
      testID="outline-map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && <MapContent {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  touchTarget: { position: 'absolute', minWidth: 0, minHeight: 0 },
});
