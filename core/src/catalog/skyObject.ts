import type { EquatorialPosition, PlanetName } from '../astronomy/positions';

/** In order of increasing aperture. */
export const INSTRUMENTS = ['eye', 'binocular', 'telescope'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export type StarColor = 'blue' | 'white' | 'yellow' | 'orange';

export type DeepSkyCategory =
  | `${'open' | 'globular'} cluster`
  | `${'emission' | 'reflection' | 'planetary'} nebula`
  | `${'spiral' | 'elliptical' | 'lenticular' | 'starburst'} galaxy`
  | 'supernova remnant'
  | 'star cloud'
  | 'double star'
  | 'asterism';

export type MeiteilonName = { romanized: string; meeteiMayek: string };

type CommonFields = {
  /** Stable and URL-safe: `moon`, `jupiter`, `sirius`, `m31`, `ngc869`. */
  id: string;
  name: string;
  minInstrument: Instrument;
  description: string;
  /** True for the Moon, the planets and the deep-sky and double-star showpieces. */
  isHighlight: boolean;
  meiteilonName?: MeiteilonName;
};

/** Coordinates are J2000. */
type FixedFields = CommonFields & EquatorialPosition & { magnitude: number; constellation: string };

export type SolarSystemObject = CommonFields & {
  kind: 'moon' | 'planet';
  body: 'Moon' | PlanetName;
};

export type NamedStar = FixedFields & { kind: 'star'; color: StarColor };

export type DeepSkyEntry = FixedFields & {
  kind: 'deep_sky';
  category: DeepSkyCategory;
  /** Catalogue numbers, the best known first: `['M31', 'NGC 224']`. */
  designations: [string, ...string[]];
  alternateNames: string[];
};

export type FixedObject = NamedStar | DeepSkyEntry;
export type SkyObject = SolarSystemObject | FixedObject;

export function isSolarSystemObject(object: SkyObject): object is SolarSystemObject {
  return object.kind === 'moon' || object.kind === 'planet';
}

/** Reduces a name to lower-case letters and digits, the form of ids and search keys. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’.-]/g, '');
}

/** Classifies a star by its B−V colour index. */
export function classifyStarColor(colorIndex: number): StarColor {
  if (colorIndex < 0.05) return 'blue';
  if (colorIndex < 0.6) return 'white';
  return colorIndex < 0.95 ? 'yellow' : 'orange';
}
