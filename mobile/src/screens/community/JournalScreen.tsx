import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { DraftCard } from '@/features/journal/DraftCard';
import { JournalCard } from '@/features/journal/JournalCard';
import { useJournalEntries } from '@/features/journal/journalQueries';
import { useOwnDrafts } from '@/features/journal/useOwnDrafts';

export function JournalScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useJournalEntries();
  const drafts = useOwnDrafts();
  const uneditedEntries =
    query.data?.filter((entry) => !drafts.some(({ id }) => id === entry.id)) ?? [];

  function openEditor(entryId?: string): void {
    navigation.navigate('JournalEditor', { entryId });
  }

  return (
    <VerifiedMemberGuard title="Journal">
      <ListScreenLayout
        eyebrow="Your observing log"
        title="Journal"
        subtitle="Only you can read it."
        query={query}
        items={[...drafts, ...uneditedEntries]}
        renderItem={(item) =>
          'details' in item ? (
            <DraftCard draft={item} onPress={() => openEditor(item.id)} />
          ) : (
            <JournalCard
              details={item}
              thumbnailUrl={item.thumbnailUrl}
              onPress={() => openEditor(item.id)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="book-outline"
            title="No journal entries yet"
            message="Note what you saw while it is fresh. You can write with no signal, too."
          />
        }
        footer={<Button label="New entry" icon="add" onPress={openEditor} />}
      />
    </VerifiedMemberGuard>
  );
}
