import { sql } from 'kysely';
import { slicesOf } from '@/models/lists';
import { listOf, mergeRows, type RowKind } from '@/models/changes/applySetupChange';
import type { Company, Location, Project, Setup, WorkBreakdown } from '@/models/types';
import { compiledOnce } from '../db/compiled';
import type { Db } from '../db/tables';
import { listMembers } from '../projects/access';
import { ROWS_PER_INSERT } from '../db/slices';

const selectRows = compiledOnce((db, projectId: string, afterSeq: number) =>
  db.selectFrom('setup_rows').select(['kind', 'state']).where('project_id', '=', projectId).where('seq', '>', afterSeq),
);

/** With `afterSeq`, the three lists hold only the rows that changed after it. */
export async function readSetup(db: Db, project: Project, afterSeq = 0): Promise<Setup> {
  return { project, members: await listMembers(db, project.id), ...(await readLists(db, project.id, afterSeq)) };
}

export async function readLists(
  db: Db,
  projectId: string,
  afterSeq: number,
): Promise<Omit<Setup, 'project' | 'members'>> {
  const rows = await selectRows(db, projectId, afterSeq);
  const list = <Row extends Company | Location | WorkBreakdown>(kind: RowKind): readonly Row[] =>
    mergeRows(
      [],
      rows.filter((row) => row.kind === kind).map((row): Row => JSON.parse(row.state)),
    );
  return {
    companies: list('company'),
    locations: list('location'),
    workBreakdowns: list('workBreakdown'),
  };
}

const selectDeletedCompanies = compiledOnce((db, projectId: string) =>
  db
    .selectFrom('setup_rows')
    .select('state')
    .where('project_id', '=', projectId)
    .where('kind', '=', sql.lit('company'))
    .where('deleted', '=', sql.lit(1)),
);

export async function readDeletedCompanies(db: Db, projectId: string): Promise<Company[]> {
  const rows = await selectDeletedCompanies(db, projectId);
  return rows.map((row) => JSON.parse(row.state));
}

/** Writes what differs between the two, and moves the project's cursor on. */
export async function writeSetup(db: Db, before: Setup, after: Setup, seq: number, tag: string): Promise<void> {
  const { project } = after;
  const rows = (['company', 'location', 'workBreakdown'] as const).flatMap((kind) => {
    if (listOf(before, kind) === listOf(after, kind)) return [];
    const unchanged = new Set<object>(listOf(before, kind));
    return listOf(after, kind)
      .filter((row) => !unchanged.has(row))
      .map((row) => ({
        project_id: project.id,
        id: row.id,
        kind,
        seq,
        deleted: row.deleted ? (1 as const) : (0 as const),
        state: JSON.stringify(row),
      }));
  });
  for (const slice of slicesOf(rows, ROWS_PER_INSERT)) {
    await db
      .insertInto('setup_rows')
      .values(slice)
      .onConflict((conflict) =>
        conflict.columns(['project_id', 'id']).doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          deleted: ref('excluded.deleted'),
          state: ref('excluded.state'),
        })),
      )
      .execute();
  }
  const settings = project !== before.project && {
    name: project.name,
    week_start_day: project.weekStartDay,
    week_start_days: JSON.stringify(project.weekStartDays),
    time_zone: project.timeZone,
    updated_at: Date.parse(project.updatedAt),
    rev: project.rev,
  };
  await db
    .updateTable('projects')
    .set({ seq, tag, ...settings })
    .where('id', '=', project.id)
    .execute();
}
