import { Migrator, sql } from 'kysely';
import { OperatorError } from '../operator-error';
import { rebuildMarked, type OnProgress } from '../plan/rebuild';
import { purgeDeletedProjects } from '../projects/purge';
import { MIGRATIONS } from './migrations';
import type { Db } from './tables';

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

export function refuseNewerDatabase(appliedMigrations: string[]): void {
  if (appliedMigrations.every((name) => name in MIGRATIONS)) return;
  throw new OperatorError('This database was written by a newer Weekboard. Update Weekboard; nothing was changed.');
}
