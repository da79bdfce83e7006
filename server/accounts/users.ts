import { randomUUID } from 'node:crypto';
import { idsOf } from '@/models/lists';
import { emailProblem, normaliseEmail } from '@/models/account';
import { cleanText } from '@/models/text';
import type { Instant, User } from '@/models/types';
import { toIso } from '../clock';
import type { Db, UsersTable } from '../db/tables';
import { HttpError } from '../http/errors';
import { checkEmail, checkName, checkPassword } from '../http/fields';

export interface NewAccount {
  email: string;
  password: string;
  displayName: string;
}

export function checkAccount({ email, password, displayName }: NewAccount): void {
  checkEmail('email', email);
  checkPassword('password', password);
  checkName('displayName', displayName);
}

/** Resolves to the new user's id. */
export async function insertUser(db: Db, account: NewAccount, passwordHash: string, now: Instant): Promise<string> {
  const row = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email: normaliseEmail(account.email),
      display_name: cleanText(account.displayName),
      password_hash: passwordHash,
      created_at: now,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!row) throw new HttpError('email_taken', 'This email already has an account.');
  return row.id;
}

export async function findByEmail(db: Db, email: string): Promise<UsersTable | undefined> {
  if (emailProblem(email)) return undefined;
  return db.selectFrom('users').selectAll().where('email', '=', normaliseEmail(email)).executeTakeFirst();
}

export async function getUser(db: Db, id: string): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return { id, displayName: row.display_name, email: row.email, createdAt: toIso(row.created_at) };
}

/** Ends every session but the one that made the change, and resolves to their ids. */
export function replacePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  by?: { sessionId: string; replacedHash: string },
): Promise<string[]> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
    await trx.deleteFrom('sign_in_codes').where('user_id', '=', userId).execute();
    if (by)
      await trx
        .updateTable('sessions')
        .set({ replaced_password_hash: by.replacedHash })
        .where('id', '=', by.sessionId)
        .execute();
    const ended = await trx
      .deleteFrom('sessions')
      .where('user_id', '=', userId)
      .where('id', '!=', by?.sessionId ?? '')
      .returning('id')
      .execute();
    return idsOf(ended);
  });
}

/** `replaced` is set if this session chose the password in force. Any other change of it would have ended the session. */
export function findPasswordHashes(
  db: Db,
  sessionId: string,
): Promise<{ current: string; replaced: string | null } | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['password_hash as current', 'replaced_password_hash as replaced'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}
