import { formatCalendarDate } from '@atiya/core/time/formatting';
import { getCalendarDate } from '@atiya/core/time/timeZone';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { fieldStyles } from './FieldFrame';

type Props = {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. Only a date can be null. */
  value: string | null;
  onChange: (value: string) => void;
};

function formatValue({ mode, value }: Pick<Props, 'mode' | 'value'>): string {
  if (value === null) return 'Choose a date';
  return mode === 'date' ? formatCalendarDate(value, 'fullDate') : value;
}

export function PickerButton({ label, mode, value, onChange }: Props): ReactElement {
  const { DateTimePicker } = useDevice();
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const text = formatValue({ mode, value });

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(value ?? getCalendarDate(new Date(), 'society'));
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        style={[fieldStyles.box, styles.button]}
      >
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          size={18}
          color="accent"
        />
        <AppText color={value === null ? 'secondaryText' : 'text'}>{text}</AppText>
      </Touchable>
      {pickerValue !== null && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          onDismiss={() => setPickerValue(null)}
          onConfirm={(chosenValue) => {
            setPickerValue(null);
            onChange(chosenValue);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: spacing.small, paddingHorizontal: spacing.medium },
});
