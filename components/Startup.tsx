import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode, useEffect, useState } from 'react';

import { restoreLanguage } from '@/config/i18n';

/** Holds the first screen back until it can be drawn once: in the user's language, and with its icons. */
export function Startup({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), Ionicons.loadFont()]).then(() => setReady(true));
  }, []);
  return ready ? children : null;
}
