import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

export function Chip({ label, role, isSelected, onPress }: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="smallLabel" color={isSelected ? 'highlight' : 'bodyText'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
