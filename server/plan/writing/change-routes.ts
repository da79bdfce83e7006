import { LIMITS } from '@/constants/limits';
import type { BatchAnswer } from '@/models/packed/messages';
import { createTurns } from '@/models/turns';
import { toIso } from '../../clock';
import type { Routes } from '../../context';
import { HttpError } from '../../http/errors';
import { projectParams } from '../../http/schemas';
import { applyBatch } from './apply-batch';
import { isSmall } from '../reading/difference';
import { cursorAt } from '../store/log';
import { requireOwnForm } from '../reading/packed-form';
import { batchAnswer, batchBody } from '../schemas';

export const changeRoutes: Routes = (app, context) => {
  const { live } = context;
  // A batch that overtook a long one of the same project would make it start again.
  const inTurn = createTurns();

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
      const { deviceId, changes } = body;
      const since = body.form && body.since;
      const request = { projectId: params.id, userId, deviceId, changes, since };
      const { now, before, batch, difference } = await inTurn(params.id, () => applyBatch(context, request));
      const [cursorBefore, cursor] = [before, batch?.access ?? before].map(cursorAt);
      const answer: BatchAnswer = batch
        ? { now: toIso(now), cursor, results: batch.results, difference }
        : { now: toIso(now), cursor, results: [], reset: true };
      // The sender's difference starts at or before the batch, so it serves whoever had everything until then.
      const liveDifference = difference && isSmall(difference) ? { after: cursorBefore, difference } : undefined;
      if (cursor !== cursorBefore) live.announce(params.id, cursor, liveDifference);
      return body.form ? reply.type('application/json').send(JSON.stringify(answer)) : answer;
    },
  );
};
