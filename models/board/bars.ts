// A task on the board: one bar across the weeks that are shown, with a part for each of them.
import type { Days } from '../plan/days';
import { type Filter, matchesFilter } from '../plan/filters';
import { taskDaysOf } from '../plan/taskDays';
import { columnOf, daysOf } from '../plan/weeks';
import { type Commitment, commitmentOf } from '../plan/promises';
import type { Activity, Day, Setup, Week, WeekPromise, WeekRules } from '../types';
import type { Mark } from './mark';

export type Grouping = 'company' | 'location';

/** A column is a day's place among the days that are shown, from 0. Both ends are included. */
export interface ColumnSpan {
  first: number;
  last: number;
}

/** A task's days in one week: a promise, or else an outline. */
export interface Part extends ColumnSpan, Pick<WeekPromise, 'week' | 'companyId' | 'locationId' | 'crewSize'> {
  days: Days;
  columns: number[];
  /** Left out where nobody has promised these days. */
  card?: Commitment;
}

export interface Bar extends ColumnSpan {
  /** A task has further bars only where it has left a card behind, or has changed lanes. */
  key: string;
  activity: Activity;
  laneId: string;
  parts: Part[];
  /** The part that the bar stands for: the first that is still to be done or marked, or else the last. */
  lead: Part;
  /** Its promises. One that was withdrawn may lie under the outline of its days. */
  cards: Commitment[];
  /** The task has days after the bar's. */
  continues: boolean;
  mark: Mark | null;
}

export interface BarScope {
  setup: Setup;
  /** They follow one another. */
  weeks: readonly Week[];
  thisWeek: Week;
  grouping: Grouping;
  filter: Filter;
}

export const daysOfWeeks = (weeks: readonly Week[], rules: WeekRules): Day[] =>
  weeks.flatMap((week) => daysOf(week, rules));

/** A promise that was withdrawn, or done in another week, counts as nothing and gives way to its task's outline. */
export const counts = ({ standing }: Commitment): boolean => standing !== 'withdrawn' && standing !== 'done';

interface ShownWeek {
  week: Week;
  days: Days;
  /** The column of its first day. */
  offset: number;
}

function partsOf(
  activity: Activity,
  cards: readonly Commitment[],
  shown: readonly ShownWeek[],
  scope: BarScope,
): Part[] {
  const calendar = scope.setup.project;
  const planned = activity.deleted ? [] : taskDaysOf(activity, scope.thisWeek, calendar).planned;
  const parts: Part[] = [];
  for (const { week, days: all, offset } of shown) {
    const outline = planned.filter((day) => day >= all[0] && day <= all[all.length - 1]);
    const promised = cards.find(({ promise }) => promise.week === week);
    const card = promised && (outline.length === 0 || counts(promised)) ? promised : undefined;
    const days = card?.promise.days ?? outline;
    if (days.length === 0) continue;
    const { companyId, locationId, crewSize } = card?.promise ?? activity;
    const columns = days.map((day) => offset + (all.includes(day) ? all.indexOf(day) : columnOf(day, week, calendar)));
    parts.push({
      week,
      days,
      columns,
      first: columns[0],
      last: columns[columns.length - 1],
      card,
      companyId,
      locationId,
      crewSize,
    });
  }
  return parts;
}

/** A promise lies in the lane of the company that it counts for, so that a lane's PPC is that of its cards. */
export const laneIdOf = (work: Pick<Part, 'companyId' | 'locationId'>, grouping: Grouping): string =>
  grouping === 'company' ? work.companyId : work.locationId;

const isUnsettled = ({ card }: Part): boolean => !card || card.standing === 'open' || card.standing === 'unmarked';

function barOf(activity: Activity, parts: Part[], cards: readonly Commitment[], grouping: Grouping): Bar {
  const [start, end] = [parts[0], parts[parts.length - 1]];
  return {
    key: `${activity.id}/${start.week}`,
    activity,
    laneId: laneIdOf(start, grouping),
    first: start.first,
    last: end.last,
    parts,
    lead: parts.find(isUnsettled) ?? end,
    cards: cards.filter(({ promise }) => parts.some(({ week }) => week === promise.week)),
    continues: !end.card?.movedOn && activity.days[activity.days.length - 1] > end.days[end.days.length - 1],
    mark: null,
  };
}

/** Gives a task's bars. They have no mark yet, since that can depend on more than the task. */
export function barMaker(scope: BarScope): (activity: Activity) => Bar[] {
  const { setup, weeks, thisWeek, grouping, filter } = scope;
  const shown = weeks.map((week, index) => ({
    week,
    days: daysOf(week, setup.project),
    offset: daysOfWeeks(weeks.slice(0, index), setup.project).length,
  }));
  const joins = (before: Part, part: Part): boolean =>
    laneIdOf(before, grouping) === laneIdOf(part, grouping) && !before.card?.movedOn && !part.card?.movedOn;
  return (activity) => {
    const cards = activity.promises.flatMap(
      ({ week }) => (weeks.includes(week) && commitmentOf(activity, week, thisWeek)) || [],
    );
    const runs: Part[][] = [];
    for (const part of partsOf(activity, cards, shown, scope)) {
      if (!matchesFilter(filter, setup, activity, part.card?.promise)) continue;
      const run = runs.at(-1);
      if (run && joins(run[run.length - 1], part)) run.push(part);
      else runs.push([part]);
    }
    return runs.map((parts) => barOf(activity, parts, cards, grouping));
  };
}

/** The part and those that join it without a promise between. A promise stands alone. */
export function pieceOf({ parts }: Bar, part: Part): Part[] {
  if (part.card) return [part];
  let [from, to] = [parts.indexOf(part), parts.indexOf(part) + 1];
  while (from > 0 && !parts[from - 1].card) from--;
  while (to < parts.length && !parts[to].card) to++;
  return parts.slice(from, to);
}

export interface BarSource {
  week(week: Week): readonly Activity[];
  backlog(): readonly Activity[];
}

/** Every task that may have a bar in these weeks. */
export function tasksIn(plan: BarSource, weeks: readonly Week[], rules: WeekRules): Set<Activity> {
  const tasks = new Set(weeks.flatMap((week) => plan.week(week)));
  const shown = daysOfWeeks(weeks, rules);
  const [first, last] = [shown[0], shown[shown.length - 1]];
  for (const activity of plan.backlog()) {
    const { days } = activity;
    if (days[0] <= last && days[days.length - 1] >= first) tasks.add(activity);
  }
  return tasks;
}
