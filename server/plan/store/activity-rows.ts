import { sql } from 'kysely';
import { idsOf } from '@/models/lists';
import { Usage } from '@/models/plan/usage';
import { fromSparse, type SparseActivity } from '@/models/packed/sparse';
import type { Activity } from '@/models/types';
import type { Db } from '../../db/tables';
import { joinedJson, parseJoined, selectInSlices } from '../../db/slices';

const activitiesOf = (db: Db, projectId: string) => db.selectFrom('activities').where('project_id', '=', projectId);

/** Leaves out those that have changed after `upToSeq`. */
export async function readSparse(
  db: Db,
  projectId: string,
  ids: Iterable<string>,
  upToSeq?: number,
): Promise<Map<string, SparseActivity>> {
  const all = activitiesOf(db, projectId).select(joinedJson('state'));
  // With "+ 0", SQLite finds the rows by their ids, and does not walk the index of all change numbers.
  const unchanged = upToSeq === undefined ? all : all.where(sql`seq + 0`, '<=', upToSeq);
  const sparseRows = await selectInSlices(ids, (slice) =>
    unchanged
      .where('id', 'in', slice)
      .execute()
      .then(parseJoined<SparseActivity>),
  );
  return new Map(sparseRows.map((sparse) => [sparse.id, sparse]));
}

export async function readActivities(db: Db, projectId: string, ids: Iterable<string>): Promise<Map<string, Activity>> {
  const sparseRows = await readSparse(db, projectId, ids);
  return new Map([...sparseRows.values()].map((sparse) => [sparse.id, fromSparse(sparse)]));
}

const selectChanged = (db: Db, projectId: string, afterSeq: number) =>
  activitiesOf(db, projectId).select('id').where('seq', '>', afterSeq);

export async function changedActivityIds(
  db: Db,
  projectId: string,
  afterSeq: number,
  limit: number,
): Promise<string[]> {
  return idsOf(await selectChanged(db, projectId, afterSeq).limit(limit).execute());
}

/** In the order of their last weeks, so that one week lies in few of a device's chunks. */
export async function activitiesByWeek(
  db: Db,
  projectId: string,
  afterSeq: number,
): Promise<{ id: string; lastWeek: string }[]> {
  const weeks = await activitiesOf(db, projectId)
    .select(['last_week as lastWeek', sql<string>`string_agg(id, ' ' order by seq)`.as('ids')])
    .where('seq', '>', afterSeq)
    .groupBy('last_week')
    .orderBy('last_week')
    .execute();
  return weeks.flatMap(({ lastWeek, ids }) => ids.split(' ').map((id) => ({ id, lastWeek })));
}

/** And those never promised. */
export async function activitiesPromisedAfter(db: Db, projectId: string, week: string): Promise<string[]> {
  return idsOf(await selectChanged(db, projectId, 0).where('last_week', '>', week).execute());
}

export async function countActivities(db: Db, projectId: string): Promise<number> {
  const { count } = await activitiesOf(db, projectId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function readUsage(db: Db, projectId: string): Promise<Usage> {
  const rows = await activitiesOf(db, projectId)
    .select(['company_id as companyId', 'location_id as locationId', 'wbs_id as wbsId'])
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('deleted', '=', 0)
    .groupBy(['company_id', 'location_id', 'wbs_id'])
    .execute();
  const usage = new Usage();
  for (const row of rows) usage.add({ ...row, deleted: false }, row.count);
  return usage;
}
