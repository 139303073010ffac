import type { PlanetName } from '../astronomy/positions';
import { type Instrument, normalizeName, type SolarSystemObject } from './skyObject';

export const MOON_OBJECT: SolarSystemObject = {
  id: 'moon',
  kind: 'moon',
  body: 'Moon',
  name: 'Moon',
  meiteilonName: { romanized: 'Tha', meeteiMayek: 'ꯊꯥ' },
  minInstrument: 'eye',
  isHighlight: true,
  description:
    'The dark patches are plains of ancient lava. Point binoculars at the line between day and night, where long shadows make craters and mountains stand out.',
};

function createPlanet(
  body: PlanetName,
  minInstrument: Instrument,
  description: string,
): SolarSystemObject {
  const id = normalizeName(body);
  return { id, kind: 'planet', body, name: body, minInstrument, isHighlight: true, description };
}

/** In order of distance from the Sun. */
export const PLANET_OBJECTS: SolarSystemObject[] = [
  createPlanet(
    'Mercury',
    'eye',
    'Never far from the Sun, it shows for a few weeks at a time, low in the dusk or dawn. Find a clear horizon, and use binoculars only while the Sun is down.',
  ),
  createPlanet(
    'Venus',
    'eye',
    'The brightest planet, wrapped in white cloud. A small telescope shows phases like the Moon’s, from a small round disc to a large thin crescent.',
  ),
  createPlanet(
    'Mars',
    'eye',
    'Rusty dust gives it an orange glow. Near opposition, about every 26 months, a telescope can show dark markings and a white polar cap.',
  ),
  createPlanet(
    'Jupiter',
    'eye',
    'Steady binoculars show its four largest moons in a line. A small telescope adds the two dark cloud belts.',
  ),
  createPlanet(
    'Saturn',
    'eye',
    'A steady, pale gold point to the eye. A small telescope at about 30× shows its rings, with its largest moon, Titan, close by.',
  ),
  createPlanet(
    'Uranus',
    'binocular',
    'An ice giant that looks like a faint star in binoculars. A telescope at 100× turns it into a tiny blue-green disc.',
  ),
  createPlanet(
    'Neptune',
    'telescope',
    'The farthest planet: its light takes four hours to reach us. A telescope at high power shows a very small bluish dot.',
  ),
];
