import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { useSubmitEntry } from '@/features/challenges/challengeQueries';
import {
  type SubmissionOption,
  SubmissionOptionRow,
} from '@/features/challenges/SubmissionOptionRow';
import { useJournalEntries } from '@/features/journal/journalQueries';
import { useOwnPhotos } from '@/features/photos/photoQueries';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { requestConfirmation } from '@/state/confirmationStore';

type Props = StaticScreenProps<{ challengeId: string }>;

const SOURCES = [
  {
    label: 'Photos',
    idField: 'photoId',
    icon: 'images-outline',
    emptyTitle: 'You have not shared a photo',
    audienceMessage: 'Anyone can see the photo among the entries.',
    createLabel: 'Share a photo',
    createScreen: 'PhotoUpload',
  },
  {
    label: 'Journal',
    idField: 'journalEntryId',
    icon: 'book-outline',
    emptyTitle: 'No journal entries yet',
    audienceMessage: 'Only admins can read the entry, and never its location.',
    createLabel: 'New entry',
    createScreen: 'JournalEditor',
  },
] as const;

const SOURCE_OPTIONS = SOURCES.map((source) => ({ value: source, label: source.label }));

export function ChallengeSubmissionScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [source, setSource] = useState<(typeof SOURCES)[number]>(SOURCES[0]);
  const queries = { photoId: useOwnPhotos(), journalEntryId: useJournalEntries() };
  const query = queries[source.idField];
  const submission = useSubmitEntry(route.params.challengeId);

  function confirmSubmission({ id }: SubmissionOption): void {
    requestConfirmation({
      title: 'Submit this as your one entry?',
      message: source.audienceMessage,
      confirmLabel: 'Submit',
      isDestructive: false,
      onConfirm: () =>
        submission.run({ [source.idField]: id }, () => closeScreen('Your entry was submitted')),
    });
  }

  return (
    <VerifiedMemberGuard title="Choose your entry">
      <ListScreenLayout<SubmissionOption>
        eyebrow="Challenge"
        title="Choose your entry"
        subtitle="One approved photo, or one journal entry."
        query={query}
        items={query.data}
        isGrouped
        renderItem={(option) => (
          <SubmissionOptionRow option={option} onPress={() => confirmSubmission(option)} />
        )}
        emptyState={<EmptyState icon={source.icon} title={source.emptyTitle} />}
        footer={
          <Button
            label={submission.isPending ? 'Submitting' : source.createLabel}
            variant="outlined"
            isLoading={submission.isPending}
            onPress={() => navigation.navigate(source.createScreen)}
          />
        }
      >
        <SegmentedControl options={SOURCE_OPTIONS} value={source} onChange={setSource} />
      </ListScreenLayout>
    </VerifiedMemberGuard>
  );
}
