import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { withDatabase } from './commands/database';
import { readSettings } from './settings';
import { createProject, join, ok, PASSWORD, signUp, withToken } from './testing/client';
import { processForTest, storageForTest, weekboard } from './testing/command';
import { folderForTest, PATIENCE, socketForTest } from './testing/fixtures';
import { occupyPort } from './testing/ports';
import { grantFromPage } from './testing/sign-in-page';

const oneLine = (words: string) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^weekboard: .*${words}.*\n$`)),
});

test("--help lists the operator's commands, and a misspelt one gets a suggestion", async () => {
  expect((await weekboard({}, '--help')).stdout).toMatch(
    /backup.*restore.*reset-password.*grant-subscription.*DATABASE_URL/s,
  );
  expect(await weekboard({}, 'bakup')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Did you mean backup?'),
  });
});

test('a bad setting, an unusable data folder and a port in use each get one line', async () => {
  const folder = folderForTest();
  writeFileSync(path.join(folder, 'file'), '');
  const { port, release } = await occupyPort();
  onTestFinished(async () => void (await release()));
  expect(await weekboard({ DATA_DIR: folder, PORT: 'eighty' })).toEqual(oneLine('PORT must be'));
  expect(await weekboard({ DATA_DIR: path.join(folder, 'file/data') })).toEqual(oneLine('DATA_DIR must be'));
  expect(await weekboard({ DATA_DIR: folder, PORT: String(port) })).toEqual(oneLine(`Port ${port} is already in use`));
});

test('a command run on the wrong folder says so and creates nothing', async () => {
  const DATA_DIR = path.join(folderForTest(), 'data');
  expect(await weekboard({ DATA_DIR }, 'reset-password', 'a@example.com')).toEqual(oneLine('There is no database'));
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('a database from a newer version is refused', async () => {
  const env = await storageForTest();
  await withDatabase(readSettings(env), async (db) => {
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  });
  expect(await weekboard(env)).toEqual(oneLine('newer Weekboard'));
});

test('an operator runs a closed server: adds an account, grants and ends its subscription, resets its password', async () => {
  const env = { ...(await storageForTest()), TRUST_PROXY: '127.0.0.1', SELF_SERVICE: 'off' };
  const { call, origin, output } = await processForTest(env);
  await expect.poll(() => output.stdout, PATIENCE).toContain('weekboard add-user');
  await expect(signUp(call)).rejects.toThrow('needs an invite code');
  async function signInWith({ stdout }: { stdout: string }) {
    return (
      await ok(call('POST', '/auth/sign-in', { email: 'ana@example.com', password: /: (\w+)\n$/.exec(stdout)![1] }))
    ).accessToken;
  }
  const token = await signInWith(await weekboard(env, 'add-user', 'Ana@example.com', 'Ana\u001b[2J'));
  const subscription = () => withToken(call, token)('GET', '/subscription');

  await weekboard(env, 'grant-subscription', ' ANA@example.com', '--days', '10');
  expect((await ok(subscription())).status).toBe('active');
  expect((await weekboard(env, 'users')).stdout).toContain('ana@example.com\tAna [2J\tactive until');
  await weekboard(env, 'end-subscription', 'ana@example.com');
  expect((await ok(subscription())).status).toBe('lapsed');

  const { socket } = await socketForTest(origin, token);
  await signInWith(await weekboard(env, 'reset-password', 'ana@example.com'));
  expect((await subscription()).status).toBe(401);
  await expect.poll(() => socket.connected, PATIENCE).toBe(false);
}, 120_000);

test('an operator removes a project and a user, once asked twice, while the server runs', async () => {
  const env = await storageForTest();
  const { call } = await processForTest(env);
  const [maria, sam] = [await signUp(call), await signUp(call, 'Sam Stranger', 'sam@example.com')];
  const [hers, old] = [await createProject(maria), await createProject(maria, { name: 'Old' })];
  const his = await createProject(sam, { name: 'Junk' });
  await join(sam, maria, hers.id, 'viewer');
  await join(maria, sam, his.id, 'viewer');
  const read = async (id: string) => (await maria.call('GET', `/projects/${id}/snapshot`)).body;

  expect((await weekboard(env, 'projects')).stdout).toContain(`${his.id}\tJunk\tsam@example.com\t0.0\n`);
  expect(await weekboard(env, 'remove-user', sam.email)).toEqual(oneLine('sam@example.com.*"Junk".*--yes'));
  expect((await sam.call('GET', '/projects')).status).toBe(200);
  await weekboard(env, 'remove-user', sam.email, '--yes');
  await weekboard(env, 'remove-project', old.id, '--yes');

  expect([await read(his.id), await read(old.id)]).toMatchObject([{ cause: 'deleted' }, { cause: 'deleted' }]);
  expect((await read(hers.id)).members).toMatchObject([{ userId: maria.id }]);
  expect((await sam.call('GET', '/projects')).status).toBe(401);
  expect((await call('POST', '/auth/sign-in', { email: sam.email, password: PASSWORD })).status).toBe(401);
  expect((await weekboard(env, 'users')).stdout).not.toContain('Sam');
  expect((await signUp(call, 'Sam Stranger', sam.email)).id).not.toBe(sam.id);

  await weekboard(env, 'after-restore');
  expect((await maria.call('GET', '/projects')).status).toBe(401);
}, 120_000);

test('the fullest log holds no token, code or password', async () => {
  const { call, origin, stop } = await processForTest({ ...(await storageForTest()), LOG_LEVEL: 'info' });
  const user = await signUp(call);
  const { id } = await createProject(user);
  const invite = await ok(user.call('POST', `/projects/${id}/invites`, { role: 'viewer' }));
  const { code } = await grantFromPage(call, { email: user.email, password: PASSWORD });
  for (const url of [`/app/callback?code=${code}`, `/app/join/${invite.code}`]) await call('GET', url);
  await call('POST', '/auth/refresh', `{"refreshToken": ${user.refreshToken}`);
  await socketForTest(origin, user.accessToken);

  const { stdout, stderr } = await stop('SIGTERM');
  expect(stdout).toContain('/projects/:id/invites');
  for (const secret of [user.accessToken, user.refreshToken, code, invite.code, PASSWORD])
    expect(stdout + stderr).not.toContain(secret);
});

test('SIGTERM finishes an open request, with a socket connected, and exits cleanly', async () => {
  const { call, origin, stop } = await processForTest(await storageForTest());
  const user = await signUp(call);
  await createProject(user);
  const { socket } = await socketForTest(origin, user.accessToken);
  const headers = {
    authorization: `Bearer ${user.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const open = request(`${origin}/account`, { method: 'PATCH', headers });
  await once(open, 'continue');

  const exited = stop('SIGTERM');
  await expect.poll(() => socket.connected, PATIENCE).toBe(false);
  const [response] = await once(open.end('{"displayName": "Late"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toMatchObject({ code: 0, stderr: '' });
});
