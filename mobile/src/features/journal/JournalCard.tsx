import type { JournalDetails } from '@atiya/core/schemas/journalEntry';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { spacing } from '@/theme/tokens';

import { RowThumbnail } from '../images/RowThumbnail';
import { formatObservationTime, formatSeeing } from './journalText';

type Props = {
  details: JournalDetails;
  thumbnailUrl?: string | null;
  onPress?: () => void;
  children?: ReactNode;
};

export function JournalCard({ details, thumbnailUrl, onPress, children }: Props): ReactElement {
  const { target, observedAt, locationName, seeing, notes } = details;

  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <DateTile time={observedAt} zone="society" />
        <View style={styles.title}>
          <AppText variant="cardTitle">{target}</AppText>
          <AppText variant="secondary">{formatObservationTime(observedAt)}</AppText>
        </View>
      </View>
      {notes ? <AppText numberOfLines={3}>{notes}</AppText> : null}
      <View style={styles.row}>
        <View style={styles.badges}>
          <Badge label={formatSeeing(seeing)} />
          {locationName ? <Badge label={locationName} /> : null}
        </View>
        {thumbnailUrl ? <RowThumbnail path={thumbnailUrl} isPrivate /> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
