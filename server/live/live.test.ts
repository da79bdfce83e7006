import { expect, test } from 'vitest';
import { ACCESS_TOKEN_LIFE } from '../auth/sessions';
import { createProject, join, ok, PASSWORD } from '../testing/client';
import { PATIENCE, serverForTest, socketForTest } from '../testing/fixtures';

async function watched() {
  const server = await serverForTest();
  const origin = await server.listen();
  const owner = await server.signUp();
  const { id: projectId } = await createProject(owner);
  const member = await join(await server.signUp(), owner, projectId, 'viewer');
  const listener = await socketForTest(origin, member.accessToken);
  expect(await listener.watch(projectId)).toBe(true);
  listener.heard.length = 0;

  /** Resolves once a socket that certainly hears it has, and `listener` has had its chance to. */
  async function announce(cursor: string) {
    const witness = await socketForTest(origin, owner.accessToken);
    await witness.watch(projectId);
    server.app.live.announce(projectId, cursor);
    await expect.poll(() => witness.heard, PATIENCE).toContainEqual({ projectId, cursor });
    await listener.settle();
  }
  const cursorsHeard = () => listener.heard.flatMap(({ cursor }) => cursor ?? []);
  return { ...server, ...listener, origin, owner, member, projectId, announce, cursorsHeard };
}

test('a member hears a project between watch and unwatch', async () => {
  const { socket, projectId, announce, settle, cursorsHeard } = await watched();
  await announce('1');
  socket.emit('unwatch', projectId);
  await settle();
  await announce('2');
  expect(cursorsHeard()).toEqual(['1']);
});

test.each([undefined, '', 'wrong', 42, { a: 1 }])('the token %j is refused', async (token) => {
  const origin = await (await serverForTest()).listen();
  await expect(socketForTest(origin, token)).rejects.toThrow('unauthorized');
});

test('a stranger cannot watch, and malformed events do no harm', async () => {
  const { origin, signUp, projectId, announce } = await watched();
  const stranger = await socketForTest(origin, (await signUp()).accessToken);
  stranger.socket.emit('watch').emit('watch', projectId, 'no callback').emit('unwatch', {});
  for (const id of [projectId, '\0', {}, [projectId]]) expect(await stranger.watch(id)).toBe(false);
  await announce('1');
  await stranger.settle();
  expect(stranger.heard).toEqual([]);
});

test('a removed member hears that once, and nothing after', async () => {
  const { owner, member, projectId, heard, watch, announce, cursorsHeard } = await watched();
  await ok(owner.call('DELETE', `/projects/${projectId}/members/${member.id}`));
  await expect.poll(() => heard, PATIENCE).toContainEqual({ projectId });
  expect(await watch(projectId)).toBe(false);
  await announce('1');
  expect(cursorsHeard()).toEqual([]);
});

test('a removal that this process was never told of is found by the recheck', async () => {
  const { app, db, member, projectId, heard, announce } = await watched();
  await db.updateTable('memberships').set({ deleted: 1 }).where('user_id', '=', member.id).execute();
  await app.live.recheck();
  await announce('1');
  expect(heard.at(-1)).toEqual({ projectId });
});

type Scene = Awaited<ReturnType<typeof watched>>;

test.each<[string, (scene: Scene) => unknown]>([
  ['its token expires', ({ clock }) => (clock.time += ACCESS_TOKEN_LIFE)],
  [
    'its user signs out',
    ({ call, member }) => ok(call('POST', '/auth/sign-out', { refreshToken: member.refreshToken })),
  ],
  [
    'the password is changed on another device',
    async ({ call, member }) => {
      const { accessToken } = await ok(call('POST', '/auth/sign-in', { email: member.email, password: PASSWORD }));
      await ok(
        call(
          'POST',
          '/account/password',
          { currentPassword: PASSWORD, newPassword: 'a new password' },
          { authorization: `Bearer ${accessToken}` },
        ),
      );
    },
  ],
])('a socket is closed when %s', async (_, act) => {
  const scene = await watched();
  await act(scene);
  await expect.poll(() => scene.socket.connected, PATIENCE).toBe(false);
  await expect(socketForTest(scene.origin, scene.member.accessToken)).rejects.toThrow('unauthorized');
});

test("a password change with no other session closes nobody's socket", async () => {
  const { owner, announce, cursorsHeard } = await watched();
  await ok(owner.call('POST', '/account/password', { currentPassword: PASSWORD, newPassword: 'a new password' }));
  await announce('1');
  expect(cursorsHeard()).toEqual(['1']);
});

test.each<[string, (scene: Scene) => Promise<any>]>([
  ['a new name', ({ owner }) => owner.call('PATCH', '/account', { displayName: 'Patricia' })],
  ['a lapse', ({ owner }) => owner.call('DELETE', '/subscription')],
  [
    'a new role',
    ({ owner, member, projectId }) =>
      owner.call('PATCH', `/projects/${projectId}/members/${member.id}`, { role: 'planner' }),
  ],
  ['a deletion', ({ owner, projectId }) => owner.call('DELETE', `/projects/${projectId}`)],
])('%s is announced', async (_, act) => {
  const scene = await watched();
  await ok(act(scene));
  await expect.poll(() => scene.heard, PATIENCE).toContainEqual({ projectId: scene.projectId });
});
