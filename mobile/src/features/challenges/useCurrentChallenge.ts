import { findCurrentChallenge } from '@atiya/core/rules/challenges';
import type { Challenge } from '@atiya/core/schemas/challenge';

import { useNow } from '@/hooks/useNow';

import { useChallenges } from './challengeQueries';

/** Undefined when there is no challenge, or the list has never loaded. */
export function useCurrentChallenge(): Challenge | undefined {
  const now = useNow();
  return findCurrentChallenge(useChallenges().data ?? [], now);
}
