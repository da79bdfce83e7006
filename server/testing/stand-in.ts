import { createTestDatabase } from './database';
import { startTestServer, type TestServerOptions } from './server';

/** `time-out` never answers; `drop-reply` does the work, then cuts the line; `refuse` answers 503. */
export const FAULTS = ['none', 'time-out', 'drop-reply', 'refuse'] as const;
export type Fault = (typeof FAULTS)[number];

/** The real server on an in-memory database. Faults spare the web app's files and the switch itself. */
export async function startStandIn(port = 0, options: Omit<TestServerOptions, 'database'> = {}) {
  const database = await createTestDatabase({ inMemory: true });
  const server = await startTestServer({ ...options, database });
  let fault: Fault = 'none';
  const faultFor = (url: string): Fault => (/^\/(app\b|stand-in\/|$)/.test(url) ? 'none' : fault);

  server.app.addHook('onRequest', (request, reply, proceed) => {
    const current = faultFor(request.url);
    if (current === 'refuse') reply.code(503).send({ error: 'unavailable', message: 'The stand-in is set to refuse.' });
    else if (current !== 'time-out') proceed();
  });
  server.app.addHook('onSend', async (request) => {
    if (faultFor(request.url) === 'drop-reply') request.socket.destroy();
  });
  for (const each of FAULTS) server.app.post(`/stand-in/${each}`, async () => ({ fault: (fault = each) }));

  return {
    ...server,
    origin: await server.listen(port),
    setFault: (next: Fault) => void (fault = next),
    async close() {
      server.app.server.closeAllConnections();
      await server.close();
      await database.destroy();
    },
  };
}
