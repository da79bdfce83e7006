import { compareText } from '../lists';
import { daysIn, type Days } from '../plan/days';
import { canEditWorkOf } from '../plan/rights';
import { countedIn, taskDaysOf } from '../plan/taskDays';
import { firstDayOf, weekOf } from '../plan/weeks';
import { type Commitment, commitmentOf, lastingStanding } from '../plan/promises';
import type { Activity, Member, Setup, Week, WeekRules } from '../types';

/** `earlier` is unfinished work with no day from the shown week on. It moves only when asked. `elsewhere` is for a search. */
export const BACKLOG_GROUPS = [
  'missed',
  'planned',
  'earlier',
  'later',
  'undated',
  'elsewhere',
  'dismissed',
  'deleted',
] as const;
export type BacklogGroup = (typeof BACKLOG_GROUPS)[number];

/** A task with a miss and unpromised days has a row for each. */
export interface BacklogEntry {
  group: BacklogGroup;
  activity: Activity;
  /** The days that the row stands for. */
  days: Days;
  /** The latest promise whose days are left over. It may have been withdrawn. Days that a constraint held up have none. */
  miss?: Commitment;
  /** Earlier days of the task are promised or done. */
  continues?: boolean;
}

export type GroupedBacklog = Record<BacklogGroup, BacklogEntry[]>;

export interface BacklogSource {
  /** Every task that `mayNeedPlanning`. */
  backlog(): readonly Activity[];
  deleted(): readonly Activity[];
}

function entriesOf(activity: Activity, week: Week, thisWeek: Week, calendar: WeekRules): BacklogEntry[] {
  const { leftOver, dismissed, planned, promised, passed, stayed } = taskDaysOf(activity, thisWeek, calendar);
  const missIn = (days: Days): Commitment | undefined =>
    commitmentOf(activity, countedIn(activity, days[days.length - 1], calendar), thisWeek);
  const entries: BacklogEntry[] = [];

  const isLeftOver = leftOver.length > 0 && !activity.finished;
  const miss = isLeftOver ? missIn(leftOver) : undefined;
  // A miss of the shown week is a card on its board, unless it was sent to the backlog.
  if (isLeftOver && (!miss || miss.promise.week < week || activity.status === 'backlog')) {
    entries.push({ group: 'missed', activity, days: leftOver, miss });
  }
  if (planned.length > 0) {
    const ahead = planned.filter((day) => day >= firstDayOf(week, calendar));
    const group = ahead.length === 0 ? 'earlier' : daysIn(ahead, week, calendar).length > 0 ? 'planned' : 'later';
    const days = ahead.length > 0 ? ahead : planned;
    const continues = activity.promises.some(
      (each) => lastingStanding(each) && each.plannedStart < days[0] && !each.left,
    );
    entries.push({ group, activity, days, continues });
  }
  if (isLeftOver || promised.length > 0) return entries;

  const last = activity.days.at(-1);
  const isPutAside =
    last !== undefined && planned.length === 0 && weekOf(last, calendar) <= (activity.dismissedMiss ?? '');
  if (dismissed.length > 0 || isPutAside) {
    const days = dismissed.length > 0 ? dismissed : activity.days;
    return [...entries, { group: 'dismissed', activity, days, miss: missIn(days) }];
  }
  if (planned.length > 0) return entries;
  const days = [passed, stayed, activity.days].find(({ length }) => length > 0) ?? [];
  return [{ group: last ? 'earlier' : 'undated', activity, days }];
}

const known = new WeakMap<Activity, { key: string; calendar: WeekRules; entries: BacklogEntry[] }>();

/** An activity is never changed in place, so an edit works out only its own rows again. */
function rememberedEntriesOf(activity: Activity, week: Week, thisWeek: Week, calendar: WeekRules): BacklogEntry[] {
  const key = week + thisWeek;
  let rows = known.get(activity);
  if (rows?.key !== key || rows.calendar !== calendar) {
    known.set(activity, (rows = { key, calendar, entries: entriesOf(activity, week, thisWeek, calendar) }));
  }
  return rows.entries;
}

const earliestFirst = (a: BacklogEntry, b: BacklogEntry): number =>
  compareText(a.days[0], b.days[0]) ||
  compareText(a.activity.title, b.activity.title) ||
  compareText(a.activity.id, b.activity.id);

/** So that what was just added, dismissed or deleted is in view. */
const latestFirst = ({ activity: a }: BacklogEntry, { activity: b }: BacklogEntry): number =>
  b.updatedAt - a.updatedAt || compareText(a.id, b.id);

const BY_LATEST: readonly BacklogGroup[] = ['undated', 'dismissed', 'deleted'];

/** Everything that a meeting for `week` could promise, and what has been put aside. */
export function groupBacklog(plan: BacklogSource, week: Week, thisWeek: Week, calendar: WeekRules): GroupedBacklog {
  const groups = Object.fromEntries(BACKLOG_GROUPS.map((group) => [group, [] as BacklogEntry[]])) as GroupedBacklog;
  for (const activity of plan.backlog()) {
    for (const entry of rememberedEntriesOf(activity, week, thisWeek, calendar)) groups[entry.group].push(entry);
  }
  groups.deleted = plan.deleted().map((activity) => ({ group: 'deleted', activity, days: activity.days }));
  for (const group of BACKLOG_GROUPS) groups[group].sort(BY_LATEST.includes(group) ? latestFirst : earliestFirst);
  return groups;
}

/** Days of a week that has yet to end are still planned there, whichever week is shown. */
export const isDismissable = ({ group, days }: BacklogEntry, thisWeek: Week, calendar: WeekRules): boolean =>
  group === 'missed' || (group === 'earlier' && weekOf(days[days.length - 1], calendar) < thisWeek);

/** The value of `dismissedMiss` that puts the row aside. */
export const weekToDismiss = ({ activity, days }: BacklogEntry, calendar: WeekRules): Week =>
  countedIn(activity, days[days.length - 1], calendar);

/** The week at which a row's activity opens, where that is not the one shown. */
export function weekToOpen({ group, activity, days, continues }: BacklogEntry, calendar: WeekRules): Week | undefined {
  if (group === 'elsewhere') return activity.committedWeek ?? undefined;
  return continues ? weekOf(days[0], calendar) : undefined;
}

/** What a group's "Carry all" or "Commit all" takes to `week`. A miss of that same week has to wait for a later one. */
export const promisableIn = (entries: readonly BacklogEntry[], week: Week, setup: Setup, me: Member): Activity[] =>
  entries
    .filter(({ miss }) => !miss || miss.promise.week < week)
    .filter(({ activity }) => canEditWorkOf(setup, me, activity.companyId))
    .map(({ activity }) => activity);
