import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { SwitchRow } from '../SwitchRow';
import { type FieldProps, useFieldError } from './FieldFrame';
import { useFieldFrameRef } from './FieldFrameRegistry';

/** Belongs inside a RowGroup. */
export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  const error = useFieldError(name);
  const frameRef = useFieldFrameRef(name);

  return (
    <View ref={frameRef}>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={value}
        onChange={(isChecked) => void setValue(isChecked)}
      />
      {error !== undefined && (
        <AppText variant="secondary" color="error" role="alert" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: spacing.medium },
});
