import { millisecondsInDay } from 'date-fns/constants';

import type { OrbitElements } from '../../schemas/orbitElements';

export const ORBIT_STALE_AGE_DAYS = 3;
export const ORBIT_MAX_AGE_DAYS = 14;

/** A `stale` orbit is shown with its age; an `expired` one gives no position and no passes. */
export type OrbitFreshness = 'fresh' | 'stale' | 'expired';

type OrbitEpoch = Pick<OrbitElements, 'epochAt'>;

/** Negative when the epoch is after `now`. */
export function computeOrbitAgeDays({ epochAt }: OrbitEpoch, now: Date): number {
  return (now.getTime() - Date.parse(epochAt)) / millisecondsInDay;
}

/** The last instant for which `elements` give a position. */
export function getOrbitExpiry(elements: OrbitEpoch): Date {
  return new Date(Date.parse(elements.epochAt) + ORBIT_MAX_AGE_DAYS * millisecondsInDay);
}

/** SGP4's error grows on both sides of the epoch, so the limits apply to a future epoch too. */
export function getOrbitFreshness(elements: OrbitEpoch, now: Date): OrbitFreshness {
  const distanceDays = Math.abs(computeOrbitAgeDays(elements, now));
  if (distanceDays > ORBIT_MAX_AGE_DAYS) return 'expired';
  return distanceDays > ORBIT_STALE_AGE_DAYS ? 'stale' : 'fresh';
}
