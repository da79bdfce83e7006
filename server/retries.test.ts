import { expect, test } from 'vitest';
import { createProject, join, ok, PASSWORD, type Answer } from './testing/client';
import { serverForTest } from './testing/fixtures';

const NEW_PROJECT = { name: 'Hillside', weekStartDay: 1, timeZone: 'UTC' };

/** Sends a request twice at once and then again, and expects one successful answer to them all. */
async function retried(send: () => Promise<Answer>) {
  const [first, twin] = await Promise.all([ok(send()), ok(send())]);
  expect([twin, await ok(send())]).toEqual([first, first]);
  return first;
}

async function team() {
  const server = await serverForTest();
  const owner = await server.signUp();
  return { ...server, owner, project: await createProject(owner) };
}

test('a request id makes one project, one invite and one purchase; another id, or none, makes another', async () => {
  const { owner, project } = await team();
  const requests: [string, object][] = [
    ['/projects', NEW_PROJECT],
    [`/projects/${project.id}/invites`, { role: 'viewer' }],
    ['/subscription', { planId: 'monthly' }],
  ];
  for (const [url, body] of requests) {
    const send = (requestId?: string) => owner.call('POST', url, { ...body, requestId });
    const answers = [await retried(() => send('a')), await ok(send('b')), await ok(send()), await ok(send())];
    expect(new Set(answers.map((answer) => JSON.stringify(answer))).size).toBe(4);
  }
  expect((await ok(owner.call('GET', '/projects'))).projects).toHaveLength(5);
});

test("a request id is its sender's own, and a refusal is not remembered", async () => {
  const { owner, signUp } = await team();
  const other = await signUp();
  const create = ({ call }: typeof owner) => call('POST', '/projects', { ...NEW_PROJECT, requestId: 'a' });
  await ok(create(owner));
  expect((await create(other)).status).toBe(403);
  await ok(other.call('POST', '/subscription', { planId: 'monthly' }));
  expect(await ok(create(other))).toMatchObject({ ownerId: other.id });
});

test('joining, cancelling, removing, leaving and deleting can each be sent again', async () => {
  const { owner, project, signUp } = await team();
  const url = `/projects/${project.id}`;
  const invite = () => ok(owner.call('POST', `${url}/invites`, { role: 'viewer' }));
  const [{ code }, { id: inviteId }] = [await invite(), await invite()];
  const [ana, ben] = [await signUp(), await join(await signUp(), owner, project.id, 'viewer')];
  expect(await retried(() => ana.call('POST', '/invites/redeem', { code }))).toEqual({ projectId: project.id });
  await retried(() => owner.call('DELETE', `${url}/invites/${inviteId}`));
  await retried(() => owner.call('DELETE', `${url}/members/${ana.id}`));
  await retried(() => ben.call('DELETE', `${url}/members/${ben.id}`));
  await retried(() => owner.call('DELETE', url));
});

test('a change of password can be sent again, by the session that made it', async () => {
  const { owner, call } = await team();
  const change = (currentPassword: string, newPassword: string) =>
    owner.call('POST', '/account/password', { currentPassword, newPassword });
  expect((await change('a guess', PASSWORD)).status).toBe(403);
  await retried(() => change(PASSWORD, 'a new password'));
  expect((await change('a guess', 'a new password')).status).toBe(403);
  expect((await change(PASSWORD, 'a third password')).status).toBe(403);
  await ok(call('POST', '/auth/sign-in', { email: owner.email, password: 'a new password' }));
});

test.each(['open', 'invite'] as const)('with sign-up %s, signing up again gives the same account', async (signUp) => {
  const { database, owner, project } = await team();
  const { code: invite } = await ok(owner.call('POST', `/projects/${project.id}/invites`, { role: 'viewer' }));
  const { call } = await serverForTest({ database, settings: { signUp } });
  const send = (password: string) =>
    call('POST', '/auth/sign-up', { email: 'ana@example.com', displayName: 'Ana', password, invite });
  await retried(async () => {
    const answer = await send(PASSWORD);
    return { ...answer, body: answer.body.user };
  });
  expect((await send('another password')).status).toBe(409);
});
