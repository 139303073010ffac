import records from './data/deepSky.json';
import { SHOWPIECE_DESCRIPTIONS } from './showpieces';
import {
  type DeepSkyCategory,
  type DeepSkyEntry,
  type Instrument,
  type MeiteilonName,
  normalizeName,
} from './skyObject';

type DeepSkyRecord = [
  DeepSkyEntry['designations'],
  string[],
  DeepSkyCategory,
  number,
  number,
  number,
  Instrument,
  string,
];

const MEITEILON_NAMES: Record<string, MeiteilonName> = {
  m45: { romanized: 'Khongjomnubi', meeteiMayek: 'ꯈꯣꯡꯖꯣꯝꯅꯨꯕꯤ' },
};

const CATEGORY_NOTES: Record<DeepSkyCategory, string> = {
  'open cluster': 'Its stars formed together from one cloud, and look best at low power.',
  'globular cluster': 'This dense ball of very old stars looks like a round glow at low power.',
  'emission nebula': 'Hot young stars make its gas glow. It looks grey to the eye.',
  'reflection nebula': 'Its dust shines by the light of nearby stars, and needs a dark sky.',
  'planetary nebula': 'It is a shell of gas shed by a dying star.',
  'spiral galaxy': 'On a moonless night, look slightly to one side to catch its faint disc.',
  'elliptical galaxy': 'It shows as a smooth glow that brightens towards the middle.',
  'lenticular galaxy': 'It shows as a soft oval glow, best on a moonless night.',
  'starburst galaxy': 'It is forming stars far faster than the Milky Way.',
  'supernova remnant': 'It is the expanding debris of an exploded star.',
  'star cloud': 'It is a distant stretch of the Milky Way, seen through a gap in the dust.',
  'double star': 'It shows as two points of light close together.',
  asterism: 'Its stars are unrelated, and only happen to lie in the same direction.',
};

function composeDescription(category: DeepSkyCategory, constellation: string): string {
  const article = /^[aeiou]/.test(category) ? 'An' : 'A';
  return `${article} ${category} in ${constellation}. ${CATEGORY_NOTES[category]}`;
}

function createDeepSkyEntry(record: DeepSkyRecord): DeepSkyEntry {
  const [designations, names, category, ...details] = record;
  const [rightAscensionDegrees, declinationDegrees, magnitude, minInstrument, constellation] =
    details;
  const [name = designations[0], ...alternateNames] = names;
  const id = normalizeName(designations[0]);
  return {
    id,
    kind: 'deep_sky',
    name,
    alternateNames,
    meiteilonName: MEITEILON_NAMES[id],
    designations,
    category,
    rightAscensionDegrees,
    declinationDegrees,
    magnitude,
    minInstrument,
    constellation,
    isHighlight: id in SHOWPIECE_DESCRIPTIONS,
    description: SHOWPIECE_DESCRIPTIONS[id] ?? composeDescription(category, constellation),
  };
}

export const DEEP_SKY_ENTRIES = (records as DeepSkyRecord[]).map(createDeepSkyEntry);
