import type { ChallengeEntry } from '@atiya/core/schemas/challenge';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { useOwnPhotos } from '../photos/photoQueries';
import { ChallengeEntryRow } from './ChallengeEntryRow';
import { isEntrySubmitted } from './useChallengeAction';

type Props = { entry: ChallengeEntry; isOpen: boolean };

export function OwnEntrySection({ entry, isOpen }: Props): ReactElement {
  const pendingPhoto = useOwnPhotos().data?.find(({ status }) => status === 'pending');

  if (isEntrySubmitted(entry)) {
    return (
      <>
        <SectionHeader title="Your entry" />
        <RowGroup>
          <ChallengeEntryRow entry={entry} />
        </RowGroup>
      </>
    );
  }
  if (!isOpen) return <Notice message="You joined, and the deadline passed without an entry." />;
  return (
    <>
      <Notice
        tone="success"
        icon="checkmark-circle-outline"
        message="You have joined. Submit one approved photo or journal entry before the deadline."
      />
      {pendingPhoto && (
        <Notice
          tone="accent"
          icon="time-outline"
          message={`“${pendingPhoto.title}” is waiting for approval, so it cannot be submitted yet.`}
        />
      )}
    </>
  );
}
