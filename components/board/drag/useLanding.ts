import { useMemo } from 'react';
import { useStore } from 'zustand';

import { usePlan } from '@/hooks/useProject';
import { type DropContext, type Landing, landingOn } from '@/models/board/drop';

import { useBoardTools } from '../BoardContext';

/** What the card in the hand would become if it were let go now. Null unless it is over a day. */
export function useLanding(context: DropContext): Landing | null {
  const { target, lifted } = useStore(useBoardTools().drag.state);
  const plan = usePlan((latest) => lifted && latest);
  return useMemo(
    () => (plan && lifted && target && target !== 'backlog' ? landingOn(target, lifted.held, context, plan) : null),
    [target, lifted, context, plan],
  );
}
