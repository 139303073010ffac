import type { ReactElement, ReactNode } from 'react';

import { DeleteButton } from '@/components/form/DeleteButton';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';

import type { PublishingEditor } from './usePublishingEditor';

type Props<Values> = {
  editor: PublishingEditor<Values>;
  deleteMessage?: string;
  children: ReactNode;
};

export function PublishingEditorLayout<Values>({
  editor,
  deleteMessage,
  children,
}: Props<Values>): ReactElement {
  const { itemName, savedItemId, form, upload, deleteMutation } = editor;

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title={`${savedItemId === undefined ? 'New' : 'Edit'} ${itemName}`}
      form={form}
      submitLabel={`Save ${itemName}`}
      isSubmitDisabled={upload.isPending}
    >
      {children}
      {savedItemId !== undefined && (
        <DeleteButton
          itemName={itemName}
          itemId={savedItemId}
          mutation={deleteMutation}
          form={form}
          message={deleteMessage}
        />
      )}
    </FormScreenLayout>
  );
}
