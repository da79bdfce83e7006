import { useMemo } from 'react';

import { type Insights, insightsOf, insightWeeks } from '@/models/ppc/insights';

import { usePlan, useProjectState } from './useProject';

/** The last 12 weeks, counted on this device. Null until the whole plan has been read. */
export function useInsights(companyId: string | null): Insights | null {
  const plan = usePlan((whole) => whole);
  const thisWeek = useProjectState((state) => state.thisWeek);
  return useMemo(
    () =>
      plan.isWhole
        ? insightsOf((week) => plan.week(week), { weeks: insightWeeks(thisWeek), thisWeek, companyId })
        : null,
    [plan, thisWeek, companyId],
  );
}
