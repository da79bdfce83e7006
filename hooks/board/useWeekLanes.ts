import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePlan } from '@/hooks/useProject';
import { laneBuilder, type LaneQuery, type WeekLanes } from '@/models/board/lanes';
import { continues } from '@/models/moves/remainders';
import { commitmentsIn } from '@/models/ppc/promises';
import type { Week } from '@/models/types';

/** Null until the device has read all of the week: a part of it would give a wrong PPC. */
export function useWeekLanes(query: LaneQuery, thisWeek: Week): WeekLanes | null {
  const { week } = query;
  const activities = usePlan((plan) => (plan.hasWeek(week) ? plan.week(week) : null));
  const commitments = useMemo(
    () => activities && commitmentsIn(activities, week, thisWeek),
    [activities, week, thisWeek],
  );
  // What continues lies outside this week, and can change while the week does not.
  const continuing = usePlan(useShallow((plan) => new Set(commitments?.filter((each) => continues(each, plan)))));
  const build = useMemo(() => laneBuilder(query), [query]);
  return useMemo(
    () => commitments && build(commitments.map((each) => (continuing.has(each) ? { ...each, continues: true } : each))),
    [build, commitments, continuing],
  );
}
