import { SearchMoonPhase } from 'astronomy-engine';

import { PRINCIPAL_PHASE_NAMES, type PrincipalPhaseName } from './moonPhase';
import { assertValidTime } from './observer';

const SEARCH_RANGE_DAYS = 31;

export type MoonQuarterEvent = { phaseName: PrincipalPhaseName; time: Date };

/** The true instants of the next four principal phases after `time`, in time order. */
export function listNextMoonQuarters(time: Date): MoonQuarterEvent[] {
  assertValidTime(time);
  return PRINCIPAL_PHASE_NAMES.flatMap((phaseName, index) => {
    const quarterTime = SearchMoonPhase(index * 90, time, SEARCH_RANGE_DAYS);
    return quarterTime ? { phaseName, time: quarterTime.date } : [];
  }).sort((first, second) => first.time.getTime() - second.time.getTime());
}
