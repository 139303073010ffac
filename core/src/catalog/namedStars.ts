import records from './data/namedStars.json';
import { classifyStarColor, type NamedStar, normalizeName, type StarColor } from './skyObject';

type NamedStarRecord = [string, number, number, number, number, string];

const FIRST_MAGNITUDE_LIMIT = 1.5;
const HIGHLIGHT_IDS = ['albireo', 'mizar'];

const COLOR_PHRASES: Record<StarColor, string> = {
  blue: 'A blue-white',
  white: 'A white',
  yellow: 'A yellow',
  orange: 'An orange',
};

const STAR_DESCRIPTIONS: Record<string, string> = {
  sirius:
    'The brightest star of the night sky, 8.6 light-years away. Orion’s Belt points down to it, and it flashes many colours when low.',
  canopus:
    'The second-brightest star of the night sky. From Manipur it makes a short, low arc in the south on winter nights, far below Sirius.',
  arcturus:
    'An orange giant 37 light-years away, and the brightest star north of the celestial equator. The curve of the Big Dipper’s handle leads to it.',
  rigilkentaurus:
    'Alpha Centauri, the nearest star system, 4.4 light-years away. From Manipur it climbs only about 4° above the southern horizon.',
  vega: 'A blue-white star 25 light-years away, and the brightest corner of the Summer Triangle.',
  capella:
    'A close pair of yellow giants 43 light-years away, seen as one golden star high in the winter sky.',
  rigel:
    'The blue supergiant at Orion’s foot. On a steady night a telescope shows a faint companion in its glare.',
  procyon:
    'A near neighbour, 11.5 light-years away. It makes the Winter Triangle with Sirius and Betelgeuse.',
  achernar:
    'The end of the river Eridanus: a hot star flattened by its fast spin. From Manipur it stays very low in the south.',
  betelgeuse:
    'The red supergiant at Orion’s shoulder, hundreds of times wider than the Sun. Its brightness changes over months.',
  hadar:
    'With Alpha Centauri, one of the two Pointers to the Southern Cross. From Manipur it needs a flat southern horizon.',
  altair:
    'A fast-spinning white star 17 light-years away, with a fainter star on each side. It is the southern corner of the Summer Triangle.',
  acrux:
    'The foot of the Southern Cross, and a double star in a telescope. From Manipur it barely clears the southern horizon.',
  aldebaran:
    'The orange eye of Taurus, 65 light-years away. It lies in front of the Hyades and is not part of the cluster.',
  spica:
    'Two hot blue stars that circle each other every four days, seen as one. Follow the Big Dipper’s handle past Arcturus to reach it.',
  antares:
    'The red supergiant at the heart of Scorpius. Its name means “rival of Mars”, for its colour.',
  pollux:
    'The brighter of the Gemini twins, an orange giant 34 light-years away. Compare its colour with Castor beside it.',
  fomalhaut:
    'The one bright star in a dim part of the southern autumn sky. It is 25 light-years away and ringed by dust.',
  mimosa:
    'A hot blue giant at the eastern tip of the Southern Cross. From Manipur it shows briefly, very low in the south.',
  deneb:
    'The tail of the Swan and a corner of the Summer Triangle. This supergiant looks bright from well over a thousand light-years away.',
  regulus:
    'The heart of Leo, at the foot of the Sickle. It lies almost on the ecliptic, so the Moon and planets often pass close by.',
  castor: 'One point to the eye, a close pair in a telescope, and in fact a family of six stars.',
  polaris:
    'The Pole Star stays within a degree of the north celestial pole all night. Its height above the horizon is about your latitude.',
  algol:
    'Every 2.87 days a dimmer companion passes in front of it, and it fades to a third of its usual brightness.',
  mizar:
    'The star at the bend of the Big Dipper’s handle. Good eyes see Alcor beside it, and a telescope splits Mizar itself in two.',
  albireo: 'The head of the Swan. A small telescope splits it into one gold star and one blue.',
  almach: 'A small telescope splits it into a bright golden star and a fainter blue companion.',
};

function createNamedStar(record: NamedStarRecord): NamedStar {
  const [name, rightAscensionDegrees, declinationDegrees, magnitude, colorIndex, constellation] =
    record;
  const id = normalizeName(name);
  const color = classifyStarColor(colorIndex);
  return {
    id,
    kind: 'star',
    name,
    rightAscensionDegrees,
    declinationDegrees,
    magnitude,
    color,
    constellation,
    minInstrument: 'eye',
    isHighlight: HIGHLIGHT_IDS.includes(id),
    description:
      STAR_DESCRIPTIONS[id] ??
      `${COLOR_PHRASES[color]} star in ${constellation}, bright enough to see from a town.`,
  };
}

/** Brightest first. */
export const NAMED_STARS = (records as NamedStarRecord[]).map(createNamedStar);

export const FIRST_MAGNITUDE_STARS = NAMED_STARS.filter(
  (star) => star.magnitude < FIRST_MAGNITUDE_LIMIT,
);
