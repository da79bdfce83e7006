import { idsOf, slicesOf } from '@/models/lists';
import type { Usage } from '@/models/changes/applySetupChange';
import { lastWeekOf } from '@/models/packed/chunks';
import type { Activity, Reassignment } from '@/models/types';
import { compiledOnce } from '../db/compiled';
import type { Db } from '../db/tables';
import { joinedJson, parseJoined, ROWS_PER_INSERT, selectInSlices } from '../db/slices';
import type { PlanTables } from './tables';

const activitiesOf = (db: Db, projectId: string) => db.selectFrom('activities').where('project_id', '=', projectId);

const selectRows = compiledOnce((db, projectId: string, ids: string[]) =>
  activitiesOf(db, projectId).select(['id', 'seq', 'state']).where('id', 'in', ids),
);

export function readActivityRows(
  db: Db,
  projectId: string,
  ids: Iterable<string>,
): Promise<{ id: string; seq: number; state: string }[]> {
  return selectInSlices(ids, (slice) => selectRows(db, projectId, slice));
}

const selectStates = compiledOnce((db, projectId: string, ids: string[]) =>
  activitiesOf(db, projectId).select(joinedJson('state')).where('id', 'in', ids),
);

export async function readActivities(db: Db, projectId: string, ids: Iterable<string>): Promise<Map<string, Activity>> {
  const activities = await selectInSlices(ids, (slice) =>
    selectStates(db, projectId, slice).then(parseJoined<Activity>),
  );
  return new Map(activities.map((activity) => [activity.id, activity]));
}

const selectChanged = (db: Db, projectId: string, afterSeq: number) =>
  activitiesOf(db, projectId).select('id').where('seq', '>', afterSeq);

const selectSomeChanged = compiledOnce((db, projectId: string, afterSeq: number, limit: number) =>
  selectChanged(db, projectId, afterSeq).limit(limit),
);

export async function changedActivityIds(
  db: Db,
  projectId: string,
  afterSeq: number,
  limit: number,
): Promise<string[]> {
  return idsOf(await selectSomeChanged(db, projectId, afterSeq, limit));
}

/** In the order of their last weeks, so that one week lies in few of a device's chunks. */
export function activitiesByWeek(
  db: Db,
  projectId: string,
  afterSeq: number,
): Promise<{ id: string; lastWeek: string }[]> {
  return selectChanged(db, projectId, afterSeq)
    .select('last_week as lastWeek')
    .orderBy('last_week')
    .orderBy('seq')
    .execute();
}

export async function countActivities(db: Db, projectId: string): Promise<number> {
  const { count } = await activitiesOf(db, projectId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** How many live activities each company and each location has. */
export class UsageCounts {
  private readonly companies = new Map<string, number>();
  private readonly locations = new Map<string, number>();

  static async read(db: Db, projectId: string): Promise<UsageCounts> {
    const rows = await activitiesOf(db, projectId)
      .select(({ fn }) => ['company_id', 'location_id', fn.countAll<number>().as('count')])
      .where('deleted', '=', 0)
      .groupBy(['company_id', 'location_id'])
      .execute();
    const counts = new UsageCounts();
    for (const row of rows) counts.add(row.company_id, row.location_id, row.count);
    return counts;
  }

  replace(before: Activity | undefined, after: Activity): void {
    if (before && !before.deleted) this.add(before.companyId, before.locationId, -1);
    if (!after.deleted) this.add(after.companyId, after.locationId, 1);
  }

  /** The company's stored activities, which the batch has not read, are now its successor's. */
  reassign({ from, to }: Reassignment): void {
    const count = this.companies.get(from);
    if (count) this.companies.set(to, count + (this.companies.get(to) ?? 0));
    this.companies.delete(from);
  }

  get usage(): Usage {
    return { companyIds: this.companies, locationIds: this.locations };
  }

  private add(companyId: string, locationId: string, amount: number): void {
    for (const [counts, id] of [
      [this.companies, companyId],
      [this.locations, locationId],
    ] as const) {
      const count = (counts.get(id) ?? 0) + amount;
      if (count > 0) counts.set(id, count);
      else counts.delete(id);
    }
  }
}

const upsertRows = compiledOnce((db, rows: PlanTables['activities'][]) =>
  db
    .insertInto('activities')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['project_id', 'id']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        last_week: ref('excluded.last_week'),
        company_id: ref('excluded.company_id'),
        location_id: ref('excluded.location_id'),
        deleted: ref('excluded.deleted'),
        state: ref('excluded.state'),
      })),
    ),
);

export async function writeActivities(
  db: Db,
  projectId: string,
  seq: number,
  activities: readonly Activity[],
): Promise<void> {
  for (const slice of slicesOf(activities, ROWS_PER_INSERT)) {
    const rows = slice.map((activity) => ({
      project_id: projectId,
      id: activity.id,
      seq,
      last_week: lastWeekOf(activity),
      company_id: activity.companyId,
      location_id: activity.locationId,
      deleted: activity.deleted ? (1 as const) : (0 as const),
      state: JSON.stringify(activity),
    }));
    await upsertRows(db, rows);
  }
}
