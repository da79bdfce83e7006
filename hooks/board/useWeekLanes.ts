import { useMemo } from 'react';

import { useMe, usePlan, useSetup } from '@/hooks/useProject';
import { laneBuilder, type WeekLanes } from '@/models/board/lanes';
import { commitmentsIn } from '@/models/ppc/promises';

import type { BoardChoices } from './useBoardChoices';
import type { ShownWeek } from './useShownWeek';

/** Null until the device has read all of the week: a part of it would give a wrong PPC. */
export function useWeekLanes({ week, thisWeek }: ShownWeek, { grouping, filter }: BoardChoices): WeekLanes | null {
  const setup = useSetup();
  const me = useMe();
  const activities = usePlan((plan) => (plan.hasWeek(week) ? plan.week(week) : null));
  const build = useMemo(() => laneBuilder({ setup, me, week, grouping, filter }), [setup, me, week, grouping, filter]);
  return useMemo(
    () => activities && build(commitmentsIn(activities, week, thisWeek)),
    [build, activities, week, thisWeek],
  );
}
