import { useEffect, useState } from 'react';

import { storage } from '@/services/platform/storage';
import { countUnsent } from '@/services/storage/keys';

/** How many changes, of any user, wait on this device for that server. */
export function useUnsentOnDevice(server: string): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    countUnsent(storage, server).then(setCount, () => setCount(0));
  }, [server]);
  return count;
}
