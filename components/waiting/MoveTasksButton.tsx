import { type ReactElement, useState } from 'react';

import { refuse } from '@/components/activity/actions/tools';
import { nameOf } from '@/components/activity/moveText';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { joinParts } from '@/models/text';
import { ShiftSheet } from '@/components/activity/ShiftSheet';
import { Chip } from '@/components/ui';
import { useMe, useReadOnly } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { canEditWorkOf } from '@/models/plan/rights';
import { isOpen } from '@/models/plan/promises';
import type { ConstraintRow } from '@/models/waiting/constraints';
import { movesBehind } from '@/models/moves/moveBehind';

/** "Move its tasks". Nothing for someone who may edit none of them. */
export function MoveTasksButton({ constraint, tasks }: ConstraintRow): ReactElement | null {
  const { t, setup, thisWeek } = useWording();
  const { moveChosen, context } = useActivityActions();
  const me = useMe();
  const [isAsking, setIsAsking] = useState(false);
  if (useReadOnly() || !tasks.some(({ companyId }) => canEditWorkOf(setup, me, companyId))) return null;

  const promised = tasks.filter((task) => task.promises.some((promise) => isOpen(promise, thisWeek))).length;

  async function move(count: number): Promise<boolean> {
    setIsAsking(false);
    const moves = movesBehind(tasks, count, context());
    if (moves.length > 0 || promised === 0) return moveChosen(moves, 'moved', tasks.length);
    refuse(t('moves.obstacle.promised'));
    return false;
  }

  return (
    <>
      <Chip
        icon="swap-horizontal"
        label={t('waiting.list.move')}
        aria-label={`${t('waiting.list.move')}: ${constraint.name}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ShiftSheet
          subject={joinParts([
            constraint.name,
            nameOf(t, tasks),
            promised > 0 && t('waiting.list.promisesStay', { count: promised }),
          ])}
          onChoose={move}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
