import { describe, expect, onTestFinished, test } from 'vitest';
import { PACKED_FORM } from '@/models/packed/messages';
import { openDatabase } from './start-up/open-database';
import { batchOf, join, ok, PASSWORD, signUp, withToken } from './testing/client';
import { startCluster } from './testing/cluster';
import { processForTest, storageForTest } from './testing/command';
import { TEST_DATABASE_URL } from './testing/database';
import { expectNothingLost } from './testing/expect-nothing-lost';
import { PATIENCE, socketForTest } from './testing/fixtures';
import { startWriters } from './testing/load';
import { applyDrafts, createPlan, titlesIn } from './testing/plan';
import { grantFromPage } from './testing/sign-in-page';

/** Two processes that start together on an empty database. */
async function pair(env: Record<string, string>) {
  const [first, second] = await Promise.all([processForTest(env), processForTest(env)]);
  const owner = await signUp(first.call);
  return {
    first,
    second,
    owner,
    ownerAtSecond: withToken(second.call, owner.accessToken),
    plan: await createPlan(owner),
  };
}

describe.runIf(TEST_DATABASE_URL)('on one PostgreSQL database', { timeout: 120_000 }, () => {
  test('migrations that start together all succeed', async () => {
    const settings = { databaseUrl: (await storageForTest()).DATABASE_URL, databaseFile: '' };
    for (const db of await Promise.all(Array.from({ length: 8 }, () => openDatabase(settings)))) {
      expect(await db.selectFrom('projects').selectAll().execute()).toEqual([]);
      await db.destroy();
    }
  });

  test('a sign-in, its updates, a removal and a sign-out all cross between processes', async () => {
    const { first, second, owner, plan } = await pair(await storageForTest());
    const { projectId } = plan;
    const member = await join(await signUp(first.call), owner, projectId, 'viewer');
    const grant = await grantFromPage(first.call, { email: member.email, password: PASSWORD });
    const { accessToken, refreshToken } = await ok(second.call('POST', '/auth/sign-in', grant));
    const { socket, watch, heard } = await socketForTest(second.origin, accessToken);
    await watch(projectId);

    await applyDrafts(owner, projectId, [plan.newActivity('Pull cable')]);
    const { cursor } = await plan.snapshot(owner);
    await expect.poll(() => heard, PATIENCE).toContainEqual({ projectId, cursor });

    await ok(owner.call('DELETE', `/projects/${projectId}/members/${member.id}`));
    await applyDrafts(owner, projectId, [plan.newActivity('Not for a former member')]);
    await ok(first.call('POST', '/auth/sign-out', { refreshToken }));
    await expect.poll(() => socket.connected, PATIENCE).toBe(false);
    expect(heard.slice(-2)).toEqual([{ projectId, cursor }, { projectId }]);
  });

  test("the app gets a batch's difference from the process that took it, and its cursor from another", async () => {
    const { first, second, owner, plan } = await pair(await storageForTest());
    const { projectId } = plan;
    const near = await socketForTest(first.origin, owner.accessToken, PACKED_FORM);
    const far = await socketForTest(second.origin, owner.accessToken, PACKED_FORM);
    for (const { watch } of [near, far]) await watch(projectId);
    const { cursor: since } = await plan.snapshot(owner);

    const batch = { ...batchOf([plan.newActivity('Pull cable')]), since, form: PACKED_FORM };
    const { cursor, difference } = await ok(owner.call('POST', plan.changesUrl, batch));
    await expect.poll(() => far.heard, PATIENCE).toContainEqual({ projectId, cursor });
    await expect
      .poll(() => near.heard, PATIENCE)
      .toContainEqual({ projectId, cursor, liveDifference: { after: since, difference } });
  });

  test('under writers on both processes, a reader that follows the cursor misses nothing', async () => {
    const { owner, ownerAtSecond, plan } = await pair(await storageForTest());
    let { cursor } = await plan.snapshot(owner);
    const seen = new Set<string>();
    async function catchUp() {
      const difference = await plan.snapshot({ call: ownerAtSecond }, cursor);
      expect(difference.reset).toBe(false);
      for (const title of titlesIn(difference)) seen.add(title);
      cursor = difference.cursor;
    }

    const writers = startWriters(plan, [
      owner.call,
      ownerAtSecond,
      owner.call,
      ownerAtSecond,
      owner.call,
      ownerAtSecond,
    ]);
    while (writers.acknowledged() < 120 && writers.failures.length === 0) await catchUp();
    await writers.stop();
    await catchUp();
    expect(writers.failures).toEqual([]);
    expect([...seen].sort()).toEqual(writers.batches.flatMap(({ titles }) => titles).sort());
  });

  test('both processes ride out a database crash, lose nothing and pass updates again', async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.destroy);
    const { first, second, owner, ownerAtSecond, plan } = await pair({ DATABASE_URL: cluster.url });
    const { projectId } = plan;
    const { watch, heard } = await socketForTest(second.origin, owner.accessToken);
    await watch(projectId);
    const writers = startWriters(plan, [owner.call, ownerAtSecond, owner.call, ownerAtSecond]);
    await expect.poll(writers.acknowledged, PATIENCE).toBeGreaterThan(20);

    cluster.crash();
    await writers.done;
    expect(writers.failures).toMatchObject(Array(4).fill({ status: 503, body: { error: 'unavailable' } }));
    expect((await first.call('GET', '/health')).status).toBe(503);
    heard.length = 0;
    cluster.start();

    await expect.poll(() => heard, PATIENCE).toContainEqual({ projectId });
    await expectNothingLost(plan, ownerAtSecond, writers);
    await applyDrafts(owner, projectId, [plan.newActivity('After the crash')]);
    await expect.poll(() => heard, PATIENCE).toContainEqual({ projectId, cursor: (await plan.snapshot(owner)).cursor });
    for (const { stop } of [first, second]) expect((await stop('SIGTERM')).code).toBe(0);
  });
});
