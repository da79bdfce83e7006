import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as plan from './002-plan';

/** Run in the order of their names. Once released, a migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-plan': plan,
};
