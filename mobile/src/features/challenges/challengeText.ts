import { countDaysUntilDeadline, isChallengeOpen } from '@atiya/core/rules/challenges';
import type { Challenge } from '@atiya/core/schemas/challenge';
import { formatCalendarDate } from '@atiya/core/time/formatting';

import { formatCount } from '@/utils/formatCount';

export function formatChallengeMonth(month: string, style: 'longMonth' | 'monthYear'): string {
  return formatCalendarDate(`${month}-01`, style);
}

/** Returns "January · 17 days left", or "December 2026 · Closed". */
export function formatChallengePeriod(challenge: Challenge, now: Date): string {
  if (!isChallengeOpen(challenge, now)) {
    return `${formatChallengeMonth(challenge.month, 'monthYear')} · Closed`;
  }
  const dayCount = countDaysUntilDeadline(challenge, now);
  const remainingTime = dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
  return `${formatChallengeMonth(challenge.month, 'longMonth')} · ${remainingTime}`;
}
