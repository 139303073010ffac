import { IMAGE_LONG_EDGE_PIXELS, MAX_IMAGE_MEGAPIXELS } from '@atiya/core/rules/imageLimits';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { createFieldError } from '../http/HttpError';

export type EncodedImage = { full: Buffer; thumbnail: Buffer; width: number; height: number };

const THUMBNAIL_LONG_EDGE_PIXELS = 480;

// Decoding one image at a time, with no operation cache, bounds memory under parallel uploads.
const limitConcurrency = pLimit(1);
sharp.cache(false);

function throwUnreadableImage(): never {
  throw createFieldError('image', 'This file is not a readable JPEG or PNG image');
}

async function assertSupportedImage(input: Buffer | string): Promise<void> {
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (format !== 'jpeg' && format !== 'png') throwUnreadableImage();
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw createFieldError(
      'image',
      `Choose an image of at most ${MAX_IMAGE_MEGAPIXELS} megapixels`,
    );
  }
}

function resizeToJpeg(input: Buffer | string, longEdgePixels: number): ReturnType<typeof sharp> {
  return sharp(input)
    .autoOrient()
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 86 });
}

/** Re-encodes `input` (bytes or a file path) as upright JPEGs. sharp copies no metadata. */
export async function encodeImage(input: Buffer | string): Promise<EncodedImage> {
  await assertSupportedImage(input);
  return limitConcurrency(async () => {
    const { data: full, info } = await resizeToJpeg(input, IMAGE_LONG_EDGE_PIXELS)
      .toBuffer({ resolveWithObject: true })
      .catch(throwUnreadableImage);
    const thumbnail = await resizeToJpeg(full, THUMBNAIL_LONG_EDGE_PIXELS).toBuffer();
    return { full, thumbnail, width: info.width, height: info.height };
  });
}
