import * as z from 'zod';

import { applicationSchema } from './application';
import { memberSchema } from './member';

/** Rows are exported whole, so that a column added later is never left out. */
const rowsSchema = z.array(z.record(z.string(), z.unknown()));

export const dataExportSchema = z.object({
  exportedAt: z.string(),
  member: memberSchema.loose(),
  applications: z.array(applicationSchema),
  registrations: rowsSchema,
  photos: rowsSchema,
  journalEntries: rowsSchema,
  challengeEntries: rowsSchema,
  threads: rowsSchema,
  replies: rowsSchema,
  reports: rowsSchema,
  blocks: rowsSchema,
  /** The files of `photos` and `journalEntries`. `dataUrl` is null for one that no longer exists. */
  images: z.array(z.object({ storagePath: z.string(), dataUrl: z.string().nullable() })),
});

export type DataExport = z.infer<typeof dataExportSchema>;
export type ExportedRows = Omit<DataExport, 'images'>;
