import { buildServer } from '../app';
import type { Clock } from '../clock';
import { readSettings, type Settings } from '../settings';
import { signUp, toAnswer, type Call } from './client';
import { createTestDatabase, type TestDatabase } from './database';

export * from './client';

export interface TestServerOptions {
  clock?: Clock;
  settings?: Partial<Settings>;
  /** For a restart or a second server. The caller then destroys it. */
  database?: TestDatabase;
}

/** A clock that stands still until a test sets `time`. */
export function manualClock(time = Date.parse('2027-01-06T12:00:00Z')) {
  const clock = { time, now: () => clock.time };
  return clock;
}

/** The real server on a fresh database. `call` reaches it with no socket; `listen` opens one on loopback. */
export async function startTestServer({ clock, settings, database: given }: TestServerOptions = {}) {
  const database = given ?? (await createTestDatabase());
  const app = await buildServer({
    db: database.db,
    settings: { ...readSettings({}), databaseUrl: database.url, ...settings },
    clock,
    bcryptCost: 4,
  });
  const call: Call = async (method, url, body, headers) => {
    const response = await app.inject({ method, url, headers, payload: body as object });
    return toAnswer(response.statusCode, response.headers, response.body);
  };
  return {
    app,
    db: database.db,
    database,
    call,
    signUp: (displayName?: string, email?: string) => signUp(call, displayName, email),
    listen: (port = 0) => app.listen({ port, host: '127.0.0.1' }),
    async close() {
      await app.close();
      if (!given) await database.destroy();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
