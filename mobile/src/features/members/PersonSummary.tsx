import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/tokens';

type Props = { name: string; details: string; badge: ReactNode };

/** The badge shares the name's line, which leaves the full width to an email address. */
export function PersonSummary({ name, details, badge }: Props): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.nameRow}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        {badge}
      </View>
      <AppText variant="secondary">{details}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: spacing.medium },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  name: { flexShrink: 1 },
});
