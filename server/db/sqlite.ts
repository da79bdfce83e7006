// This binding ships its binaries, so installing it takes no script and no compiler.
import {
  DatabaseSync,
  enhance,
  type DatabaseSyncInstance,
  type DatabaseSyncOptions,
  type EnhancedDatabaseSync,
} from '@photostructure/sqlite';
import { SqliteAdapter, SqliteDialect, type Dialect, type DialectAdapter, type SqliteStatement } from 'kysely';

/** Lists and multi-row inserts make new SQL for every length, so the cache needs a bound. */
const CACHED_STATEMENTS = 200;
const LONGEST_CACHED_SQL = 4_000;
/** A command such as `weekboard add-user` writes while the server runs. */
const LOCK_WAIT_MS = 5_000;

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

export type Sqlite = EnhancedDatabaseSync<DatabaseSyncInstance>;

/** SQLite's own name for an error, such as `SQLITE_FULL`. Undefined for an error from elsewhere. */
export const sqliteCodeOf = (error: unknown): string | undefined =>
  (error as { sqliteCodeName?: string }).sqliteCodeName;

/** Opens a file and changes nothing about it. */
export const connect = (file: string, options?: DatabaseSyncOptions): Sqlite =>
  enhance(new DatabaseSync(file, { timeout: LOCK_WAIT_MS, ...options }));

/** Opens a file to serve from. */
export function openSqlite(file: string): Sqlite {
  const sqlite = connect(file);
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

/**
 * SQLite folds its log into the file when the last connection closes, but this binding keeps a connection until its
 * statements have been collected. Leaving WAL mode folds it now, so a stopped server's database is one file.
 */
function closeAsOneFile(sqlite: Sqlite): void {
  try {
    sqlite.exec('pragma busy_timeout = 0; pragma journal_mode = DELETE');
  } catch (error) {
    // Another process still uses the log, or the disk is full. The next start reads it.
    if (!sqliteCodeOf(error)) throw error;
  }
  sqlite.close();
}

function statementOf(sqlite: Sqlite, sql: string): SqliteStatement {
  const statement = sqlite.prepare(sql);
  return {
    reader: statement.columns().length > 0,
    all: (parameters) => statement.all(...parameters),
    run: (parameters) => statement.run(...parameters),
    iterate: (parameters) => statement.iterate(...parameters),
  };
}

export function sqliteDialect(sqlite: Sqlite): Dialect {
  const statements = new Map<string, SqliteStatement>();

  function prepare(sql: string): SqliteStatement {
    if (sql.length > LONGEST_CACHED_SQL) return statementOf(sqlite, sql);
    if (statements.size > CACHED_STATEMENTS) statements.clear();
    const statement = statements.get(sql) ?? statementOf(sqlite, sql);
    statements.set(sql, statement);
    return statement;
  }

  return new EmbeddedDialect({
    database: {
      prepare,
      close: () => closeAsOneFile(sqlite),
      // Kysely reads this to learn that SQLite has rolled back by itself, as it does on a full disk.
      get inTransaction() {
        return sqlite.isTransaction;
      },
    },
  });
}
