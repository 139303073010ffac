import type { ReplyInput } from '@atiya/core/schemas/reply';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { fieldStyles } from '@/components/form/FieldFrame';
import type { Form } from '@/components/form/useForm';
import { Notice } from '@/components/Notice';
import { getErrorMessage, isRetryableError } from '@/services/ApiError';
import { colors, spacing } from '@/theme/tokens';
import { textStyles } from '@/theme/typography';

type Props = { form: Form<ReplyInput> };

export function ReplyComposer({ form }: Props): ReactElement {
  const isEmpty = form.values.body.trim() === '';
  const errorMessage =
    form.errors.body ?? (form.status === undefined ? undefined : getErrorMessage(form.status));

  return (
    <>
      {!isEmpty && errorMessage !== undefined && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={errorMessage}
          action={
            isRetryableError(form.status) ? { label: 'Retry', onPress: form.submitForm } : undefined
          }
        />
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Your reply"
          placeholder="Write a reply"
          value={form.values.body}
          onChangeText={form.handleChange('body')}
          // A success clears the field, which would discard text typed in the meantime.
          readOnly={form.isSubmitting}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={[fieldStyles.box, textStyles.body, styles.input]}
        />
        <Button
          label="Send"
          isLoading={form.isSubmitting}
          isDisabled={isEmpty}
          onPress={form.submitForm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.small },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingHorizontal: spacing.medium,
    // A multiline input on iOS ignores `paddingVertical`.
    paddingTop: spacing.medium,
    paddingBottom: spacing.medium,
    color: colors.text,
  },
});
