import type { Socket } from 'node:net';
import pg from 'pg';

/** Far longer than any query of a request takes. TCP by itself would wait two hours, or for ever behind a proxy. */
const SILENCE_LIMIT = 30_000;

/** `silenceLimit` is how long a query may go unanswered, in milliseconds. 0 sets no limit. */
export function openPool(url: string, max: number = 10, silenceLimit: number = SILENCE_LIMIT): pg.Pool {
  const types = new pg.TypeOverrides();
  // Instants and counts are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: SILENCE_LIMIT,
    onConnect(client) {
      // A database restart must not end the process. The query that it interrupts reports the error.
      endWhenSilent(client.on('error', ignore), silenceLimit);
      // The database never hears that we gave a connection up, and would keep its project locked.
      return client.query(`set idle_in_transaction_session_timeout = ${2 * silenceLimit}`);
    },
  });
  return pool.on('error', ignore);
}

function ignore(): void {}

/** pg's own `query_timeout` would fail the query and then hand its dead connection to the next one. */
function endWhenSilent(client: pg.ClientBase, limit: number): void {
  const { connection } = client as pg.Client;
  const socket = connection.stream as Socket;
  socket.setTimeout(limit).on('timeout', () => {
    // A connection that only listens has to ask, to tell a quiet database from a lost one.
    if ('readyForQuery' in client && client.readyForQuery) client.query('select 1').catch(ignore);
    else socket.destroy();
  });
}
