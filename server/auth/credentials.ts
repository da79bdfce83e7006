import type { FastifyRequest } from 'fastify';
import { emailProblem, normaliseEmail } from '@/models/account';
import { cleanText } from '@/models/text';
import { checkAccount, findByEmail, insertUser, type NewAccount } from '../accounts/users';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { admit, findAdmission, inviteInvalid } from '../projects/joining';
import { recognise } from './known-devices';

export interface Credentials {
  email: string;
  password: string;
}
type SignUp = NewAccount & { invite?: string };

/** Resolves to the user's id, or undefined if the address or the password is wrong. It limits no guesses. */
export async function matchCredentials(
  { db, passwords }: Pick<Context, 'db' | 'passwords'>,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const user = await findByEmail(db, email);
  if (!(await passwords.matches(password, user?.password_hash))) return undefined;
  // Hashing is slow, and a password changed meanwhile is meant to shut out exactly this caller.
  return (await findByEmail(db, email))?.password_hash === user?.password_hash ? user?.id : undefined;
}

/** `matchCredentials` for somebody who is not signed in, within the limits on wrong guesses. */
export async function checkCredentials(
  context: Context,
  request: FastifyRequest,
  credentials: Credentials,
): Promise<string | undefined> {
  const { email } = credentials;
  const known = emailProblem(email) ? undefined : await recognise(context.db, request, email, context.clock.now());
  const guesser = {
    // Guesses count against one password. So the operator's reset, made in another process, ends a pause.
    account: `${normaliseEmail(email)} ${(await findByEmail(context.db, email))?.password_hash}`,
    device: known?.kind === 'browser' ? known.hash : undefined,
    atKnownAddress: known?.kind === 'address',
  };
  return context.guesses.password(request, guesser, () => matchCredentials(context, credentials));
}

/** Resolves to the new user's id. The same name, email and password again are a retry, and get the same account. */
export async function signUp(context: Context, request: FastifyRequest, account: SignUp): Promise<string> {
  checkAccount(account);
  try {
    return await createAccount(context, request, account);
  } catch (error) {
    if (!(error instanceof HttpError && ['email_taken', 'invite_invalid'].includes(error.code))) throw error;
    const sameName = (await findByEmail(context.db, account.email))?.display_name === cleanText(account.displayName);
    return (sameName && (await checkCredentials(context, request, account))) || Promise.reject(error);
  }
}

/** Where sign-up needs an invite it also spends it, so one code makes one account. */
async function createAccount(context: Context, request: FastifyRequest, account: SignUp): Promise<string> {
  const { db, settings, passwords, guesses, clock, live } = context;
  if (settings.signUp === 'open') return insertUser(db, account, await passwords.hash(account.password), clock.now());

  const code = account.invite;
  if (!code)
    throw new HttpError('forbidden', 'This server needs an invite code to create an account. Send it as invite.');
  // Anybody can type any email, so it is counted only together with where it came from.
  const guesser = { account: normaliseEmail(account.email), atKnownAddress: true };
  const admission = await guesses.invite(request, guesser, () => findAdmission(db, code, clock.now()));
  if (!admission) throw inviteInvalid();
  const passwordHash = await passwords.hash(account.password);
  const userId = await db.transaction().execute(async (trx) => {
    const id = await insertUser(trx, account, passwordHash, clock.now());
    await admit(trx, admission, id, clock.now());
    return id;
  });
  live.announce(admission.invite.projectId);
  return userId;
}
