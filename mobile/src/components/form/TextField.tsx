import { useField, useFormikContext } from 'formik';
import { type ReactElement, use, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { AppTextInput } from '../AppTextInput';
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
        <AppTextInput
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
          // A revealed password is an ordinary input, which the keyboard would capitalise and learn.
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[inputProps.multiline && styles.multilineInput, style]}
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
  multilineInput: { minHeight: 132, maxHeight: 280, textAlignVertical: 'top' },
  revealButton: { alignItems: 'center', justifyContent: 'center' },
});
