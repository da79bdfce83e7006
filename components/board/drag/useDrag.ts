import { impactAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { showToast } from '@/components/ui';
import { buzz, useActivityActions } from '@/components/activity/useActivityActions';
import { useIsDragging } from '@/hooks/useIsDragging';
import { useTranslation } from '@/hooks/useTranslation';
import { type DropContext, dropOn } from '@/models/board/drop';

import { createDrag, type Drag } from './createDrag';
import { obstacleText } from './obstacleText';

/** The board's drag, with what a drop does. */
export function useDrag(context: DropContext): Drag {
  const { t } = useTranslation();
  const { moveTo, stretch } = useActivityActions();
  const [drag] = useState(createDrag);
  useEffect(() => drag.release, [drag]);
  useEffect(() => drag.state.subscribe(({ lifted }) => useIsDragging.setState(lifted !== null)), [drag]);
  useEffect(() => {
    drag.listen({
      onLift: () => void impactAsync().catch(() => {}),
      onDrop(target, held) {
        const drop = dropOn(target, held, context);
        if (drop.kind === 'refused') {
          buzz(NotificationFeedbackType.Error);
          showToast({ message: obstacleText(t, drop.obstacle) });
        } else if (drop.kind === 'stretch') {
          void stretch(held.activity, drop.span);
        } else if (drop.kind === 'move') {
          void moveTo(held.activity, drop.to, drop.other);
        }
      },
    });
  }, [drag, context, moveTo, stretch, t]);
  return drag;
}
