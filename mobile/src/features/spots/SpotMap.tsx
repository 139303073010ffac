import { computeDistanceKm, type Coordinates, IMPHAL } from '@atiya/core/geography/coordinates';
import { MANIPUR_OUTLINE } from '@atiya/core/geography/outlines';
import type { Spot } from '@atiya/core/schemas/spot';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import type { MapProps } from '@/device/DeviceAdapters';
import { AdaptiveMap } from '@/features/map/AdaptiveMap';

import { toNamedSite } from './useSpots';

const REGION_MARGIN_FACTOR = 1.14;
// Framing a more distant spot would merge the pins of Manipur into one cluster.
const MAX_FRAMED_DISTANCE_KM = 200;

type Props = { spots: Spot[]; selectedSpotId: string; onSelect: (spotId: string) => void };

function computeBoundingRegion(positions: Coordinates[]): MapProps['region'] {
  const latitudes = positions.map(({ latitudeDegrees }) => latitudeDegrees);
  const longitudes = positions.map(({ longitudeDegrees }) => longitudeDegrees);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    center: { latitudeDegrees: (south + north) / 2, longitudeDegrees: (west + east) / 2 },
    latitudeSpanDegrees: (north - south) * REGION_MARGIN_FACTOR,
    longitudeSpanDegrees: (east - west) * REGION_MARGIN_FACTOR,
  };
}

/** Frames all of Manipur and the spots near it. */
export function SpotMap({ spots, selectedSpotId, onSelect }: Props): ReactElement {
  const markers = spots.map((spot) => ({
    id: spot.id,
    label: spot.name,
    coordinates: toNamedSite(spot).coordinates,
    isSelected: spot.id === selectedSpotId,
  }));
  const framedPositions = markers
    .map(({ coordinates }) => coordinates)
    .filter((coordinates) => computeDistanceKm(IMPHAL, coordinates) <= MAX_FRAMED_DISTANCE_KM);
  const region = computeBoundingRegion([...MANIPUR_OUTLINE, ...framedPositions]);

  return (
    <Card style={styles.card}>
      <AdaptiveMap region={region} markers={markers} onMarkerPress={onSelect} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 0.88, padding: 0 },
});
