import { normalizeDegrees } from './angles';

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

/** Returns the nearest of the eight compass points. Azimuths from 337.5° wrap to north. */
export function getCompassDirection(azimuthDegrees: number): (typeof COMPASS_DIRECTIONS)[number] {
  return COMPASS_DIRECTIONS[Math.round(normalizeDegrees(azimuthDegrees) / 45)] ?? NORTH;
}
