import type { ChallengeEntry } from '@atiya/core/schemas/challenge';
import type { ReactElement } from 'react';

import { getPhotoRestriction } from '../photos/photoRestriction';
import { PhotoRow } from '../photos/PhotoRow';
import { SubmittedJournalRow } from './SubmittedJournalRow';

type Props = { entry: ChallengeEntry };

export function ChallengeEntryRow({ entry }: Props): ReactElement | null {
  const { photo, journalEntry, memberName } = entry;
  if (photo === null) {
    return (
      journalEntry && <SubmittedJournalRow journalEntry={journalEntry} memberName={memberName} />
    );
  }
  const restriction = getPhotoRestriction(photo);
  return (
    <PhotoRow
      photo={photo}
      subtitle={restriction ? `${memberName} · ${restriction.label}` : memberName}
    />
  );
}
