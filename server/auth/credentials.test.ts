import { expect, test } from 'vitest';
import { replacePassword } from '../accounts/users';
import { PASSWORD } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { matchCredentials } from './credentials';
import { createPasswords, type Passwords } from './passwords';

test('a password that is replaced while it is being checked signs nobody in', async () => {
  const { db, signUp } = await serverForTest();
  const { id, email } = await signUp();
  const check = (matches: Passwords['matches']) =>
    matchCredentials({ db, passwords: { ...createPasswords(), matches } }, { email, password: PASSWORD });

  expect(await check(async () => true)).toBe(id);
  expect(await check(() => replacePassword(db, id, 'another hash').then(() => true))).toBeUndefined();
});
