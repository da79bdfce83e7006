import { sql } from 'kysely';
import { slicesOf } from '@/models/lists';
import { countsOf, type PromiseCount } from '@/models/insights/counts';
import type { Activity, Week } from '@/models/types';
import { ROWS_PER_INSERT } from '../../db/slices';
import type { Db } from '../../db/tables';
import type { PlanTables } from '../../db/plan-tables';

/** Insights reads these counts, so its cost does not grow with the plan. They change in the batch's transaction. */
export class CountWrites {
  private readonly rows = new Map<string, PlanTables['promise_counts']>();

  constructor(private readonly projectId: string) {}

  add(activity: Activity, amount: number): void {
    for (const { week, companyId, standing, category, cause, promise } of countsOf(activity)) {
      const kind = JSON.stringify([companyId, standing, category, promise.slipped, promise.addedAfter, cause]);
      const count = (this.rows.get(week + kind)?.count ?? 0) + amount;
      this.rows.set(week + kind, { project_id: this.projectId, week, kind, count });
    }
  }

  async write(trx: Db): Promise<void> {
    const changed = [...this.rows.values()].filter(({ count }) => count !== 0);
    for (const slice of slicesOf(changed, ROWS_PER_INSERT)) {
      await trx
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
}

const countsIn = (db: Db, projectId: string) =>
  db.selectFrom('promise_counts').where('project_id', '=', projectId).where('count', '>', 0);

export async function readCounts(db: Db, projectId: string, weeks: readonly Week[]): Promise<PromiseCount[]> {
  const rows = await countsIn(db, projectId).select(['week', 'kind', 'count']).where('week', 'in', weeks).execute();
  return rows.map(({ week, kind, count }) => {
    const [companyId, standing, category, slipped, addedAfter, cause] = JSON.parse(kind);
    return { week, companyId, standing, category, cause, promise: { slipped, addedAfter }, count };
  });
}

export async function firstPromisedWeek(db: Db, projectId: string): Promise<Week | null> {
  const row = await countsIn(db, projectId)
    .select(sql<Week | null>`min(week)`.as('week'))
    .executeTakeFirstOrThrow();
  return row.week;
}
