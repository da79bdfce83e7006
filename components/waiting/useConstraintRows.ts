import { useMemo } from 'react';

import { useBoardChoices } from '@/hooks/board/useBoardChoices';
import { usePlan, useProjectState } from '@/hooks/useProject';
import { type ConstraintRow, constraintRows } from '@/models/waiting/constraints';
import { isUnderFilter } from '@/models/waiting/log';

/** Under the board's filter, by the date on which they are needed. Cleared ones too. */
export function useConstraintRows(): ConstraintRow[] {
  const plan = usePlan((latest) => latest);
  const thisWeek = useProjectState((state) => state.thisWeek);
  const { filter } = useBoardChoices();
  return useMemo(
    () => constraintRows(plan, thisWeek).filter((row) => isUnderFilter(row, filter, plan.setup)),
    [plan, thisWeek, filter],
  );
}
