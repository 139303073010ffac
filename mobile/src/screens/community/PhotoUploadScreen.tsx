import { MAX_IMAGE_MEGABYTES } from '@atiya/core/rules/imageLimits';
import { photoDetailsSchema } from '@atiya/core/schemas/photo';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { PhotoDetailsFields } from '@/features/photos/PhotoDetailsFields';
import { PhotoPickerField, type PickedPhoto } from '@/features/photos/PhotoPickerField';
import { UploadProgress } from '@/features/photos/UploadProgress';
import { usePhotoUpload } from '@/features/photos/usePhotoUpload';
import { useCloseScreen } from '@/hooks/useCloseScreen';

const formSchema = photoDetailsSchema.extend({ image: z.string('Choose a photo to share') });

const INITIAL_VALUES = {
  image: null as PickedPhoto | null,
  title: '',
  target: '',
  equipment: '',
  capturedAt: null,
};

export function PhotoUploadScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const upload = usePhotoUpload();
  // The form's state is held outside the guard, so that it survives a 401.
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: formSchema,
    toInput: (values) => ({ ...values, image: values.image?.uri }),
    onSubmit: upload.submit,
    onSuccess: () => closeScreen('Uploaded. It appears in the gallery once an admin approves it.'),
  });

  return (
    <VerifiedMemberGuard title="Share a photo">
      <FormScreenLayout
        eyebrow="Astrophotography"
        title="Share a photo"
        subtitle="Once an admin approves it, anyone can see it with your name."
        form={form}
        submitLabel={upload.canResume ? 'Resume upload' : 'Upload photo'}
        footer={form.isSubmitting && <UploadProgress progressFraction={upload.progressFraction} />}
      >
        <PhotoPickerField
          name="image"
          label="Photo"
          hint={`JPEG, PNG or HEIC, up to ${MAX_IMAGE_MEGABYTES} MB. Its location data is removed.`}
        />
        <PhotoDetailsFields />
      </FormScreenLayout>
    </VerifiedMemberGuard>
  );
}
