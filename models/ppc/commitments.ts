import { compareText } from '../lists';
import { commitmentsIn, isOverdue, type Commitment } from './promises';
import { isPlanner } from '../plan/rights';
import type { Activity, Day, Member, Week } from '../types';

export type Scope = 'mine' | 'company' | 'everyone';

export function scopesFor(member: Member): Scope[] {
  const scopes: Scope[] = member.companyId ? ['mine', 'company'] : ['mine'];
  // A viewer promises nothing, so their own list would always be empty.
  return isPlanner(member) || member.role === 'viewer' ? [...scopes, 'everyone'] : scopes;
}

/** The stored choice while the member's role still allows it. */
export function scopeOf(member: Member, chosen: unknown): Scope {
  return scopesFor(member).find((scope) => scope === chosen) ?? (member.role === 'viewer' ? 'everyone' : 'mine');
}

export const isInScope = ({ promise }: Commitment, scope: Scope, member: Member): boolean =>
  scope === 'everyone' ||
  (scope === 'mine' ? promise.ownerId === member.userId : promise.companyId === member.companyId);

export const commitmentKey = ({ activity, promise }: Pick<Commitment, 'activity' | 'promise'>): string =>
  `${promise.week}/${activity.id}`;

export interface WeekLists {
  weeks(): readonly Week[];
  week(week: Week): readonly Activity[];
}

export interface AgendaQuery {
  member: Member;
  scope: Scope;
  today: Day;
  thisWeek: Week;
}

/** By finish date. Ties go by title and id, so that rows never change places between edits. */
export const byDueDate = (a: Commitment, b: Commitment): number =>
  compareText(a.promise.plannedFinish, b.promise.plannedFinish) ||
  compareText(a.activity.title, b.activity.title) ||
  compareText(a.activity.id, b.activity.id);

type WeekRows = (plan: WeekLists, week: Week, thisWeek: Week) => Commitment[];

/** A week's list keeps its identity until something in it changes, so an edit sorts only its own week again. */
function sortedOnce(keep: (commitment: Commitment) => boolean): WeekRows {
  const known = new WeakMap<readonly Activity[], { weeks: string; rows: Commitment[] }>();
  return (plan, week, thisWeek) => {
    const activities = plan.week(week);
    const weeks = `${week}/${thisWeek}`;
    let entry = known.get(activities);
    if (entry?.weeks !== weeks) {
      entry = { weeks, rows: commitmentsIn(activities, week, thisWeek).filter(keep).sort(byDueDate) };
      known.set(activities, entry);
    }
    return entry.rows;
  };
}

const unmarkedIn = sortedOnce(({ standing }) => standing === 'unmarked');
const promisedIn = sortedOnce(({ standing }) => standing !== 'withdrawn');

const pastWeeks = (plan: WeekLists, thisWeek: Week): Week[] => plan.weeks().filter((week) => week < thisWeek);

export function countNeedingReason(plan: WeekLists, { member, scope, thisWeek }: Omit<AgendaQuery, 'today'>): number {
  let count = 0;
  for (const week of pastWeeks(plan, thisWeek)) {
    count += unmarkedIn(plan, week, thisWeek).filter((each) => isInScope(each, scope, member)).length;
  }
  return count;
}

export type AgendaHeading =
  | { kind: 'needsReason'; week: Week }
  /** `day` is the finish date: the day by which the work was promised. */
  | { kind: 'due'; day: Day; overdue: boolean }
  | { kind: 'marked' };

export type AgendaSection = AgendaHeading & { key: string; data: Commitment[] };

/**
 * What needs a reason (latest week first), this week's open work by finish date, then what is marked already.
 * Rows whose key is in `held` stay where they were though marked, so that a second tap cannot land on the next row.
 */
export function agendaOf(plan: WeekLists, query: AgendaQuery, held: ReadonlySet<string>): AgendaSection[] {
  const { member, scope, today, thisWeek } = query;
  const rowsOf = (commitments: Commitment[]): Commitment[] =>
    commitments.filter((each) => isInScope(each, scope, member));
  const awaitsMark = (commitment: Commitment): boolean =>
    !commitment.promise.outcome || held.has(commitmentKey(commitment));
  const heldWeeks = new Set([...held].map((key) => key.split('/')[0]));

  const sections: AgendaSection[] = pastWeeks(plan, thisWeek)
    .reverse()
    .map((week) => {
      const commitments = heldWeeks.has(week)
        ? promisedIn(plan, week, thisWeek).filter(awaitsMark)
        : unmarkedIn(plan, week, thisWeek);
      return { kind: 'needsReason', key: week, week, data: rowsOf(commitments) };
    });

  const running = rowsOf(promisedIn(plan, thisWeek, thisWeek));
  const open = running.filter(awaitsMark);
  for (const day of new Set(open.map(({ promise }) => promise.plannedFinish))) {
    const data = open.filter(({ promise }) => promise.plannedFinish === day);
    sections.push({ kind: 'due', key: day, day, overdue: data.some((each) => isOverdue(each, today)), data });
  }
  sections.push({ kind: 'marked', key: 'marked', data: running.filter((each) => !awaitsMark(each)) });
  return sections.filter(({ data }) => data.length > 0);
}
