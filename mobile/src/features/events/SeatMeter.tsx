import type { SocietyEvent } from '@atiya/core/schemas/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radii, spacing } from '@/theme/tokens';

import { formatRemainingSeats } from './eventText';

type Props = { event: SocietyEvent };

export function SeatMeter({ event }: Props): ReactElement {
  const { capacity, registeredCount } = event;
  const occupancyPercent = capacity ? (100 * registeredCount) / capacity : 100;

  return (
    <View>
      <AppText variant="label">{formatRemainingSeats(event)}</AppText>
      {capacity === null ? (
        <AppText variant="secondary">{`${registeredCount} registered`}</AppText>
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${occupancyPercent}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralFill,
  },
  fill: { height: 5, borderRadius: radii.pill, backgroundColor: colors.accent },
});
