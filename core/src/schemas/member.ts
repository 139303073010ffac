import * as z from 'zod';

import { createTextSchema, personNameSchema } from './fields';
import { pageQuerySchema } from './page';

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

export const nameChangeSchema = z.object({ name: personNameSchema });

/** `search` matches any part of a name, email address or membership number. */
export const memberSearchSchema = pageQuerySchema.extend({
  search: createTextSchema(254).default(''),
});

export type MemberSearch = z.infer<typeof memberSearchSchema>;

export const memberChangeSchema = z
  .object({
    status: z.enum(['approved', 'suspended']).optional(),
    role: memberSchema.shape.role.optional(),
  })
  .refine(({ status, role }) => (status ?? role) !== undefined, 'Give a status or a role');

export type MemberChange = z.infer<typeof memberChangeSchema>;
