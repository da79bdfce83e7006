import { useMemo } from 'react';

import { usePlan } from '@/hooks/useProject';
import { tasksIn } from '@/models/board/bars';
import { type BoardLanes, laneBuilder, type LaneQuery } from '@/models/board/lanes';
import type { Day } from '@/models/types';

/** Null until the device has read all of the weeks: a part of one would give a wrong PPC. */
export function useLanes(query: LaneQuery, today: Day): BoardLanes | null {
  const plan = usePlan((latest) => latest);
  const build = useMemo(() => laneBuilder(query), [query]);
  return useMemo(() => {
    const { weeks, setup } = query;
    return weeks.every((week) => plan.hasWeek(week))
      ? build(tasksIn(plan, weeks, setup.project), { plan, today })
      : null;
  }, [build, query, plan, today]);
}
