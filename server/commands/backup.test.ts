import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { connect } from '../db/sqlite';
import { readSettings } from '../settings';
import { createProject, join, ok, PASSWORD, signUp, withToken } from '../testing/client';
import { processForTest, weekboard } from '../testing/command';
import { TEST_DATABASE_URL } from '../testing/database';
import { expectNothingLost } from '../testing/expect-nothing-lost';
import { folderForTest, PATIENCE } from '../testing/fixtures';
import { startWriters } from '../testing/load';
import { applyDrafts, createPlan } from '../testing/plan';
import { backupCommand, restoreCommand } from './backup';
import { withDatabase } from './database';

vi.spyOn(console, 'log').mockImplementation(() => {});

const REPLACE = { replace: true };

async function backedUp() {
  const settings = readSettings({ DATA_DIR: folderForTest() });
  const file = path.join(folderForTest(), "Friday's backup.db");
  await withDatabase(settings, async () => {});
  backupCommand(settings, file, {});
  return { settings, file };
}

describe.skipIf(TEST_DATABASE_URL)('backup and restore', () => {
  test('a backup taken under load restores whole batches, and later edits can be sent again', async () => {
    const env = { DATA_DIR: folderForTest() };
    const file = path.join(folderForTest(), 'backup.db');
    const server = await processForTest(env);
    const owner = await signUp(server.call);
    const plan = await createPlan(owner);
    const slowly: typeof owner.call = async (...args) => (
      await new Promise((resolve) => setTimeout(resolve, 20)),
      owner.call(...args)
    );
    const writers = startWriters(plan, [slowly, slowly]);
    await expect.poll(writers.acknowledged, PATIENCE).toBeGreaterThan(5);
    const beforeBackup = writers.batches.filter(({ acknowledged }) => acknowledged);
    expect(await weekboard(env, 'backup', file)).toMatchObject({ code: 0, stderr: '' });
    await expect.poll(writers.acknowledged, PATIENCE).toBeGreaterThan(writers.batches.length);
    await writers.stop();
    expect(writers.failures).toEqual([]);
    const { cursor } = await plan.snapshot(owner);

    expect((await weekboard(env, 'restore', file, '--replace')).stderr).toContain('Stop the server');
    // A kill leaves a log behind, which must not be replayed into the restored file.
    await server.stop('SIGKILL');
    expect((await weekboard(env, 'restore', file, '--replace')).code).toBe(0);

    const restarted = await processForTest(env);
    const { accessToken } = await ok(
      restarted.call('POST', '/auth/sign-in', { email: owner.email, password: PASSWORD }),
    );
    const call = withToken(restarted.call, accessToken);
    expect((await plan.snapshot({ call }, cursor)).reset).toBe(true);
    for (const batch of writers.batches) batch.acknowledged = beforeBackup.includes(batch);
    await expectNothingLost(plan, call, writers);
  }, 120_000);

  test('a restore ends every session and invite, and says what it rolled back', async () => {
    const env = { DATA_DIR: folderForTest() };
    const file = path.join(folderForTest(), "Monday's backup.db");
    const server = await processForTest(env);
    const person = (name: string) => signUp(server.call, name, `${name}@example.com`);
    const owner = await person('maria');
    const { projectId, newActivity } = await createPlan(owner);
    const url = `/projects/${projectId}`;
    const ana = await join(await person('ana'), owner, projectId, 'viewer');
    const ben = await join(await person('ben'), owner, projectId, 'planner');
    const { code } = await ok(owner.call('POST', `${url}/invites`, { role: 'planner' }));
    const old = await createProject(owner, { name: 'Old' });
    backupCommand(readSettings(env), file, {});

    await ok(owner.call('DELETE', `${url}/members/${ana.id}`));
    await ok(owner.call('PATCH', `${url}/members/${ben.id}`, { role: 'viewer' }));
    await ok(ben.call('POST', '/account/password', { currentPassword: PASSWORD, newPassword: 'another password' }));
    await ok(owner.call('DELETE', `/projects/${old.id}`));
    await createProject(await join(await person('cai'), owner, projectId, 'viewer'), { name: 'New\u001b[2J' });
    await applyDrafts(owner, projectId, [newActivity('Pull cable'), newActivity('Fit panel')]);
    await ok(owner.call('DELETE', '/subscription'));
    await server.stop('SIGKILL');

    const { stdout } = await weekboard(env, 'restore', file, '--replace');
    expect(stdout.replaceAll(':\n  ', ': ').trim().split('\n').slice(2)).toEqual([
      'Accounts that are gone: cai@example.com',
      'Accounts that have their earlier password again: ben@example.com',
      'Subscriptions that have their earlier end again: maria@example.com',
      'Projects that are gone: New [2J',
      'Deleted projects that are back: Old',
      'Members who need a new invite: cai@example.com in Riverside',
      'Removed members who are back: ana@example.com in Riverside',
      'Members who have their earlier role or company again: ben@example.com in Riverside',
      'Changes that devices will send again: 2 in Riverside',
    ]);
    const { call } = await processForTest(env);
    expect((await withToken(call, ana.accessToken)('GET', '/projects')).status).toBe(401);
    expect((await call('POST', '/auth/refresh', { refreshToken: ana.refreshToken })).status).toBe(401);
    expect((await (await signUp(call)).call('POST', '/invites/redeem', { code })).status).toBe(409);
  }, 120_000);

  test('nothing is overwritten unasked, and a replaced database is kept, even a damaged one', async () => {
    const { settings, file } = await backedUp();
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(() => backupCommand(settings, file, {})).toThrow('already exists');
    expect(() => backupCommand(settings, settings.databaseFile, REPLACE)).toThrow('the database itself');
    expect(() => restoreCommand(settings, file, {})).toThrow('already exists');

    writeFileSync(settings.databaseFile, 'damaged');
    restoreCommand(settings, file, REPLACE);
    const folder = path.dirname(settings.databaseFile);
    const [restored, kept] = readdirSync(folder)
      .sort()
      .map((name) => readFileSync(path.join(folder, name), 'latin1'));
    expect([restored.slice(0, 6), kept]).toEqual(['SQLite', 'damaged']);
  });

  test.each<[string, (file: string) => unknown, string]>([
    ['empty', (file) => writeFileSync(file, ''), 'not a whole Weekboard backup'],
    ['not a database', (file) => writeFileSync(file, 'hello'), 'not a whole Weekboard backup'],
    [
      'cut short',
      (file) => writeFileSync(file, readFileSync(file).subarray(0, 40_960)),
      'not a whole Weekboard backup',
    ],
    [
      'from a newer version',
      (file) => {
        const sqlite = connect(file);
        sqlite.exec("insert into kysely_migration values ('999', '')");
        sqlite.close();
      },
      'newer',
    ],
  ])('a backup that is %s changes nothing', async (_, spoil, message) => {
    const { settings, file } = await backedUp();
    spoil(file);
    expect(() => restoreCommand(settings, file, REPLACE)).toThrow(message);
    expect(readdirSync(path.dirname(settings.databaseFile))).toEqual(['weekboard.db']);
  });
});
