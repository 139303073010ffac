import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { AppText } from './AppText';

type Props = { label: string; tone?: Tone };

export function Badge({ label, tone = 'neutral' }: Props): ReactElement {
  const { text, fill } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="smallLabel" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.tile },
  label: { fontSize: 12 },
});
