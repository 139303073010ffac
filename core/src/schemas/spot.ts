import * as z from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';

export const spotInputSchema = z.object({
  name: createRequiredTextSchema(60, 'Enter the name of the spot'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  bortle: z.int('Choose a Bortle class from 1 to 9').min(1).max(9),
  notes: createTextSchema(2000),
});

export const spotSchema = spotInputSchema.extend({ id: idSchema });

export type SpotInput = z.infer<typeof spotInputSchema>;
export type Spot = z.infer<typeof spotSchema>;
