import { useMemo } from 'react';

import { usePlan } from '@/hooks/useProject';
import { laneBuilder, type LaneQuery, type WeekLanes } from '@/models/board/lanes';
import { commitmentsIn, continues } from '@/models/ppc/promises';
import type { Week } from '@/models/types';

/** Null until the device has read all of the week: a part of it would give a wrong PPC. */
export function useWeekLanes(query: LaneQuery, thisWeek: Week): WeekLanes | null {
  const { week } = query;
  const activities = usePlan((plan) => (plan.hasWeek(week) ? plan.week(week) : null));
  const commitments = useMemo(
    () => activities && commitmentsIn(activities, week, thisWeek),
    [activities, week, thisWeek],
  );
  const build = useMemo(() => laneBuilder(query), [query]);
  return useMemo(
    () => commitments && build(commitments.map((each) => (continues(each) ? { ...each, continues: true } : each))),
    [build, commitments],
  );
}
