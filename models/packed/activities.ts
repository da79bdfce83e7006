import type { Static } from '@sinclair/typebox';
import { cursorOf, seqOf, tagOf } from '../changes/cursor';
import { idsOf } from '../lists';
import { blanks } from '../plan/fields';
import type * as packed from '../schemas/packed';
import type { Activity, WeekPromise } from '../types';
import { fillIn, inBrief, unreadActivity, unreadPromise, type BriefActivity } from './brief';
import { MalformedData } from './dictionary';
import { unpackFirstVersion } from './firstVersion';
import { packIds, unpackIds } from './ids';
import { packTable, tableOf, unpackTable } from './table';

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

export function packBriefs(activities: readonly BriefActivity[]): Static<typeof packed.Chunk> {
  const columnOf = (valueOf: (activity: BriefActivity) => unknown): unknown[] => activities.map(valueOf);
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
  const promises = activities.flatMap((activity) => activity.promises);
  const weeks = activities.flatMap((activity) => activity.promises.map(({ week }) => week ?? activity.committedWeek!));
  return {
    version: 2,
    weeks: [...new Set(weeks)],
    columns: packTable(table, { ...blanks.activity, ...BLANK_COUNTS }, NEAR),
    promiseColumns: packTable(tableOf(promises), blanks.promise, NEAR),
    ids: packIds(idsOf(activities)),
  };
}

export const packActivities = (activities: readonly Activity[]): Static<typeof packed.Chunk> =>
  packBriefs(activities.map(inBrief));

/** More than the weeks of any job. It keeps a damaged count from filling memory. */
const MOST_PROMISES = 60_000;

/** Takes data that has passed its schema, and throws `MalformedData` for what a schema cannot see. */
export function unpackActivities(chunk: PackedActivities): Activity[] {
  if (chunk.version !== 2) return unpackFirstVersion(chunk);
  const { promises: promiseCounts, seq, ...columns } = chunk.columns;
  const activities = unpackIds(chunk.ids).map(unreadActivity);
  const counts = activities.map(() => ({ ...BLANK_COUNTS }));
  unpackTable(columns, activities);
  unpackTable({ ...(promiseCounts && { promises: promiseCounts }), ...(seq && { seq }) }, counts);
  if (counts.some((count) => count.promises > MOST_PROMISES)) throw new MalformedData('Too many promises');

  const promises: WeekPromise[] = [];
  activities.forEach((activity, row) => {
    const first = promises.length;
    while (promises.length < first + counts[row].promises) promises.push(unreadPromise(activity));
    activity.promises = promises.slice(first);
    if (activity.rev !== null) activity.rev = cursorOf(counts[row].seq, activity.rev);
  });
  unpackTable(chunk.promiseColumns, promises);
  if (!promises.every(({ week, plannedStart, plannedFinish }) => week && plannedStart && plannedFinish)) {
    throw new MalformedData('A promise has no dates');
  }
  return activities.map(fillIn);
}
