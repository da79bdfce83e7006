import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { openPool } from './postgres';
import { openSqlite, sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export async function openDatabase(settings: Pick<Settings, 'databaseUrl' | 'databaseFile'>): Promise<Db> {
  if (settings.databaseUrl) return openMigrated(new PostgresDialect({ pool: openPool(settings.databaseUrl) }));
  mkdirSync(path.dirname(settings.databaseFile), { recursive: true, mode: 0o700 });
  return openMigrated(sqliteDialect(openSqlite(settings.databaseFile)));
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
