import { slicesOf } from '@/models/lists';
import { listNameOf, ROW_KINDS } from '@/models/plan/kinds';
import { listOf, withRows } from '@/models/plan/setup';
import type { Company, Project, Setup } from '@/models/types';
import type { Db } from '../../db/tables';
import { listMembers } from '../../projects/access';
import { joinedJson, parseJoined, ROWS_PER_INSERT } from '../../db/slices';

/** With `afterSeq`, the lists hold only the rows that changed after it. */
export async function readSetup(db: Db, project: Project, afterSeq = 0, withMembers = true): Promise<Setup> {
  const changed = await db
    .selectFrom('setup_rows')
    .select(['kind', joinedJson('state')])
    .where('project_id', '=', project.id)
    .where('seq', '>', afterSeq)
    .groupBy('kind')
    .execute();
  const lists = changed.map((list) => [listNameOf(list.kind), parseJoined([list])]);
  const members = withMembers ? await listMembers(db, project.id) : [];
  return withRows({ project, members, companies: [], locations: [], workBreakdowns: [] }, Object.fromEntries(lists));
}

export async function readDeletedCompanies(db: Db, projectId: string): Promise<Company[]> {
  const rows = await db
    .selectFrom('setup_rows')
    .select('state')
    .where('project_id', '=', projectId)
    .where('kind', '=', 'company')
    .where('deleted', '=', 1)
    .execute();
  return rows.map((row) => JSON.parse(row.state));
}

/** Writes what differs between the two, and moves the project's cursor on. The log has grown by `bytes`. */
export async function writeSetup(
  db: Db,
  before: Setup,
  after: Setup,
  { seq, tag, bytes }: { seq: number; tag: string; bytes: number },
): Promise<void> {
  const { project } = after;
  const rows = ROW_KINDS.flatMap((kind) => {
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
  const { workingDays, daysOff, startChanges, pastZones, conflicts } = project;
  const settings = project !== before.project && {
    name: project.name,
    week_start_day: project.weekStartDay,
    week_start_days: JSON.stringify(project.weekStartDays),
    time_zone: project.timeZone,
    extras: JSON.stringify({ workingDays, daysOff, startChanges, pastZones, conflicts }),
    updated_at: Date.parse(project.updatedAt),
    rev: project.rev,
  };
  await db
    .updateTable('projects')
    .set((row) => ({ seq, tag, log_bytes: row('log_bytes', '+', bytes), ...settings }))
    .where('id', '=', project.id)
    .execute();
}
