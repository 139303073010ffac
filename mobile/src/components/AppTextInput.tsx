import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

type Props = TextInputProps & { ref?: Ref<TextInput> };

/** Fills a row. The parent draws the border, which shows the focus in place of an outline. */
export function AppTextInput({ style, ...inputProps }: Props): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      // Android does not make the selection translucent, so an opaque colour would hide the text.
      selectionColor={Platform.OS === 'android' ? colors.accentBorder : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.medium,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
