import { copyFileSync } from 'node:fs';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { MIGRATIONS } from '../db/migrations';
import { openDatabase } from '../start-up/open-database';
import { openPool } from '../db/postgres';
import { openSqlite, sqliteDialect } from '../db/sqlite';
import type { Tables } from '../db/tables';
import { readSettings } from '../settings';
import { copyOf, createPostgresDatabase, TEST_DATABASE_URL, type TestDatabase } from './database';
import { folderForTest } from './fixtures';

/** A PostgreSQL database with the file's tables and rows. Resolves to its address. */
async function onPostgres(file: string): Promise<string> {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const from = new Kysely<Tables>({ dialect: sqliteDialect(openSqlite(file)) });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: openPool(url) }) });
  const { rows } = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(from);
  await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo(rows[0].name);
  const putInto = await copyOf(from);
  await putInto(db);
  await Promise.all([from.destroy(), db.destroy()]);
  return url;
}

/** Opens a copy of a release's database as a server would, and so upgrades it. It lasts for one Vitest test. */
export async function upgradedForTest(fixture: string): Promise<TestDatabase> {
  const { databaseFile } = readSettings({ DATA_DIR: folderForTest() });
  copyFileSync(fixture, databaseFile);
  const url = TEST_DATABASE_URL ? await onPostgres(databaseFile) : null;
  const db = await openDatabase({ databaseUrl: url, databaseFile });
  onTestFinished(() => db.destroy());
  return { db, url } as TestDatabase;
}
