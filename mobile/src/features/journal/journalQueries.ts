import { isVerifiedMember } from '@atiya/core/rules/access';
import type { JournalEntry } from '@atiya/core/schemas/journalEntry';
import type { Page } from '@atiya/core/schemas/page';
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/device/DeviceContext';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { queryClient } from '@/services/queryClient';
import { replaceDraft } from '@/state/journalDraftStore';
import { useMember } from '@/state/sessionStore';

import { CHALLENGE_QUERY_KEYS } from '../challenges/challengeQueries';
import { deleteIfPresent } from '../community/deleteIfPresent';

const JOURNAL_KEY: QueryKey = ['member', 'journal'];

/** A challenge entry embeds its journal entry. */
const JOURNAL_QUERY_KEYS = [JOURNAL_KEY, ...CHALLENGE_QUERY_KEYS];

export function useJournalEntries(): UseInfiniteQueryResult<JournalEntry[]> {
  return usePagedApiQuery({
    queryKey: JOURNAL_KEY,
    url: '/journal',
    isPersisted: true,
    isEnabled: isVerifiedMember(useMember()),
  });
}

/** Lists `entry` at once, since the connection can drop before the refetch that sorts it in. */
export function cacheSavedEntry(entry: JournalEntry): void {
  queryClient.setQueryData<InfiniteData<Page<JournalEntry>>>(JOURNAL_KEY, (data) => {
    if (data === undefined) return undefined;
    const pages = data.pages.map((page, pageIndex) => {
      const otherEntries = page.items.filter(({ id }) => id !== entry.id);
      return { ...page, items: pageIndex === 0 ? [entry, ...otherEntries] : otherEntries };
    });
    return { ...data, pages };
  });
  for (const queryKey of JOURNAL_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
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
