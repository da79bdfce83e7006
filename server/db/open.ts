import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { openPool } from './postgres';
import { openSqlite, sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'databaseFile'>;

export async function openDatabase({ databaseUrl, databaseFile }: DatabaseSettings): Promise<Db> {
  try {
    return await openMigrated(
      databaseUrl ? new PostgresDialect({ pool: openPool(databaseUrl) }) : fileDialect(databaseFile),
    );
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const [what, advice] = databaseUrl
      ? ['PostgreSQL', 'Check DATABASE_URL']
      : [databaseFile, 'DATA_DIR must be a folder that this user can write to'];
    throw new OperatorError(`Cannot open ${what} (${message || code}). ${advice}.`);
  }
}

function fileDialect(file: string): Dialect {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  // Keeps a new file from other users, and fails on a read-only one, which SQLite would open without a word.
  closeSync(openSync(file, 'a', 0o600));
  return sqliteDialect(openSqlite(file));
}

export async function openMigrated(dialect: Dialect): Promise<Db> {
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
