import type { NightSummary } from '@atiya/core/astronomy/monthOfNights';
import { isWaxing } from '@atiya/core/astronomy/moonPhase';
import { formatCalendarDate } from '@atiya/core/time/formatting';
import type { CalendarDate } from '@atiya/core/time/timeZone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, radii } from '@/theme/tokens';

import { MoonSymbol } from './MoonSymbol';

const MOON_SIZE = 22;
const MOON_DISC = { x: MOON_SIZE / 2, y: MOON_SIZE / 2, radius: MOON_SIZE / 2 };
const BAR_WIDTH = 28;
const MAX_FONT_SCALE = 1.2;

type Props = {
  date: CalendarDate;
  /** Undefined while the month is being computed. */
  summary: NightSummary | undefined;
  isTonight: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function NightCell({ date, summary, isTonight, isSelected, onPress }: Props): ReactElement {
  const moonlessFraction = summary?.darkHours ? summary.moonlessHours / summary.darkHours : 0;
  const moonlessHours = summary?.moonlessHours.toFixed(1);
  const labelParts = [
    formatCalendarDate(date, 'longWeekdayDate'),
    isTonight && 'tonight',
    summary && `${summary.moonPhase.phaseName}, ${moonlessHours} moonless dark hours`,
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, isTonight && styles.tonight, isSelected && styles.selected]}
    >
      <AppText
        variant="smallLabel"
        color={isTonight ? 'accent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatCalendarDate(date, 'day')}
      </AppText>
      <Svg width={MOON_SIZE} height={MOON_SIZE}>
        <MoonSymbol
          disc={MOON_DISC}
          illuminationFraction={summary?.moonPhase.illuminationFraction ?? 0}
          brightLimbAngleDegrees={summary && isWaxing(summary.moonPhase) ? 90 : 270}
        />
      </Svg>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {summary ? `${moonlessHours}h` : '–'}
      </AppText>
      <View style={styles.bar}>
        <View style={[styles.bar, styles.filledBar, { width: BAR_WIDTH * moonlessFraction }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 4,
    paddingBottom: 8,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  tonight: { borderColor: colors.accentBorder },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  bar: {
    width: BAR_WIDTH,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralFill,
  },
  filledBar: { backgroundColor: colors.accent },
});
