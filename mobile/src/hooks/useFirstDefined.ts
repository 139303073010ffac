import { useState } from 'react';

/** Returns the first `value` that is not undefined, whatever `value` becomes afterwards. */
export function useFirstDefined<Value>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue;
}
