import { formatInstant } from '@atiya/core/time/formatting';
import { type DisplayZone, fromWallClock, getCalendarDate } from '@atiya/core/time/timeZone';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

type Props = FieldProps & { zone: DisplayZone; onChange?: (instant: string) => void };

/** The field's value is an ISO 8601 instant, which the user edits as a wall clock in `zone`. */
export function DateTimeField({ zone, onChange, ...fieldProps }: Props): ReactElement {
  const [{ value }, , { setValue }] = useField<string>(fieldProps.name);
  const date = getCalendarDate(value, zone);
  const clockTime = formatInstant(value, 'time', zone);

  function setWallClock(newDate: string, newClockTime: string): void {
    const setInstant = onChange ?? setValue;
    void setInstant(fromWallClock(newDate, newClockTime, zone).toISOString());
  }

  return (
    <FieldFrame {...fieldProps}>
      <View style={styles.row}>
        <PickerButton
          label={`${fieldProps.label} date`}
          mode="date"
          value={date}
          onChange={(newDate) => setWallClock(newDate, clockTime)}
        />
        <PickerButton
          label={`${fieldProps.label} time`}
          mode="time"
          value={clockTime}
          onChange={(newClockTime) => setWallClock(date, newClockTime)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
