import * as z from 'zod';

export const societySchema = z.object({ name: z.string(), contactEmail: z.string() });

export type Society = z.infer<typeof societySchema>;
