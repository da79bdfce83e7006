import type { FastifyRequest } from 'fastify';
import { expect, test } from 'vitest';
import { replacePassword } from '../accounts/users';
import type { Context } from '../context';
import { PASSWORD } from '../testing/client';
import { serverForTest } from '../testing/fixtures';
import { checkCredentials } from './credentials';
import type { GuessLimit } from './guess-limits';

test('a password that is replaced while it is being checked signs nobody in', async () => {
  const { db, signUp } = await serverForTest();
  const { id, email } = await signUp();
  const unlimited: GuessLimit = (_, __, guess) => guess();
  const check = (matches: () => Promise<unknown>) =>
    checkCredentials(
      { db, guesses: { password: unlimited }, passwords: { matches } } as Context,
      {} as FastifyRequest,
      { email, password: PASSWORD },
    );

  expect(await check(async () => true)).toBe(id);
  expect(await check(() => replacePassword(db, id, 'another hash').then(() => true))).toBeUndefined();
});
