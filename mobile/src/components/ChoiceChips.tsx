import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Touchable } from './Touchable';

export function ChoiceChips<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value && styles.selectedChip]}
        >
          <AppText variant="smallLabel" color={option.value === value ? 'highlight' : 'bodyText'}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
