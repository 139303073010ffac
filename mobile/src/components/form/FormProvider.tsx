import { FormikProvider } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';

import { type TextInputRegistry, TextInputRegistryContext } from './TextInputRegistry';
import type { Form } from './useForm';

type Props<Values> = { form: Form<Values>; children: ReactNode };

/** Connects the fields inside it to `form`, and to each other for the keyboard's next key. */
export function FormProvider<Values>({ form, children }: Props<Values>): ReactElement {
  const [textInputs] = useState<TextInputRegistry>(() => new Map());

  return (
    <FormikProvider value={form}>
      <TextInputRegistryContext value={textInputs}>{children}</TextInputRegistryContext>
    </FormikProvider>
  );
}
