import * as z from 'zod';

/** The body of every 4xx and 5xx response. `message` and `fieldErrors` are shown to the user. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A message for each invalid field, keyed by the field's dotted path. */
export type FieldErrors = Record<string, string>;
