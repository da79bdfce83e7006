import { inLaneOrder } from '../plan/laneOrder';
import { compareText, groupBy } from '../lists';
import { type Days, inOrder } from '../plan/days';
import { type Filter, matchesFilter } from '../plan/filters';
import { taskDaysOf } from '../plan/taskDays';
import { type Commitment, commitmentsIn } from '../plan/promises';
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

const byTitle = (a: Activity, b: Activity): number => compareText(a.title, b.title) || compareText(a.id, b.id);

const inOrderOfWork = (a: Commitment, b: Commitment): number =>
  compareText(a.promise.plannedStart, b.promise.plannedStart) ||
  compareText(a.promise.plannedFinish, b.promise.plannedFinish) ||
  byTitle(a.activity, b.activity);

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

export interface Unpromised {
  activity: Activity;
  days: Days;
}

/** The work that waits for a promise, with those of its days. Earliest first, and work without dates last. */
export function backlogOf(plan: PlanSource, { thisWeek, filter }: Selection): Unpromised[] {
  const startOf = ({ days }: Unpromised): string => days[0] ?? '~';
  return plan
    .backlog()
    .filter((activity) => matchesFilter(filter, plan.setup, activity))
    .flatMap((activity) => {
      const { planned, passed, leftOver } = taskDaysOf(activity, thisWeek, plan.setup.project);
      if (activity.status === 'backlog') return { activity, days: inOrder([...leftOver, ...passed, ...planned]) };
      return planned.length > 0 ? { activity, days: planned } : [];
    })
    .sort((a, b) => compareText(startOf(a), startOf(b)) || byTitle(a.activity, b.activity));
}
