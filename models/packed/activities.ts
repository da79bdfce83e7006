import { mirrorPromise } from '../applyChange';
import { REASON_CATEGORIES, type Activity, type Conflict, type Week, type WeekPromise } from '../types';
import { Dictionary, MalformedData, wordAt, wordOrNull } from './dictionary';

/** Some hundred rows to a stored value read ten times faster than a key each, and one week is still few of them. */
export const ROWS_PER_CHUNK = 500;

export const TEXT_COLUMNS = ['id', 'title'] as const;
export const NUMBER_COLUMNS = [
  'company',
  'location',
  'wbs',
  'week',
  'start',
  'finish',
  'owner',
  'deleted',
  'updatedAt',
  'updatedBy',
  'promiseCount',
] as const;
export const PROMISE_COLUMNS = [
  'week',
  'start',
  'finish',
  'owner',
  'company',
  'enteredIn',
  'outcome',
  'flags',
] as const;

/** Activities by columns, with dictionaries for what repeats: the form in which they travel and are stored. */
export type PackedActivities = Record<(typeof TEXT_COLUMNS)[number], string[]> &
  Record<(typeof NUMBER_COLUMNS)[number], number[]> & {
    ids: string[];
    days: string[];
    weeks: Week[];
    description: (string | null)[];
    crewSize: (number | null)[];
    rev: (string | null)[];
    promises: Record<(typeof PROMISE_COLUMNS)[number], number[]> & { note: (string | null)[] };
    /** By row number, for the few rows that have any. */
    conflicts: [number, readonly Conflict[]][];
  };

const HELD_AT_END = 1;
const WITHDRAWN = 2;

/** 0: none. 1: complete. From 2: incomplete, for the reason at that place in the list. */
const outcomeNumber = ({ outcome, reason }: WeekPromise): number =>
  reason ? 2 + REASON_CATEGORIES.indexOf(reason.category) : Number(outcome === 'complete');

/** Sorting by this puts one week's activities in few chunks. Those never committed come last. */
export const lastWeekOf = (activity: Activity): string =>
  activity.promises.reduce((last, { week }) => (week > last ? week : last), '') || 'none';

export function packActivities(activities: readonly Activity[]): PackedActivities {
  const [ids, days, weeks] = [new Dictionary(), new Dictionary(), new Dictionary()];
  const promises = activities.flatMap((activity) => activity.promises);
  const inBacklog = (read: (activity: Activity) => number): number[] =>
    activities.map((activity) => (activity.committedWeek === null ? read(activity) : 0));
  return {
    ids: ids.words,
    days: days.words,
    weeks: weeks.words,
    id: activities.map((activity) => activity.id),
    title: activities.map((activity) => activity.title),
    description: activities.map((activity) => activity.description),
    company: activities.map((activity) => ids.numberOf(activity.companyId)),
    location: activities.map((activity) => ids.numberOf(activity.locationId)),
    wbs: activities.map((activity) => ids.numberOf(activity.wbsId)),
    crewSize: activities.map((activity) => activity.crewSize),
    week: activities.map((activity) => weeks.numberOf(activity.committedWeek)),
    start: inBacklog((activity) => days.numberOf(activity.plannedStart)),
    finish: inBacklog((activity) => days.numberOf(activity.plannedFinish)),
    owner: inBacklog((activity) => ids.numberOf(activity.ownerId)),
    deleted: activities.map((activity) => Number(activity.deleted)),
    updatedAt: activities.map((activity) => activity.updatedAt),
    updatedBy: activities.map((activity) => ids.numberOf(activity.updatedBy)),
    rev: activities.map((activity) => activity.rev),
    promiseCount: activities.map((activity) => activity.promises.length),
    promises: {
      week: promises.map((promise) => weeks.numberOf(promise.week)),
      start: promises.map((promise) => days.numberOf(promise.plannedStart)),
      finish: promises.map((promise) => days.numberOf(promise.plannedFinish)),
      owner: promises.map((promise) => ids.numberOf(promise.ownerId)),
      company: promises.map((promise) => ids.numberOf(promise.companyId)),
      enteredIn: promises.map((promise) => weeks.numberOf(promise.enteredIn)),
      outcome: promises.map(outcomeNumber),
      flags: promises.map((promise) => (promise.heldAtEnd ? HELD_AT_END : 0) | (promise.withdrawn ? WITHDRAWN : 0)),
      note: promises.map((promise) => promise.reason?.note ?? null),
    },
    conflicts: activities.flatMap(({ conflicts }, row) => (conflicts.length > 0 ? [[row, conflicts]] : [])),
  };
}

function checkLengths(packed: PackedActivities): void {
  const rows = packed.id.length;
  const promises = packed.promiseCount.reduce((sum, count) => sum + count, 0);
  const even =
    ([...TEXT_COLUMNS, ...NUMBER_COLUMNS, 'description', 'crewSize', 'rev'] as const).every(
      (name) => packed[name].length === rows,
    ) && ([...PROMISE_COLUMNS, 'note'] as const).every((name) => packed.promises[name].length === promises);
  if (!even) throw new MalformedData('Columns differ in length');
}

function unpackPromise({ promises, ids, days, weeks }: PackedActivities, row: number): WeekPromise {
  const outcome = promises.outcome[row];
  return {
    week: wordAt(weeks, promises.week[row]),
    plannedStart: wordAt(days, promises.start[row]),
    plannedFinish: wordAt(days, promises.finish[row]),
    ownerId: wordAt(ids, promises.owner[row]),
    companyId: wordAt(ids, promises.company[row]),
    outcome: outcome === 0 ? null : outcome === 1 ? 'complete' : 'incomplete',
    reason: outcome < 2 ? null : { category: wordAt(REASON_CATEGORIES, outcome - 1), note: promises.note[row] },
    enteredIn: wordAt(weeks, promises.enteredIn[row]),
    heldAtEnd: (promises.flags[row] & HELD_AT_END) !== 0,
    withdrawn: (promises.flags[row] & WITHDRAWN) !== 0,
  };
}

const NO_CONFLICTS: readonly Conflict[] = [];

/** Takes data that has passed its schema, and throws `MalformedData` for what a schema cannot see. */
export function unpackActivities(packed: PackedActivities): Activity[] {
  checkLengths(packed);
  const { ids, days, weeks } = packed;
  const conflicts = new Map(packed.conflicts);
  let nextPromise = 0;
  return packed.id.map((id, row) => {
    const promises: WeekPromise[] = [];
    while (promises.length < packed.promiseCount[row]) promises.push(unpackPromise(packed, nextPromise++));
    const activity = mirrorPromise({
      id,
      title: packed.title[row],
      description: packed.description[row],
      companyId: wordAt(ids, packed.company[row]),
      locationId: wordAt(ids, packed.location[row]),
      wbsId: wordOrNull(ids, packed.wbs[row]),
      crewSize: packed.crewSize[row],
      committedWeek: wordOrNull(weeks, packed.week[row]),
      status: 'backlog',
      plannedStart: wordOrNull(days, packed.start[row]),
      plannedFinish: wordOrNull(days, packed.finish[row]),
      ownerId: wordOrNull(ids, packed.owner[row]),
      promises,
      conflicts: conflicts.get(row) ?? NO_CONFLICTS,
      deleted: packed.deleted[row] !== 0,
      updatedAt: packed.updatedAt[row],
      updatedBy: wordAt(ids, packed.updatedBy[row]),
      rev: packed.rev[row],
    });
    if (activity.committedWeek && activity.status === 'backlog') throw new MalformedData('A week has no promise');
    return activity;
  });
}
