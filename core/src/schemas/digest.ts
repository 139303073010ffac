import * as z from 'zod';

import { calendarDateSchema, createRequiredTextSchema, idSchema } from './fields';
import { imageCreditSchema, imageIdSchema, imageUrlsSchema } from './publishedImage';

export const digestInputSchema = z.object({
  /** The digest is hidden until this date begins in the society's zone. */
  date: calendarDateSchema,
  title: createRequiredTextSchema(120, 'Enter a title'),
  body: createRequiredTextSchema(4000, 'Write the digest'),
  imageId: imageIdSchema.nullable().default(null),
  imageCredit: imageCreditSchema.default(''),
});

export type DigestInput = z.infer<typeof digestInputSchema>;

export const digestSchema = digestInputSchema.extend({ id: idSchema, ...imageUrlsSchema.shape });

export type Digest = z.infer<typeof digestSchema>;

/** Today's digest, else the latest before it, else null. */
export const currentDigestSchema = z.object({ digest: digestSchema.nullable() });

export type CurrentDigest = z.infer<typeof currentDigestSchema>;
