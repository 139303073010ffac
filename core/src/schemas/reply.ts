import * as z from 'zod';

import { MAX_POST_BODY_LENGTH } from '../rules/postLimits';
import { createRequiredTextSchema, idSchema } from './fields';

export const replyInputSchema = z.object({
  body: createRequiredTextSchema(MAX_POST_BODY_LENGTH, 'Write your reply'),
});

export type ReplyInput = z.infer<typeof replyInputSchema>;

/** A repeated request with the same `id` creates no second reply. */
export const newReplySchema = replyInputSchema.extend({ id: idSchema.optional() });

export type NewReply = z.infer<typeof newReplySchema>;
