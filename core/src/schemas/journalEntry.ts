import * as z from 'zod';

import { createRequiredTextSchema, createTextSchema, instantSchema } from './fields';

export const journalDetailsSchema = z.object({
  target: createRequiredTextSchema(120, 'Enter what you observed'),
  observedAt: instantSchema,
  locationName: createTextSchema(120),
  seeing: z.int('Choose the seeing, from 1 to 5').min(1).max(5),
  notes: createTextSchema(10_000),
});

export type JournalDetails = z.infer<typeof journalDetailsSchema>;

export const journalEntrySchema = z.object({
  id: z.string(),
  target: z.string(),
  observedAt: z.string(),
  locationName: z.string(),
  seeing: z.number(),
  notes: z.string(),
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
