import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { Card } from './Card';

type Props = { cardCount?: number; cardHeight?: number };

export function Skeleton({ cardCount = 3, cardHeight = 92 }: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={[styles.card, { height: cardHeight }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  card: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 48, height: 48, borderRadius: radii.tile, backgroundColor: colors.neutralFill },
  lines: { flex: 1, gap: spacing.medium },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.neutralFill },
  shortLine: { width: '55%' },
});
