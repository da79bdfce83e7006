import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '../operator-error';
import { refuseNewerDatabase } from './versions';
import { connect, sqliteCodeOf, type Sqlite } from './sqlite';

/** A backup holds sessions and codes that may have been ended since. Nobody can tell which, so they all end. */
export const END_OLD_ACCESS = ['delete from sessions', 'delete from sign_in_codes', 'delete from invites'];

/** Safe while the server runs: the copy is the database as of one moment. */
export function backUp(databaseFile: string, backupFile: string): void {
  const source = connect(databaseFile);
  try {
    renameSync(copyBeside(source, backupFile), backupFile);
  } finally {
    source.close();
  }
}

/** Returns where the database that it replaced has been put, if there was one. */
export function restore(backupFile: string, databaseFile: string): string | undefined {
  const source = openBackup(backupFile);
  try {
    mkdirSync(path.dirname(databaseFile), { recursive: true, mode: 0o700 });
    if (existsSync(databaseFile)) refuseIfInUse(databaseFile);
    const copy = copyBeside(source, databaseFile);
    // Before it is in place, so that no interruption leaves a database in which the old sessions work.
    runOn(copy, END_OLD_ACCESS.join(';'));
    const kept = `${databaseFile}.replaced-${new Date().toISOString().replace(/\D/g, '')}`;
    // A log left beside the restored file would be replayed into it.
    const present = ['', '-wal', '-shm'].filter((suffix) => existsSync(databaseFile + suffix));
    for (const suffix of present) renameSync(databaseFile + suffix, kept + suffix);
    renameSync(copy, databaseFile);
    return present.length > 0 ? kept : undefined;
  } finally {
    source.close();
  }
}

/** Writes under another name, so that an interrupted copy is never taken for a whole one. */
function copyBeside(source: Sqlite, destination: string): string {
  const partial = `${destination}.partial-${process.pid}`;
  writeFileSync(partial, '', { mode: 0o600, flag: 'wx' });
  try {
    // Not a prepared statement, which would keep the source open until it has been collected.
    source.exec(`pragma synchronous = FULL; vacuum into '${path.resolve(partial).replaceAll("'", "''")}'`);
    return partial;
  } catch (error) {
    rmSync(partial);
    throw error;
  }
}

function openBackup(file: string): Sqlite {
  if (!existsSync(file)) throw new OperatorError(`${file} does not exist.`);
  try {
    const backup = connect(file, { readOnly: true });
    refuseNewerDatabase(backup.prepare('select name from kysely_migration').pluck().all());
    backup.prepare('select 1 from memberships');
    if (backup.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it fails the integrity check');
    return backup;
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(
      `${file} is not a whole Weekboard backup (${(error as Error).message}). Nothing was changed.`,
    );
  }
}

function refuseIfInUse(databaseFile: string): void {
  try {
    runOn(databaseFile, 'pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    // Any other failure means a damaged database, which is just what a restore is for.
    if (sqliteCodeOf(error) === 'SQLITE_BUSY')
      throw new OperatorError('The database is in use. Stop the server, then restore.');
  }
}

/** Does not wait for a file that is in use. */
function runOn(file: string, statements: string): void {
  const sqlite = connect(file, { timeout: 0 });
  try {
    sqlite.exec(statements);
  } finally {
    sqlite.close();
  }
}
