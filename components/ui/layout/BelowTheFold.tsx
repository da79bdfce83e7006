import { type ReactNode, startTransition, useEffect, useState } from 'react';

import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  /** For a part that is long on any screen, and has nothing below it to push down. */
  evenIfWide?: boolean;
  children: ReactNode;
}

/** The lower part of a long screen. On a phone it follows the first frame, so that the top does not wait for it. */
export function BelowTheFold({ evenIfWide, children }: Props): ReactNode {
  // Not `useDeferredValue`, which starts again when a paused tab comes back, and would drop what was typed here.
  const [drawn, setDrawn] = useState(useIsWide() && !evenIfWide);
  useEffect(() => startTransition(() => setDrawn(true)), []);
  return drawn && children;
}
