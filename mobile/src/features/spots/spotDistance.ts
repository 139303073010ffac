import { computeDistanceKm } from '@atiya/core/geography/coordinates';
import type { Spot } from '@atiya/core/schemas/spot';

import type { Site } from '@/features/location/useSite';

import { toNamedSite } from './useSpots';

function computeSpotDistanceKm(spot: Spot, site: Site): number {
  return computeDistanceKm(site.coordinates, toNamedSite(spot).coordinates);
}

export function describeSpotDistance(spot: Spot, site: Site): string {
  const distanceKm = computeSpotDistanceKm(spot, site);
  const origin = site.source === 'device' ? 'you' : site.name;
  return `${distanceKm < 1 ? 'under 1' : Math.round(distanceKm)}\u00A0km from ${origin}`;
}

/** Darkest first, and nearest to `site` first within a Bortle class. */
export function sortSpots(spots: Spot[], site: Site): Spot[] {
  return [...spots].sort(
    (first, second) =>
      first.bortle - second.bortle ||
      computeSpotDistanceKm(first, site) - computeSpotDistanceKm(second, site),
  );
}
