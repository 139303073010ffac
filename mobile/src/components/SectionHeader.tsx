import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { type LabelledAction, TextButton } from './TextButton';

type Props = { title: string; action?: LabelledAction };

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="sectionTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: spacing.medium,
    marginTop: spacing.tiny,
    marginBottom: -spacing.small,
  },
  title: { flexShrink: 1 },
});
