import { cloudPctSchema, forecastSeeingSchema } from '@atiya/core/schemas/conditions';
import { useFormikContext } from 'formik';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { Card } from '@/components/Card';
import { FieldFrame, fieldStyles } from '@/components/form/FieldFrame';
import { colors, sizes, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import type { DraftHour, ForecastValues } from './forecastForm';

type Props = { hours: DraftHour[] };

const COLUMNS = [
  { key: 'cloudPct', label: 'Cloud %', schema: cloudPctSchema },
  { key: 'seeing', label: 'Seeing 1–5', schema: forecastSeeingSchema },
] as const;

/** Edits the form's `cells`. An empty cell shows the value that it repeats as its placeholder. */
export function ForecastHoursField({ hours }: Props): ReactElement {
  const { values, submitCount, setFieldValue } = useFormikContext<ForecastValues>();
  const inputs = useRef<(TextInput | null)[]>([]);

  const rows = hours.map((hour, rowIndex) => ({
    clockTime: hour.clockTime,
    cells: COLUMNS.map((column, columnIndex) => {
      const text = values.cells[hour.clockTime]?.[column.key] ?? '';
      const { data, error } = column.schema.safeParse(hour[column.key]);
      const showsError = text !== '' || (rowIndex === 0 && submitCount > 0);
      return {
        ...column,
        text,
        placeholder: data?.toString(),
        error: showsError ? error?.issues[0]?.message : undefined,
        inputIndex: rowIndex * COLUMNS.length + columnIndex,
      };
    }),
  }));

  return (
    <FieldFrame name="cells" label="Hour by hour">
      <Card style={styles.table}>
        <AppText variant="secondary">
          Fill in the first hour, then only what changes. Seeing 5 is the steadiest air.
        </AppText>
        <View aria-hidden style={styles.row}>
          <AppText variant="caption" style={styles.time}>
            IST
          </AppText>
          {COLUMNS.map(({ label }) => (
            <AppText key={label} variant="caption" style={styles.cell}>
              {label}
            </AppText>
          ))}
        </View>
        {rows.map(({ clockTime, cells }) => (
          <View key={clockTime}>
            <View style={styles.row}>
              <AppText variant="label" style={styles.time}>
                {clockTime}
              </AppText>
              {cells.map(({ key, label, text, placeholder, error, inputIndex }) => (
                <AppTextInput
                  key={key}
                  ref={(input) => {
                    inputs.current[inputIndex] = input;
                  }}
                  aria-label={`${label} at ${clockTime}`}
                  value={text}
                  placeholder={placeholder}
                  onChangeText={(value) => void setFieldValue(`cells.${clockTime}.${key}`, value)}
                  onSubmitEditing={() => inputs.current[inputIndex + 1]?.focus()}
                  inputMode="numeric"
                  returnKeyType="next"
                  submitBehavior="submit"

                  style={[
                    fieldStyles.box,
                    styles.cell,
                    styles.input,
                    text !== '' && styles.filledInput,
                    error !== undefined && fieldStyles.invalidBox,
                  ]}
                />
              ))}
            </View>
            {cells.map(
              ({ key, error }) =>
                error !== undefined && (
                  <AppText key={key} variant="secondary" color="error" role="alert">
                    {error}
                  </AppText>
                ),
            )}
          </View>
        ))}
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  time: { flex: 2 },
  cell: { flex: 3, minWidth: 0, textAlign: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.highlight,
  },
  filledInput: { fontFamily: fontFamilies.semibold, backgroundColor: colors.cardRaised },
});
