import { useMe, useProjectState, useProjectSync, useReadOnly, useSetup } from '@/hooks/useProject';
import { canChangeResult, canGiveResult, canMark } from '@/models/plan/rights';
import type { Commitment } from '@/models/plan/promises';

export interface MarkRights {
  /** Give it a result while it has none. */
  mark: boolean;
  /** Replace the result or the reason that it has. */
  change: boolean;
  /** Take its result back. In an ended week a foreman can do that only to his own, for ten minutes. */
  undo: boolean;
}

export function useMarkRights({ activity, promise }: Commitment): MarkRights {
  const sync = useProjectSync();
  const setup = useSetup();
  const me = useMe();
  const thisWeek = useProjectState((state) => state.thisWeek);
  const isOwn = useProjectState(() => Boolean(sync.undoOf(activity.id, promise.week)));
  const isTheirs = !useReadOnly() && canMark(setup, me, promise);
  const mark = isTheirs && canGiveResult(setup, me, promise, thisWeek);
  const change = isTheirs && canChangeResult(setup, me, promise, thisWeek);
  return { mark, change, undo: change || (isTheirs && isOwn) };
}
