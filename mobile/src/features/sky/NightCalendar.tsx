import {
  computeMonthOfNights,
  listMonthDates,
  type NightSummary,
} from '@atiya/core/astronomy/monthOfNights';
import type { Observer } from '@atiya/core/astronomy/observer';
import type { CalendarMonth } from '@atiya/core/time/calendarMonth';
import { formatCalendarDate } from '@atiya/core/time/formatting';
import type { CalendarDate } from '@atiya/core/time/timeZone';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MonthSwitcher } from '@/components/MonthSwitcher';
import { Notice } from '@/components/Notice';
import { useSlicedComputation } from '@/hooks/useSlicedComputation';
import { spacing } from '@/theme/tokens';

import { NightCell } from './NightCell';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

type Props = {
  observer: Observer;
  selectedDate: CalendarDate;
  tonightDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** In the current month, only the nights from tonight onwards are candidates. */
function describeDarkestNight(
  summaries: NightSummary[],
  month: CalendarMonth,
  tonightDate: CalendarDate,
): string {
  const tonightIndex = summaries.findIndex(({ date }) => date === tonightDate);
  const [darkest] = summaries
    .slice(Math.max(tonightIndex, 0))
    .sort((first, second) => second.moonlessHours - first.moonlessHours);
  const monthName = formatCalendarDate(`${month}-01`, 'longMonth');
  const period = tonightIndex > 0 ? `left in ${monthName}` : `in ${monthName}`;
  const verb = summaries.every(({ date }) => date < tonightDate) ? 'was' : 'is';
  if (!darkest?.moonlessHours) return `There ${verb} no moonless darkness ${period}.`;
  const date = formatCalendarDate(darkest.date, 'weekdayDate');
  return `${date} ${verb} the darkest night ${period}, with ${darkest.moonlessHours.toFixed(1)} moonless hours.`;
}

export function NightCalendar({
  observer,
  selectedDate,
  tonightDate,
  onSelect,
}: Props): ReactElement {
  const [month, setMonth] = useState(selectedDate.slice(0, 'YYYY-MM'.length));
  const { data: summaries } = useSlicedComputation(['monthOfNights', observer, month], () =>
    computeMonthOfNights(observer, month),
  );
  const firstDate = `${month}-01`;
  const dates = listMonthDates(month);
  const leadingColumnCount = WEEKDAY_NAMES.indexOf(formatCalendarDate(firstDate, 'weekday'));

  return (
    <>
      <MonthSwitcher month={month} onChange={setMonth} />
      <View role="radiogroup" style={styles.grid}>
        {WEEKDAY_NAMES.map((name) => (
          <AppText
            key={name}
            variant="caption"
            aria-hidden
            maxFontSizeMultiplier={1.2}
            style={[styles.column, styles.weekday]}
          >
            {name}
          </AppText>
        ))}
        {WEEKDAY_NAMES.slice(0, leadingColumnCount).map((name) => (
          <View key={name} style={styles.column} />
        ))}
        {dates.map((date, index) => (
          <View key={date} style={styles.column}>
            <NightCell
              date={date}
              summary={summaries?.[index]}
              isTonight={date === tonightDate}
              isSelected={date === selectedDate}
              onPress={() => onSelect(date)}
            />
          </View>
        ))}
      </View>
      {summaries && (
        <Notice
          tone="accent"
          icon="sparkles-outline"
          message={describeDarkestNight(summaries, month, tonightDate)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt cells need part of the margins of a 320 pt screen.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.tiny,
    marginHorizontal: -spacing.medium,
  },
  column: { width: '14.28%' },
  weekday: { textAlign: 'center' },
});
