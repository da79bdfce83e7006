import { inLaneOrder } from '../board/order';
import { compareText, groupBy } from '../lists';
import { type Filter, matchesFilter } from '../plan/filters';
import { type Commitment, commitmentsIn } from '../ppc/promises';
import type { Activity, Company, Setup, Week } from '../types';

/** The parts of a plan that are printed and exported. */
export interface PlanSource {
  setup: Setup;
  week(week: Week): readonly Activity[];
  backlog(): readonly Activity[];
}

export interface Selection {
  thisWeek: Week;
  filter: Filter;
}

export interface CompanyPromises {
  company: Company;
  commitments: Commitment[];
}

const inOrderOfWork = (a: Commitment, b: Commitment): number =>
  compareText(a.promise.plannedStart, b.promise.plannedStart) ||
  compareText(a.promise.plannedFinish, b.promise.plannedFinish) ||
  compareText(a.activity.title, b.activity.title) ||
  compareText(a.activity.id, b.activity.id);

/** The cards that the board shows for a week, company by company in the order of its lanes. */
export function promisesByCompany(plan: PlanSource, week: Week, { thisWeek, filter }: Selection): CompanyPromises[] {
  const shown = commitmentsIn(plan.week(week), week, thisWeek).filter(({ activity, promise }) =>
    matchesFilter(filter, plan.setup, activity, promise),
  );
  const byCompany = groupBy(shown.sort(inOrderOfWork), ({ promise }) => promise.companyId);
  return inLaneOrder(plan.setup.companies.filter(({ id }) => byCompany.has(id))).map((company) => ({
    company,
    commitments: byCompany.get(company.id) ?? [],
  }));
}

/** Earliest first, and work without dates last. */
export function backlogOf(plan: PlanSource, filter: Filter): Activity[] {
  const startOf = ({ plannedStart }: Activity): string => plannedStart ?? '~';
  return plan
    .backlog()
    .filter((activity) => matchesFilter(filter, plan.setup, activity))
    .sort((a, b) => compareText(startOf(a), startOf(b)) || compareText(a.title, b.title) || compareText(a.id, b.id));
}
