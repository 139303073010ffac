import { type ReactElement, useState } from 'react';
import { TextInput } from 'react-native-paper';
import * as z from 'zod';

import { AppDialog } from '@/components/AppDialog';
import { Button } from '@/components/Button';
import type { DateTimePickerProps } from '@/device/DeviceAdapters';

const VALUE_SCHEMAS = { date: z.iso.date(), time: z.iso.time({ precision: -1 }) };

/** Stands in for the native pickers. */
export function TextDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);

  return (
    <AppDialog title={`Choose a ${mode}`} onDismiss={onDismiss}>
      <TextInput aria-label="Picker value" mode="outlined" value={text} onChangeText={setText} />
      <Button
        label="OK"
        isDisabled={!VALUE_SCHEMAS[mode].safeParse(text).success}
        onPress={() => onConfirm(text)}
      />
    </AppDialog>
  );
}
