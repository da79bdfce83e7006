import { afterEach, expect, test, vi } from 'vitest';
import { findByEmail, replacePassword } from '../accounts/users';
import { MINUTE } from '../clock';
import type { Settings } from '../settings';
import { createProject, ok, PASSWORD, type Answer } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { pageUrl, submit } from '../testing/sign-in-page';
import { WRONG_GUESSES } from './guess-limits';
import { createPasswords } from './passwords';

afterEach(() => vi.useRealTimers());

async function countStatuses(times: number, ask: (index: number) => Promise<Answer>) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(Array.from({ length: times }, (_, index) => ask(index)))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

async function site(settings: Partial<Settings> = {}) {
  const server = await serverForTest({ settings });
  await server.signUp('Ana', 'ana@example.com');
  await server.signUp('Ben', 'ben@example.com');
  const signIn = (name: string, password: string, from = '192.0.2.1') =>
    server.call('POST', '/auth/sign-in', { email: `${name}@example.com`, password }, { 'x-forwarded-for': from });
  return { ...server, signIn };
}

test('wrong passwords pause that account for a while, even in a burst, and not the rest of the crew', async () => {
  const { signIn } = await site();
  expect(await countStatuses(60, (index) => signIn(index % 2 ? 'ana' : ' ANA', 'a guess'))).toEqual({
    401: 10,
    429: 50,
  });
  const refused = await signIn('ana', PASSWORD);
  expect([refused.status, refused.body.error]).toEqual([429, 'rate_limited']);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await signIn('ben', PASSWORD)).status).toBe(200);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15 * MINUTE });
  expect((await signIn('ana', PASSWORD)).status).toBe(200);
});

test("the operator's reset, which reaches the server only through the database, ends the pause", async () => {
  const { db, signIn } = await site();
  await countStatuses(11, () => signIn('ana', 'a guess'));
  expect((await signIn('ana', PASSWORD)).status).toBe(429);
  const { id } = (await findByEmail(db, 'ana@example.com'))!;
  await replacePassword(db, id, await createPasswords(4).hash('from the operator'));
  expect((await signIn('ana', 'from the operator')).status).toBe(200);
});

test('honest traffic from one address is never limited', async () => {
  const { call, signIn } = await site();
  const signUp = (index: number) =>
    call('POST', '/auth/sign-up', { email: `${index}@example.com`, password: PASSWORD, displayName: 'A' });
  expect(await countStatuses(200, signUp)).toEqual({ 200: 200 });
  expect(await countStatuses(180, (index) => signIn(String(index % 60), 'a typing slip'))).toEqual({ 401: 180 });
  expect(await countStatuses(60, (index) => signIn(String(index), PASSWORD))).toEqual({ 200: 60 });
  expect(await countStatuses(30, () => signIn('ana', PASSWORD))).toEqual({ 200: 30 });
});

test('X-Forwarded-For means nothing unless it comes from a trusted proxy', async () => {
  const { signIn } = await site();
  expect(await countStatuses(12, (index) => signIn('ana', 'a guess', `192.0.2.${index}`))).toEqual({ 401: 10, 429: 2 });
});

test('behind a proxy, guesses count against the address that the proxy saw', async () => {
  const { signIn } = await site({ trustProxy: '127.0.0.1' });
  expect(await countStatuses(12, (index) => signIn('ana', 'a guess', `198.51.100.${index}, 192.0.2.1`))).toEqual({
    401: 10,
    429: 2,
  });
  expect((await signIn('ana', PASSWORD, '192.0.2.2')).status).toBe(200);
});

test('guesses spread over addresses, or over accounts, meet a wider limit', async () => {
  const { signIn } = await site({ trustProxy: '127.0.0.1' });
  const { account, address } = WRONG_GUESSES;
  expect(await countStatuses(account + 5, (index) => signIn('ana', 'a guess', `198.51.100.${index}`))).toEqual({
    401: account,
    429: 5,
  });
  expect(await countStatuses(address + 5, (index) => signIn(String(index), 'a guess'))).toEqual({
    401: address,
    429: 5,
  });
});

test('an IPv6 network is one address', async () => {
  const { signIn } = await site({ trustProxy: '127.0.0.1' });
  expect(await countStatuses(12, (index) => signIn('ana', 'a guess', `2001:db8::${index}`))).toEqual({
    401: 10,
    429: 2,
  });
  expect((await signIn('ana', PASSWORD, '2001:db8:0:1::1')).status).toBe(200);
});

test('guesses from elsewhere shut out no browser, address or session that has signed in before', async () => {
  const { call, signIn } = await site({ trustProxy: '127.0.0.1' });
  const cookieOf = async (email: string) =>
    (await submit(call, { email, password: PASSWORD })).headers['set-cookie'].split(';')[0];
  const [hers, his] = [await cookieOf('ana@example.com'), await cookieOf('ben@example.com')];
  const { accessToken } = await ok(signIn('ana', PASSWORD, '192.0.2.7'));
  await countStatuses(150, (index) => signIn('ana', 'a guess', `198.51.100.${index % 11}`));

  const fromGuesser = { 'x-forwarded-for': '198.51.100.1' };
  const inBrowser = (cookie: string, password: string) =>
    call('POST', pageUrl(), String(new URLSearchParams({ email: 'ana@example.com', password })), {
      'content-type': 'application/x-www-form-urlencoded',
      cookie,
      ...fromGuesser,
    });
  expect((await signIn('ana', PASSWORD, '203.0.113.1')).status).toBe(429);
  expect((await inBrowser(his, PASSWORD)).status).toBe(429);
  expect((await inBrowser(hers, PASSWORD)).status).toBe(303);
  expect((await signIn('ana', PASSWORD, '192.0.2.7')).status).toBe(200);
  const change = { currentPassword: PASSWORD, newPassword: 'a new password' };
  const signedIn = { authorization: `Bearer ${accessToken}`, ...fromGuesser };
  expect((await call('POST', '/account/password', change, signedIn)).status).toBe(204);

  expect(await countStatuses(12, () => inBrowser(hers, 'a guess'))).toEqual({ 401: 10, 429: 2 });
});

test('wrong invite codes pause the guesser alone', async () => {
  const { signUp } = await site();
  const [owner, guesser, foreman] = [await signUp(), await signUp(), await signUp()];
  const { id } = await createProject(owner);
  const { code } = await ok(owner.call('POST', `/projects/${id}/invites`, { role: 'viewer' }));
  expect(await countStatuses(30, () => guesser.call('POST', '/invites/redeem', { code: 'ABCD2345' }))).toEqual({
    409: 10,
    429: 20,
  });
  expect((await guesser.call('POST', '/invites/redeem', { code })).status).toBe(429);
  expect((await foreman.call('POST', '/invites/redeem', { code })).status).toBe(200);
});
