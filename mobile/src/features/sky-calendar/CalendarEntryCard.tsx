import type { SkyCalendarEntry } from '@atiya/core/astronomy/calendar/entry';
import { getObservingSpan } from '@atiya/core/astronomy/calendar/highlight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useAddToCalendar } from '@/features/device-calendar/useAddToCalendar';
import type { Site } from '@/features/location/useSite';
import { spacing } from '@/theme/tokens';

import { EntrySummary } from './EntrySummary';
import { EYE_SAFETY_WARNING } from './entryText';

type Props = { entry: SkyCalendarEntry; site: Site };

function VisibilityBadge({ entry }: Pick<Props, 'entry'>): ReactElement {
  if (entry.isPublished) return <Badge label="From the society" tone="accent" />;
  return entry.isVisible ? (
    <Badge label="Visible here" tone="success" />
  ) : (
    <Badge label="Not visible" />
  );
}

export function CalendarEntryCard({ entry, site }: Props): ReactElement {
  const addToCalendar = useAddToCalendar();
  const { title, visibilityNote, needsEyeSafetyWarning } = entry;

  function addEntryToCalendar(): void {
    addToCalendar({
      sourceId: `sky-calendar/${entry.id}`,
      title,
      ...getObservingSpan(entry),
      location: entry.isPublished || site.source === 'device' ? '' : site.name,
      notes: needsEyeSafetyWarning ? `${visibilityNote}\n\n${EYE_SAFETY_WARNING}` : visibilityNote,
    });
  }

  return (
    <Card style={styles.card}>
      <EntrySummary entry={entry} zone={site.zone} dateStyle="longWeekdayTime" />
      <AppText variant="secondary" color="bodyText">
        {visibilityNote}
      </AppText>
      {needsEyeSafetyWarning && (
        <Notice tone="error" icon="warning-outline" message={EYE_SAFETY_WARNING} />
      )}
      <View style={styles.footer}>
        <VisibilityBadge entry={entry} />
        <TextButton
          label="Add to calendar"
          accessibilityLabel={`Add to calendar: ${title}`}
          onPress={addEntryToCalendar}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.small,
  },
});
