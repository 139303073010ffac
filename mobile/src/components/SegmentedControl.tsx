import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceProps';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="smallLabel"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    // With large text, shrinking the segments instead would break their labels inside a word.
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.button + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.button - 1,
  },
  selectedSegment: { backgroundColor: colors.accent },
  label: { fontSize: 14, textAlign: 'center' },
});
