import { normalizeDegrees } from './angles';
import type { HorizontalPosition } from './positions';

const COMPASS_DIRECTIONS = [
  { short: 'N', long: 'north' },
  { short: 'NE', long: 'north-east' },
  { short: 'E', long: 'east' },
  { short: 'SE', long: 'south-east' },
  { short: 'S', long: 'south' },
  { short: 'SW', long: 'south-west' },
  { short: 'W', long: 'west' },
  { short: 'NW', long: 'north-west' },
] as const;

const [NORTH] = COMPASS_DIRECTIONS;
const OVERHEAD_ALTITUDE_DEGREES = 85;

/** Returns the nearest of the eight compass points. Azimuths from 337.5° wrap to north. */
export function getCompassDirection(azimuthDegrees: number): (typeof COMPASS_DIRECTIONS)[number] {
  return COMPASS_DIRECTIONS[Math.round(normalizeDegrees(azimuthDegrees) / 45)] ?? NORTH;
}

/** "26° up in the east", for an object that has risen. */
export function describePosition({ altitudeDegrees, azimuthDegrees }: HorizontalPosition): string {
  const direction = getCompassDirection(azimuthDegrees).long;
  const roundedDegrees = Math.round(altitudeDegrees);
  if (roundedDegrees <= 0) return `on the horizon in the ${direction}`;
  if (roundedDegrees >= OVERHEAD_ALTITUDE_DEGREES) return `${roundedDegrees}° up, overhead`;
  return `${roundedDegrees}° up in the ${direction}`;
}
