import * as z from 'zod';

import { instantSchema, latitudeSchema, longitudeSchema } from './fields';
import { orbitElementsSchema } from './orbitElements';

/** The code of the 503 that `GET /iss` returns when the orbit is missing or has expired. */
export const ORBIT_UNAVAILABLE_CODE = 'ORBIT_UNAVAILABLE';

export const issStatusSchema = z.object({
  computedAt: instantSchema,
  position: z.object({
    latitudeDegrees: latitudeSchema,
    longitudeDegrees: longitudeSchema,
    altitudeKm: z.number(),
    speedKmPerSecond: z.number(),
  }),
  elements: orbitElementsSchema,
});

export type IssStatus = z.infer<typeof issStatusSchema>;

/** `activeEpochAt` is later than `importedEpochAt` when a newer element set stays in use. */
export const orbitImportResultSchema = z.object({
  importedEpochAt: instantSchema,
  activeEpochAt: instantSchema,
});

export type OrbitImportResult = z.infer<typeof orbitImportResultSchema>;
