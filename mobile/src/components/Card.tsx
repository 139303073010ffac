import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  isEmphasized?: boolean;
  /** Makes the whole card one button, so it must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  isEmphasized = false,
  onPress,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const cardStyle = [styles.card, isEmphasized && styles.emphasized, style];
  const content = (
    <>
      <LinearGradient
        colors={[colors.card, colors.cardEnd]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {children}
    </>
  );

  if (onPress === undefined) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  emphasized: { borderColor: colors.accentBorder },
  gradient: { zIndex: -1 },
});
