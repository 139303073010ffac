import { getDefaultDeadline } from '@atiya/core/rules/challenges';
import type { ChallengeInput } from '@atiya/core/schemas/challenge';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/form/FieldFrame';
import { MonthSwitcher } from '@/components/MonthSwitcher';

/** Changing the month also moves a deadline that the admin has not chosen. */
export function MonthField(): ReactElement {
  const { values, setValues } = useFormikContext<ChallengeInput>();

  function setMonth(month: string): void {
    const hasDefaultDeadline = values.deadline === getDefaultDeadline(values.month);
    const deadline = hasDefaultDeadline ? getDefaultDeadline(month) : values.deadline;
    void setValues({ ...values, month, deadline });
  }

  return (
    <FieldFrame name="month" label="Month" hint="The challenge stays hidden until its month begins">
      <MonthSwitcher month={values.month} onChange={setMonth} />
    </FieldFrame>
  );
}
