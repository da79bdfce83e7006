import { expect, test } from 'vitest';
import { ok, PASSWORD } from '../../testing/client';
import { serverForTest } from '../../testing/fixtures';
import { grantFromPage, pageUrl, submit } from '../../testing/sign-in-page';
import { SIGN_IN_CODE_LIFE } from '../sign-in-codes';

const ANA = { displayName: 'Ana', email: 'ana@example.com', password: PASSWORD };
const CREATE = { prompt: 'create' };

test('creating an account sends the app its state and a code that is good once', async () => {
  const { call } = await serverForTest();
  const { status, headers } = await submit(call, ANA, CREATE);
  expect(status).toBe(303);
  expect(headers.location).toMatch(/^weekboard:\/\/callback\?code=[\w-]{43}&state=some(\+|%20)state$/);

  const grant = await grantFromPage(call, ANA);
  expect(await ok(call('POST', '/auth/sign-in', grant))).toMatchObject({
    user: { displayName: 'Ana' },
    refreshToken: expect.any(String),
  });
  expect((await call('POST', '/auth/sign-in', grant)).status).toBe(401);
});

test('a code is bound to its verifier, its redirect and its minutes', async () => {
  const { call, clock } = await serverForTest();
  await submit(call, ANA, CREATE);
  for (const wrong of [{ codeVerifier: 'another' }, { redirectUri: 'weekboard://other' }]) {
    expect((await call('POST', '/auth/sign-in', { ...(await grantFromPage(call, ANA)), ...wrong })).status).toBe(401);
  }
  const grant = await grantFromPage(call, ANA);
  clock.time += SIGN_IN_CODE_LIFE;
  expect((await call('POST', '/auth/sign-in', grant)).status).toBe(401);
});

test.each<Record<string, string>>([
  { redirect_uri: 'https://other.example.com/app/callback' },
  { redirect_uri: 'weekboard://callback/more' },
  { redirect_uri: 'exp://127.0.0.1:8081/--/callback' },
  { code_challenge_method: 'plain' },
  { code_challenge: '' },
  { client_id: 'other' },
])('a link with %j gets no form and no redirect', async (query) => {
  const { call } = await serverForTest();
  for (const { status, body, headers } of [
    await call('GET', pageUrl(query)),
    await submit(call, ANA, { ...CREATE, ...query }),
  ]) {
    expect([status, headers.location]).toEqual([400, undefined]);
    expect(body).toContain('This link cannot sign you in');
    expect(body).not.toContain('<form');
  }
});

test('the one exp:// redirect that the operator names is allowed', async () => {
  const expoRedirectUri = 'exp://127.0.0.1:8081/--/callback';
  const { call } = await serverForTest({ settings: { expoRedirectUri } });
  const grant = await grantFromPage(call, ANA, { ...CREATE, redirect_uri: expoRedirectUri });
  expect((await call('POST', '/auth/sign-in', grant)).status).toBe(200);
  expect((await call('GET', pageUrl({ redirect_uri: 'exp://127.0.0.1:8082/--/callback' }))).status).toBe(400);
});

test('a refused form names each problem and keeps what was typed, as text, but for the password', async () => {
  const { call } = await serverForTest();
  const markup = '"><script>alert(1)</script>';
  const { status, body } = await submit(
    call,
    { displayName: markup, email: markup, password: 'tiny' },
    { ...CREATE, state: markup },
  );
  expect(status).toBe(400);
  expect(body).toContain('Enter an email address');
  expect(body).toContain('Use at least 8 characters');
  expect(body).toContain('value="&quot;&gt;&lt;script&gt;');
  expect(body).not.toMatch(/<script|tiny/);
});

test('a wrong password, a taken address and too many attempts are said in words', async () => {
  const { call } = await serverForTest();
  await submit(call, ANA, CREATE);
  expect((await submit(call, { ...ANA, displayName: 'Another' }, CREATE)).body).toContain('already has an account');
  for (let attempt = 0; attempt < 10; attempt++) {
    expect((await submit(call, { ...ANA, password: 'a guess' })).body).toContain('Wrong email or password');
  }
  expect(await submit(call, ANA)).toMatchObject({
    status: 429,
    body: expect.stringContaining('Too many wrong attempts'),
  });
});

test.each([
  [{ ui_locales: 'es' }, 'en', 'Iniciar sesión'],
  [{ ui_locales: 'en' }, 'es', 'Sign in'],
  [{}, 'fr,es-MX;q=0.8', 'Iniciar sesión'],
  [{ ui_locales: 'constructor' }, 'fr', 'Sign in'],
])('%j in a browser set to %s says "%s"', async (query, browser, button) => {
  const { call } = await serverForTest();
  const { body } = await call('GET', pageUrl(query as Record<string, string>), undefined, {
    'accept-language': browser,
  });
  expect(body).toContain(`<button>${button}</button>`);
});

test('where sign-up needs an invite, the form asks for it and keeps what was typed', async () => {
  const { call } = await serverForTest({ settings: { signUp: 'invite' } });
  const { body } = await submit(call, { ...ANA, invite: 'ABCD2345' }, CREATE);
  expect(body).toContain('Invite invalid');
  expect(body).toMatch(/name="invite"[^>]*value="ABCD2345"/);
});
