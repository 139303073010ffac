import type { UploadedImage } from '@atiya/core/schemas/publishedImage';
import { useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { showErrorToast } from '@/services/errorToasts';
import { pickImage } from '@/services/pickImage';
import { uploadImage } from '@/services/uploadImage';

export type ImageUpload = {
  isPending: boolean;
  progressFraction: number;
  /** Opens the picker and uploads the chosen image. A failure is shown as a toast. */
  pickAndUpload(onUploaded: (image: UploadedImage) => void): void;
};

export function useImageUpload(): ImageUpload {
  const { files } = useDevice();
  const [progressFraction, setProgressFraction] = useState(0);
  const { isPending, run } = useApiMutation(async (uri: string) => {
    setProgressFraction(0);
    return uploadImage<UploadedImage>({
      method: 'POST',
      url: '/admin/images',
      imagePart: await files.createUploadPart(uri),
      onProgress: setProgressFraction,
    });
  }, []);

  return {
    isPending,
    progressFraction,
    pickAndUpload(onUploaded) {
      pickImage().then((uri) => {
        if (uri !== null) run(uri, onUploaded);
      }, showErrorToast);
    },
  };
}
