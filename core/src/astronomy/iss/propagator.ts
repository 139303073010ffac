import { millisecondsInMinute } from 'date-fns/constants';
import { json2satrec, type PositionAndVelocity, sgp4 } from 'satellite.js';

import type { OrbitElements } from '../../schemas/orbitElements';

/** Returns the TEME state in km and km/s, or null when SGP4 finds that the orbit has decayed. */
export type Propagator = (timeMs: number) => PositionAndVelocity | null;

/** `json2satrec` requires these fields, but they have no effect on the propagation. */
const UNUSED_OMM_FIELDS = {
  OBJECT_NAME: '',
  OBJECT_ID: '',
  NORAD_CAT_ID: 0,
  ELEMENT_SET_NO: 0,
  MEAN_MOTION_DOT: 0,
  MEAN_MOTION_DDOT: 0,
};

export function createPropagator(elements: OrbitElements): Propagator {
  const epochMs = Date.parse(elements.epochAt);
  const record = json2satrec({
    ...UNUSED_OMM_FIELDS,
    EPOCH: new Date(epochMs).toISOString(),
    MEAN_MOTION: elements.meanMotionRevolutionsPerDay,
    ECCENTRICITY: elements.eccentricity,
    INCLINATION: elements.inclinationDegrees,
    RA_OF_ASC_NODE: elements.ascendingNodeDegrees,
    ARG_OF_PERICENTER: elements.argumentOfPerigeeDegrees,
    MEAN_ANOMALY: elements.meanAnomalyDegrees,
    BSTAR: elements.dragTermPerEarthRadius,
  });
  return (timeMs) => sgp4(record, (timeMs - epochMs) / millisecondsInMinute);
}
