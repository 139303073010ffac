import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { JournalDraft } from '@/state/journalDraftStore';

import { useIsDraftSending } from './draftLockStore';
import { JournalCard } from './JournalCard';

type Props = { draft: JournalDraft; onPress: () => void };

export function DraftCard({ draft, onPress }: Props): ReactElement {
  const isSending = useIsDraftSending(draft.id);
  const subject = draft.photo?.origin === 'draft' ? 'Draft and photo' : 'Draft';

  return (
    <JournalCard details={draft.details} onPress={isSending ? undefined : onPress}>
      {draft.refusalMessage === null ? (
        <Notice
          tone="accent"
          icon="cloud-upload-outline"
          message={
            isSending
              ? 'Saving to your journal'
              : `${subject} kept on this phone until you are online`
          }
        />
      ) : (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={`Not saved: ${draft.refusalMessage}\nOpen the draft to try again.`}
        />
      )}
    </JournalCard>
  );
}
