import { Migrator, sql } from 'kysely';
import { rebuildMarked, type OnProgress } from '../plan/store/rebuild';
import { purgeDeletedProjects } from '../projects/purge';
import { MIGRATIONS } from '../db/migrations';
import type { Db } from '../db/tables';
import { refuseNewerDatabase } from '../db/versions';

export const reportRebuild: OnProgress = (project, done, total) => {
  // As JSON, because a name is a user's text and must not steer the operator's terminal.
  if (done === total || done % 5_000 === 0)
    console.error(`Rebuilding ${JSON.stringify(project)}: ${done} of ${total} activities`);
};

/** Safe to run from several processes at once: PostgreSQL makes them take turns. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) {
    // After the last migration, since these are today's code and need today's tables.
    await purgeDeletedProjects(db);
    await rebuildMarked(db, Date.now(), reportRebuild);
    return;
  }
  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db).catch(() => undefined);
  refuseNewerDatabase(applied?.rows.map(({ name }) => name) ?? []);
  throw error;
}
