import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createTools } from '@/components/activity/actions/tools';
import { useFormat } from '@/hooks/useFormat';
import { useOpenProject, usePlan } from '@/hooks/useProject';
import { type DropContext, landingOn } from '@/models/board/drop';

import { useBoardTools } from '../BoardContext';

/** What the card in the hand would become if it were let go now. Null unless it is over a day. */
export function useLanding(context: DropContext): ReturnType<typeof landingOn> {
  const { t, drag } = useBoardTools();
  const project = useOpenProject();
  const format = useFormat();
  const { target, lifted } = useStore(drag.state);
  const plan = usePlan((latest) => lifted && latest);
  return useMemo(() => {
    if (!plan || !lifted || !target || target === 'backlog') return null;
    return landingOn(target, lifted.held, context, createTools(project, t, format).context());
  }, [target, lifted, context, plan, project, t, format]);
}
