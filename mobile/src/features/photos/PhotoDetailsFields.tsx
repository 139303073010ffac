import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';

export function PhotoDetailsFields(): ReactElement {
  return (
    <>
      <TextField name="title" label="Title" nextField="target" />
      <TextField
        name="target"
        label="Target (optional)"
        placeholder="What the photo shows"
        autoCapitalize="words"
        nextField="equipment"
      />
      <TextField
        name="equipment"
        label="Equipment (optional)"
        placeholder="Camera or telescope"
        returnKeyType="done"
      />
      <DateField name="capturedAt" label="Capture date (optional)" isOptional />
    </>
  );
}
