import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatInstant } from '@atiya/core/time/formatting';
import { fromWallClock, getCalendarDate } from '@atiya/core/time/timeZone';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import { sizes } from '@/theme/tokens';

import type { DateTimePickerProps } from './DeviceAdapters';

type Mode = DateTimePickerProps['mode'];

/** A date on which no zone changes its clocks, so that every time of day exists. */
const TIME_PICKER_DATE = '2001-01-15';

function toPickerDate(mode: Mode, value: string): Date {
  return mode === 'date'
    ? fromWallClock(value, '12:00', 'device')
    : fromWallClock(TIME_PICKER_DATE, value, 'device');
}

function fromPickerDate(mode: Mode, date: Date): string {
  return mode === 'date' ? getCalendarDate(date, 'device') : formatInstant(date, 'time', 'device');
}

function AndroidPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): null {
  // The library's component reopens its dialog whenever a callback prop changes; this opens it once.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: toPickerDate(mode, value),
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => toPickerDate(mode, value));

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss}>
        <NativeDateTimePicker
          testID="date-time-picker"
          mode={mode}
          display="spinner"
          themeVariant="dark"
          value={date}
          onValueChange={(_event, newDate) => setDate(newDate)}
          style={styles.spinner}
        />
        <Dialog.Actions>
          <Button onPress={onDismiss} contentStyle={styles.button}>
            Cancel
          </Button>
          <Button
            onPress={() => onConfirm(fromPickerDate(mode, date))}
            contentStyle={styles.button}
          >
            OK
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
  button: { minHeight: sizes.touchTarget },
});
