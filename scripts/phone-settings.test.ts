import { expect, test } from 'vitest';
import { readSettings } from '../server/settings';
import { phoneSettings } from './phone-settings.mjs';

const interfaces = (...addresses) => ({ any: addresses.map((address) => ({ address })) });

test('prefers the Wi-Fi to a container network, and allows exactly that redirect', () => {
  const { env, notice } = phoneSettings({}, interfaces('127.0.0.1', '172.17.0.1', '192.168.1.20'));
  expect(env).toMatchObject({
    HOST: '192.168.1.20',
    EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.20:3000',
    EXPO_REDIRECT_URI: 'exp://192.168.1.20:8081/--/callback',
  });
  expect(notice).toContain(env.EXPO_REDIRECT_URI);
});

test('asks for HOST rather than listen on a public address or on all of them', () => {
  expect(phoneSettings({}, interfaces('127.0.0.1', '203.0.113.9')).problem).toMatch(/Set HOST/);
  expect(phoneSettings({ HOST: '0.0.0.0' }, interfaces('192.168.1.20')).problem).toMatch(/Set HOST/);
});

test('never serves the real database, wherever the environment has it', () => {
  for (const real of [{}, { DATA_DIR: '/srv/weekboard' }, { DATABASE_URL: 'postgres://localhost/plan' }]) {
    const served = readSettings({ ...real, ...phoneSettings(real, interfaces('192.168.1.20')).env });
    expect(served).toMatchObject({ databaseUrl: null, signUp: 'open' });
    expect(served.databaseFile).not.toBe(readSettings(real).databaseFile);
  }
});
