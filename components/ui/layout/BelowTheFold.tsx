import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { useIsWide } from '@/hooks/useIsWide';

/** The lower part of a long screen. On a phone it follows the first frame, so that the top does not wait for it. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  // Not `useDeferredValue`, which starts again when a paused tab comes back, and would drop what was typed here.
  const [drawn, setDrawn] = useState(useIsWide());
  useEffect(() => startTransition(() => setDrawn(true)), []);
  return drawn && children;
}
