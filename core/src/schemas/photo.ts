import * as z from 'zod';

import { calendarDateSchema, createRequiredTextSchema, createTextSchema, idSchema } from './fields';
import { pageQuerySchema } from './page';

/** Multipart fields cannot be null, so an absent or empty field stands for null too. */
function createOptionalSchema(schema: z.ZodType<string>): z.ZodType<string | null> {
  return z
    .preprocess((value) => (value === '' ? null : value), schema.nullable())
    .transform((text) => text || null)
    .default(null);
}

export const photoDetailsSchema = z.object({
  title: createRequiredTextSchema(120, 'Enter a title'),
  target: createOptionalSchema(createTextSchema(120)),
  equipment: createOptionalSchema(createTextSchema(300)),
  capturedAt: createOptionalSchema(calendarDateSchema),
});

export type PhotoDetails = z.infer<typeof photoDetailsSchema>;

/** The text fields of an upload. Repeating an upload with the same `id` creates no second photo. */
export const photoUploadSchema = photoDetailsSchema.extend({ id: idSchema.optional() });

export const galleryQuerySchema = pageQuerySchema.extend({
  status: z.literal('approved').optional(),
});

export const photoReviewSchema = z.object({
  status: z.enum(['approved', 'rejected']),
  revision: z.int32(),
});

export type PhotoReview = z.infer<typeof photoReviewSchema>;

export const photoSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  title: z.string(),
  target: z.string().nullable(),
  equipment: z.string().nullable(),
  capturedAt: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected']),
  hidden: z.boolean(),
  revision: z.number(),
  createdAt: z.string(),
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
});

export type Photo = z.infer<typeof photoSchema>;
