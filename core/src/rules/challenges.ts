import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isBefore } from 'date-fns/isBefore';
import { subMinutes } from 'date-fns/subMinutes';

import { addCalendarMonths, type CalendarMonth, getCalendarMonth } from '../time/calendarMonth';
import { fromWallClock, toWallClock } from '../time/timeZone';

/** `month` is in the society's zone. */
type ChallengePeriod = { month: CalendarMonth; deadline: string };

/** Returns 23:59 on the last day of `month`, in the society's zone. */
export function getDefaultDeadline(month: CalendarMonth): string {
  const nextMonthStart = fromWallClock(`${addCalendarMonths(month, 1)}-01`, '00:00', 'society');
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
  const currentMonth = getCalendarMonth(now, 'society');
  return (
    challenges.find(({ month }) => month === currentMonth) ??
    challenges.find(
      (challenge) => challenge.month < currentMonth && isChallengeOpen(challenge, now),
    )
  );
}
