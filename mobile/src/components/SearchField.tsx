import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
};

const MAX_SEARCH_LENGTH = 100;

/** Paper's Searchbar exposes its decorative icon to screen readers as a disabled button. */
export function SearchField({ placeholder, value, onChange, autoFocus }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
