import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type LabelledAction, TextButton } from './TextButton';

type Props = { message: string; tone?: Tone; icon?: IconName; action?: LabelledAction };

export function Notice({
  message,
  tone = 'neutral',
  icon = 'information-circle-outline',
  action,
}: Props): ReactElement {
  const { text, fill } = TONE_COLORS[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} />
      <AppText variant="secondary" color={text} aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.medium },
});
