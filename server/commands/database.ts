import { existsSync } from 'node:fs';
import { openDatabase } from '../start-up/open-database';
import type { Db } from '../db/tables';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';

/** A command run from the wrong folder should say so, not make an empty database there. */
export function requireDatabase({ databaseUrl, databaseFile }: Settings): void {
  if (databaseUrl || existsSync(databaseFile)) return;
  throw new OperatorError(`There is no database at ${databaseFile}. Set DATA_DIR as the server has it.`);
}

export async function withDatabase(settings: Settings, work: (db: Db) => Promise<void>): Promise<void> {
  const db = await openDatabase(settings);
  await work(db).finally(() => db.destroy());
}
