import { useField } from 'formik';
import type { ReactElement } from 'react';

import { ChoiceChips } from '../ChoiceChips';
import type { ChoiceOption } from '../ChoiceProps';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props<Value> = FieldProps & { options: readonly ChoiceOption<Value>[] };

export function ChoiceField<Value>({ options, ...fieldProps }: Props<Value>): ReactElement {
  const [{ value }, , { setValue }] = useField<Value>(fieldProps.name);

  return (
    <FieldFrame {...fieldProps}>
      <ChoiceChips options={options} value={value} onChange={(choice) => void setValue(choice)} />
    </FieldFrame>
  );
}
