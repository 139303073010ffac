import stateRings from '../catalog/data/stateOutlines.json';
import landRings from '../catalog/data/worldLand.json';
import type { Coordinates } from './coordinates';

/** A closed outline. Its first vertex is not repeated at the end. */
type Ring = [longitudeDegrees: number, latitudeDegrees: number][];

function toOutline(ring: number[][]): Coordinates[] {
  return (ring as Ring).map(([longitudeDegrees, latitudeDegrees]) => ({
    latitudeDegrees,
    longitudeDegrees,
  }));
}

const { Manipur: manipurRing, ...neighborRings } = stateRings;

export const MANIPUR_OUTLINE = toOutline(manipurRing);

export const NEIGHBOR_STATE_OUTLINES = Object.values(neighborRings).map(toOutline);

export const WORLD_LAND_RINGS = landRings as Ring[];
