import { tally, type Tally } from './ppc';
import { commitmentsIn, type Commitment } from './promises';
import { REASON_CATEGORIES, type Activity, type ReasonCategory, type Week } from './types';
import { addWeeks } from './weeks';

export interface RankedReason {
  /** Null for misses that have no reason yet. */
  category: ReasonCategory | null;
  count: number;
  misses: Commitment[];
}

export interface Insights {
  /** Oldest first. */
  weeks: (Tally & { week: Week })[];
  total: Tally;
  /** Commonest first. */
  reasons: RankedReason[];
}

export interface InsightsQuery {
  lastWeek: Week;
  thisWeek: Week;
  companyId?: string | null;
}

export const insightWeeks = (lastWeek: Week): Week[] =>
  Array.from({ length: 12 }, (_, index) => addWeeks(lastWeek, index - 11));

function rankReasons(commitments: Commitment[]): RankedReason[] {
  const missed = commitments.filter(({ standing }) => standing === 'incomplete' || standing === 'unmarked');
  return [...REASON_CATEGORIES, null]
    .map((category) => {
      const misses = missed.filter(({ promise }) => (promise.reason?.category ?? null) === category);
      return { category, count: misses.length, misses };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/** `activitiesOf` gives at least every activity that has a promise for the week. */
export function insightsOf(activitiesOf: (week: Week) => Iterable<Activity>, query: InsightsQuery): Insights {
  const weeks = insightWeeks(query.lastWeek).map((week) => ({
    week,
    commitments: commitmentsIn(activitiesOf(week), week, query.thisWeek).filter(
      ({ promise }) => !query.companyId || promise.companyId === query.companyId,
    ),
  }));
  const all = weeks.flatMap(({ commitments }) => commitments);
  return {
    weeks: weeks.map(({ week, commitments }) => ({ week, ...tally(commitments) })),
    total: tally(all),
    reasons: rankReasons(all),
  };
}
