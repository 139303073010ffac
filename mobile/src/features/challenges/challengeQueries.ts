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
import { type FilteredQuery, useBlockFilter } from '../discussions/useBlockFilter';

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

/** An admin's list is complete: it includes journal entries and the photos of blocked members. */
export function useChallengeEntries(challengeId: string): FilteredQuery<ChallengeEntry> {
  const isAdminList = isAdmin(useMember());
  const query = usePagedApiQuery<ChallengeEntry>({
    queryKey: [isAdminList ? 'member' : 'public', 'challenges', challengeId, 'entries'],
    url: `${isAdminList ? '/admin' : ''}/challenges/${challengeId}/entries`,
  });
  const filteredQuery = useBlockFilter(query, (entry) => entry.photo?.memberId);
  return isAdminList ? query : filteredQuery;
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
