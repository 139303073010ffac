import type { ChallengeEntry } from '@atiya/core/schemas/challenge';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RemoteImage } from '@/components/RemoteImage';
import { radii } from '@/theme/tokens';

import { formatObservationTime, formatSeeing } from '../journal/journalText';
import { RowThumbnail } from '../images/RowThumbnail';

type Props = { journalEntry: NonNullable<ChallengeEntry['journalEntry']>; memberName: string };

export function SubmittedJournalRow({ journalEntry, memberName }: Props): ReactElement {
  const { target, observedAt, seeing, notes, imageUrl, thumbnailUrl } = journalEntry;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  return (
    <>
      <ListRow
        leading={<RowThumbnail path={thumbnailUrl} isPrivate fallbackIcon="book-outline" />}
        title={target}
        subtitle={`${memberName} · Journal`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog title={target} onDismiss={closeDialog}>
          <AppText variant="secondary">{`${memberName} · ${formatObservationTime(observedAt)}\n${formatSeeing(seeing)}`}</AppText>
          {notes ? <AppText>{notes}</AppText> : null}
          {imageUrl !== null && (
            <RemoteImage
              path={imageUrl}
              isPrivate
              accessible
              accessibilityLabel={target}
              contentFit="contain"
              style={styles.photo}
            />
          )}
          <Button label="Close" variant="outlined" onPress={closeDialog} />
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.button },
});
