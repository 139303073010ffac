import * as z from 'zod';

import { MAX_POST_BODY_LENGTH, MAX_THREAD_TITLE_LENGTH } from '../rules/postLimits';
import { createRequiredTextSchema, idSchema } from './fields';
import { postSchema } from './post';

export const threadInputSchema = z.object({
  title: createRequiredTextSchema(MAX_THREAD_TITLE_LENGTH, 'Enter a title'),
  body: createRequiredTextSchema(MAX_POST_BODY_LENGTH, 'Write your message'),
});

export type ThreadInput = z.infer<typeof threadInputSchema>;

/** A repeated request with the same `id` creates no second thread. */
export const newThreadSchema = threadInputSchema.extend({ id: idSchema.optional() });

export type NewThread = z.infer<typeof newThreadSchema>;

export const threadSchema = postSchema.extend({
  title: z.string(),
  replyCount: z.number(),
  lastActivityAt: z.string(),
});

export type Thread = z.infer<typeof threadSchema>;

export const threadSummarySchema = threadSchema
  .omit({ body: true })
  .extend({ excerpt: z.string() });

export type ThreadSummary = z.infer<typeof threadSummarySchema>;
