/** The deep-sky objects in the Highlights filter, by id, each with its own description. */
export const SHOWPIECE_DESCRIPTIONS: Record<string, string> = {
  m1: 'The remains of a star seen to explode in 1054. A small telescope shows a faint oval glow near the tip of the Bull’s southern horn.',
  m3: 'A ball of about half a million old stars, halfway between Arcturus and Cor Caroli. A telescope begins to resolve its edge.',
  m4: 'One of the nearest globular clusters, just west of Antares. A telescope shows a bar of stars across its middle.',
  m5: 'One of the finest globular clusters: a fuzzy star in binoculars, and a grainy ball with a bright core in a telescope.',
  m6: 'Its stars trace a pair of open wings above the sting of Scorpius. It fits in the same binocular view as Ptolemy’s Cluster.',
  m7: 'A bright patch beside the sting of Scorpius, recorded by Ptolemy in the second century. Binoculars break it into dozens of stars.',
  m8: 'A cloud of glowing gas above the spout of the Sagittarius Teapot. A telescope shows a young cluster and the dark lane that gives it its name.',
  m11: 'One of the richest open clusters. Binoculars show a wedge of haze, and a telescope a dense fan of stars.',
  m13: 'Several hundred thousand stars on the western side of the Keystone of Hercules. A telescope at 100× picks out the outer ones.',
  m17: 'A bright star-forming cloud. In a small telescope its bar and hook look like a swan on water.',
  m22: 'A large, bright globular cluster beside the lid of the Sagittarius Teapot, and one of the easiest to resolve into stars.',
  m27: 'Gas shed by a dying star. Binoculars show a small grey patch, and a telescope the shape of an apple core.',
  m31: 'The nearest large galaxy, 2.5 million light-years away. From a dark site the eye sees a long smudge, and binoculars show it several Moons wide.',
  m33: 'A face-on spiral in our own group of galaxies. Its light is spread thinly, so use binoculars on a moonless night.',
  m35: 'A cluster as wide as the full Moon, at the feet of Gemini. A telescope shows curving chains of stars.',
  m37: 'The richest of the three Messier clusters in Auriga. A telescope shows a crowd of faint stars around one orange one.',
  m42: 'A birthplace of stars about 1,350 light-years away, in Orion’s Sword. Binoculars show its wings, and a telescope the four Trapezium stars at its heart.',
  m44: 'A misty patch in the middle of Cancer, about 600 light-years away. Binoculars turn it into a swarm of stars.',
  m45: 'A young cluster about 440 light-years away. Most eyes see six stars, as Meitei tradition counts them, and binoculars show dozens.',
  m51: 'A face-on spiral tugging at a smaller galaxy, near the end of the Big Dipper’s handle. A small telescope shows two soft glows.',
  m57: 'A tiny smoke ring between the two southern stars of Lyra, blown off by a dying star. Use about 100×.',
  m81: 'A bright spiral 12 million light-years away. At low power it shares the view with the thin Cigar Galaxy.',
  m104: 'A nearly edge-on galaxy with a large central bulge. Under a dark sky a telescope shows the dust lane that forms the brim of the hat.',
  melotte25:
    'The nearest open cluster, about 150 light-years away. Its V of stars makes the face of the Bull and fills a binocular view.',
  ngc253:
    'A dusty spiral seen almost edge-on, about 11 million light-years away. Binoculars show a long streak south of Diphda.',
  ngc869:
    'Two young clusters side by side, between Perseus and Cassiopeia. They are best together, in binoculars or at low power.',
  ngc5139:
    'The largest globular cluster of the Milky Way, with about ten million stars. From Manipur it passes low in the south on spring nights.',
  ngc6231:
    'A tight knot of hot young stars in the tail of Scorpius. To the eye it forms the head of the “False Comet”.',
  collinder399:
    'Six stars in a row and four in a hook, lined up by chance. Sweep with binoculars a third of the way from Altair to Vega.',
};
