import { dequal } from 'dequal/lite';
import { useState } from 'react';

/** Returns the previous object while `value` is deeply equal to it, so that its users skip a render. */
export function useStableValue<T>(value: T): T {
  const [stableValue, setStableValue] = useState(value);
  if (dequal(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
