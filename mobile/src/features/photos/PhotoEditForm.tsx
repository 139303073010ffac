import { type Photo, photoDetailsSchema } from '@atiya/core/schemas/photo';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/form/DeleteButton';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { PhotoDetailsFields } from './PhotoDetailsFields';
import { useDeletePhoto, useUpdatePhoto } from './photoQueries';

type Props = { photo: Photo };

export function PhotoEditForm({ photo }: Props): ReactElement {
  const { id, title, target, equipment, capturedAt } = photo;
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const deletion = useDeletePhoto();
  const form = useForm({
    initialValues: { title, target: target ?? '', equipment: equipment ?? '', capturedAt },
    schema: photoDetailsSchema,
    onSubmit: useUpdatePhoto(id).submit,
    onSuccess: () => closeScreen('Saved and sent for approval'),
  });

  function closeEditorAndViewer(): void {
    navigation.dispatch(StackActions.pop(2));
  }

  return (
    <FormScreenLayout
      eyebrow="Astrophotography"
      title="Edit photo"
      subtitle="After a change, the photo stays out of the gallery until an admin approves it."
      form={form}
      submitLabel="Save changes"
      isSubmitDisabled={!form.dirty}
    >
      <PhotoDetailsFields />
      <DeleteButton
        itemName="photo"
        itemId={id}
        mutation={deletion}
        form={form}
        message="It is also withdrawn from any challenge. This cannot be undone."
        onLeave={closeEditorAndViewer}
      />
    </FormScreenLayout>
  );
}
