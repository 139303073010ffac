import andromedaGalaxy from '../../../assets/sky/andromeda-galaxy.webp';
import christmasTreeCluster from '../../../assets/sky/christmas-tree-cluster.webp';
import helixNebula from '../../../assets/sky/helix-nebula.webp';
import jupiter from '../../../assets/sky/jupiter.webp';
import lagoonNebula from '../../../assets/sky/lagoon-nebula.webp';
import mars from '../../../assets/sky/mars.webp';
import mercury from '../../../assets/sky/mercury.webp';
import moon from '../../../assets/sky/moon.webp';
import neptune from '../../../assets/sky/neptune.webp';
import omegaNebula from '../../../assets/sky/omega-nebula.webp';
import orionNebula from '../../../assets/sky/orion-nebula.webp';
import pleiades from '../../../assets/sky/pleiades.webp';
import saturn from '../../../assets/sky/saturn.webp';
import sculptorGalaxy from '../../../assets/sky/sculptor-galaxy.webp';
import southernPinwheelGalaxy from '../../../assets/sky/southern-pinwheel-galaxy.webp';
import triangulumGalaxy from '../../../assets/sky/triangulum-galaxy.webp';
import uranus from '../../../assets/sky/uranus.webp';
import venus from '../../../assets/sky/venus.webp';

type SkyImage = { assetId: number; credit: string };

const PLUTON_CREDIT = 'Map by Oleg Pluton, CC BY 4.0';
const O_DONNELL_CREDIT = 'Dylan O’Donnell, public domain';
const HG731GZ_CREDIT = 'HG731GZ, CC BY 3.0';

const IMAGES_BY_OBJECT_ID: Record<string, SkyImage> = {
  moon: { assetId: moon, credit: 'USGS Astrogeology, Clementine data, public domain' },
  mercury: { assetId: mercury, credit: PLUTON_CREDIT },
  venus: { assetId: venus, credit: PLUTON_CREDIT },
  mars: { assetId: mars, credit: 'Courtesy NASA/JPL-Caltech' },
  jupiter: { assetId: jupiter, credit: 'Map by James Hastings-Trew, Cassini data' },
  saturn: { assetId: saturn, credit: PLUTON_CREDIT },
  uranus: { assetId: uranus, credit: PLUTON_CREDIT },
  neptune: { assetId: neptune, credit: PLUTON_CREDIT },
  m8: { assetId: lagoonNebula, credit: O_DONNELL_CREDIT },
  m17: { assetId: omegaNebula, credit: O_DONNELL_CREDIT },
  m31: { assetId: andromedaGalaxy, credit: 'LEE and HG731GZ, CC BY 3.0' },
  m33: { assetId: triangulumGalaxy, credit: HG731GZ_CREDIT },
  m42: { assetId: orionNebula, credit: HG731GZ_CREDIT },
  m45: { assetId: pleiades, credit: HG731GZ_CREDIT },
  m83: { assetId: southernPinwheelGalaxy, credit: 'TRAPPIST/E. Jehin/ESO, CC BY 4.0' },
  ngc253: { assetId: sculptorGalaxy, credit: HG731GZ_CREDIT },
  ngc2264: { assetId: christmasTreeCluster, credit: O_DONNELL_CREDIT },
  ngc7293: { assetId: helixNebula, credit: O_DONNELL_CREDIT },
};

export function getImageAssetId(objectId: string): number | undefined {
  return IMAGES_BY_OBJECT_ID[objectId]?.assetId;
}

/** Returns undefined for an object that has no bundled image. */
export function getImageCredit(objectId: string): string | undefined {
  return IMAGES_BY_OBJECT_ID[objectId]?.credit;
}
