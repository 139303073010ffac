import * as z from 'zod';

import { calendarDateSchema, createRequiredTextSchema, createTextSchema, idSchema } from './fields';
import { imageCreditSchema, imageIdSchema } from './publishedImage';

export const CAROUSEL_IMAGE_COUNT = 8;

export const featuredImageInputSchema = z.object({
  imageId: imageIdSchema,
  title: createRequiredTextSchema(120, 'Enter a title'),
  credit: imageCreditSchema.min(1, 'Say who made the image'),
  /** The image's identifier in the archive that it came from, or empty. */
  sourceId: createTextSchema(200).default(''),
  /** The image is hidden until this date begins in the society's zone. */
  date: calendarDateSchema,
});

export type FeaturedImageInput = z.infer<typeof featuredImageInputSchema>;

export const featuredImageSchema = featuredImageInputSchema.extend({
  id: idSchema,
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
});

export type FeaturedImage = z.infer<typeof featuredImageSchema>;
