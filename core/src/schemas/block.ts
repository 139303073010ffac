import * as z from 'zod';

export const blockedMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  blockedAt: z.string(),
});

export type BlockedMember = z.infer<typeof blockedMemberSchema>;
