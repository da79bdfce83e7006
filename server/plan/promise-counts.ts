import { sql } from 'kysely';
import { slicesOf } from '@/models/lists';
import { countsOf, type PromiseCount } from '@/models/ppc/insights';
import type { Activity, Week } from '@/models/types';
import { ROWS_PER_INSERT } from '../db/slices';
import type { Db } from '../db/tables';
import type { PlanTables } from './tables';

export type Revision = { before: Activity | undefined; after: Activity };

/** Insights reads these counts, so its cost does not grow with the plan. They change in the batch's transaction. */
export async function updateCounts(db: Db, projectId: string, revisions: readonly Revision[]): Promise<void> {
  const rows = new Map<string, PlanTables['promise_counts']>();
  const add = (activity: Activity | undefined, amount: number): void => {
    for (const { week, companyId, standing, category, promise } of activity ? countsOf(activity) : []) {
      const kind = JSON.stringify([companyId, standing, category, promise.slipped, promise.addedAfter]);
      const count = (rows.get(week + kind)?.count ?? 0) + amount;
      rows.set(week + kind, { project_id: projectId, week, kind, count });
    }
  };
  for (const { before, after } of revisions) {
    add(before, -1);
    add(after, 1);
  }

  const changed = [...rows.values()].filter(({ count }) => count !== 0);
  for (const slice of slicesOf(changed, ROWS_PER_INSERT)) {
    await db
      .insertInto('promise_counts')
      .values(slice)
      .onConflict((conflict) =>
        conflict
          .columns(['project_id', 'week', 'kind'])
          .doUpdateSet((row) => ({ count: row('promise_counts.count', '+', row.ref('excluded.count')) })),
      )
      .execute();
  }
}

const countsIn = (db: Db, projectId: string) =>
  db.selectFrom('promise_counts').where('project_id', '=', projectId).where('count', '>', 0);

export async function readCounts(db: Db, projectId: string, weeks: readonly Week[]): Promise<PromiseCount[]> {
  const rows = await countsIn(db, projectId).select(['week', 'kind', 'count']).where('week', 'in', weeks).execute();
  return rows.map(({ week, kind, count }) => {
    const [companyId, standing, category, slipped, addedAfter] = JSON.parse(kind);
    return { week, companyId, standing, category, promise: { slipped, addedAfter }, count };
  });
}

export async function firstPromisedWeek(db: Db, projectId: string): Promise<Week | null> {
  const row = await countsIn(db, projectId)
    .select(sql<Week | null>`min(week)`.as('week'))
    .executeTakeFirstOrThrow();
  return row.week;
}
