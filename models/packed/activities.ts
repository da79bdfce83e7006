import type { Static } from '@sinclair/typebox';
import { cursorOf, seqOf, tagOf } from '../changes/cursor';
import { idsOf, joined } from '../lists';
import { blanks } from '../plan/fields';
import { weekAt } from '../plan/weeks';
import type * as packed from '../schemas/packed';
import type { Activity, Calendar, Span, Week, WeekPromise } from '../types';
import { fillIn, toSparse, unreadActivity, unreadPromise, type SparseActivity } from './sparse';
import { MalformedData } from './dictionary';
import { unpackFirstVersion } from './firstVersion';
import { packIds, unpackIds } from './ids';
import { inDays } from './inDays';
import { packTable, tableOf, unpackTable } from './table';
import { BLANK_ACTIVITY, mirroringPromise } from './twoDates';

export type PackedActivities = Static<typeof packed.PackedActivities>;

/** In the table, an activity's promises are counted, and its `rev` is cut into this number and a tag. */
const BLANK_COUNTS = { promises: 0, seq: 0 };

/** Work with one title mostly has one company and one code, and a company has one foreman. */
const NEAR = {
  companyId: 'title',
  wbsId: 'title',
  ownerId: 'companyId',
  updatedBy: 'companyId',
  committedWeek: '',
  plannedFinish: 'plannedStart',
  rev: '',
  enteredIn: '',
};

export function packSparse(activities: readonly SparseActivity[]): Static<typeof packed.Chunk> {
  const columnOf = (valueOf: (activity: SparseActivity) => unknown): unknown[] => activities.map(valueOf);
  const table = tableOf(activities)
    .set(
      'promises',
      columnOf(({ promises }) => promises.length),
    )
    .set(
      'seq',
      columnOf(({ rev }) => seqOf(rev)),
    )
    .set(
      'rev',
      columnOf(({ rev }) => rev && tagOf(rev)),
    );
  table.delete('id');
  const promises = joined(activities.map((activity) => activity.promises));
  const weeks = new Set<Week>();
  for (const { promises, committedWeek } of activities)
    for (const { week } of promises) weeks.add(week ?? committedWeek!);
  return {
    version: 3,
    weeks: [...weeks],
    columns: packTable(table, { ...blanks.activity, ...BLANK_COUNTS }, NEAR),
    promiseColumns: packTable(tableOf(promises), blanks.promise, NEAR),
    ids: packIds(idsOf(activities)),
  };
}

export const packActivities = (activities: readonly Activity[]): Static<typeof packed.Chunk> =>
  packSparse(activities.map(toSparse));

/** More than the weeks of any job. It keeps a damaged count from filling memory. */
const MOST_PROMISES = 60_000;

type Unpacked = { promises: readonly Pick<WeekPromise, 'week' | keyof Span>[]; rev: string | null };

/** The two functions give the rows that the columns are read into. */
function unpackRows<Task extends Unpacked>(
  chunk: Static<typeof packed.Chunk>,
  newActivity: (id: string) => Task,
  newPromise: (activity: Task) => Task['promises'][number],
): Task[] {
  const { promises: promiseCounts, seq, ...columns } = chunk.columns;
  const activities = unpackIds(chunk.ids).map(newActivity);
  const counts = activities.map(() => ({ ...BLANK_COUNTS }));
  unpackTable(columns, activities);
  unpackTable({ ...(promiseCounts && { promises: promiseCounts }), ...(seq && { seq }) }, counts);
  if (counts.some((count) => count.promises > MOST_PROMISES)) throw new MalformedData('Too many promises');

  const promises: Task['promises'][number][] = [];
  activities.forEach((activity, row) => {
    const first = promises.length;
    while (promises.length < first + counts[row].promises) promises.push(newPromise(activity));
    activity.promises = promises.slice(first);
    if (activity.rev !== null) activity.rev = cursorOf(counts[row].seq, activity.rev);
  });
  unpackTable(chunk.promiseColumns, promises);
  if (!promises.every(({ week, plannedStart, plannedFinish }) => week && plannedStart && plannedFinish)) {
    throw new MalformedData('A promise has no dates');
  }
  return activities;
}

const PLAIN_CALENDAR: Calendar = { weekStartDay: 1, timeZone: 'UTC' };

/**
 * Takes data that has passed its schema, and throws `MalformedData` for what a schema cannot see. A stored chunk needs
 * its project's calendar, since an earlier release may have written it with two dates in place of days.
 */
export function unpackActivities(chunk: PackedActivities, calendar = PLAIN_CALENDAR): Activity[] {
  if (chunk.version === 3) return unpackRows(chunk, unreadActivity, unreadPromise).map(fillIn);
  const activities =
    'promiseColumns' in chunk
      ? unpackRows(chunk, (id) => ({ ...BLANK_ACTIVITY, id }), mirroringPromise)
      : unpackFirstVersion(chunk);
  return activities.map((activity) => inDays(activity, weekAt(activity.updatedAt, calendar), calendar));
}
