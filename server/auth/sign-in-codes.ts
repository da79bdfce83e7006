import type { Instant } from '@/models/types';
import { MINUTE } from '../clock';
import type { Db } from '../db/tables';
import { digest, newSecret } from './secrets';

/** Long enough for the web app to load over a poor link before it trades the code. */
export const SIGN_IN_CODE_LIFE = 5 * MINUTE;

export interface CodeGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export async function issueSignInCode(
  db: Db,
  grant: { userId: string; challenge: string; redirectUri: string },
  now: Instant,
): Promise<string> {
  const code = newSecret();
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', now).execute();
  await db
    .insertInto('sign_in_codes')
    .values({
      hash: digest(code),
      user_id: grant.userId,
      challenge: grant.challenge,
      redirect_uri: grant.redirectUri,
      expires_at: now + SIGN_IN_CODE_LIFE,
    })
    .execute();
  return code;
}

/** Resolves to the user's id. Any attempt spends the code. */
export async function spendSignInCode(db: Db, grant: CodeGrant, now: Instant): Promise<string | undefined> {
  const row = await db
    .deleteFrom('sign_in_codes')
    .where('hash', '=', digest(grant.code))
    .returningAll()
    .executeTakeFirst();
  const valid =
    row &&
    row.expires_at > now &&
    row.redirect_uri === grant.redirectUri &&
    row.challenge === digest(grant.codeVerifier);
  return valid ? row.user_id : undefined;
}
