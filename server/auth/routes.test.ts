import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../clock';
import { ok, PASSWORD, withToken } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { grantFromPage } from '../testing/sign-in-page';
import { ACCESS_TOKEN_LIFE, SESSION_LIFE } from './sessions';

async function signedUp() {
  const server = await serverForTest();
  const user = await server.signUp('Ana', 'ana@example.com');
  const refresh = (refreshToken: string) => server.call('POST', '/auth/refresh', { refreshToken });
  const signIn = (email: string, password: string) => server.call('POST', '/auth/sign-in', { email, password });
  return { ...server, user, refresh, signIn };
}

describe('signing up and in', () => {
  test('an address is one account however it is typed', async () => {
    const { call, signIn, user } = await signedUp();
    expect((await ok(signIn(' ANA@Example.com ', PASSWORD))).user).toEqual({
      id: user.id,
      displayName: 'Ana',
      email: 'ana@example.com',
      createdAt: '2027-01-06T12:00:00.000Z',
    });
    const again = await call('POST', '/auth/sign-up', {
      email: 'Ana@example.com',
      password: PASSWORD,
      displayName: 'Other',
    });
    expect([again.status, again.body.error]).toEqual([409, 'email_taken']);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { signIn } = await signedUp();
    const [wrong, unknown] = [
      await signIn('ana@example.com', 'not the password'),
      await signIn('nobody@example.com', PASSWORD),
    ];
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(wrong.body).toEqual(unknown.body);
  });

  test('every byte of a password counts, but not how its accents were composed', async () => {
    const { call, signIn } = await signedUp();
    await ok(call('POST', '/auth/sign-up', { email: 'b@example.com', password: 'ñ'.repeat(36), displayName: 'B' }));
    expect((await signIn('b@example.com', 'n\u0303'.repeat(36))).status).toBe(200);
    expect((await signIn('b@example.com', `${'ñ'.repeat(36)}!`)).status).toBe(401);
  });

  test.each([
    ['email', 'ana'],
    ['email', undefined],
    ['password', 'short'],
    ['password', 'a'.repeat(73)],
    ['password', 123456789],
    ['displayName', ' '],
    ['displayName', 'a\0'],
  ])('sign-up names a bad %s: %j', async (field, value) => {
    const { call } = await serverForTest();
    const { status, body } = await call('POST', '/auth/sign-up', {
      email: 'a@example.com',
      password: PASSWORD,
      displayName: 'A',
      [field]: value,
    });
    expect([status, body.error, body.message.split(' ')[0]]).toEqual([400, 'invalid_request', field]);
  });

  test('no token, code or password is stored as it was given', async () => {
    const { db, call, user } = await signedUp();
    const { code } = await grantFromPage(call, { email: user.email, password: PASSWORD });
    const tables = ['users', 'sessions', 'access_tokens', 'refresh_tokens', 'sign_in_codes'] as const;
    const stored = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
    expect(stored.map((rows) => rows.length)).toEqual([1, 1, 1, 1, 1]);
    for (const secret of [user.accessToken, user.refreshToken, code, PASSWORD])
      expect(JSON.stringify(stored)).not.toContain(secret);
  });
});

describe('sessions', () => {
  test('an access token expires, and a refresh gives another', async () => {
    const { user, clock, call, refresh } = await signedUp();
    clock.time += ACCESS_TOKEN_LIFE;
    expect((await user.call('GET', '/projects')).status).toBe(401);
    const { accessToken } = await ok(refresh(user.refreshToken));
    expect((await withToken(call, accessToken)('GET', '/projects')).status).toBe(200);
  });

  test('a refresh token works until a successor has been used, so a lost reply signs nobody out', async () => {
    const { user, clock, refresh } = await signedUp();
    const lost = await ok(refresh(user.refreshToken));
    clock.time += 9 * HOUR;
    await ok(refresh(user.refreshToken));
    // Two tabs may keep either reply.
    await ok(refresh(lost.refreshToken));
    expect((await refresh(user.refreshToken)).status).toBe(401);
  });

  test('refreshes at the same moment all succeed', async () => {
    const { user, refresh } = await signedUp();
    const answers = await Promise.all(Array.from({ length: 8 }, () => refresh(user.refreshToken)));
    expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(200));
  });

  test('a session lasts while it is used', async () => {
    const { user, clock, refresh } = await signedUp();
    for (const [wait, status] of [
      [SESSION_LIFE - DAY, 200],
      [SESSION_LIFE - DAY, 200],
      [SESSION_LIFE, 401],
    ]) {
      clock.time += wait;
      expect((await refresh(user.refreshToken)).status).toBe(status);
    }
  });

  test('neither kind of token passes for the other', async () => {
    const { user, call, refresh } = await signedUp();
    expect((await refresh(user.accessToken)).status).toBe(401);
    expect((await withToken(call, user.refreshToken)('GET', '/projects')).status).toBe(401);
  });

  test('sign-out ends that session alone, and can be repeated', async () => {
    const { user, call, refresh, signIn } = await signedUp();
    const other = await ok(signIn(user.email, PASSWORD));
    const signOut = async () => (await call('POST', '/auth/sign-out', { refreshToken: user.refreshToken })).status;
    expect([await signOut(), await signOut()]).toEqual([204, 204]);
    expect((await user.call('GET', '/projects')).status).toBe(401);
    expect((await refresh(user.refreshToken)).status).toBe(401);
    expect((await refresh(other.refreshToken)).status).toBe(200);
  });

  test('a password change needs the old one, and ends every other session and unfinished sign-in', async () => {
    const { user, call, refresh, signIn } = await signedUp();
    const other = await ok(signIn(user.email, PASSWORD));
    const grant = await grantFromPage(call, { email: user.email, password: PASSWORD });
    const change = (currentPassword: string) =>
      user.call('POST', '/account/password', { currentPassword, newPassword: 'a new password' });
    expect(await change('a guess')).toMatchObject({ status: 403, body: { error: 'wrong_password' } });
    expect((await change(PASSWORD)).status).toBe(204);

    expect((await withToken(call, other.accessToken)('GET', '/projects')).status).toBe(401);
    expect((await refresh(other.refreshToken)).status).toBe(401);
    expect((await call('POST', '/auth/sign-in', grant)).status).toBe(401);
    expect((await signIn(user.email, PASSWORD)).status).toBe(401);
    expect((await refresh(user.refreshToken)).status).toBe(200);
    expect((await signIn(user.email, 'a new password')).status).toBe(200);
  });
});

describe("the web app's cookie", () => {
  async function onTheWeb(origin = 'https://plan.example.com') {
    const server = await serverForTest({ settings: { publicUrl: origin } });
    const fields = { email: 'a@example.com', password: PASSWORD, displayName: 'A' };
    const grant = await grantFromPage(server.call, fields, {
      prompt: 'create',
      redirect_uri: `${origin}/app/callback`,
    });
    const answer = await server.call('POST', '/auth/sign-in', grant, { origin });
    return { ...server, answer, headers: { origin, cookie: answer.headers['set-cookie'][0].split(';')[0] } };
  }

  test('is the only place where its refresh token appears', async () => {
    const { call, answer, headers } = await onTheWeb();
    for (const { body, headers: sent } of [answer, await call('POST', '/auth/refresh', {}, headers)]) {
      expect(Object.keys(body)).toEqual(['accessToken', 'user']);
      expect(sent['set-cookie'][0]).toMatch(/^weekboard_refresh=.*; Path=\/auth; HttpOnly; Secure; SameSite=Strict$/);
      expect(sent['cache-control']).toBe('no-store');
    }
  });

  test('is not marked Secure on plain http, where a browser would drop it', async () => {
    expect((await onTheWeb('http://localhost:3000')).answer.headers['set-cookie'].join()).not.toContain('Secure');
  });

  test('works only from our own origin, and on no data route', async () => {
    const { call, headers } = await onTheWeb();
    for (const url of ['/auth/refresh', '/auth/sign-out']) {
      expect((await call('POST', url, {}, { ...headers, origin: 'https://other.example.com' })).status).toBe(403);
      expect((await call('POST', url, {}, { cookie: headers.cookie })).status).toBe(403);
    }
    expect((await call('GET', '/projects', undefined, headers)).status).toBe(401);
  });

  test('is cleared and void after sign-out', async () => {
    const { call, headers } = await onTheWeb();
    expect((await call('POST', '/auth/sign-out', {}, headers)).headers['set-cookie']).toMatch(/^weekboard_refresh=;/);
    expect((await call('POST', '/auth/refresh', {}, headers)).status).toBe(401);
  });
});
