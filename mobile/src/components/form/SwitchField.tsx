import { useField } from 'formik';
import type { ReactElement } from 'react';

import { SwitchRow } from '../SwitchRow';
import { type FieldProps, useFieldError } from './FieldFrame';

/** Belongs inside a RowGroup. */
export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  const error = useFieldError(name);

  return (
    <SwitchRow
      title={label}
      subtitle={error ?? hint}
      value={value}
      onChange={(isChecked) => void setValue(isChecked)}
    />
  );
}
