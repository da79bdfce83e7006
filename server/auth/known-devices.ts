import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { normaliseEmail } from '@/models/account';
import type { Instant } from '@/models/types';
import { DAY } from '../clock';
import type { Db, KnownDevicesTable } from '../db/tables';
import { digest, newSecret } from './secrets';

const COOKIE = 'weekboard_device';
/** The longest that browsers keep a cookie. */
const REMEMBERED_FOR = 400 * DAY;
/** Of each kind, for each account. Each one has guesses of its own, so there must be an end to them. */
const MOST_REMEMBERED = 30;

type Mark = Pick<KnownDevicesTable, 'kind' | 'hash'>;

/** An IPv6 network counts as one address: each of its machines can take any number. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

const markOf = (kind: Mark['kind'], value: string): Mark => ({ kind, hash: digest(value) });

/** How this account knows the caller from an earlier sign-in: by its browser, or else by its address. */
export async function recognise(
  db: Db,
  request: FastifyRequest,
  email: string,
  now: Instant,
): Promise<Mark | undefined> {
  const marks = [markOf('browser', request.cookies[COOKIE] ?? ''), markOf('address', addressOf(request))];
  const known = await db
    .selectFrom('known_devices')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['kind', 'hash'])
    .where('email', '=', normaliseEmail(email))
    .where('seen_at', '>', now - REMEMBERED_FOR)
    .execute();
  return marks.find((mark) => known.some(({ kind, hash }) => kind === mark.kind && hash === mark.hash));
}

export function rememberAddress(db: Db, request: FastifyRequest, userId: string, now: Instant): Promise<void> {
  return remember(db, userId, markOf('address', addressOf(request)), now);
}

/** One cookie serves every account that signs in on a shared tablet. It outlasts a sign-out, and opens nothing. */
export async function rememberBrowser(db: Db, reply: FastifyReply, userId: string, now: Instant): Promise<void> {
  const { cookies, protocol, headers } = reply.request;
  const secret = cookies[COOKIE] || newSecret();
  await remember(db, userId, markOf('browser', secret), now);
  reply.setCookie(COOKIE, secret, {
    path: '/auth',
    httpOnly: true,
    sameSite: 'lax',
    secure: protocol === 'https' || headers.origin?.startsWith('https:'),
    maxAge: REMEMBERED_FOR / 1000,
  });
}

function remember(db: Db, userId: string, mark: Mark, now: Instant): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('known_devices')
      .values({ user_id: userId, ...mark, seen_at: now })
      .onConflict((conflict) => conflict.columns(['user_id', 'kind', 'hash']).doUpdateSet({ seen_at: now }))
      .execute();
    const latest = trx
      .selectFrom('known_devices')
      .select('hash')
      .where('user_id', '=', userId)
      .where('kind', '=', mark.kind)
      .orderBy('seen_at', 'desc')
      .limit(MOST_REMEMBERED);
    await trx
      .deleteFrom('known_devices')
      .where('user_id', '=', userId)
      .where('kind', '=', mark.kind)
      .where('hash', 'not in', latest)
      .execute();
  });
}
