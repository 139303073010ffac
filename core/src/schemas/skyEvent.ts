import * as z from 'zod';

import { createRequiredTextSchema, idSchema, instantSchema } from './fields';

export const SKY_EVENT_TYPES = ['conjunction', 'occultation', 'meteor_shower', 'eclipse'] as const;

export const skyEventInputSchema = z.object({
  type: z.enum(SKY_EVENT_TYPES, 'Choose a type'),
  title: createRequiredTextSchema(120, 'Enter a title'),
  peakAt: instantSchema,
  visibilityNote: createRequiredTextSchema(1000, 'Say when and where to look'),
});

export const skyEventSchema = skyEventInputSchema.extend({
  id: idSchema,
  // In UTC, an accepted instant can fall just outside the years that the input allows.
  peakAt: z.iso.datetime(),
});

/** `year` defaults to the current year in the society's zone. */
export const skyEventQuerySchema = z.object({
  year: z.coerce.number('Choose a year from 1900 to 2199').int().min(1900).max(2199).optional(),
});

export type SkyEventInput = z.infer<typeof skyEventInputSchema>;
export type SkyEvent = z.infer<typeof skyEventSchema>;
