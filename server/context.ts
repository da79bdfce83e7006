import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { GuessLimits } from './auth/guess-limits';
import type { Passwords } from './auth/passwords';
import type { Clock } from './clock';
import type { Db } from './db/tables';
import type { TypeBoxProvider } from './http/schemas';
import type { Live } from './live/live';
import type { Settings } from './settings';

/** What every route works with. */
export interface Context {
  db: Db;
  settings: Settings;
  clock: Clock;
  live: Live;
  passwords: Passwords;
  guesses: GuessLimits;
}

type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, TypeBoxProvider>;
export type Routes = (app: App, context: Context) => void;
