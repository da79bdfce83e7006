import type { Static } from '@sinclair/typebox';
import { cursorOf, seqOf, tagOf } from '../changes/cursor';
import { idsOf } from '../lists';
import { blanks } from '../plan/fields';
import type * as packed from '../schemas/packed';
import type { Activity, WeekPromise } from '../types';
import { MalformedData } from './dictionary';
import { unpackFirstVersion } from './firstVersion';
import { packIds, unpackIds } from './ids';
import { packTable, unpackTable } from './table';

export type PackedActivities = Static<typeof packed.PackedActivities>;

/** An activity as a row of the table: its promises are counted, and its `rev` is a number and a tag. */
type ActivityRow = Omit<Activity, 'promises'> & { promises: number; seq: number };
const BLANK_ROW: ActivityRow = { ...blanks.activity, promises: 0, seq: 0 };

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

/** Most promises are their activity's only one, which mirrors them. */
const expectedPromise = (activity: Omit<Activity, 'promises'>): WeekPromise => ({
  ...blanks.promise,
  week: activity.committedWeek ?? '',
  plannedStart: activity.plannedStart ?? '',
  plannedFinish: activity.plannedFinish ?? '',
  ownerId: activity.ownerId ?? '',
  companyId: activity.companyId,
  outcome: activity.status === 'complete' || activity.status === 'incomplete' ? activity.status : null,
});

export function packActivities(activities: readonly Activity[]): Static<typeof packed.Chunk> {
  const rows = activities.map((activity): ActivityRow => {
    const { promises, rev } = activity;
    return { ...activity, id: '', promises: promises.length, seq: seqOf(rev), rev: tagOf(rev) };
  });
  const promises = activities.flatMap((activity) => activity.promises);
  const holders = activities.flatMap((activity) => activity.promises.map(() => activity));
  return {
    version: 2,
    weeks: [...new Set(promises.map(({ week }) => week))],
    columns: packTable(rows, () => BLANK_ROW, NEAR),
    promiseColumns: packTable(promises, (row) => expectedPromise(holders[row]), NEAR),
    ids: packIds(idsOf(activities)),
  };
}

/** More than the weeks of any job. It keeps a damaged count from filling memory. */
const MOST_PROMISES = 60_000;

/** Takes data that has passed its schema, and throws `MalformedData` for what a schema cannot see. */
export function unpackActivities(chunk: PackedActivities): Activity[] {
  if (chunk.version !== 2) return unpackFirstVersion(chunk);
  const rows = unpackIds(chunk.ids).map((id) => ({ ...BLANK_ROW, id }));
  unpackTable(chunk.columns, rows);
  if (rows.some((row) => row.promises > MOST_PROMISES)) throw new MalformedData('Too many promises');

  const activities = rows.map(({ seq, ...row }) => ({
    ...row,
    promises: Array.from({ length: row.promises }, () => expectedPromise(row)),
    rev: row.rev === null ? null : cursorOf(seq, row.rev),
  }));
  const promises = activities.flatMap((activity) => activity.promises);
  unpackTable(chunk.promiseColumns, promises);
  if (!promises.every(({ week, plannedStart, plannedFinish }) => week && plannedStart && plannedFinish)) {
    throw new MalformedData('A promise has no dates');
  }
  return activities;
}
