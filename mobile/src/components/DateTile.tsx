import { formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone, Instant } from '@atiya/core/time/timeZone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

type Props = { time: Instant; zone: DisplayZone };

export function DateTile({ time, zone }: Props): ReactElement {
  return (
    <View style={styles.tile}>
      <AppText variant="eyebrow">{formatInstant(time, 'month', zone)}</AppText>
      <AppText variant="sectionTitle" color="highlight" style={styles.day}>
        {formatInstant(time, 'day', zone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  day: { fontSize: 23 },
});
