import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { usePlan } from '@/hooks/useProject';
import type { DropContext } from '@/models/board/drop';
import { type Landing, landingOn } from '@/models/board/landing';

import { useBoardTools } from '../BoardContext';

/** What the work in the hand would become if it were let go now. Null unless it is over a day. */
export function useLanding(context: DropContext): Landing | null {
  const { target, lifted } = useStore(useBoardTools().drag.state);
  const { preview } = useActivityActions();
  const plan = usePlan((latest) => lifted && latest);
  return useMemo(
    () => (plan && lifted && target && target !== 'backlog' ? landingOn(target, lifted.held, context, preview) : null),
    [target, lifted, context, plan, preview],
  );
}
