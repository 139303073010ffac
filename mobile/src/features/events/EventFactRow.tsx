import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { type LabelledAction, TextButton } from '@/components/TextButton';
import { spacing } from '@/theme/tokens';

type Props = { icon: IconName; title: string; subtitle?: string; action?: LabelledAction };

/** The action moves below the text when both do not fit on one line. */
export function EventFactRow({ icon, title, subtitle, action }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <IconTile icon={icon} />
      </View>
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium, paddingVertical: spacing.medium },
  icon: { paddingVertical: 3 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
