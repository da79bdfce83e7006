import { compareText } from '../lists';
import { wasRejoined } from '../moves/remainders';
import { datesOf } from '../moves/spans';
import { canEditWorkOf } from '../plan/rights';
import { lastDayOf } from '../plan/weeks';
import { type Commitment, isMiss, promiseFor, standingOf } from '../ppc/promises';
import type { Activity, Day, Member, Setup, Week, WeekPromise, WeekRules } from '../types';

export const BACKLOG_GROUPS = ['missed', 'planned', 'later', 'undated', 'dismissed', 'deleted'] as const;
export type BacklogGroup = (typeof BACKLOG_GROUPS)[number];

export interface BacklogEntry {
  activity: Activity;
  /** The miss that nobody has re-planned. */
  miss?: Commitment;
}

export type GroupedBacklog = Record<BacklogGroup, BacklogEntry[]>;

export interface BacklogSource {
  weeks(): readonly Week[];
  week(week: Week): readonly Activity[];
  backlog(): readonly Activity[];
  deleted(): readonly Activity[];
}

function missAt(activity: Activity, promise: WeekPromise, thisWeek: Week): Commitment | undefined {
  const standing = standingOf(activity, promise, thisWeek);
  const movedOn = activity.committedWeek !== promise.week;
  // A promise that was cut short is a miss at once, but the part that stayed may be done, or still under way.
  const isLeftUndone = promise.outcome ? promise.outcome === 'incomplete' : movedOn || promise.week < thisWeek;
  return standing && isMiss(standing) && isLeftUndone ? { activity, promise, standing, movedOn } : undefined;
}

/** Work in the backlog is still a miss to re-plan until somebody gives it dates after the week of its last miss. */
function missInBacklog(activity: Activity, thisWeek: Week, calendar: WeekRules): Commitment | undefined {
  if (activity.promises.length === 0) return;
  const [last] = activity.promises
    .flatMap((promise) => missAt(activity, promise, thisWeek) ?? [])
    .sort((a, b) => compareText(b.promise.week, a.promise.week));
  const start = datesOf(activity)?.plannedStart;
  return last && !(start && start > lastDayOf(last.promise.week, calendar)) ? last : undefined;
}

/** The plan's lists keep their identity until something in them changes, so an edit redoes only its own. */
function oncePerList<Value>(): (list: readonly Activity[], key: string, make: () => Value) => Value {
  const known = new WeakMap<readonly Activity[], { key: string; value: Value }>();
  return (list, key, make) => {
    let entry = known.get(list);
    if (entry?.key !== key) known.set(list, (entry = { key, value: make() }));
    return entry.value;
  };
}

const weekMisses = oncePerList<Commitment[]>();

const missesLeftIn = (week: Week, activities: readonly Activity[], thisWeek: Week): Commitment[] =>
  weekMisses(activities, `${week}/${thisWeek}`, () =>
    activities
      .filter(({ committedWeek }) => committedWeek === week)
      .flatMap((activity) => missAt(activity, promiseFor(activity, week) as WeekPromise, thisWeek) ?? []),
  );

const startOf = ({ activity, miss }: BacklogEntry): string =>
  (miss?.promise ?? activity).plannedStart ?? activity.plannedFinish ?? '';

const earliestFirst = (a: BacklogEntry, b: BacklogEntry): number =>
  compareText(startOf(a), startOf(b)) ||
  compareText(a.activity.title, b.activity.title) ||
  compareText(a.activity.id, b.activity.id);

/** So that what was just added, dismissed or deleted is in view. */
const latestFirst = ({ activity: a }: BacklogEntry, { activity: b }: BacklogEntry): number =>
  b.updatedAt - a.updatedAt || compareText(a.id, b.id);

type Waiting = Pick<GroupedBacklog, 'planned' | 'later' | 'undated'> & { misses: Commitment[] };
const waitingGroups = oncePerList<Waiting>();

function groupWaiting(backlog: readonly Activity[], lastDay: Day, thisWeek: Week, calendar: WeekRules): Waiting {
  const groups: Waiting = { misses: [], planned: [], later: [], undated: [] };
  for (const activity of backlog) {
    const miss = missInBacklog(activity, thisWeek, calendar);
    const start = startOf({ activity });
    if (miss) groups.misses.push(miss);
    else groups[!start ? 'undated' : start <= lastDay ? 'planned' : 'later'].push({ activity });
  }
  groups.planned.sort(earliestFirst);
  groups.later.sort(earliestFirst);
  groups.undated.sort(latestFirst);
  return groups;
}

const isDismissed = ({ activity, miss }: BacklogEntry): boolean => activity.dismissedMiss === miss?.promise.week;

/** Everything that a meeting for `week` could promise, and what has been put aside. */
export function groupBacklog(plan: BacklogSource, week: Week, thisWeek: Week, calendar: WeekRules): GroupedBacklog {
  const backlog = plan.backlog();
  const lastDay = lastDayOf(week, calendar);
  const { misses, ...waiting } = waitingGroups(backlog, `${lastDay}/${thisWeek}`, () =>
    groupWaiting(backlog, lastDay, thisWeek, calendar),
  );
  const missed = plan
    .weeks()
    .flatMap((earlier) => (earlier < week ? missesLeftIn(earlier, plan.week(earlier), thisWeek) : []))
    .concat(misses)
    .map((miss) => ({ activity: miss.activity, miss }));
  const deleted = plan.deleted().filter((activity) => !wasRejoined(activity));
  return {
    ...waiting,
    missed: missed.filter((entry) => !isDismissed(entry)).sort(earliestFirst),
    dismissed: missed.filter(isDismissed).sort(latestFirst),
    deleted: deleted.map((activity) => ({ activity })).sort(latestFirst),
  };
}

/** What a group's "Carry all" or "Commit all" takes to `week`. A miss of that same week has to wait for a later one. */
export const promisableIn = (entries: readonly BacklogEntry[], week: Week, setup: Setup, me: Member): Activity[] =>
  entries
    .filter(({ miss }) => !miss || miss.promise.week < week)
    .filter(({ activity }) => !activity.doneIn && canEditWorkOf(setup, me, activity.companyId))
    .map(({ activity }) => activity);
