import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { backUp, restore } from '../db/backup';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { requireDatabase } from './database';

interface Options {
  replace?: boolean;
}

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
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. Restore PostgreSQL with pg_restore.');
  if (existsSync(databaseFile) && !replace) {
    throw new OperatorError(`${databaseFile} already exists. Add --replace to set it aside and restore.`);
  }
  const kept = restore(file, databaseFile);
  console.log(`Restored ${file} to ${databaseFile}.${kept ? ` The database that was there is now ${kept}.` : ''}`);
}

function isSameFile(...files: [string, string]): boolean {
  const [a, b] = files.map((file) => statSync(file, { throwIfNoEntry: false }));
  return a !== undefined && a.dev === b?.dev && a.ino === b.ino;
}
