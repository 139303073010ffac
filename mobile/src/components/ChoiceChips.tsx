import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './ChoiceProps';

export function ChoiceChips<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
