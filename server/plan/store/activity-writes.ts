import { slicesOf } from '@/models/lists';
import { toSparse } from '@/models/packed/sparse';
import { lastWeekOf } from '@/models/packed/chunks';
import type { Activity } from '@/models/types';
import { ROWS_PER_INSERT } from '../../db/slices';
import type { Db } from '../../db/tables';
import { CountWrites } from './promise-counts';
import type { PlanTables } from '../../db/plan-tables';

export type Revision = { before: Activity | undefined; after: Activity };

/** Revised activities as rows, with what they do to the promise counts, so that a transaction has only to write them. */
export class ActivityWrites {
  private readonly rows: PlanTables['activities'][] = [];
  private readonly counts: CountWrites;

  constructor(
    private readonly projectId: string,
    private readonly seq: number,
  ) {
    this.counts = new CountWrites(projectId);
  }

  add(revisions: readonly Revision[]): this {
    for (const { before, after } of revisions) {
      if (before) this.counts.add(before, -1);
      this.counts.add(after, 1);
      this.rows.push({
        project_id: this.projectId,
        id: after.id,
        seq: this.seq,
        last_week: lastWeekOf(after),
        company_id: after.companyId,
        location_id: after.locationId,
        wbs_id: after.wbsId,
        deleted: after.deleted ? 1 : 0,
        state: JSON.stringify(toSparse(after)),
      });
    }
    return this;
  }

  async write(trx: Db): Promise<void> {
    await this.counts.write(trx);
    for (const rows of slicesOf(this.rows, ROWS_PER_INSERT)) {
      await trx
        .insertInto('activities')
        .values(rows)
        .onConflict((conflict) =>
          conflict.columns(['project_id', 'id']).doUpdateSet(({ ref }) => ({
            seq: ref('excluded.seq'),
            last_week: ref('excluded.last_week'),
            company_id: ref('excluded.company_id'),
            location_id: ref('excluded.location_id'),
            wbs_id: ref('excluded.wbs_id'),
            deleted: ref('excluded.deleted'),
            state: ref('excluded.state'),
          })),
        )
        .execute();
    }
  }
}
