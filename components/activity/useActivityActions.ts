import { useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useOpenProject } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';

import { batchActions, type BatchActions } from './actions/batches';
import { markActions, type MarkActions } from './actions/marking';
import { moveActions, type MoveActions } from './actions/moving';
import { createTools, type Tools } from './actions/tools';

export { buzz } from './actions/tools';

/** Each resolves to true once the change is stored, and to false when it was refused or the user cancelled. */
export type ActivityActions = Pick<Tools, 'save' | 'task' | 'context'> & MoveActions & MarkActions & BatchActions;

/** Keeps its identity until the language changes, and no change of the plan redraws its caller. */
export function useActivityActions(): ActivityActions {
  const { sync, userId } = useOpenProject();
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const tools = createTools({ sync, userId }, t, format);
    const moving = moveActions(tools);
    return {
      save: tools.save,
      task: tools.task,
      context: tools.context,
      ...moving,
      ...markActions(tools, moving),
      ...batchActions(tools),
    };
  }, [sync, userId, t, format]);
}
