import type { Migration } from 'kysely';
import * as accounts from './001-accounts';

/** Run in the order of their names. Once released, a migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
};
