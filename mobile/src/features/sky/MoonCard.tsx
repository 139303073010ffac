import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import { computeObjectState } from '@atiya/core/astronomy/visibility';
import { MOON_OBJECT } from '@atiya/core/catalog/solarSystem';
import { formatInstant } from '@atiya/core/time/formatting';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { StatRow } from '@/components/StatRow';
import { colors, radii, spacing } from '@/theme/tokens';

import { MoonImage } from './MoonImage';
import type { SkyMoment } from './skyMoment';
import { createHorizonEventStat, describeIllumination, formatPosition } from './skyText';

type Props = { moment: SkyMoment };

export function MoonCard({ moment }: Props): ReactElement {
  const navigation = useNavigation();
  const { night, time, zone, isLive } = moment;
  const phase = computeMoonPhase(time);
  const state = computeObjectState(night, MOON_OBJECT, time);
  const isUp = state.visibility === 'visible';
  const positionStat = {
    label: isLive ? 'Now' : `At ${formatInstant(time, 'time', zone)}`,
    value: isUp ? formatPosition(state) : 'Not up',
  };

  return (
    <Card onPress={() => navigation.navigate('ObjectDetail', { objectId: MOON_OBJECT.id })}>
      <View style={styles.summary}>
        <View style={styles.glow}>
          <MoonImage night={night} time={time} size={78} />
        </View>
        <View style={styles.text}>
          <AppText variant="eyebrow">Moon</AppText>
          <AppText variant="sectionTitle">{phase.phaseName}</AppText>
          <AppText variant="secondary">
            {describeIllumination(phase)} · {phase.ageDays.toFixed(1)}&nbsp;days&nbsp;old
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} />
      </View>
      <Divider />
      <StatRow
        stats={[
          ...night.moonEvents.map((event) => createHorizonEventStat(event, moment)),
          positionStat,
        ]}
      />
      {night.moonEvents.length === 0 && (
        <AppText variant="secondary">
          The Moon does not {isUp ? 'set' : 'rise'} here on this night.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  glow: { borderRadius: radii.pill, boxShadow: `0 0 16px ${colors.neutralFill}` },
  text: { flex: 1, marginLeft: spacing.card },
});
