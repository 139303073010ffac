import type { SocietyEvent } from '@atiya/core/schemas/event';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DateTile } from '@/components/DateTile';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme/tokens';

import { EventStatusBadge } from './EventStatusBadge';
import { formatEventSummary } from './eventText';
import { findRegistration, useOwnRegistrations } from './registrationQueries';

type Props = { event: SocietyEvent };

/** Belongs inside a RowGroup. The badge moves below the text when both do not fit. */
export function EventSummaryRow({ event }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const registration = findRegistration(useOwnRegistrations().data, event.id);

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.row}
    >
      <DateTile time={event.startsAt} zone="society" />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="label">{event.title}</AppText>
          <AppText variant="secondary">{formatEventSummary(event, now)}</AppText>
        </View>
        <EventStatusBadge event={event} registration={registration} now={now} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium, paddingVertical: 14 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
