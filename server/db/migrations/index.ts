import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as plan from './002-plan';
import * as logBodies from './003-log-bodies';
import * as rebuilds from './004-rebuilds';
import * as team from './005-team';
import * as replacedPassword from './006-replaced-password';
import * as days from './007-days';
import * as pastSeats from './008-past-seats';

/** Run in the order of their names. Once released, a migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-plan': plan,
  '003-log-bodies': logBodies,
  '004-rebuilds': rebuilds,
  '005-team': team,
  '006-replaced-password': replacedPassword,
  '007-days': days,
  '008-past-seats': pastSeats,
};
