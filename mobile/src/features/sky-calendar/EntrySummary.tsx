import type { SkyCalendarEntryType } from '@atiya/core/astronomy/calendar/entry';
import { type DateStyle, formatInstant, getSocietyZoneSuffix } from '@atiya/core/time/formatting';
import type { DisplayZone, Instant } from '@atiya/core/time/timeZone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DateTile } from '@/components/DateTile';
import { spacing } from '@/theme/tokens';

import { ENTRY_TYPE_NAMES } from './entryText';
import { EntryTypeIcon } from './EntryTypeIcon';

type Props = {
  entry: { type: SkyCalendarEntryType; title: string; peakAt: Instant };
  zone: DisplayZone;
  dateStyle: DateStyle;
};

export function EntrySummary({
  entry: { type, title, peakAt },
  zone,
  dateStyle,
}: Props): ReactElement {
  const zoneSuffix = zone === 'society' ? getSocietyZoneSuffix(peakAt) : '';

  return (
    <View accessible style={styles.summary}>
      <DateTile time={peakAt} zone={zone} />
      <View style={styles.text}>
        <View style={styles.type}>
          <EntryTypeIcon type={type} size={15} />
          <AppText variant="eyebrow" style={styles.text}>
            {ENTRY_TYPE_NAMES[type]}
          </AppText>
        </View>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary">{formatInstant(peakAt, dateStyle, zone) + zoneSuffix}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  type: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
