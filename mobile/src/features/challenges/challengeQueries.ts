import { isAdmin, isVerifiedMember } from '@atiya/core/rules/access';
import type {
  Challenge,
  ChallengeEntry,
  Participation,
  Submission,
} from '@atiya/core/schemas/challenge';
import type { QueryKey, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryContent';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';
import { useMember } from '@/state/sessionStore';

import { applyListFallback } from '../community/applyListFallback';

export const CHALLENGE_QUERY_KEYS: QueryKey[] = [
  ['public', 'challenges'],
  ['member', 'challenges'],
];

export function useChallenges(): UseInfiniteQueryResult<Challenge[]> {
  return usePagedApiQuery({
    queryKey: ['public', 'challenges', 'list'],
    url: '/challenges',
    isPersisted: true,
  });
}

export function useChallenge(challengeId: string): QueryState<Challenge> {
  const listedChallenge = useChallenges().data?.find(({ id }) => id === challengeId);
  const query = useApiQuery<Challenge>({
    queryKey: ['public', 'challenges', challengeId],
    url: `/challenges/${challengeId}`,
  });
  return applyListFallback(query, listedChallenge);
}

/** An admin's list includes the submitted journal entries. */
export function useChallengeEntries(challengeId: string): UseInfiniteQueryResult<ChallengeEntry[]> {
  const isAdminList = isAdmin(useMember());
  return usePagedApiQuery({
    queryKey: [isAdminList ? 'member' : 'public', 'challenges', challengeId, 'entries'],
    url: `${isAdminList ? '/admin' : ''}/challenges/${challengeId}/entries`,
  });
}

export function useParticipation(challengeId: string): UseQueryResult<Participation> {
  return useApiQuery({
    queryKey: ['member', 'challenges', challengeId, 'participation'],
    url: `/challenges/${challengeId}/entry`,
    isPersisted: true,
    isEnabled: isVerifiedMember(useMember()),
  });
}

export function useJoinChallenge(challengeId: string): ApiMutation {
  return useApiMutation(
    () => memberClient.post(`/challenges/${challengeId}/entry`),
    CHALLENGE_QUERY_KEYS,
  );
}

export function useSubmitEntry(challengeId: string): ApiMutation<Submission> {
  return useApiMutation(
    (submission: Submission) => memberClient.put(`/challenges/${challengeId}/entry`, submission),
    CHALLENGE_QUERY_KEYS,
  );
}

export function useAdminChallenges(): UseInfiniteQueryResult<Challenge[]> {
  return usePagedApiQuery({ queryKey: ['member', 'challenges', 'list'], url: '/admin/challenges' });
}
