import { slicesOf } from '@/models/lists';
import { countsOf, insightWeeks, type PromiseCount } from '@/models/ppc/insights';
import type { Activity, Week } from '@/models/types';
import { compiledOnce } from '../db/compiled';
import type { Db } from '../db/tables';
import { ROWS_PER_INSERT } from '../db/slices';
import type { PlanTables } from './tables';

export type Revision = { before: Activity | undefined; after: Activity };

const addToCounts = compiledOnce((db, rows: PlanTables['promise_counts'][]) =>
  db
    .insertInto('promise_counts')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['project_id', 'week', 'company_id', 'standing', 'category'])
        .doUpdateSet((row) => ({ count: row('promise_counts.count', '+', row.ref('excluded.count')) })),
    ),
);

/** Insights reads these counts, so its cost does not grow with the plan. They change in the batch's transaction. */
export async function updateCounts(db: Db, projectId: string, revisions: readonly Revision[]): Promise<void> {
  const rows = new Map<string, PlanTables['promise_counts']>();
  const add = (activity: Activity | undefined, amount: number): void => {
    for (const { week, companyId, standing, category } of activity ? countsOf(activity) : []) {
      const key = `${week}/${companyId}/${standing}/${category}`;
      const row = rows.get(key);
      if (row) row.count += amount;
      else
        rows.set(key, {
          project_id: projectId,
          week,
          company_id: companyId,
          standing,
          category: category ?? '',
          count: amount,
        });
    }
  };
  for (const { before, after } of revisions) {
    add(before, -1);
    add(after, 1);
  }
  for (const slice of slicesOf(
    [...rows.values()].filter(({ count }) => count !== 0),
    ROWS_PER_INSERT,
  )) {
    await addToCounts(db, slice);
  }
}

export async function readCounts(db: Db, projectId: string, lastWeek: Week): Promise<PromiseCount[]> {
  const rows = await db
    .selectFrom('promise_counts')
    .select(['week', 'company_id as companyId', 'standing', 'category', 'count'])
    .where('project_id', '=', projectId)
    .where('week', 'in', insightWeeks(lastWeek))
    .where('count', '>', 0)
    .execute();
  return rows.map((row) => ({ ...row, category: row.category || null }));
}
