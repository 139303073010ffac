import { getOrbitExpiry } from '@atiya/core/astronomy/iss/orbitAge';
import type { OrbitElements } from '@atiya/core/schemas/orbitElements';
import { formatInstant, getSocietyZoneSuffix } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';

export const MISSING_ORBIT_MESSAGE =
  'There is no recent Space Station orbit, so the app shows no position or passes.';

export function formatEpoch(epochAt: string): string {
  return formatInstant(epochAt, 'dateTime', 'society') + getSocietyZoneSuffix(epochAt);
}

/** "22 Nov" */
export function formatOrbitExpiry(elements: OrbitElements, zone: DisplayZone): string {
  return formatInstant(getOrbitExpiry(elements), 'dayMonth', zone);
}
