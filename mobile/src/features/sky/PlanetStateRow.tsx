import { getCompassDirection } from '@atiya/core/astronomy/compass';
import { findNextHorizonEvent } from '@atiya/core/astronomy/objectSchedule';
import type { ObjectState } from '@atiya/core/astronomy/visibility';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

import { AltitudeSparkline } from './AltitudeSparkline';
import type { SkyMoment } from './skyMoment';
import { SkyObjectImage } from './SkyObjectImage';
import {
  createHorizonEventStat,
  formatAltitude,
  formatMagnitude,
  getVisibilityLabel,
} from './skyText';

const MIN_WIDTH_WITH_SPARKLINE = 360;
const OPTICAL_AID_LABELS = {
  binocular: 'Visible in binoculars',
  telescope: 'Visible in a telescope',
};

type Props = { state: ObjectState; moment: SkyMoment };

function describeNextHorizonEvent(state: ObjectState, moment: SkyMoment): string {
  const event = findNextHorizonEvent(moment.night, state.object, moment.time);
  if (!event) return state.visibility === 'below_horizon' ? 'Does not rise' : 'Does not set';
  const { label, value } = createHorizonEventStat(event, moment);
  return `${label} ${value}`;
}

export function PlanetStateRow({ state, moment }: Props): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { object } = state;
  const isVisible = state.visibility === 'visible';
  const direction = getCompassDirection(state.azimuthDegrees);

  return (
    <Touchable
      onPress={() => navigation.navigate('ObjectDetail', { objectId: object.id })}
      style={styles.row}
    >
      <SkyObjectImage objectId={object.id} size={36} />
      <View style={styles.text}>
        <AppText variant="label">{object.name}</AppText>
        <AppText variant="secondary" color={isVisible ? 'success' : 'bodyText'}>
          {isVisible && object.minInstrument !== 'eye'
            ? OPTICAL_AID_LABELS[object.minInstrument]
            : getVisibilityLabel(state, moment)}
        </AppText>
        <AppText variant="caption">
          {describeNextHorizonEvent(state, moment)} · mag&nbsp;{formatMagnitude(state.magnitude)}
        </AppText>
      </View>
      {width / fontScale >= MIN_WIDTH_WITH_SPARKLINE && (
        <AltitudeSparkline night={moment.night} object={object} time={moment.time} />
      )}
      <View style={styles.position}>
        <AppText variant="label" color={isVisible ? 'text' : 'secondaryText'}>
          {formatAltitude(state.altitudeDegrees)}
        </AppText>
        <AppText variant="secondary" aria-label={direction.long}>
          {direction.short}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  text: { flex: 1, marginLeft: spacing.medium },
  position: { minWidth: 40, alignItems: 'flex-end' },
});
