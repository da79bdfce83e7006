import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import { openPool } from '../db/postgres';
import type { LiveServer } from './rooms';

/** Our messages always fit in a NOTIFY, so the adapter's table of attachments does not exist and is never swept. */
const NEVER = 2 ** 31 - 1;

/**
 * Passes live updates between the processes that share a PostgreSQL database.
 * Returns what to call once `io` has closed.
 */
export function joinCluster(io: LiveServer, databaseUrl: string, onError: (error: Error) => void): () => Promise<void> {
  const pool = openPool(databaseUrl, 4);
  // The adapter keeps a connection for LISTEN and replaces it when it breaks, but never gives the broken one back.
  const listenerPool = openPool(databaseUrl, 1);
  let listener: PoolClient | undefined;

  async function connect(): Promise<PoolClient> {
    const client = await listenerPool.connect();
    const { release } = client;
    listener = client;
    client.release = () => {
      if (listener !== client) return;
      listener = undefined;
      release(true);
    };
    return client.once('end', client.release);
  }

  const connections = { connect, query: pool.query.bind(pool) } as Pool;
  io.adapter(createAdapter(connections, { cleanupInterval: NEVER, errorHandler: onError }));

  return async () => {
    listener?.release();
    await Promise.all([pool.end(), listenerPool.end()]);
  };
}
