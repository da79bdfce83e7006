import { randomBytes } from 'node:crypto';
import {
  describeSubscription,
  endSubscription,
  getSubscription,
  MAX_DAYS,
  subscribeUntil,
  type Subscription,
} from '../accounts/subscriptions';
import { checkAccount, findByEmail, insertUser, replacePassword } from '../accounts/users';
import { createPasswords } from '../auth/passwords';
import { DAY } from '../clock';
import type { Db, UsersTable } from '../db/tables';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { requireDatabase, withDatabase } from './database';
import { printTable } from './output';

/** Made here rather than typed, so that it stays out of the shell's history and the process list. */
const newPassword = (): string => randomBytes(10).toString('hex');

const inWords = ({ status, expiresAt }: Subscription): string =>
  expiresAt ? `${status === 'active' ? 'active until' : 'lapsed on'} ${expiresAt.slice(0, 10)}` : 'none';

export function withUser(
  settings: Settings,
  email: string,
  work: (db: Db, user: UsersTable) => Promise<void>,
): Promise<void> {
  requireDatabase(settings);
  return withDatabase(settings, async (db) => {
    const user = await findByEmail(db, email);
    if (!user) throw new OperatorError(`No account has the email ${email}. "weekboard users" lists them.`);
    await work(db, user);
  });
}

export function listUsers(settings: Settings): Promise<void> {
  requireDatabase(settings);
  return withDatabase(settings, async (db) => {
    // A removed account has no password.
    const users = await db.selectFrom('users').selectAll().where('password_hash', '!=', '').orderBy('email').execute();
    printTable([
      ['EMAIL', 'NAME', 'SUBSCRIPTION'],
      ...users.map((user) => [
        user.email,
        user.display_name,
        inWords(describeSubscription(user.subscribed_until, Date.now())),
      ]),
    ]);
  });
}

export function addUser(settings: Settings, email: string, displayName: string): Promise<void> {
  const account = { email, displayName, password: newPassword() };
  checkAccount(account);
  return withDatabase(settings, async (db) => {
    await insertUser(db, account, await createPasswords().hash(account.password), Date.now());
    console.log(`Added ${email}. Password: ${account.password}`);
  });
}

export function resetPassword(settings: Settings, email: string): Promise<void> {
  return withUser(settings, email, async (db, user) => {
    const password = newPassword();
    await replacePassword(db, user.id, await createPasswords().hash(password));
    console.log(`${user.email} is signed out everywhere. New password: ${password}`);
  });
}

export function grantSubscription(settings: Settings, email: string, { days }: { days: string }): Promise<void> {
  if (!/^[1-9]\d*$/.test(days) || +days > MAX_DAYS)
    throw new OperatorError(`--days must be a whole number from 1 to ${MAX_DAYS}.`);
  return changeSubscription(settings, email, (db, userId, now) => subscribeUntil(db, userId, now + +days * DAY));
}

export function revokeSubscription(settings: Settings, email: string): Promise<void> {
  return changeSubscription(settings, email, endSubscription);
}

function changeSubscription(settings: Settings, email: string, change: typeof endSubscription): Promise<void> {
  return withUser(settings, email, async (db, user) => {
    const now = Date.now();
    await change(db, user.id, now);
    console.log(`Subscription of ${user.email}: ${inWords(await getSubscription(db, user.id, now))}.`);
  });
}
