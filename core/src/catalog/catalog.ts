import { DEEP_SKY_ENTRIES } from './deepSky';
import { NAMED_STARS } from './namedStars';
import type { SkyObject } from './skyObject';
import { MOON_OBJECT, PLANET_OBJECTS } from './solarSystem';

export const SKY_OBJECTS: SkyObject[] = [
  MOON_OBJECT,
  ...PLANET_OBJECTS,
  ...NAMED_STARS,
  ...DEEP_SKY_ENTRIES,
];

export function findSkyObject(id: string): SkyObject | undefined {
  return SKY_OBJECTS.find((object) => object.id === id);
}
