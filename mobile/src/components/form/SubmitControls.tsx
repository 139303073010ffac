import type { ReactElement } from 'react';

import { getErrorMessage, isRetryableError } from '@/services/ApiError';

import { Button } from '../Button';
import { Notice } from '../Notice';
import type { LabelledAction } from '../TextButton';
import type { Form } from './useForm';

export type SubmitControlsProps<Values> = {
  form: Form<Values>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Offered beside an error that a retry cannot fix. */
  recoveryAction?: LabelledAction;
};

/** The form's error, if it has one, and its submit button. */
export function SubmitControls<Values>({
  form,
  submitLabel,
  isSubmitDisabled,
  recoveryAction,
}: SubmitControlsProps<Values>): ReactElement {
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;
  const errorAction = isRetryableError(form.status)
    ? { label: 'Retry', onPress: form.submitForm }
    : recoveryAction;

  return (
    <>
      {(hasFieldErrors || form.status !== undefined) && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={hasFieldErrors ? 'Check the marked fields' : getErrorMessage(form.status)}
          action={errorAction}
        />
      )}
      <Button
        label={submitLabel}
        isLoading={form.isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={form.submitForm}
      />
    </>
  );
}
