import * as z from 'zod';

import { createRequiredTextSchema, createTextSchema, idSchema } from './fields';
import { imageCreditSchema, imageIdSchema, imageUrlsSchema } from './publishedImage';

export const CONTENT_KINDS = ['learning', 'laureate', 'story', 'manipur_scientist'] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];

const MAX_SOURCE_COUNT = 30;
const MAX_POSITION = 99_999;

export const contentInputSchema = z.object({
  kind: z.enum(CONTENT_KINDS, 'Choose a section'),
  title: createRequiredTextSchema(120, 'Enter a title'),
  summary: createTextSchema(240).default(''),
  /** Markdown. */
  body: createRequiredTextSchema(20_000, 'Write the article'),
  imageId: imageIdSchema.nullable().default(null),
  imageTitle: createTextSchema(160).default(''),
  imageCredit: imageCreditSchema.default(''),
  /** Each is a description, a URL, or both as `description: URL`. */
  sources: z
    .array(createRequiredTextSchema(500, 'Enter a source'))
    .max(MAX_SOURCE_COUNT, `List at most ${MAX_SOURCE_COUNT} sources`),
  /** False limits the item to verified members. */
  public: z.boolean(),
  /** A section lists its items by ascending position. */
  position: z.int(`Enter a whole number from 0 to ${MAX_POSITION}`).min(0).max(MAX_POSITION),
});

export type ContentInput = z.infer<typeof contentInputSchema>;

export const contentItemSchema = contentInputSchema.extend({
  id: idSchema,
  ...imageUrlsSchema.shape,
});

export type ContentItem = z.infer<typeof contentItemSchema>;
