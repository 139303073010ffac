import * as z from 'zod';

import { emailSchema, personNameSchema } from './fields';
import { memberSearchSchema } from './member';

const applicationStatusSchema = z.enum(['pending', 'approved', 'rejected']);

export const applicationSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  status: applicationStatusSchema,
  membershipNo: z.string().nullable(),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
});

export const applicationInputSchema = z.object({ name: personNameSchema, email: emailSchema });

export const applicationSearchSchema = memberSearchSchema.extend({
  status: applicationStatusSchema.default('pending'),
});

export const applicationDecisionSchema = z.object({
  status: applicationStatusSchema.exclude(['pending']),
});

export type Application = z.infer<typeof applicationSchema>;
export type ApplicationInput = z.infer<typeof applicationInputSchema>;
export type ApplicationSearch = z.infer<typeof applicationSearchSchema>;
export type ApplicationDecision = z.infer<typeof applicationDecisionSchema>;
