import { useField, useFormikContext } from 'formik';
import { type ReactElement, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps, fieldStyles, useFieldError } from './FieldFrame';
import { TextInputRegistryContext } from './TextInputRegistry';

type Props = FieldProps &
  TextInputProps & {
    /** The field that the keyboard's next key moves to. */
    nextField?: string;
    /** Makes the keyboard's return key submit the form. */
    submitsForm?: boolean;
  };

export function TextField({
  name,
  label,
  hint,
  nextField,
  submitsForm = false,
  secureTextEntry,
  style,
  ...inputProps
}: Props): ReactElement {
  const { submitForm } = useFormikContext();
  const [{ value }, , { setValue, setTouched }] = useField<string>(name);
  const error = useFieldError(name);
  const textInputs = use(TextInputRegistryContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleReturnKey(): void {
    if (nextField !== undefined) textInputs?.get(nextField)?.focus();
    if (submitsForm) void submitForm();
  }

  return (
    <FieldFrame name={name} label={label} hint={hint}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          ref={(input) => void textInputs?.set(name, input)}
          aria-label={label}
          value={value}
          onChangeText={(text) => void setValue(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            if (value !== '') void setTouched(true);
          }}
          onSubmitEditing={handleReturnKey}
          {...(nextField !== undefined && { returnKeyType: 'next', submitBehavior: 'submit' })}
          {...(submitsForm && { returnKeyType: 'go' })}
          secureTextEntry={secureTextEntry && !isRevealed}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <Touchable
            aria-label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} />
          </Touchable>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus, in place of an outline.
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
  multilineInput: { minHeight: 132, maxHeight: 280, textAlignVertical: 'top' },
  revealButton: { alignItems: 'center', justifyContent: 'center' },
});
