type BortleClass = { name: string; description: string };

/** After John E. Bortle's scale (Sky & Telescope, February 2001). Index 0 is class 1. */
const BORTLE_CLASSES: [name: string, description: string][] = [
  ['Pristine sky', 'The Milky Way is bright enough to cast shadows.'],
  [
    'Truly dark sky',
    'The Milky Way is finely detailed, and clouds show only as gaps in the stars.',
  ],
  ['Rural sky', 'The Milky Way is rich in detail, with only a little glow on the horizon.'],
  ['Semi-rural sky', 'The Milky Way is clear overhead, but towns light parts of the horizon.'],
  ['Suburban sky', 'The Milky Way is pale overhead and lost near the horizon.'],
  ['Bright suburban sky', 'Only a trace of the Milky Way shows, straight overhead.'],
  ['Edge-of-city sky', 'The whole sky is greyish, and the Milky Way is all but gone.'],
  ['City sky', 'Many familiar constellations are missing some of their stars.'],
  ['Inner-city sky', 'Little shows besides the Moon, the planets and the brightest stars.'],
];

export const BORTLE_VALUES = BORTLE_CLASSES.map((_, index) => index + 1);

export function getBortleClass(bortle: number): BortleClass {
  const bortleClass = BORTLE_CLASSES[bortle - 1];
  if (!bortleClass) throw new RangeError(`bortle must be an integer in [1, 9], received ${bortle}`);
  const [name, description] = bortleClass;
  return { name, description };
}

export function formatBortleClass(bortle: number): string {
  return `Bortle ${bortle} · ${getBortleClass(bortle).name}`;
}
