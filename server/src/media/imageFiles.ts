import { randomUUID } from 'node:crypto';

import { idParametersSchema } from '@atiya/core/schemas/fields';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import type { MediaStorage } from '../adapters/mediaStorage';
import type { EncodedImage } from './encodeImage';

const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;

export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

/** For a route that ends in `/:id/image/:variant`. */
export const imageParametersSchema = idParametersSchema.extend({ variant: z.enum(IMAGE_VARIANTS) });

function getFileName(storagePath: string, variant: ImageVariant): string {
  return `${storagePath}.${variant}.jpg`;
}

/** Writes both variants and returns their storage path. */
export async function storeImage(
  mediaStorage: MediaStorage,
  image: EncodedImage,
  storagePath: string = randomUUID(),
): Promise<string> {
  for (const variant of IMAGE_VARIANTS) {
    await mediaStorage.writeFile(getFileName(storagePath, variant), image[variant]);
  }
  return storagePath;
}

export async function deleteImage(mediaStorage: MediaStorage, storagePath: string): Promise<void> {
  for (const variant of IMAGE_VARIANTS) {
    await mediaStorage.deleteFile(getFileName(storagePath, variant));
  }
}

export function readImage(
  mediaStorage: MediaStorage,
  storagePath: string,
  variant: ImageVariant,
): Promise<Buffer> {
  return mediaStorage.readFile(getFileName(storagePath, variant));
}

export async function sendImage(
  reply: FastifyReply,
  storagePath: string,
  variant: ImageVariant,
): Promise<void> {
  const bytes = await readImage(reply.server.mediaStorage, storagePath, variant);
  await reply.type('image/jpeg').send(bytes);
}
