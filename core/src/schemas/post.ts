import * as z from 'zod';

/** The fields that a thread and a reply share. */
export const postSchema = z.object({
  id: z.string(),
  /** Null, as is `authorName`, for a deleted thread that remains for its replies. */
  memberId: z.string().nullable(),
  authorName: z.string().nullable(),
  body: z.string(),
  /** True while reports hide the post from everyone but its author and admins. */
  hidden: z.boolean(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});

export type Post = z.infer<typeof postSchema>;
