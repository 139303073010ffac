import { isVerifiedMember } from '@atiya/core/rules/access';
import type { JournalEntry } from '@atiya/core/schemas/journalEntry';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { JournalForm, type JournalFormSource } from '@/features/journal/JournalForm';
import { useJournalEntries } from '@/features/journal/journalQueries';
import { useOwnDrafts } from '@/features/journal/useOwnDrafts';
import { useFirstDefined } from '@/hooks/useFirstDefined';
import type { JournalDraft } from '@/state/journalDraftStore';
import { useMember } from '@/state/sessionStore';

type Prefill = { target: string; observedAt: string; locationName?: string };

type Props = StaticScreenProps<{ entryId?: string; prefill?: Prefill } | undefined>;

function createNewSource(prefill: Partial<Prefill> = {}): JournalFormSource {
  const { target = '', observedAt = new Date().toISOString(), locationName = '' } = prefill;
  return {
    kind: 'new',
    values: { target, observedAt, locationName, seeing: null, notes: '', photo: null },
  };
}

/** A draft is newer than the entry that it replaces. */
function findSource(
  entryId: string,
  drafts: JournalDraft[],
  entries: JournalEntry[] = [],
): JournalFormSource | undefined {
  const draft = drafts.find(({ id }) => id === entryId);
  if (draft) return { kind: 'draft', values: { ...draft.details, photo: draft.photo } };

  const entry = entries.find(({ id }) => id === entryId);
  if (entry === undefined) return undefined;
  const photo =
    entry.imageUrl === null ? null : ({ origin: 'server', path: entry.imageUrl } as const);
  return { kind: 'entry', values: { ...entry, photo } };
}

export function JournalEditorScreen({ route }: Props): ReactElement {
  const { entryId, prefill } = route.params ?? {};
  const [newEntryId] = useState(randomUUID);
  const query = useJournalEntries();
  const drafts = useOwnDrafts();
  const member = useMember();
  // A 401 clears the member and their queries, and must not unmount the form.
  const memberId = useFirstDefined(isVerifiedMember(member) ? member?.id : undefined);
  const source = useFirstDefined(
    entryId === undefined ? createNewSource(prefill) : findSource(entryId, drafts, query.data),
  );

  if (memberId !== undefined && source !== undefined) {
    return <JournalForm entryId={entryId ?? newEntryId} memberId={memberId} source={source} />;
  }
  return (
    <VerifiedMemberGuard title="Journal">
      <ScreenLayout eyebrow="Journal" title="Edit entry">
        <QueryContent query={query}>
          {() => <EmptyState icon="book-outline" title="This entry is no longer in your journal" />}
        </QueryContent>
      </ScreenLayout>
    </VerifiedMemberGuard>
  );
}
