import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radii, spacing } from '@/theme/tokens';

const LEGEND_ENTRIES = [
  { label: 'Now', width: 8, height: 8, backgroundColor: colors.highlight },
  { label: 'Moon up', width: 14, height: 2, backgroundColor: colors.secondaryText },
  { label: 'Dark, no Moon', width: 14, height: 4, backgroundColor: colors.accent },
];

export function DialLegend(): ReactElement {
  return (
    <View style={styles.legend}>
      {LEGEND_ENTRIES.map(({ label, ...symbolStyle }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.symbol, symbolStyle]} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.card,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  symbol: { borderRadius: radii.pill },
});
