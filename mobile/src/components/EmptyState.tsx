import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { LabelledAction } from './TextButton';

type Props = { icon: IconName; title: string; message?: string; action?: LabelledAction };

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={56} />
      <AppText variant="sectionTitle" style={styles.text}>
        {title}
      </AppText>
      {message ? <AppText style={styles.text}>{message}</AppText> : null}
      {action && <Button variant="outlined" {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.card,
    paddingVertical: 36,
  },
  text: { textAlign: 'center' },
  button: { minWidth: 160, marginTop: spacing.tiny },
});
