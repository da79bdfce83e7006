import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { openPool } from '../db/postgres';
import { openSqlite, sqliteCodeOf, sqliteDialect } from '../db/sqlite';
import type { Db, Tables } from '../db/tables';

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'databaseFile'>;

export async function openDatabase({ databaseUrl, databaseFile }: DatabaseSettings): Promise<Db> {
  try {
    return await (databaseUrl ? openPostgres(databaseUrl) : openMigrated(fileDialect(databaseFile)));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    const [what, advice] = databaseUrl ? ['PostgreSQL', 'Check DATABASE_URL'] : [databaseFile, adviceOnFile(error)];
    throw new OperatorError(`Cannot open ${what} (${message || code}). ${advice}.`);
  }
}

async function openPostgres(url: string): Promise<Db> {
  // A migration, or the wait for another process's, may rightly be silent for minutes.
  const migrated = await openMigrated(new PostgresDialect({ pool: openPool(url, 2, 0) }));
  await migrated.destroy();
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: openPool(url) }) });
}

function adviceOnFile(error: unknown): string {
  const code = sqliteCodeOf(error) ?? '';
  if (/NOTADB|CORRUPT/.test(code)) return 'The file is damaged: put a backup in its place with weekboard restore';
  if (/BUSY/.test(code)) return 'Another program is writing to it';
  if (/FULL|IOERR/.test(code)) return 'Check that its disk has room';
  return 'DATA_DIR must be a folder that this user can write to';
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
