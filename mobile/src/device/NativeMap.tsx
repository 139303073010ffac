import type { Coordinates } from '@atiya/core/geography/coordinates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';

import { colors } from '@/theme/tokens';

import type { MapProps } from './DeviceAdapters';

function toLatLng({ latitudeDegrees, longitudeDegrees }: Coordinates): LatLng {
  return { latitude: latitudeDegrees, longitude: longitudeDegrees };
}

export function NativeMap({ region, markers, tracks = [], onMarkerPress }: MapProps): ReactElement {
  const isInteractive = onMarkerPress !== undefined;
  const mapRegion = {
    ...toLatLng(region.center),
    latitudeDelta: region.latitudeSpanDegrees,
    longitudeDelta: region.longitudeSpanDegrees,
  };

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}>
      <MapView
        {...(isInteractive ? { initialRegion: mapRegion } : { region: mapRegion })}
        userInterfaceStyle="dark"
        loadingEnabled
        loadingBackgroundColor={colors.night}
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {tracks.map((track, index) => (
          <Polyline
            key={index}
            coordinates={track.map(toLatLng)}
            strokeColor={colors.accent}
            strokeWidth={2}
          />
        ))}
        {markers.map(({ id, coordinates, label, isSelected }) => (
          <Marker
            key={id}
            coordinate={toLatLng(coordinates)}
            title={label}
            pinColor={isSelected ? colors.error : colors.accent}
            onPress={() => onMarkerPress?.(id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
