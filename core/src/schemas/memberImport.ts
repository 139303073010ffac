import * as z from 'zod';

const memberImportRowSchema = z.object({
  rowNumber: z.number(),
  name: z.string(),
  email: z.string(),
  /** Null: the next free number is assigned. */
  membershipNo: z.string().nullable(),
  /** Only `new` rows are imported. */
  outcome: z.enum(['new', 'existing', 'duplicate', 'invalid']),
  /** Why the row is not imported. */
  reason: z.string().nullable(),
});

export const memberImportSchema = z.object({ rows: z.array(memberImportRowSchema) });

export type MemberImportRow = z.infer<typeof memberImportRowSchema>;
export type MemberImport = z.infer<typeof memberImportSchema>;
