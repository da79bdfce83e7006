import { type ReactElement, useState } from 'react';

import { nameOf } from '@/components/activity/moveText';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { ShiftSheet } from '@/components/board/ShiftSheet';
import { Chip } from '@/components/ui';
import { useMe, useReadOnly } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { canEditWorkOf } from '@/models/plan/rights';
import type { ConstraintRow } from '@/models/waiting/constraints';
import { movesBehind } from '@/models/waiting/moveBehind';

/** "Move its tasks". Nothing for someone who may edit none of them. */
export function MoveTasksButton({ constraint, tasks }: ConstraintRow): ReactElement | null {
  const { t, setup } = useWording();
  const { moveChosen, context } = useActivityActions();
  const me = useMe();
  const [isAsking, setIsAsking] = useState(false);
  if (useReadOnly() || !tasks.some(({ companyId }) => canEditWorkOf(setup, me, companyId))) return null;

  function move(count: number): Promise<boolean> {
    setIsAsking(false);
    return moveChosen(movesBehind(tasks, count, context()), 'moved', tasks.length);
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
          subject={`${constraint.name} · ${nameOf(t, tasks)}`}
          onChoose={move}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
