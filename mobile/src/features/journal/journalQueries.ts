import { isVerifiedMember } from '@atiya/core/rules/access';
import type { JournalEntry } from '@atiya/core/schemas/journalEntry';
import type { QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/device/DeviceContext';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { replaceDraft } from '@/state/journalDraftStore';
import { useMember } from '@/state/sessionStore';

import { CHALLENGE_QUERY_KEYS } from '../challenges/challengeQueries';
import { deleteIfPresent } from '../community/deleteIfPresent';

const JOURNAL_KEY: QueryKey = ['member', 'journal'];

/** A challenge entry embeds its journal entry. */
export const JOURNAL_QUERY_KEYS = [JOURNAL_KEY, ...CHALLENGE_QUERY_KEYS];

export function useJournalEntries(): UseInfiniteQueryResult<JournalEntry[]> {
  return usePagedApiQuery({
    queryKey: JOURNAL_KEY,
    url: '/journal',
    isPersisted: true,
    isEnabled: isVerifiedMember(useMember()),
  });
}

/** Also discards a draft of the entry, which would create it again. */
export function useDeleteJournalEntry(): ApiMutation<string> {
  const { files } = useDevice();
  return useApiMutation(async (entryId: string) => {
    await deleteIfPresent(`/journal/${entryId}`);
    await replaceDraft(entryId, null, files);
  }, JOURNAL_QUERY_KEYS);
}

export function useDeleteDraft(): ApiMutation<string> {
  const { files } = useDevice();
  return useApiMutation((draftId: string) => replaceDraft(draftId, null, files), []);
}
