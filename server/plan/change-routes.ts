import { LIMITS } from '@/constants/limits';
import type { BatchAnswer } from '@/models/packed/messages';
import { toIso } from '../clock';
import type { Routes } from '../context';
import { HttpError } from '../http/errors';
import { projectParams } from '../http/schemas';
import { withLockedProject } from '../projects/access';
import { applyBatch } from './apply-batch';
import { cursorAt } from './log';
import { readDifference, requireOwnForm } from './packed-form';
import { seqOfKnown } from './reading';
import { isSmall } from './recent-differences';
import { batchAnswer, batchBody } from './schemas';

export const changeRoutes: Routes = (app, { db, clock, live, differences }) => {
  app.post(
    '/projects/:id/changes',
    {
      bodyLimit: LIMITS.bytesPerBatch,
      schema: {
        summary: 'Apply a batch of changes',
        params: projectParams,
        body: batchBody,
        response: { 200: batchAnswer },
      },
    },
    async ({ userId, params, body }, reply) => {
      requireOwnForm(body.form);
      if (body.userId !== undefined && body.userId !== userId) {
        throw new HttpError('unauthorized', 'These changes were queued by another user. Sign in as that user.');
      }
      let cursorBefore = '';
      const answer = await withLockedProject(
        db,
        params.id,
        userId,
        clock.now(),
        async (trx, access): Promise<BatchAnswer> => {
          if (!access.project.subscribed) {
            throw new HttpError(
              'subscription_lapsed',
              "The plan is read-only until the project's owner renews the subscription.",
            );
          }
          const now = clock.now();
          cursorBefore = cursorAt(access);
          const since = body.form && body.since;
          const afterSeq = since ? await seqOfKnown(trx, access, since) : undefined;
          if (since && afterSeq === undefined)
            return { now: toIso(now), cursor: cursorBefore, results: [], reset: true };

          const batch = await applyBatch(trx, access, body.deviceId, body.changes, now);
          const difference =
            afterSeq === undefined ? undefined : await readDifference(trx, batch.access, afterSeq, batch.replayed);
          if (since && difference) differences.keep(batch.access, since, difference);
          return { now: toIso(now), cursor: cursorAt(batch.access), results: batch.results, difference };
        },
      );
      const { cursor, difference } = answer;
      // The sender's difference starts at or before the batch, so it serves whoever had everything until then.
      const liveDifference = difference && isSmall(difference) ? { after: cursorBefore, difference } : undefined;
      if (cursor !== cursorBefore) live.announce(params.id, cursor, liveDifference);
      return body.form ? reply.type('application/json').send(JSON.stringify(answer)) : answer;
    },
  );
};
