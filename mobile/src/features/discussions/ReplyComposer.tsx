import type { ReplyInput } from '@atiya/core/schemas/reply';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { Button } from '@/components/Button';
import { fieldStyles } from '@/components/form/FieldFrame';
import type { Form } from '@/components/form/useForm';
import { Notice } from '@/components/Notice';
import { getErrorMessage, isRetryableError } from '@/services/ApiError';
import { spacing } from '@/theme/tokens';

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
        <AppTextInput
          multiline
          aria-label="Your reply"
          placeholder="Write a reply"
          value={form.values.body}
          onChangeText={form.handleChange('body')}
          // A success clears the field, which would discard text typed in the meantime.
          readOnly={form.isSubmitting}
          style={[fieldStyles.box, styles.input]}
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
  // A multiline input on iOS ignores `paddingVertical`.
  input: { maxHeight: 120, paddingTop: spacing.medium, paddingBottom: spacing.medium },
});
