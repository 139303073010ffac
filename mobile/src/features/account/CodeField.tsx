import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@atiya/core/rules/accountLimits';
import { useField } from 'formik';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { FieldFrame, fieldStyles, useFieldError } from '@/components/form/FieldFrame';
import { colors, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

const LABEL = `${CODE_LENGTH}-digit code`;

/** The form's `code` field. */
export function CodeField(): ReactElement {
  const [{ value }, , { setValue }] = useField<string>('code');
  const isInvalid = useFieldError('code') !== undefined;
  const inputRef = useRef<OtpInputRef>(null);

  function handleTextChange(text: string): void {
    const digits = text.replace(/\D/g, '');
    const isWholeCodePasted = digits.length - value.length === CODE_LENGTH;
    inputRef.current?.setValue(isWholeCodePasted ? digits.slice(-CODE_LENGTH) : digits);
  }

  return (
    <FieldFrame
      name="code"
      label={LABEL}
      hint={`A code lasts ${CODE_LIFETIME_MINUTES} minutes. Look in your spam folder too.`}
    >
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.accent}
        hideStick
        onTextChange={(code) => void setValue(code)}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{
          'aria-label': LABEL,
          keyboardAppearance: 'dark',
          // By default the input truncates and then refuses a code that is pasted with spaces.
          maxLength: undefined,
          onChangeText: handleTextChange,
        }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: StyleSheet.flatten([
            fieldStyles.box,
            styles.cell,
            isInvalid && fieldStyles.invalidBox,
          ]),
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.small },
  cell: { flex: 1 },
  digit: { fontFamily: fontFamilies.semibold, fontSize: 24, color: colors.text },
});
