import type { FieldErrors } from '@atiya/core/schemas/errorResponse';
import { type FormikContextType, type FormikErrors, type FormikValues, useFormik } from 'formik';
import { useRef } from 'react';
import type * as z from 'zod';

import { ApiError } from '@/services/ApiError';

import { useDiscardPrompt } from './useDiscardPrompt';

/** Formik's `status` holds the last submission's error, unless it is shown beside a field. */
export type Form<Values> = FormikContextType<Values> & {
  /** Lets the screen be left without a prompt, until a value changes again. */
  skipDiscardPrompt(): void;
};

type FormOptions<Values, Input, Result> = {
  initialValues: Values;
  /** The schema that the server applies. Its keys name the fields that errors appear beside. */
  schema: z.ZodType<Input>;
  /** Converts the fields' values to the schema's input, for example text to numbers. */
  toInput?: (values: Values) => unknown;
  onSubmit: (input: Input, values: Values) => Promise<Result>;
  /** May leave the screen without the unsaved-changes prompt. */
  onSuccess: (result: Result) => void;
  /** Set to false for a form whose text is not worth a prompt, such as sign-in. */
  confirmsDiscard?: boolean;
};

export function useForm<Values extends FormikValues, Input, Result>({
  initialValues,
  schema,
  toInput = (values) => values,
  onSubmit,
  onSuccess,
  confirmsDiscard = true,
}: FormOptions<Values, Input, Result>): Form<Values> {
  const savedValues = useRef<Values>(null);
  const pendingSubmission = useRef<Promise<void>>(null);

  const form = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate(values) {
      const fieldErrors: FieldErrors = {};
      for (const issue of schema.safeParse(toInput(values)).error?.issues ?? []) {
        fieldErrors[String(issue.path[0])] ??= issue.message;
      }
      return fieldErrors;
    },
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(undefined);
      try {
        const result = await onSubmit(schema.parse(toInput(values)), values);
        savedValues.current = values;
        onSuccess(result);
      } catch (error) {
        const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
        const hasVisibleField = Object.keys(fieldErrors).some((field) => field in values);
        if (hasVisibleField) setErrors(fieldErrors as FormikErrors<Values>);
        else setStatus(error);
      }
    },
  });

  useDiscardPrompt(confirmsDiscard && form.dirty, () => savedValues.current === form.values);

  return {
    ...form,
    // A second tap can arrive before the render that disables the submit button.
    submitForm() {
      pendingSubmission.current ??= form.submitForm().finally(() => {
        pendingSubmission.current = null;
      });
      return pendingSubmission.current;
    },
    skipDiscardPrompt() {
      savedValues.current = form.values;
    },
  };
}
