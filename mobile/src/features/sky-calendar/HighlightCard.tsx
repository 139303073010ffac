import type { SkyCalendarEntry } from '@atiya/core/astronomy/calendar/entry';
import { getObservingSpan } from '@atiya/core/astronomy/calendar/highlight';
import { formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { colors, radii, spacing } from '@/theme/tokens';

import { ENTRY_TYPE_EXPLANATIONS } from './entryText';
import { EntryTypeIcon } from './EntryTypeIcon';

type Props = { eyebrow: string; entry: SkyCalendarEntry; zone: DisplayZone };

export function HighlightCard({ eyebrow, entry, zone }: Props): ReactElement {
  const { startsAt } = getObservingSpan(entry);
  const time = formatInstant(startsAt, 'time', zone);
  const date = formatInstant(startsAt, 'weekdayDate', zone);

  return (
    <Card isEmphasized style={styles.card}>
      <View style={styles.text}>
        <AppText variant="eyebrow">{eyebrow}</AppText>
        <AppText variant="sectionTitle">{entry.title}</AppText>
        <AppText color="text">{`Look from ${time} on ${date}.`}</AppText>
        <AppText variant="secondary">{ENTRY_TYPE_EXPLANATIONS[entry.type]}</AppText>
        {entry.needsEyeSafetyWarning && (
          <AppText variant="smallLabel" color="error">
            Look only through eclipse glasses.
          </AppText>
        )}
      </View>
      <View style={styles.icon}>
        <EntryTypeIcon type={entry.type} size={32} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.tiny },
  icon: { padding: spacing.medium, borderRadius: radii.pill, backgroundColor: colors.accentFill },
});
