import { isVerifiedMember } from '@atiya/core/rules/access';
import type { JournalEntry } from '@atiya/core/schemas/journalEntry';
import type { QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { useMember } from '@/state/sessionStore';

import { CHALLENGE_QUERY_KEYS } from '../challenges/challengeQueries';
import { deleteIfPresent } from '../photos/deleteIfPresent';

export const JOURNAL_QUERY_KEY: QueryKey = ['member', 'journal'];

export function useJournalEntries(): UseInfiniteQueryResult<JournalEntry[]> {
  return usePagedApiQuery({
    queryKey: JOURNAL_QUERY_KEY,
    url: '/journal',
    isPersisted: true,
    isEnabled: isVerifiedMember(useMember()),
  });
}

export function useDeleteJournalEntry(): ApiMutation<string> {
  return useApiMutation(
    (entryId: string) => deleteIfPresent(`/journal/${entryId}`),
    [JOURNAL_QUERY_KEY, ...CHALLENGE_QUERY_KEYS],
  );
}
