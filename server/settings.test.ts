import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with no settings the server is on loopback and believes no proxy', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: false,
    databaseUrl: null,
    expoRedirectUri: null,
  });
});

test('settings ignore letter case, stray spaces and a closing slash', () => {
  const env = {
    SIGN_UP: ' Invite',
    SELF_SERVICE: 'OFF',
    PUBLIC_URL: 'https://Plan.example.com/ ',
    TRUST_PROXY: '::1, 10.0.0.0/8',
  };
  expect(readSettings(env)).toMatchObject({
    signUp: 'invite',
    selfService: false,
    publicUrl: 'https://plan.example.com',
    trustProxy: '::1, 10.0.0.0/8',
  });
});

test.each([
  [{}, 'open'],
  [{ HOST: '::1', PUBLIC_URL: 'http://localhost:8080' }, 'open'],
  [{ HOST: '0.0.0.0' }, 'invite'],
  [{ HOST: '127.example.com' }, 'invite'],
  [{ PUBLIC_URL: 'https://plan.example.com' }, 'invite'],
  [{ TRUST_PROXY: '127.0.0.1' }, 'invite'],
  [{ HOST: '0.0.0.0', SIGN_UP: 'open' }, 'open'],
])('with %j sign-up is %s', (env, signUp) => {
  expect(readSettings(env).signUp).toBe(signUp);
});

test.each([
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'plan.example.com'],
  ['PUBLIC_URL', 'https://example.com/plan'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/plan'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SIGN_UP', 'closed'],
  ['SELF_SERVICE', 'false'],
  ['EXPO_REDIRECT_URI', 'https://example.com'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be (?!.*secret)`));
});
