import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onAccent',
  outlined: 'accentText',
  plain: 'bodyText',
  destructive: 'error',
} as const;

type Props = {
  label: string;
  onPress?: () => void;
  /** A screen has at most one `filled` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const labelColor = isDisabled ? 'text' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        variant === 'filled' && styles.filled,
        variant === 'outlined' && styles.outlined,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <AppText variant="label" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.accentBorder },
  disabled: { backgroundColor: colors.neutralFill, borderColor: colors.border },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
});
