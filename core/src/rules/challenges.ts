import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isBefore } from 'date-fns/isBefore';
import { lightFormat } from 'date-fns/lightFormat';
import { subMinutes } from 'date-fns/subMinutes';

import { fromWallClock, type Instant, toWallClock } from '../time/timeZone';

/** `month` is `YYYY-MM` in the society's zone. */
type ChallengePeriod = { month: string; deadline: string };

export function getSocietyMonth(time: Instant): string {
  return lightFormat(toWallClock(time, 'society'), 'yyyy-MM');
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(new UTCDate(`${month}-01`), monthCount), 'yyyy-MM');
}

/** Returns 23:59 on the last day of `month`, in the society's zone. */
export function getDefaultDeadline(month: string): string {
  const nextMonthStart = fromWallClock(`${shiftMonth(month, 1)}-01`, '00:00', 'society');
  return subMinutes(nextMonthStart, 1).toISOString();
}

/** The bound is exclusive: a challenge is closed at exactly `deadline`. */
export function isChallengeOpen({ deadline }: ChallengePeriod, now: Date): boolean {
  return isBefore(now, deadline);
}

/** Returns 0 on the day of the deadline, in the society's zone. */
export function countDaysUntilDeadline({ deadline }: ChallengePeriod, now: Date): number {
  return differenceInCalendarDays(toWallClock(deadline, 'society'), toWallClock(now, 'society'));
}

/** Returns this month's challenge, or else an earlier one that is still open. */
export function findCurrentChallenge<Challenge extends ChallengePeriod>(
  challenges: Challenge[],
  now: Date,
): Challenge | undefined {
  const currentMonth = getSocietyMonth(now);
  return (
    challenges.find(({ month }) => month === currentMonth) ??
    challenges.find(
      (challenge) => challenge.month < currentMonth && isChallengeOpen(challenge, now),
    )
  );
}
