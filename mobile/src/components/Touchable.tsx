import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/theme/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: at least 44 pt each way, and dimmed while pressed. */
export function Touchable({ style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  dimmed: { opacity: 0.6 },
});
