import { useEffect, useState } from 'react';

import type { Activity, HistoryEvent } from '@/models/types';

import { useProjectState, useProjectSync } from './useProject';

export interface History {
  events: readonly HistoryEvent[];
  whole: boolean;
}

/** Null until first read. Read again when the activity changes, and when more of its history may be in reach. */
export function useHistory(activity: Activity): History | null {
  const sync = useProjectSync();
  const reach = useProjectState((state) => `${state.history}/${state.pause}`);
  const [history, setHistory] = useState<History | null>(null);
  useEffect(() => {
    let wanted = true;
    void sync.historyOf(activity.id).then((read) => wanted && setHistory(read));
    return () => {
      wanted = false;
    };
  }, [sync, activity, reach]);
  return history;
}
