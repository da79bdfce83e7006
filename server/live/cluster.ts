import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import { openPool } from '../db/postgres';
import { watchedProjects, type LiveServer } from './rooms';

/** Our messages always fit in a NOTIFY, so the adapter's table of attachments does not exist and is never swept. */
const NEVER = 2 ** 31 - 1;

/**
 * Passes live updates between the processes that share a PostgreSQL database.
 * Returns what to call once the adapter has closed.
 */
export function joinCluster(io: LiveServer, databaseUrl: string, onError: (error: Error) => void): () => Promise<void> {
  // One connection listens. One sends, which keeps messages in order.
  const pool = openPool(databaseUrl, 2);
  let listener: PoolClient | undefined;
  let lastSent: Promise<unknown> | undefined;

  /** The adapter replaces a broken listener but never gives it back, and keeps trying after it has been closed. */
  async function connect(): Promise<PoolClient> {
    const client = pool.ending ? undefined : await pool.connect();
    if (!client || pool.ending) {
      client?.release(true);
      return new Promise(() => {});
    }
    const { release } = client;
    listener = client;
    client.release = () => {
      if (listener !== client) return;
      listener = undefined;
      release(true);
    };
    // `drain` follows the adapter's LISTEN. What other processes announced before that is lost, so everybody asks.
    client.once('drain', () => {
      for (const socket of io.sockets.sockets.values()) {
        for (const projectId of watchedProjects(socket)) socket.emit('changed', { projectId });
      }
    });
    return client.once('end', client.release);
  }

  const query = (text: string, values: unknown[]): Promise<unknown> => (lastSent = pool.query(text, values));
  const connections = { connect, query } as Pool;
  io.adapter(createAdapter(connections, { cleanupInterval: NEVER, errorHandler: onError }));

  return async () => {
    // Ending the pool would drop the messages that still wait for their turn.
    await Promise.allSettled([lastSent]);
    listener?.release();
    return pool.end();
  };
}
