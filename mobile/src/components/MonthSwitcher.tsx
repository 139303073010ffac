import { addCalendarMonths, type CalendarMonth } from '@atiya/core/time/calendarMonth';
import { formatCalendarDate } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = { month: CalendarMonth; onChange: (month: CalendarMonth) => void };

export function MonthSwitcher({ month, onChange }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(addCalendarMonths(month, -1))}
      />
      <AppText variant="sectionTitle" role="heading" aria-live="polite" style={styles.title}>
        {formatCalendarDate(`${month}-01`, 'monthYear')}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        onPress={() => onChange(addCalendarMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1, textAlign: 'center' },
});
