import type { PhotoDetails } from '@atiya/core/schemas/photo';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { createOfflineError, isRetryableError, UserFacingError } from '@/services/ApiError';
import { uploadImage } from '@/services/uploadImage';

import { deleteIfPresent } from '../community/deleteIfPresent';
import { PHOTO_QUERY_KEYS } from './photoQueries';

/** `image` is the URI of the picked file. */
type PhotoUploadInput = PhotoDetails & { image: string };

type PhotoUpload = {
  progressFraction: number;
  /** True after one failed attempt. The next failure ends the upload with an error. */
  canResume: boolean;
  submit(input: PhotoUploadInput): Promise<void>;
};

const INTERRUPTED_MESSAGE = 'The upload was interrupted. Your photo and details are still here.';
const FAILED_MESSAGE = 'The upload failed again. Try later, with a better connection.';

export function usePhotoUpload(): PhotoUpload {
  const { files } = useDevice();
  // Every attempt has the same id, so one that was stored without a response is not duplicated.
  const [photoId] = useState(randomUUID);
  const [progressFraction, setProgressFraction] = useState(0);
  const [canResume, setCanResume] = useState(false);
  const attemptedImage = useRef<string>(null);

  async function sendPhoto({ image, ...details }: PhotoUploadInput): Promise<void> {
    // The server keeps the first image that it stored under an id.
    if ((attemptedImage.current ?? image) !== image) await deleteIfPresent(`/photos/${photoId}`);
    attemptedImage.current = image;

    const textFields = Object.entries(details).map(([name, text]) => [name, text ?? '']);
    await uploadImage({
      method: 'POST',
      url: '/photos',
      imagePart: await files.createUploadPart(image),
      fields: { id: photoId, ...Object.fromEntries(textFields) },
      onProgress: setProgressFraction,
    });
  }

  const { submit } = useApiMutation(async (input: PhotoUploadInput) => {
    if (!onlineManager.isOnline()) throw createOfflineError();
    setProgressFraction(0);
    await sendPhoto(input).catch((cause: unknown) => {
      if (!isRetryableError(cause)) throw cause;
      setCanResume(!canResume);
      throw new UserFacingError(canResume ? FAILED_MESSAGE : INTERRUPTED_MESSAGE, { cause });
    });
  }, PHOTO_QUERY_KEYS);

  return { progressFraction, canResume, submit };
}
