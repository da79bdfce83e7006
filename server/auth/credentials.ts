import type { FastifyRequest } from 'fastify';
import { normaliseEmail } from '@/models/account';
import { checkAccount, findByEmail, insertUser, type NewAccount } from '../accounts/users';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { acceptInvite, findInvite, inviteInvalid } from '../projects/invites';

export interface Credentials {
  email: string;
  password: string;
}

/** Resolves to the user's id, or undefined if the address or the password is wrong. */
export function checkCredentials(
  { db, passwords, guesses }: Context,
  request: FastifyRequest,
  { email, password }: Credentials,
): Promise<string | undefined> {
  return guesses.password(request, normaliseEmail(email), async () => {
    const user = await findByEmail(db, email);
    if (!(await passwords.matches(password, user?.password_hash))) return undefined;
    // Hashing is slow, and a password changed meanwhile is meant to shut out exactly this caller.
    return (await findByEmail(db, email))?.password_hash === user?.password_hash ? user?.id : undefined;
  });
}

/** Resolves to the new user's id. Where sign-up needs an invite it also spends it, so one code makes one account. */
export async function signUp(
  context: Context,
  request: FastifyRequest,
  account: NewAccount & { invite?: string },
): Promise<string> {
  const { db, settings, passwords, guesses, clock, live } = context;
  checkAccount(account);
  if (settings.signUp === 'open') return insertUser(db, account, await passwords.hash(account.password), clock.now());

  const code = account.invite;
  if (!code)
    throw new HttpError('forbidden', 'This server needs an invite code to create an account. Send it as invite.');
  const invite = await guesses.invite(request, normaliseEmail(account.email), () => findInvite(db, code, clock.now()));
  if (!invite) throw inviteInvalid();
  const passwordHash = await passwords.hash(account.password);
  const userId = await db.transaction().execute(async (trx) => {
    const id = await insertUser(trx, account, passwordHash, clock.now());
    await acceptInvite(trx, invite, { userId: id, atSignUp: true }, clock.now());
    return id;
  });
  live.announce(invite.project_id);
  return userId;
}
