import { useNavigation } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { FormikValues } from 'formik';
import { useState } from 'react';
import type * as z from 'zod';

import { type Form, useForm } from '@/components/form/useForm';
import { type ImageUpload, useImageUpload } from '@/features/images/useImageUpload';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { memberClient } from '@/services/apiClients';
import { showToast } from '@/state/toastStore';

type EditorOptions<Values, Input> = {
  /** The path segment after /admin/, and the second element of the resource's query keys. */
  resource: 'digests' | 'featured-images' | 'content';
  /** In lower case: "digest". */
  itemName: string;
  /** Undefined for a new item. */
  savedItemId: string | undefined;
  initialValues: Values;
  schema: z.ZodType<Input>;
  toInput?: (values: Values) => unknown;
};

export type PublishingEditor<Values> = {
  itemName: string;
  itemId: string;
  isNew: boolean;
  form: Form<Values>;
  upload: ImageUpload;
  deleteMutation: ApiMutation<string>;
};

/** The form, image upload, saving and deletion that the three publishing editors share. */
export function usePublishingEditor<Values extends FormikValues, Input>({
  resource,
  itemName,
  savedItemId,
  ...formOptions
}: EditorOptions<Values, Input>): PublishingEditor<Values> {
  const navigation = useNavigation();
  // One id for the life of the screen makes a retry after a lost response update the same row.
  const [itemId] = useState(() => savedItemId ?? randomUUID());
  const url = `/admin/${resource}/${itemId}`;
  const queryKeys: QueryKey[] = [
    ['public', resource],
    ['member', resource],
  ];
  const saveMutation = useApiMutation((input: Input) => memberClient.put(url, input), queryKeys);
  const deleteMutation = useApiMutation<string>(() => memberClient.delete(url), queryKeys);
  const upload = useImageUpload();
  const form = useForm({
    ...formOptions,
    onSubmit: saveMutation.submit,
    onSuccess() {
      showToast(`The ${itemName} was saved`);
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return { itemName, itemId, isNew: savedItemId === undefined, form, upload, deleteMutation };
}
