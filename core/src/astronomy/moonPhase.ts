import { millisecondsInDay } from 'date-fns/constants';

import { assertValidTime } from './observer';

const UNIX_EPOCH_JULIAN_DATE = 2440587.5;
const REFERENCE_NEW_MOON_JULIAN_DATE = 2451550.1;
const LUNATION_DAYS = 29.530588853;
const ILLUMINATION_PERIOD_DAYS = 29.53;
const PRINCIPAL_PHASE_HALF_WIDTH_DAYS = 1;

/** Each principal phase in order from age 0, with the intermediate phase that follows it. */
const PHASE_SEQUENCE = [
  ['New Moon', 'Waxing crescent'],
  ['First quarter', 'Waxing gibbous'],
  ['Full Moon', 'Waning gibbous'],
  ['Last quarter', 'Waning crescent'],
] as const;

export type PrincipalPhaseName = (typeof PHASE_SEQUENCE)[number][0];
export type MoonPhaseName = (typeof PHASE_SEQUENCE)[number][number];
export type MoonPhase = { ageDays: number; illuminationFraction: number; phaseName: MoonPhaseName };

export const PRINCIPAL_PHASE_NAMES = PHASE_SEQUENCE.map(([principalName]) => principalName);

function getPhaseName(ageDays: number): MoonPhaseName {
  for (const [index, [principalName, intermediateName]] of PHASE_SEQUENCE.entries()) {
    const elapsedDays = ageDays - (index * LUNATION_DAYS) / 4;
    if (elapsedDays <= PRINCIPAL_PHASE_HALF_WIDTH_DAYS) return principalName;
    if (elapsedDays < LUNATION_DAYS / 4 - PRINCIPAL_PHASE_HALF_WIDTH_DAYS) return intermediateName;
  }
  return 'New Moon';
}

/** Phase of the mean lunation. `illuminationFraction` is within 0.085 of the true lit fraction. */
export function computeMoonPhase(time: Date): MoonPhase {
  assertValidTime(time);
  const julianDate = time.getTime() / millisecondsInDay + UNIX_EPOCH_JULIAN_DATE;
  const elapsedDays = julianDate - REFERENCE_NEW_MOON_JULIAN_DATE;
  const ageDays = ((elapsedDays % LUNATION_DAYS) + LUNATION_DAYS) % LUNATION_DAYS;
  return {
    ageDays,
    illuminationFraction: (1 - Math.cos((2 * Math.PI * ageDays) / ILLUMINATION_PERIOD_DAYS)) / 2,
    phaseName: getPhaseName(ageDays),
  };
}

export function isWaxing({ ageDays }: MoonPhase): boolean {
  return ageDays < LUNATION_DAYS / 2;
}
