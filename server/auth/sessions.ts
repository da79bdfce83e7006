import { randomUUID } from 'node:crypto';
import { idsOf } from '@/models/lists';
import type { Instant } from '@/models/types';
import { DAY, HOUR } from '../clock';
import type { Db } from '../db/tables';
import { digest, newSecret } from './secrets';

export const ACCESS_TOKEN_LIFE = HOUR;
/** Counted from the last refresh. */
export const SESSION_LIFE = 180 * DAY;

export interface Caller {
  userId: string;
  sessionId: string;
}

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export async function findCaller(db: Db, accessToken: string, now: Instant): Promise<Caller | undefined> {
  return db
    .selectFrom('access_tokens')
    .select(['user_id as userId', 'session_id as sessionId'])
    .where('hash', '=', digest(accessToken))
    .where('expires_at', '>', now)
    .executeTakeFirst();
}

export function startSession(db: Db, userId: string, now: Instant): Promise<Tokens> {
  return db.transaction().execute(async (trx) => {
    const sessionId = randomUUID();
    await trx.deleteFrom('sessions').where('user_id', '=', userId).where('expires_at', '<=', now).execute();
    await trx
      .insertInto('sessions')
      .values({ id: sessionId, user_id: userId, expires_at: now + SESSION_LIFE })
      .execute();
    return issueTokens(trx, { userId, sessionId }, 0, now);
  });
}

/** Replies get lost on site, so a refresh token keeps working until one that it led to has been used. */
export function refreshSession(db: Db, refreshToken: string, now: Instant): Promise<Tokens | undefined> {
  return db.transaction().execute(async (trx) => {
    const token = trx.selectFrom('refresh_tokens').where('hash', '=', digest(refreshToken));
    // Writing first locks the session against a sign-out or another refresh.
    const caller = await trx
      .updateTable('sessions')
      .set({ expires_at: now + SESSION_LIFE })
      .where('id', '=', token.select('session_id'))
      .where('expires_at', '>', now)
      .returning(['id as sessionId', 'user_id as userId'])
      .executeTakeFirst();
    const used = caller && (await token.select('generation').executeTakeFirst());
    if (!used) return undefined;

    const { sessionId } = caller;
    await trx
      .deleteFrom('refresh_tokens')
      .where('session_id', '=', sessionId)
      .where('generation', '<', used.generation)
      .execute();
    await trx.deleteFrom('access_tokens').where('session_id', '=', sessionId).where('expires_at', '<=', now).execute();
    return issueTokens(trx, caller, used.generation + 1, now);
  });
}

/** Resolves to the ids of the sessions that ended. */
export async function endSession(db: Db, refreshToken: string): Promise<string[]> {
  const ended = await db
    .deleteFrom('sessions')
    .where('id', '=', db.selectFrom('refresh_tokens').select('session_id').where('hash', '=', digest(refreshToken)))
    .returning('id')
    .execute();
  return idsOf(ended);
}

async function issueTokens(trx: Db, { userId, sessionId }: Caller, generation: number, now: Instant): Promise<Tokens> {
  const [accessToken, refreshToken] = [newSecret(), newSecret()];
  await trx
    .insertInto('access_tokens')
    .values({ hash: digest(accessToken), session_id: sessionId, user_id: userId, expires_at: now + ACCESS_TOKEN_LIFE })
    .execute();
  await trx
    .insertInto('refresh_tokens')
    .values({ hash: digest(refreshToken), session_id: sessionId, generation })
    .execute();
  return { userId, accessToken, refreshToken };
}
