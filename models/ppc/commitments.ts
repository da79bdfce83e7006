import { bringsCrew, commitmentsIn, type Commitment } from '../plan/promises';
import { inLaneOrder } from '../plan/laneOrder';
import { compareText, groupBy } from '../lists';
import { type Filter, matchesFilter } from '../plan/filters';
import { isPlanner } from '../plan/rights';
import type { Activity, Day, Member, Setup, Week } from '../types';

export type AgendaView = 'week' | 'huddle';
export type Scope = 'mine' | 'company' | 'everyone';

export function scopesFor(member: Member): Scope[] {
  const scopes: Scope[] = member.companyId ? ['mine', 'company'] : ['mine'];
  // A viewer promises nothing, so their own list would always be empty.
  return isPlanner(member) || member.role === 'viewer' ? [...scopes, 'everyone'] : scopes;
}

export const widestScope = (member: Member): Scope => scopesFor(member).at(-1) as Scope;

/** The stored choice while the member's role still allows it. */
export function scopeOf(member: Member, chosen: unknown): Scope {
  return scopesFor(member).find((scope) => scope === chosen) ?? (member.role === 'viewer' ? 'everyone' : 'mine');
}

const isInScope = ({ promise }: Commitment, scope: Scope, member: Member): boolean =>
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
  filter: Filter;
  setup: Setup;
  today: Day;
  thisWeek: Week;
}

export const isShown = (commitment: Commitment, { member, scope, filter, setup }: AgendaQuery): boolean =>
  isInScope(commitment, scope, member) && matchesFilter(filter, setup, commitment.activity, commitment.promise);

/** A promise that was cut short is a miss already, but the part that stayed is still to be done. */
export const awaitsMark = ({ standing, promise, movedOn }: Commitment): boolean =>
  standing === 'open' || standing === 'unmarked' || (standing === 'incomplete' && !promise.outcome && !movedOn);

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

/** Mostly of past weeks. A result that is taken back after the work has left leaves one in any week. */
const allUnmarked = (plan: WeekLists, thisWeek: Week): Commitment[] =>
  plan.weeks().flatMap((week) => unmarkedIn(plan, week, thisWeek));

export function countNeedingReason(
  plan: WeekLists,
  { member, scope, thisWeek }: Pick<AgendaQuery, 'member' | 'scope' | 'thisWeek'>,
): number {
  return allUnmarked(plan, thisWeek).filter((each) => isInScope(each, scope, member)).length;
}

export type AgendaHeading =
  | { kind: 'needsReason'; week: Week }
  /** `day` is the finish date: the day by which the work was promised. */
  | { kind: 'due'; day: Day }
  | { kind: 'marked' }
  /** `crew` is how many people its promises bring today. */
  | { kind: 'company'; companyId: string; crew: number };

export type AgendaSection = AgendaHeading & { key: string; data: Commitment[] };

type Place = AgendaHeading['kind'];

export const placeOf = (commitment: Commitment): Place =>
  commitment.standing === 'unmarked' ? 'needsReason' : awaitsMark(commitment) ? 'due' : 'marked';

/** The rows that the user has pressed, by key, and where each was then. They stay there. */
export type Held = ReadonlyMap<string, Place>;

const isListedUnder =
  (place: Place, held: Held) =>
  (commitment: Commitment): boolean =>
    (held.get(commitmentKey(commitment)) ?? placeOf(commitment)) === place;

/** Oldest week first. */
function rowsNeedingReason(plan: WeekLists, query: AgendaQuery, held: Held): { week: Week; data: Commitment[] }[] {
  const heldWeeks = new Set([...held.keys()].map((key) => key.split('/')[0]));
  return plan.weeks().map((week) => {
    const rows = heldWeeks.has(week)
      ? promisedIn(plan, week, query.thisWeek).filter(isListedUnder('needsReason', held))
      : unmarkedIn(plan, week, query.thisWeek);
    return { week, data: rows.filter((each) => isShown(each, query)) };
  });
}

const runningRows = (plan: WeekLists, query: AgendaQuery): Commitment[] =>
  promisedIn(plan, query.thisWeek, query.thisWeek).filter((each) => isShown(each, query));

/** What needs a reason (latest week first), this week's open work by finish date, then what is marked already. */
export function agendaOf(plan: WeekLists, query: AgendaQuery, held: Held): AgendaSection[] {
  const sections: AgendaSection[] = rowsNeedingReason(plan, query, held)
    .reverse()
    .map((rows) => ({ kind: 'needsReason', key: rows.week, ...rows }));
  const running = runningRows(plan, query);
  const open = running.filter(isListedUnder('due', held));
  for (const [day, data] of groupBy(open, ({ promise }) => promise.plannedFinish)) {
    sections.push({ kind: 'due', key: day, day, data });
  }
  sections.push({ kind: 'marked', key: 'marked', data: running.filter(isListedUnder('marked', held)) });
  return sections.filter(({ data }) => data.length > 0);
}

/**
 * Each company's overdue work and today's, in the order of the lanes. Today's stays listed once it is marked. A task is
 * listed once, with its latest promise.
 */
export function huddleOf(plan: WeekLists, query: AgendaQuery, held: Held): AgendaSection[] {
  const { today, setup } = query;
  const [isDue, isMarked] = [isListedUnder('due', held), isListedUnder('marked', held)];
  const begun = runningRows(plan, query).filter(({ promise }) => promise.plannedStart <= today);
  const rows = [
    ...rowsNeedingReason(plan, query, held).flatMap(({ data }) => data),
    ...begun.filter((each) => isDue(each) || (isMarked(each) && each.promise.plannedFinish >= today)),
  ];
  const latest = new Map(rows.map((row) => [row.activity.id, row]));
  const once = rows.filter((row) => latest.get(row.activity.id) === row);
  const byCompany = groupBy(once, ({ promise }) => promise.companyId);
  const working = begun.filter((each) => bringsCrew(each) && each.promise.days.includes(today));
  return inLaneOrder(setup.companies).flatMap(({ id }) => {
    const data = byCompany.get(id);
    const crew = working.reduce(
      (sum, { promise }) => sum + (promise.companyId === id ? (promise.crewSize ?? 0) : 0),
      0,
    );
    return data ? { kind: 'company', key: id, companyId: id, crew, data } : [];
  });
}

export interface LeftToMark {
  needingReason: number;
  open: number;
}

/** What the member could mark, but the view, its scope or the filter leaves out of `sections`. */
export function leftElsewhere(plan: WeekLists, query: AgendaQuery, sections: AgendaSection[]): LeftToMark {
  const { member, thisWeek } = query;
  const listed = new Set(sections.flatMap(({ data }) => data.map(({ promise }) => promise)));
  const countLeft = (rows: Commitment[]): number =>
    rows.filter((each) => !listed.has(each.promise) && isInScope(each, widestScope(member), member)).length;
  return {
    needingReason: countLeft(allUnmarked(plan, thisWeek)),
    open: countLeft(promisedIn(plan, thisWeek, thisWeek).filter((each) => placeOf(each) === 'due')),
  };
}
