import { MAX_IMAGE_MEGABYTES } from '@atiya/core/rules/imageLimits';
import { useField, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme/tokens';

import { CaptionedImage } from './CaptionedImage';
import type { ImageUpload } from './useImageUpload';

const FIELD_NAME = 'imageId';

type Props = {
  upload: ImageUpload;
  isOptional?: boolean;
  /** Text fields that are shown with the image and emptied when it is removed. */
  captionFields?: (FieldProps & { nextField?: string })[];
};

/** Edits the form's `imageId`, which is null while there is no image. */
export function ImageUploadField({
  upload,
  isOptional = false,
  captionFields = [],
}: Props): ReactElement {
  const [{ value: imageId }, , { setValue }] = useField<string | null>(FIELD_NAME);
  const { setValues } = useFormikContext<object>();
  const idleLabel = imageId === null ? 'Choose an image' : 'Replace the image';

  function removeImage(): void {
    const emptyCaptions = Object.fromEntries(captionFields.map(({ name }) => [name, '']));
    void setValues((values) => ({ ...values, ...emptyCaptions, [FIELD_NAME]: null }));
  }

  return (
    <>
      <FieldFrame
        name={FIELD_NAME}
        label={isOptional ? 'Image (optional)' : 'Image'}
        hint={`JPEG, PNG or HEIC, up to ${MAX_IMAGE_MEGABYTES} MB. A 3:2 image fits best.`}
      >
        {imageId !== null && <CaptionedImage imageId={imageId} />}
        <View style={styles.actions}>
          <Button
            variant="outlined"
            icon="image-outline"
            label={
              upload.isPending
                ? `Uploading ${Math.round(upload.progressFraction * 100)}%`
                : idleLabel
            }
            isLoading={upload.isPending}
            onPress={() => upload.pickAndUpload(({ id }) => void setValue(id))}
            style={styles.pickButton}
          />
          {isOptional && imageId !== null && (
            <IconButton icon="trash-outline" label="Remove the image" onPress={removeImage} />
          )}
        </View>
      </FieldFrame>
      {imageId !== null && captionFields.map((field) => <TextField key={field.name} {...field} />)}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  pickButton: { flex: 1 },
});
