import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createPostgresDatabase, TEST_DATABASE_URL } from '../testing/database';
import { PATIENCE } from '../testing/fixtures';
import { openPool } from './postgres';

/** A pool of one connection, through a relay that can stop passing anything on without closing either side. */
async function relayedPool() {
  const database = await createPostgresDatabase();
  const target = new URL(database.url);
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(Number(target.port), target.hostname);
    sockets.push(
      near.on('error', () => {}),
      far.on('error', () => {}),
    );
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = Object.assign(new URL(database.url), { port: (relay.address() as AddressInfo).port }).href;
  const pool = openPool(url, 1, 1_000);
  onTestFinished(async () => {
    await pool.end();
    for (const socket of sockets) socket.destroy();
    relay.close();
    await database.drop();
  });
  return { pool, goSilent: () => sockets.forEach((socket) => socket.unpipe().pause()) };
}

describe.skipIf(!TEST_DATABASE_URL)('when PostgreSQL goes silent', () => {
  test('a query fails, its lock is freed, and the pool recovers', async () => {
    const { pool, goSilent } = await relayedPool();
    const client = await pool.connect();
    await client.query('begin; select pg_advisory_xact_lock(1)');
    goSilent();
    await expect(client.query('commit')).rejects.toThrow(/^Connection terminated/);
    client.release();
    const tryLock = async () => (await pool.query('select pg_try_advisory_xact_lock(1) as taken')).rows[0].taken;
    await expect.poll(tryLock, PATIENCE).toBe(true);
  });

  test('a listener outlasts a quiet database, and ends with a lost one', async () => {
    const { pool, goSilent } = await relayedPool();
    const client = await pool.connect();
    await client.query('listen news');
    for (let probes = 0; probes < 3; probes++) await once(client, 'drain');
    goSilent();
    await new Promise((resolve) => client.once('end', resolve));
    await expect(client.query('select 1')).rejects.toThrow('not queryable');
    client.release();
  });
});
