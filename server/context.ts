import type { FastifyInstance } from 'fastify';
import type { GuessLimits } from './auth/guess-limits';
import type { Passwords } from './auth/passwords';
import type { Clock } from './clock';
import type { Db } from './db/tables';
import type { Live } from './live/live';
import type { RecentDifferences } from './plan/recent-differences';
import type { Settings } from './settings';

/** What every route works with. */
export interface Context {
  db: Db;
  settings: Settings;
  clock: Clock;
  live: Live;
  passwords: Passwords;
  guesses: GuessLimits;
  differences: RecentDifferences;
}

export type Routes = (app: FastifyInstance, context: Context) => void;
