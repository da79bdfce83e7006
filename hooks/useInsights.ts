import { useMemo } from 'react';

import { type Month, monthsOf, NAMED_PERIODS, type Period, weeksOf } from '@/models/insights/period';
import { type Report, reportOf } from '@/models/insights/report';
import type { Company } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { usePlan, useProjectState } from './useProject';

export interface InsightsChoice {
  period: Period;
  companyId: string | null;
}

/** The choice as far as it is still on offer, what else is, and the figures. */
export interface ShownInsights extends InsightsChoice {
  months: Month[];
  companies: Company[];
  report: Report;
}

/** A deleted company keeps its past results, so it stays on offer while it has any. */
function companiesOnOffer(plan: Plan): Company[] {
  const { companies } = plan.setup;
  const deleted = companies.filter((company) => company.deleted);
  if (deleted.length === 0) return [...companies];
  const promised = new Set<string>();
  for (const { promises } of plan.all()) for (const { companyId } of promises) promised.add(companyId);
  return [...companies.filter((company) => !company.deleted), ...deleted.filter(({ id }) => promised.has(id))];
}

/** Counted on this device. Null until the whole plan has been read. */
export function useInsights(choice: InsightsChoice): ShownInsights | null {
  const plan = usePlan((whole) => whole);
  const thisWeek = useProjectState((state) => state.thisWeek);
  return useMemo(() => {
    if (!plan.isWhole) return null;
    const timeline = { promisedWeeks: plan.weeks(), thisWeek, rules: plan.setup.project };
    const months = monthsOf(timeline);
    const companies = companiesOnOffer(plan);
    const period = [...NAMED_PERIODS, ...months].find((each) => each === choice.period) ?? 'recent';
    const companyId = companies.find(({ id }) => id === choice.companyId)?.id ?? null;
    const report = reportOf((week) => plan.week(week), { weeks: weeksOf(period, timeline), thisWeek, companyId });
    return { period, companyId, months, companies, report };
  }, [plan, thisWeek, choice]);
}
