import { Body, Constellation, EquatorFromVector, GeoVector } from 'astronomy-engine';

import { isSolarSystemObject, type SkyObject } from '../catalog/skyObject';

/** The IAU constellation that contains `object` at `time`, seen from the Earth's centre. */
export function findConstellationName(object: SkyObject, time: Date): string {
  if (!isSolarSystemObject(object)) return object.constellation;
  const { ra, dec } = EquatorFromVector(GeoVector(Body[object.body], time, true));
  return Constellation(ra, dec).name;
}
