import type { JournalEntry } from '@atiya/core/schemas/journalEntry';
import type { Photo } from '@atiya/core/schemas/photo';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';

import { formatObservationTime } from '../journal/journalText';
import { getPhotoRestriction } from '../photos/photoRestriction';
import { PhotoRow } from '../photos/PhotoRow';
import { RowThumbnail } from '../images/RowThumbnail';

export type SubmissionOption = Photo | JournalEntry;

type Props = { option: SubmissionOption; onPress: () => void };

export function SubmissionOptionRow({ option, onPress }: Props): ReactElement {
  const privateThumbnail = (
    <RowThumbnail path={option.thumbnailUrl} isPrivate fallbackIcon="book-outline" />
  );
  if ('observedAt' in option) {
    return (
      <ListRow
        leading={privateThumbnail}
        title={option.target}
        subtitle={formatObservationTime(option.observedAt)}
        onPress={onPress}
      />
    );
  }

  const restriction = getPhotoRestriction(option);
  if (restriction === null) {
    return <PhotoRow photo={option} subtitle="Approved" onPress={onPress} />;
  }
  const explanation =
    option.status === 'pending' ? 'You can submit it once it is approved' : 'Cannot be submitted';
  return (
    <ListRow
      leading={privateThumbnail}
      title={option.title}
      subtitle={`${restriction.label} · ${explanation}`}
    />
  );
}
