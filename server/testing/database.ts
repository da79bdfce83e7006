import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { slicesOf } from '@/models/lists';
import { openDatabase, openMigrated } from '../start-up/open-database';
import { openPool } from '../db/postgres';
import { openSqlite, sqliteDialect } from '../db/sqlite';
import type { Db } from '../db/tables';

/** Set by `npm run test:postgres`. Tests then run on PostgreSQL instead of SQLite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  db: Db;
  url: string | null;
  /** Copies every table, and resolves to the function that puts the copy back: a backup and its restore. */
  backUp(): Promise<() => Promise<void>>;
  destroy(): Promise<void>;
}

async function administer(statement: string) {
  const pool = openPool(TEST_DATABASE_URL!, 1);
  await pool.query(statement).finally(() => pool.end());
}

/** An empty PostgreSQL database with no tables. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(TEST_DATABASE_URL!), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function createTestDatabase({ inMemory = !TEST_DATABASE_URL } = {}): Promise<TestDatabase> {
  const postgres = inMemory ? undefined : await createPostgresDatabase();
  const db = await (postgres
    ? openDatabase({ databaseUrl: postgres.url, databaseFile: '' })
    : openMigrated(sqliteDialect(openSqlite(':memory:'))));
  return {
    db,
    url: postgres?.url ?? null,
    async backUp() {
      const putInto = await copyOf(db);
      return () => putInto(db);
    },
    async destroy() {
      await db.destroy();
      await postgres?.drop();
    },
  };
}

/** The tables that others refer to, in the order in which they can be filled. */
const PARENT_TABLES = ['users', 'sessions', 'projects', 'invites'];

/** Reads every table, and resolves to the function that makes a database hold just those rows. */
export async function copyOf(db: Db) {
  const others = (await db.introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => !PARENT_TABLES.includes(name));
  const copy = new Map<string, object[]>();
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      for (const table of [...PARENT_TABLES, ...others]) {
        copy.set(table, (await sql<object>`select * from ${sql.table(table)}`.execute(trx)).rows);
      }
    });
  return (into: Db) =>
    into.transaction().execute(async (trx) => {
      await trx.deleteFrom('users').execute();
      for (const [table, rows] of copy) {
        for (const slice of slicesOf(rows, 500)) {
          await trx
            .insertInto(table as never)
            .values(slice as never)
            .execute();
        }
      }
    });
}
