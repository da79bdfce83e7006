import { compareText, groupBy } from '../lists';
import { tally, type Counted, type Tally } from '../ppc/ppc';
import { commitmentsIn, isMiss, lastingStanding, missReasonOf, standingNow, type Commitment } from '../plan/promises';
import { REASON_CATEGORIES, type Activity, type Reason, type ReasonCategory, type Week } from '../types';
import { addWeeks } from '../plan/weeks';

/** So many promises that count alike. `open` here means unjudged and in its week, whether or not that has ended. */
export interface PromiseCount extends Counted {
  week: Week;
  companyId: string;
  /** Null for misses that have no reason yet. */
  category: ReasonCategory | null;
  /** What the miss's reason names, if anything. */
  cause: Pick<Reason, 'constraintId' | 'companyId'> | null;
  count: number;
}

export interface Cost {
  id: string;
  count: number;
}

export interface Insights {
  /** Oldest first. */
  weeks: (Tally & { week: Week })[];
  total: Tally;
  /** Commonest first. */
  reasons: Pick<PromiseCount, 'category' | 'count'>[];
  /** Those that the reasons name, by how many promises each cost. */
  constraints: Cost[];
  lateCompanies: Cost[];
}

export interface InsightsQuery {
  /** Oldest first. */
  weeks: readonly Week[];
  thisWeek: Week;
  companyId?: string | null;
}

export const insightWeeks = (lastWeek: Week): Week[] =>
  Array.from({ length: 12 }, (_, index) => addWeeks(lastWeek, index - 11));

const causeOf = (reason: Reason | null): PromiseCount['cause'] =>
  reason?.constraintId || reason?.companyId ? { constraintId: reason.constraintId, companyId: reason.companyId } : null;

const costsOf = (missed: readonly PromiseCount[], field: 'constraintId' | 'companyId'): Cost[] =>
  [...groupBy(missed, ({ cause }) => cause?.[field])]
    .flatMap(([id, counts]) => (id ? { id, count: tally(counts).committed } : []))
    .sort((a, b) => b.count - a.count || compareText(a.id, b.id));

export const countOf = ({ promise, standing }: Pick<Commitment, 'promise' | 'standing'>): PromiseCount => ({
  week: promise.week,
  companyId: promise.companyId,
  standing,
  promise,
  category: missReasonOf(promise)?.category ?? null,
  cause: causeOf(missReasonOf(promise)),
  count: 1,
});

/** What an activity adds to its project's counts. Time alone never changes it. */
export const countsOf = (activity: Activity): PromiseCount[] =>
  activity.promises.flatMap((promise) => {
    const standing = lastingStanding(promise);
    return standing ? countOf({ promise, standing }) : [];
  });

/** Insights, for the server and the screen alike. `counts` are those of the query's weeks. */
export function summarise(counts: readonly PromiseCount[], { weeks, thisWeek, companyId }: InsightsQuery): Insights {
  const counted = counts
    .filter((each) => !companyId || each.companyId === companyId)
    .map((each) => (each.standing === 'open' ? { ...each, standing: standingNow('open', each.week, thisWeek) } : each));
  const missed = counted.filter(({ standing }) => isMiss(standing));
  const reasons = [...REASON_CATEGORIES, null].map((category) => ({
    category,
    count: tally(missed.filter((each) => each.category === category)).committed,
  }));
  const byWeek = groupBy(counted, ({ week }) => week);
  return {
    weeks: weeks.map((week) => ({ week, ...tally(byWeek.get(week) ?? []) })),
    total: tally(counted),
    reasons: reasons.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count),
    constraints: costsOf(missed, 'constraintId'),
    lateCompanies: costsOf(missed, 'companyId'),
  };
}

/** The query's own. `activitiesOf` gives at least every activity that has a promise for the week. */
export const commitmentsFor = (
  activitiesOf: (week: Week) => Iterable<Activity>,
  { weeks, thisWeek, companyId }: InsightsQuery,
): Commitment[] =>
  weeks
    .flatMap((week) => commitmentsIn(activitiesOf(week), week, thisWeek))
    .filter(({ promise }) => !companyId || promise.companyId === companyId);
