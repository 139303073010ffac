import type { FormikValues } from 'formik';

import { type AdminEditorOptions, useAdminEditor } from '@/components/form/useAdminEditor';
import type { Form } from '@/components/form/useForm';
import { type ImageUpload, useImageUpload } from '@/features/images/useImageUpload';
import type { ApiMutation } from '@/hooks/useApiMutation';

export type PublishingEditor<Values> = {
  itemName: string;
  savedItemId: string | undefined;
  form: Form<Values>;
  upload: ImageUpload;
  deleteMutation: ApiMutation<string>;
};

/** An admin editor whose item can have an uploaded image. */
export function usePublishingEditor<Values extends FormikValues, Input>(
  options: AdminEditorOptions<Values, Input>,
): PublishingEditor<Values> {
  const { form, deleteMutation } = useAdminEditor(options);
  const upload = useImageUpload();
  const { itemName, savedItemId } = options;

  return { itemName, savedItemId, form, upload, deleteMutation };
}
