import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

export type Stat = { label: string; value: string };

type Props = { stats: Stat[] };

export function StatRow({ stats }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={`${label} ${value}`} accessible style={styles.stat}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="value">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  stat: { flexGrow: 1, flexShrink: 1 },
});
