import { useJournalDraftStore } from '@/state/journalDraftStore';

import { TEST_MEMBER } from './renderApp';

/** A refused draft stays on the phone, because the app does not send it again. */
export function addRefusedDraft() {
  const draft = { id: 'draft', memberId: TEST_MEMBER.id, photo: null, refusalMessage: 'Refused' };
  useJournalDraftStore.setState({ drafts: [draft] });
}
