import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '../db/tables';

/** Some tens of milliseconds of work, after which other people's edits get their turn. */
const ROWS_PER_DELETE = 250;

/** Removes what is left of deleted projects, which are those without members. An interrupted run goes on at the next. */
export async function purgeDeletedProjects(db: Db): Promise<void> {
  const members = db.selectFrom('memberships').select('project_id');
  for (const { id } of await db.selectFrom('projects').select('id').where('id', 'not in', members).execute()) {
    for (const table of ['changes', 'activities'] as const) {
      const page = db.selectFrom(table).select('id').where('project_id', '=', id).limit(ROWS_PER_DELETE);
      const deletion = db.deleteFrom(table).where('project_id', '=', id).where('id', 'in', page);
      while ((await deletion.executeTakeFirstOrThrow()).numDeletedRows > 0) await nextTurn();
    }
    await db.deleteFrom('projects').where('id', '=', id).execute();
  }
}
