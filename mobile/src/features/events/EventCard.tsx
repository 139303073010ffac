import type { SocietyEvent } from '@atiya/core/schemas/event';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { spacing } from '@/theme/tokens';

import { EventArt } from './art/EventArt';
import { EVENT_TYPE_NAMES, formatEventSummary } from './eventText';

type Props = {
  event: SocietyEvent;
  now: Date;
  badge: ReactNode;
  hasArt?: boolean;
  onPress: () => void;
};

export function EventCard({ event, now, badge, hasArt = false, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      {hasArt && <EventArt type={event.type} variant="card" />}
      <View style={styles.row}>
        <DateTile time={event.startsAt} zone="society" />
        <View style={styles.text}>
          <View style={styles.typeRow}>
            <AppText variant="eyebrow">{EVENT_TYPE_NAMES[event.type]}</AppText>
            {badge}
          </View>
          <AppText variant="cardTitle">{event.title}</AppText>
          <AppText variant="secondary">{formatEventSummary(event, now)}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, padding: spacing.card },
  text: { flex: 1, gap: 1 },
  typeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
