import type { FastifyRequest } from 'fastify';
import type { Instant } from '@/models/types';
import { digest } from '../auth/secrets';
import { DAY } from '../clock';
import type { Db } from '../db/tables';

const REMEMBERED_FOR = 30 * DAY;

/**
 * Runs `work`, unless the caller has already sent this very request under its `requestId`: then it resolves to what
 * `work` did the first time. Call it within the transaction of `work`, so that a refusal is not remembered.
 */
export async function once<Result>(
  trx: Db,
  { userId, url, body }: Pick<FastifyRequest, 'userId' | 'url'> & { body: { requestId?: string } },
  now: Instant,
  work: () => Promise<Result>,
): Promise<Result> {
  if (body.requestId === undefined) return work();
  const hash = digest(url + JSON.stringify(body, Object.keys(body).sort()));

  // A twin that arrives meanwhile waits at this insert until the first has committed.
  const { result } = await trx
    .insertInto('requests')
    .values({ user_id: userId, hash, expires_at: now + REMEMBERED_FOR })
    .onConflict((conflict) => conflict.columns(['user_id', 'hash']).doUpdateSet({ hash }))
    .returning('result')
    .executeTakeFirstOrThrow();
  if (result !== null) return JSON.parse(result);

  const done = await work();
  await trx
    .updateTable('requests')
    .set({ result: JSON.stringify(done ?? null) })
    .where('user_id', '=', userId)
    .where('hash', '=', hash)
    .execute();
  await trx.deleteFrom('requests').where('user_id', '=', userId).where('expires_at', '<=', now).execute();
  return done;
}
