import * as z from 'zod';

export const memberSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  membershipNo: z.string().nullable(),
  status: z.enum(['applicant', 'approved', 'suspended']),
  emailVerified: z.boolean(),
  role: z.enum(['member', 'admin']),
  joinedAt: z.string(),
});

export type Member = z.infer<typeof memberSchema>;

export const sessionSchema = z.object({ token: z.string(), member: memberSchema });

export type Session = z.infer<typeof sessionSchema>;
