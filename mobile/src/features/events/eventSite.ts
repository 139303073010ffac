import type { SocietyEvent } from '@atiya/core/schemas/event';

import type { NamedSite } from '@/state/skySelectionStore';

export type EventVenue = Pick<SocietyEvent, 'venue' | 'lat' | 'lng'>;

/** Returns null for an event without coordinates. */
export function getEventSite({ venue, lat, lng }: EventVenue): NamedSite | null {
  if (lat === null || lng === null) return null;
  return { name: venue, coordinates: { latitudeDegrees: lat, longitudeDegrees: lng } };
}
