import * as z from 'zod';

import { idSchema } from './fields';

export const reportTargetSchema = z.object({
  targetType: z.enum(['thread', 'reply', 'photo']),
  targetId: idSchema,
});

export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** A thread, reply or photo with reports that no admin has reviewed. */
export const reportedPostSchema = reportTargetSchema.extend({
  id: z.string(),
  /** The thread itself, or the one that holds the reply. Null for a photo. */
  threadId: z.string().nullable(),
  authorName: z.string(),
  title: z.string().nullable(),
  body: z.string().nullable(),
  imageUrl: z.string().nullable(),
  hidden: z.boolean(),
  openReportCount: z.number(),
  reportedAt: z.string(),
});

export type ReportedPost = z.infer<typeof reportedPostSchema>;

export const reportReviewSchema = z.object({ decision: z.enum(['restore', 'remove']) });

export type ReportReview = z.infer<typeof reportReviewSchema>;
