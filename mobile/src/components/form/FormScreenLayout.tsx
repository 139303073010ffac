import { FormikProvider } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';

import { getErrorMessage, isRetryableError } from '@/services/ApiError';

import { Button } from '../Button';
import type { ScreenFrameOptions } from '../layout/ScreenFrame';
import type { ScreenHeadingProps } from '../layout/ScreenHeading';
import { ScreenLayout } from '../layout/ScreenLayout';
import { Notice } from '../Notice';
import { type TextInputRegistry, TextInputRegistryContext } from './TextInputRegistry';
import type { Form } from './useForm';

type Props<Values> = ScreenHeadingProps &
  ScreenFrameOptions & {
    form: Form<Values>;
    submitLabel: string;
    isSubmitDisabled?: boolean;
    children: ReactNode;
  };

/** A screen of fields, with `footer`, the form's error and the submit button fixed at the bottom. */
export function FormScreenLayout<Values>({
  form,
  submitLabel,
  isSubmitDisabled,
  footer,
  ...layoutProps
}: Props<Values>): ReactElement {
  const [textInputs] = useState<TextInputRegistry>(() => new Map());
  const hasFieldErrors = form.submitCount > 0 && !form.isValid;
  const retryAction = isRetryableError(form.status)
    ? { label: 'Retry', onPress: form.submitForm }
    : undefined;

  return (
    <FormikProvider value={form}>
      <TextInputRegistryContext value={textInputs}>
        <ScreenLayout
          {...layoutProps}
          footer={
            <>
              {footer}
              {(hasFieldErrors || form.status !== undefined) && (
                <Notice
                  tone="error"
                  icon="alert-circle-outline"
                  message={
                    hasFieldErrors ? 'Check the marked fields' : getErrorMessage(form.status)
                  }
                  action={retryAction}
                />
              )}
              <Button
                label={submitLabel}
                isLoading={form.isSubmitting}
                isDisabled={isSubmitDisabled}
                onPress={form.submitForm}
              />
            </>
          }
        />
      </TextInputRegistryContext>
    </FormikProvider>
  );
}
