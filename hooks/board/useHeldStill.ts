import { useState } from 'react';

/** The value as it was when `hold` began. During a drag, this keeps others' edits from moving lanes under the finger. */
export function useHeldStill<Value>(value: Value, hold: boolean): Value {
  const [held, setHeld] = useState<{ value: Value } | null>(null);
  if (hold !== (held !== null)) setHeld(hold ? { value } : null);
  return hold && held ? held.value : value;
}
