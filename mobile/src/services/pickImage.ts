import {
  IMAGE_LONG_EDGE_PIXELS,
  IMAGE_TOO_LARGE_MESSAGE,
  MAX_IMAGE_BYTES,
} from '@atiya/core/rules/imageLimits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { UserFacingError } from './ApiError';

async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size is upright; the size that the picker reports can precede EXIF rotation.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > IMAGE_LONG_EDGE_PIXELS) {
    context.resize(
      width >= height ? { width: IMAGE_LONG_EDGE_PIXELS } : { height: IMAGE_LONG_EDGE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return result.uri;
}

/** Returns the URI of the chosen image as a JPEG of at most 2048 px, or null if none is chosen. */
export async function pickImage(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  if ((asset.fileSize ?? 0) > MAX_IMAGE_BYTES) throw new UserFacingError(IMAGE_TOO_LARGE_MESSAGE);
  return convertToJpeg(asset.uri).catch((cause: unknown) => {
    throw new UserFacingError('Choose a JPEG, PNG or HEIC image', { cause });
  });
}
