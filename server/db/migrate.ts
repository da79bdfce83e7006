import { Migrator, sql } from 'kysely';
import { OperatorError } from '../operator-error';
import { MIGRATIONS } from './migrations';
import type { Db } from './tables';

/** Safe to run from several processes at once: PostgreSQL makes them take turns. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db).catch(() => undefined);
  refuseNewerDatabase(applied?.rows.map(({ name }) => name) ?? []);
  throw error;
}

export function refuseNewerDatabase(appliedMigrations: string[]): void {
  if (appliedMigrations.every((name) => name in MIGRATIONS)) return;
  throw new OperatorError('This database was written by a newer Weekboard. Update Weekboard; nothing was changed.');
}
