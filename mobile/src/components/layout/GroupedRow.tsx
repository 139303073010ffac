import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { Divider } from '../Divider';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a card, for a virtualised list whose rows have no common parent. */
export function GroupedRow({ isFirst, isLast, children }: Props): ReactElement {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
