import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { backUp, END_OLD_ACCESS, restore } from '../db/backup';
import { findRolledBack } from '../db/rolled-back';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { requireDatabase, withDatabase } from './database';
import { printable } from './output';

interface Options {
  replace?: boolean;
}

const ACCESS_ENDED = 'Every session and invite has ended. People sign in again, and lose no edits by it.';
const ROLLED_BACK_UNSEEN = `Accounts, passwords, subscriptions, projects and members are as they were at the backup.
Repeat any removal or password reset made since.`;

export function backupCommand(settings: Settings, file: string, { replace }: Options): void {
  if (settings.databaseUrl) throw new OperatorError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  requireDatabase(settings);
  if (!existsSync(path.dirname(file))) throw new OperatorError(`The folder ${path.dirname(file)} does not exist.`);
  if (['', '-wal', '-shm'].some((suffix) => isSameFile(file, settings.databaseFile + suffix))) {
    throw new OperatorError(`${file} is the database itself. Name another file.`);
  }
  if (existsSync(file) && !replace)
    throw new OperatorError(`${file} already exists. Name another file, or add --replace.`);
  backUp(settings.databaseFile, file);
  console.log(`Backed up to ${file}.`);
}

export function restoreCommand({ databaseUrl, databaseFile }: Settings, file: string, { replace }: Options): void {
  if (databaseUrl)
    throw new OperatorError('DATABASE_URL is set. Restore PostgreSQL with pg_restore, then run after-restore.');
  if (existsSync(databaseFile) && !replace) {
    throw new OperatorError(`${databaseFile} already exists. Add --replace to set it aside and restore.`);
  }
  const kept = restore(file, databaseFile);
  console.log(`Restored ${file} to ${databaseFile}.${kept ? ` The database that was there is now ${kept}.` : ''}`);
  console.log(ACCESS_ENDED);
  const rolledBack = kept && findRolledBack(kept, databaseFile);
  if (!rolledBack) return console.log(ROLLED_BACK_UNSEEN);
  if (rolledBack.length === 0) console.log('No account, project, member or edit was rolled back.');
  for (const { heading, items } of rolledBack) console.log([`${heading}:`, ...items.map(printable)].join('\n  '));
}

/** For a database that was put back by other means, such as pg_restore. */
export function afterRestoreCommand(settings: Settings): Promise<void> {
  requireDatabase(settings);
  return withDatabase(settings, async (db) => {
    for (const statement of END_OLD_ACCESS) await sql.raw(statement).execute(db);
    console.log(`${ACCESS_ENDED}\n${ROLLED_BACK_UNSEEN}`);
  });
}

function isSameFile(...files: [string, string]): boolean {
  const [a, b] = files.map((file) => statSync(file, { throwIfNoEntry: false }));
  return a !== undefined && a.dev === b?.dev && a.ino === b.ino;
}
