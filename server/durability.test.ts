import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { withDatabase } from './commands/database';
import { readSettings } from './settings';
import { signUp, withToken } from './testing/client';
import { processForTest, storageForTest } from './testing/command';
import { TEST_DATABASE_URL } from './testing/database';
import { expectNothingLost } from './testing/expect-nothing-lost';
import { folderForTest, PATIENCE, serverForTest } from './testing/fixtures';
import { startWriters } from './testing/load';
import { createPlan } from './testing/plan';

const LONG_TEXT = 'x'.repeat(4_000);

test('a server killed under load has lost nothing that it acknowledged', async () => {
  const env = await storageForTest();
  const server = await processForTest(env);
  const owner = await signUp(server.call);
  const plan = await createPlan(owner);
  const writers = startWriters(plan, Array(6).fill(owner.call));
  await expect.poll(writers.acknowledged, PATIENCE).toBeGreaterThan(40);
  await server.stop('SIGKILL');
  await writers.done;

  const { call } = await processForTest(env);
  await expectNothingLost(plan, withToken(call, owner.accessToken), writers);
});

// The rest is about the embedded database's own file.
const embedded = test.skipIf(TEST_DATABASE_URL);

embedded('every commit is flushed to disk', async () => {
  await withDatabase(readSettings({ DATA_DIR: folderForTest() }), async (db) => {
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  });
});

embedded('when the system refuses to write more, edits get 503, reads go on, and nothing is lost', async () => {
  const env = await storageForTest();
  const server = await processForTest(env, '-f 2000');
  const owner = await signUp(server.call);
  const plan = await createPlan(owner);
  const writers = startWriters(plan, Array(3).fill(owner.call), LONG_TEXT);
  await writers.done;
  expect(writers.acknowledged()).toBeGreaterThan(0);
  expect(writers.failures).toMatchObject(Array(3).fill({ status: 503, body: { error: 'unavailable' } }));
  expect((await plan.snapshot(owner)).activities.length).toBeGreaterThan(0);
  await server.stop('SIGKILL');

  const { call } = await processForTest(env);
  await expectNothingLost(plan, withToken(call, owner.accessToken), writers);
});

embedded('a full database takes edits again once there is room, with no restart', async () => {
  const { db, signUp } = await serverForTest({ settings: { logLevel: 'silent' } });
  const owner = await signUp();
  const plan = await createPlan(owner);
  await sql`pragma max_page_count = 200`.execute(db);
  const writers = startWriters(plan, [owner.call, owner.call], LONG_TEXT);
  await writers.done;
  expect(writers.failures).toMatchObject([{ status: 503 }, { status: 503 }]);

  await sql`pragma max_page_count = 100000`.execute(db);
  await expectNothingLost(plan, owner.call, writers);
});
