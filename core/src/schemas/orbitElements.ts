import * as z from 'zod';

import { instantSchema } from './fields';

function createRangeSchema(label: string, minimum: number, maximum: number): z.ZodNumber {
  const message = `The ${label} must be a number from ${minimum} to ${maximum} for the ISS`;
  return z.number(message).min(minimum, message).max(maximum, message);
}

/**
 * SGP4 mean elements of the ISS, in the TEME frame. The ranges hold every orbit that the station
 * flies, and the pass search relies on them. SGP4 does not use the derivatives of the mean motion.
 */
export const orbitElementsSchema = z.object({
  epochAt: instantSchema,
  meanMotionRevolutionsPerDay: createRangeSchema('mean motion', 15, 16.5),
  eccentricity: createRangeSchema('eccentricity', 0, 0.01),
  inclinationDegrees: createRangeSchema('inclination', 51, 52),
  ascendingNodeDegrees: createRangeSchema('right ascension of the ascending node', 0, 360),
  argumentOfPerigeeDegrees: createRangeSchema('argument of perigee', 0, 360),
  meanAnomalyDegrees: createRangeSchema('mean anomaly', 0, 360),
  dragTermPerEarthRadius: createRangeSchema('drag term (BSTAR)', -0.1, 0.1),
});

export type OrbitElements = z.infer<typeof orbitElementsSchema>;
