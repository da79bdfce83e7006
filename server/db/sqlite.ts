import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type Dialect, type DialectAdapter } from 'kysely';

/** Lists and multi-row inserts make new SQL for every length, so the cache needs a bound. */
const CACHED_STATEMENTS = 200;
const LONGEST_CACHED_SQL = 4_000;

/** SQLite does roll back DDL. Saying so makes each run of migrations one transaction. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class EmbeddedDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrationAdapter();
  }
}

export function openSqlite(file: string): Database.Database {
  const sqlite = new Database(file);
  sqlite.pragma('journal_mode = WAL');
  // An acknowledged edit must outlive a power cut.
  sqlite.pragma('synchronous = FULL');
  // A long queue changes some thousand pages. By default its answer would wait while they are all written twice.
  sqlite.pragma('wal_autocheckpoint = 8000');
  // A many-row statement copies each page that it changes, so that it can be undone alone. That needs no file.
  sqlite.pragma('temp_store = MEMORY');
  // In kB. Twice the default holds a large plan, so that a long queue's rows are not read from the file again.
  sqlite.pragma('cache_size = -32000');
  sqlite.pragma('foreign_keys = ON');
  return sqlite;
}

export function sqliteDialect(sqlite: Database.Database): Dialect {
  const statements = new Map<string, Database.Statement>();

  function prepare(sql: string): Database.Statement {
    if (sql.length > LONGEST_CACHED_SQL) return sqlite.prepare(sql);
    if (statements.size > CACHED_STATEMENTS) statements.clear();
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return new EmbeddedDialect({
    database: {
      prepare,
      close: () => sqlite.close(),
      // Kysely reads this to learn that SQLite has rolled back by itself, as it does on a full disk.
      get inTransaction() {
        return sqlite.inTransaction;
      },
    },
  });
}
