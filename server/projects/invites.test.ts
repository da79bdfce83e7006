import { expect, test } from 'vitest';
import { createProject, ok, PASSWORD, withToken, type TestUser } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { INVITE_LIFE } from './invites';

const INVALID = { status: 409, body: { error: 'invite_invalid' } };
const redeem = (user: Pick<TestUser, 'call'>, code: string) => user.call('POST', '/invites/redeem', { code });
const rolesOf = async (user: Pick<TestUser, 'call'>) =>
  (await ok(user.call('GET', '/projects'))).projects.map(({ role }: any) => role);

async function invited() {
  const server = await serverForTest();
  const owner = await server.signUp();
  const project = await createProject(owner);
  const invite = await ok(owner.call('POST', `/projects/${project.id}/invites`, { role: 'viewer' }));
  return { ...server, owner, project, invite, code: invite.code as string };
}

test('a code has 8 plain characters, is taken as people type it, and is good once', async () => {
  const { signUp, project, invite, code } = await invited();
  expect(invite).toMatchObject({
    code: expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/),
    expiresAt: '2027-01-13T12:00:00.000Z',
    usedBy: null,
  });
  const user = await signUp();
  expect(await ok(redeem(user, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()))).toEqual({
    projectId: project.id,
  });
  expect(await rolesOf(user)).toEqual(['viewer']);
  expect(await redeem(await signUp(), code)).toMatchObject(INVALID);
});

test('a code expires after 7 days', async () => {
  const { signUp, clock, code } = await invited();
  clock.time += INVITE_LIFE;
  expect(await redeem(await signUp(), code)).toMatchObject(INVALID);
});

test('of several people who redeem one code together, one gets in', async () => {
  const { signUp, code } = await invited();
  const users = await Promise.all(Array.from({ length: 6 }, () => signUp()));
  const answers = await Promise.all(users.map((user) => redeem(user, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
});

test('an owner who tries their own link keeps their role and leaves it unspent', async () => {
  const { signUp, owner, code } = await invited();
  await ok(redeem(owner, code));
  expect(await rolesOf(owner)).toEqual(['planner']);
  expect((await redeem(await signUp(), code)).status).toBe(200);
});

test('where sign-up needs an invite, one code makes one account, already in the project', async () => {
  const { database, owner, project, code } = await invited();
  const { call } = await serverForTest({ database, settings: { signUp: 'invite' } });
  const signUp = (email: string, invite?: string) =>
    call('POST', '/auth/sign-up', { email, password: PASSWORD, displayName: 'A', invite });
  expect((await signUp('a@example.com')).status).toBe(403);
  expect(await signUp('a@example.com', 'ABCD2345')).toMatchObject(INVALID);
  expect((await signUp(owner.email, code)).body.error).toBe('email_taken');

  const { accessToken, user } = await ok(signUp('a@example.com', code));
  const foreman = { call: withToken(call, accessToken) };
  expect(await rolesOf(foreman)).toEqual(['viewer']);
  expect(await ok(redeem(foreman, code))).toEqual({ projectId: project.id });
  expect(await signUp('b@example.com', code)).toMatchObject(INVALID);

  await ok(owner.call('DELETE', `/projects/${project.id}/members/${user.id}`));
  expect(await redeem(foreman, code)).toMatchObject(INVALID);
});
