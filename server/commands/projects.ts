import type { Settings } from '../settings';
import { requireDatabase, withDatabase } from './database';
import { printTable } from './output';

const MEGABYTE = 1024 * 1024;

/** The largest first. */
export function listProjectsCommand(settings: Settings): Promise<void> {
  requireDatabase(settings);
  return withDatabase(settings, async (db) => {
    const projects = await db
      .selectFrom('projects')
      .innerJoin('users', 'users.id', 'owner_id')
      .select(['projects.id', 'name', 'email', 'log_bytes'])
      .orderBy('log_bytes', 'desc')
      .execute();
    printTable([
      ['ID', 'NAME', 'OWNER', 'MB'],
      ...projects.map(({ id, name, email, log_bytes }) => [id, name, email, (log_bytes / MEGABYTE).toFixed(1)]),
    ]);
  });
}
