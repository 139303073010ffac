import { type JournalDraft, useJournalDraftStore } from '@/state/journalDraftStore';
import { useMember } from '@/state/sessionStore';

export function useOwnDrafts(): JournalDraft[] {
  const memberId = useMember()?.id;
  const drafts = useJournalDraftStore((state) => state.drafts);
  return drafts.filter((draft) => draft.memberId === memberId);
}
