import { impactAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { refuse } from '@/components/activity/actions/tools';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useIsDragging } from '@/hooks/useIsDragging';
import { useTranslation } from '@/hooks/useTranslation';
import { type DropContext, dropOn } from '@/models/board/drop';

import { createDrag, type Drag } from './createDrag';
import { obstacleText } from './landingText';

/** The board's drag, with what a drop does. */
export function useDrag(context: DropContext): Drag {
  const { t } = useTranslation();
  const { move } = useActivityActions();
  const [drag] = useState(createDrag);
  useEffect(() => drag.release, [drag]);
  useEffect(() => drag.state.subscribe(({ lifted }) => useIsDragging.setState(lifted !== null)), [drag]);
  useEffect(() => {
    drag.listen({
      onLift: () => void impactAsync().catch(() => {}),
      onDrop(target, held) {
        const drop = dropOn(target, held, context);
        if (typeof drop === 'string') refuse(obstacleText(t, drop));
        else if (drop) void move(drop);
      },
    });
  }, [drag, context, move, t]);
  return drag;
}
