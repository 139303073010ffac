import type { FormikValues } from 'formik';
import type * as z from 'zod';

import type { ApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useEditorMutations } from '@/hooks/useEditorMutations';

import { type Form, useForm } from './useForm';

export type AdminEditorOptions<Values, Input> = {
  /** The path segment after /admin/, and the second element of the resource's query keys. */
  resource: string;
  /** In lower case: "spot". */
  itemName: string;
  /** Undefined for a new item. */
  savedItemId: string | undefined;
  initialValues: Values;
  schema: z.ZodType<Input>;
  toInput?: (values: Values) => unknown;
};

type AdminEditor<Values> = {
  form: Form<Values>;
  deleteMutation: ApiMutation<string>;
};

/** The form of an item that is saved by PUT, and removed by DELETE, at /admin/<resource>/<id>. */
export function useAdminEditor<Values extends FormikValues, Input>({
  resource,
  itemName,
  savedItemId,
  ...formOptions
}: AdminEditorOptions<Values, Input>): AdminEditor<Values> {
  const closeScreen = useCloseScreen();
  const { saveMutation, deleteMutation } = useEditorMutations<Input>(
    `/admin/${resource}`,
    savedItemId,
    [
      ['public', resource],
      ['member', resource],
    ],
  );
  const form = useForm({
    ...formOptions,
    onSubmit: saveMutation.submit,
    onSuccess: () => closeScreen(`The ${itemName} was saved`),
  });

  return { form, deleteMutation };
}
