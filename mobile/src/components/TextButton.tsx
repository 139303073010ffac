import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type LabelledAction = { label: string; onPress: () => void };

type Props = LabelledAction & { color?: ColorName; accessibilityLabel?: string };

export function TextButton({
  label,
  onPress,
  color = 'accent',
  accessibilityLabel,
}: Props): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 14 },
});
