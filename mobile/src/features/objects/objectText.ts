import type { SkyObject } from '@atiya/core/catalog/skyObject';

const KIND_NAMES = { moon: 'Earth’s moon', planet: 'Planet', star: 'Star' } as const;
const EASY_MAGNITUDE_LIMIT = 3;

/** "Planet" or "Spiral galaxy" */
export function getKindName(object: SkyObject): string {
  if (object.kind !== 'deep_sky') return KIND_NAMES[object.kind];
  return object.category.charAt(0).toUpperCase() + object.category.slice(1);
}

/** The catalogue numbers and then the other names of `object`, without its main name. */
export function listOtherNames(object: SkyObject): string[] {
  if (object.kind !== 'deep_sky') return [];
  return [...object.designations, ...object.alternateNames].filter((name) => name !== object.name);
}

export function describeInstrument(object: SkyObject, magnitude: number): string {
  if (object.minInstrument === 'telescope') return 'Needs a small telescope';
  if (object.minInstrument === 'binocular') return 'Needs binoculars';
  return magnitude <= EASY_MAGNITUDE_LIMIT
    ? 'Easy with the naked eye'
    : 'Naked eye, under a dark sky';
}
