import { computeIssGroundTrack } from '@atiya/core/astronomy/iss/position';
import type { IssStatus } from '@atiya/core/schemas/iss';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdaptiveMap } from '../map/AdaptiveMap';

type Props = { status: IssStatus };

const TRACK_UPDATE_INTERVAL_MS = 5 * millisecondsInMinute;
const TRACK_HALF_LENGTH_MINUTES = 44;
const REGION_SPAN = { latitudeSpanDegrees: 80, longitudeSpanDegrees: 160 };

function describeLocation({ latitudeDegrees, longitudeDegrees }: IssStatus['position']): string {
  const latitude = `${Math.abs(latitudeDegrees).toFixed(0)}° ${latitudeDegrees < 0 ? 'south' : 'north'}`;
  const longitude = `${Math.abs(longitudeDegrees).toFixed(0)}° ${longitudeDegrees < 0 ? 'west' : 'east'}`;
  return `Map: the Space Station is above ${latitude}, ${longitude}`;
}

export const IssMap = memo(function IssMap({ status }: Props): ReactElement {
  const { position, elements, computedAt } = status;
  const trackIndex = Math.round(Date.parse(computedAt) / TRACK_UPDATE_INTERVAL_MS);
  const tracks = useMemo(() => {
    const centerMs = trackIndex * TRACK_UPDATE_INTERVAL_MS;
    return computeIssGroundTrack(
      elements,
      addMinutes(centerMs, -TRACK_HALF_LENGTH_MINUTES),
      addMinutes(centerMs, TRACK_HALF_LENGTH_MINUTES),
    );
  }, [elements, trackIndex]);

  return (
    <View
      accessible
      role="img"
      aria-label={describeLocation(position)}
      style={StyleSheet.absoluteFill}
    >
      <AdaptiveMap
        region={{ center: position, ...REGION_SPAN }}
        markers={[{ id: 'iss', label: 'ISS', coordinates: position, isSelected: true }]}
        tracks={tracks}
      />
    </View>
  );
});
