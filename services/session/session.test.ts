import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { HOUR } from '@/server/clock';
import { manualClock, PASSWORD, startTestServer, type TestServer } from '@/server/testing/server';
import { Unreadable } from '../storage/format';
import { fetchAccount, renameAccount } from '../api/calls';
import { noSignal, testDevice, working } from './testing/device';

const clock = manualClock();
let server: TestServer;
let url: string;

beforeAll(async () => {
  server = await startTestServer({ clock });
  url = await server.listen();
});
afterAll(() => server.close());

async function signedIn() {
  const user = await server.signUp('Ana');
  const device = testDevice(url);
  const session = await device.open();
  await session.signIn({ email: user.email, password: PASSWORD });
  device.sent.length = 0;
  return { user, device, session, api: session.accessFor(user.id).api };
}

const letAccessTokensExpire = () => (clock.time += 2 * HOUR);
const refreshStatus = async (refreshToken?: string) =>
  (await server.call('POST', '/auth/refresh', { refreshToken })).status;
const soon = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });

describe('staying signed in', () => {
  it('goes straight in on a cold start with no network', async () => {
    const { user, device } = await signedIn();
    device.network = noSignal;
    const restarted = await device.open();
    expect(restarted.state.getState().user?.id).toBe(user.id);
    expect(device.sent).toEqual([]);
  });

  it('shares one refresh among calls that are refused together', async () => {
    const { user, device, api } = await signedIn();
    letAccessTokensExpire();
    const answers = await Promise.all(Array.from({ length: 8 }, () => fetchAccount(api)));
    expect(new Set(answers.map(({ id }) => id))).toEqual(new Set([user.id]));
    expect(device.sent.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('lets tabs refresh one after another, each with the newest token', async () => {
    const { user, device } = await signedIn();
    const tabs = await Promise.all([device.open(), device.open(), device.open()]);
    let running = 0;
    let mostAtOnce = 0;
    device.network = async (path, deliver) => {
      if (path !== '/auth/refresh') return deliver();
      mostAtOnce = Math.max(mostAtOnce, ++running);
      return deliver().finally(() => running--);
    };
    await Promise.all(tabs.map((tab) => fetchAccount(tab.accessFor(user.id).api)));
    expect(mostAtOnce).toBe(1);
    expect(await refreshStatus(device.refreshToken)).toBe(200);
  });

  it('a refresh reply is lost; retry hours later: still signed in', async () => {
    const { user, device, session, api } = await signedIn();
    letAccessTokensExpire();
    device.network = async (path, deliver) => {
      const reply = await deliver();
      if (path === '/auth/refresh') throw new Error('The reply never arrived');
      return reply;
    };
    await expect(fetchAccount(api)).rejects.toMatchObject({ code: 'unreachable' });

    clock.time += 9 * HOUR;
    device.network = working;
    expect((await fetchAccount(api)).id).toBe(user.id);
    expect(session.state.getState().user?.id).toBe(user.id);
  });

  it.each([
    ['a portal with status 200', { status: 200, text: '<html>Accept the terms</html>' }],
    ['a portal with status 401', { status: 401, text: '<html>Log in to the Wi-Fi</html>' }],
    ['a portal that speaks JSON', { status: 200, text: '{"captive":true}' }],
    ['a cut-off answer', { status: 200, text: '{"accessToken":"ab' }],
    ['a proxy with no server behind it', { status: 502, text: 'Bad Gateway' }],
  ])('is not ended by %s', async (_name, reply) => {
    const { user, device, session, api } = await signedIn();
    letAccessTokensExpire();
    device.network = async (path, deliver) => (path === '/auth/refresh' ? reply : deliver());
    await expect(fetchAccount(api)).rejects.toMatchObject({
      code: reply.status === 502 ? 'unavailable' : 'unreachable',
    });
    expect(session.state.getState().user?.id).toBe(user.id);
    device.network = working;
    expect((await fetchAccount(api)).id).toBe(user.id);
  });

  it('waits while the token cannot be read', async () => {
    const { user, device, api } = await signedIn();
    letAccessTokensExpire();
    vi.spyOn(device.tokens, 'present').mockRejectedValueOnce(new Error('The keychain is locked'));
    await expect(fetchAccount(api)).rejects.toBeInstanceOf(Unreadable);
    expect((await fetchAccount(api)).id).toBe(user.id);
  });

  it('does not take unreadable storage for nobody being signed in', async () => {
    const { user, device } = await signedIn();
    vi.spyOn(device.storage, 'getMany').mockRejectedValueOnce(new Error('Disk I/O error'));
    await expect(device.open()).rejects.toThrow('Disk I/O error');
    expect((await device.open()).state.getState().user?.id).toBe(user.id);
  });

  it('remembers a new name', async () => {
    const { device, session, api } = await signedIn();
    await session.updateUser(await renameAccount(api, ' Ana Núñez '));
    expect((await device.open()).state.getState().user?.displayName).toBe('Ana Núñez');
  });
});

describe('the end of a session', () => {
  it('returns to Sign-in after one refused refresh, and removes nothing else from the device', async () => {
    const { device, session, api } = await signedIn();
    await device.storage.setItem('plan/queued', 'a change');
    await server.call('POST', '/auth/sign-out', { refreshToken: device.refreshToken });

    await expect(fetchAccount(api)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(device.sent).toEqual(['/account', '/auth/refresh']);
    expect(session.state.getState()).toEqual({ user: null, expired: true });
    expect(await device.storage.getAllKeys()).toEqual(['plan/queued']);
  });

  it('comes when a refresh answers with another user, whose own session goes on', async () => {
    const { device, session, api } = await signedIn();
    const other = await server.signUp('Ben');
    device.refreshToken = other.refreshToken;
    letAccessTokensExpire();

    await expect(renameAccount(api, 'Not Ben')).rejects.toMatchObject({ code: 'unauthorized' });
    expect(session.state.getState().user).toBeNull();
    const { body } = await server.call('POST', '/auth/refresh', { refreshToken: other.refreshToken });
    expect(body.user.displayName).toBe('Ben');
  });

  it("never sends one user's late call with the next user's token", async () => {
    const { device, session, api } = await signedIn();
    const next = await server.signUp('Ben');
    await session.signOut();
    await session.signIn({ email: next.email, password: PASSWORD });
    await expect(fetchAccount(api)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(device.sent).not.toContain('/account');
  });

  it('reaches the other tabs, also with no network', async () => {
    const { device, session } = await signedIn();
    const otherTab = await device.open();
    device.network = noSignal;
    await session.signOut();
    await soon(() => expect(otherTab.state.getState()).toEqual({ user: null, expired: false }));
  });

  it('remembers an offline sign-out across a restart, and completes it when it can', async () => {
    const { device, session } = await signedIn();
    const token = device.refreshToken;
    device.network = noSignal;
    await session.signOut();
    session.stop();

    expect((await device.open()).state.getState().user).toBeNull();
    await soon(() => expect(device.hasTimers()).toBe(true));
    device.network = working;
    device.fireTimers();
    await soon(() => expect(device.refreshToken).toBeUndefined());
    expect(await refreshStatus(token)).toBe(401);
  });

  it('lets no tab refresh a token whose sign-out is still owed', async () => {
    const { user, device, session } = await signedIn();
    const frozenTab = await device.open({ hearsOtherTabs: false });
    device.network = (path, deliver) => (path === '/auth/sign-out' ? noSignal(path, deliver) : deliver());
    await session.signOut();
    await expect(fetchAccount(frozenTab.accessFor(user.id).api)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(device.sent).not.toContain('/auth/refresh');
  });

  it('completes an owed sign-out before the next sign-in replaces the token', async () => {
    const { device, session } = await signedIn();
    const token = device.refreshToken;
    const next = await server.signUp('Ben');
    device.network = noSignal;
    await session.signOut();
    await soon(() => expect(device.hasTimers()).toBe(true));

    device.network = working;
    await session.signIn({ email: next.email, password: PASSWORD });
    device.fireTimers();
    letAccessTokensExpire();
    expect(await refreshStatus(token)).toBe(401);
    expect((await fetchAccount(session.accessFor(next.id).api)).id).toBe(next.id);
  });

  it('signs out even when storage is full', async () => {
    const { device, session } = await signedIn();
    const token = device.refreshToken;
    vi.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await session.signOut();
    expect((await device.open()).state.getState().user).toBeNull();
    await soon(() => expect(device.refreshToken).toBeUndefined());
    expect(await refreshStatus(token)).toBe(401);
  });
});
