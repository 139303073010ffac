import * as z from 'zod';

import { createTextSchema, idSchema } from './fields';

export const imageIdSchema = z.uuid('Choose an image');

export const imageCreditSchema = createTextSchema(160);

export const uploadedImageSchema = z.object({ id: idSchema });

export type UploadedImage = z.infer<typeof uploadedImageSchema>;

/** Paths on the API server, or null for an item without an image. */
export const imageUrlsSchema = z.object({
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});

export type ImageUrls = z.infer<typeof imageUrlsSchema>;

export function getImageUrls(imageId: string): Record<keyof ImageUrls, string> {
  return {
    imageUrl: `/images/${imageId}/full`,
    thumbnailUrl: `/images/${imageId}/thumbnail`,
  };
}

export function addImageUrls<Item extends { imageId: string | null }>(
  item: Item,
): Item & ImageUrls {
  if (item.imageId === null) return { ...item, imageUrl: null, thumbnailUrl: null };
  return { ...item, ...getImageUrls(item.imageId) };
}
