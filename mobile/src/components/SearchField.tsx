import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { colors, radii, sizes } from '@/theme/tokens';

type Props = {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
};

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ placeholder, value, onChange, autoFocus }: Props): ReactElement {
  return (
    <Searchbar
      aria-label={placeholder}
      placeholder={placeholder}
      placeholderTextColor={colors.secondaryText}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      keyboardAppearance="dark"
      icon="search"
      clearIcon="close"
      clearAccessibilityLabel="Clear search"
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  input: { minHeight: sizes.button, color: colors.text },
});
