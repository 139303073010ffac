import type { CalendarDate } from '@atiya/core/time/timeZone';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

type Props = FieldProps & { isOptional?: boolean };

/** The field's value is a CalendarDate, or null when none is chosen. */
export function DateField({ isOptional = false, ...fieldProps }: Props): ReactElement {
  const [{ value }, , { setValue }] = useField<CalendarDate | null>(fieldProps.name);

  return (
    <FieldFrame {...fieldProps}>
      <View style={styles.row}>
        <PickerButton
          label={fieldProps.label}
          mode="date"
          value={value}
          onChange={(date) => void setValue(date)}
        />
        {isOptional && value !== null && (
          <IconButton icon="close" label="Clear the date" onPress={() => void setValue(null)} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
