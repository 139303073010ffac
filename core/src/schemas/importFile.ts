import * as z from 'zod';

export const MAX_IMPORT_BYTES = 500_000;
export const IMPORT_TOO_LARGE_MESSAGE = `Choose a file of at most ${MAX_IMPORT_BYTES / 1000} kB`;

/** The body of an import route. The text is not trimmed, so that row numbers match the file. */
export const importFileSchema = z.object({
  text: z
    .string()
    .max(MAX_IMPORT_BYTES, IMPORT_TOO_LARGE_MESSAGE)
    .regex(/\S/, 'Choose a file or paste its text'),
});
