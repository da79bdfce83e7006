import { Readable } from 'node:stream';
import { Type } from '@sinclair/typebox';
import type { FastifyReply } from 'fastify';
import { insightWeeks, summarise } from '@/models/insights/counts';
import { idsOf } from '@/models/lists';
import { chunksOf } from '@/models/packed/chunks';
import type { SnapshotHeader } from '@/models/packed/messages';
import { isWeek, weekAt } from '@/models/plan/weeks';
import { toIso } from '../../clock';
import type { Routes } from '../../context';
import { HttpError, invalidField } from '../../http/errors';
import { projectParams } from '../../http/schemas';
import { requireMember } from '../../projects/access';
import { activitiesByWeek, readSparse } from '../store/activity-rows';
import { findChanged, packDifference } from './difference';
import { cursorAt } from '../store/log';
import { chunkLines, historyLines, line, requireOwnForm } from './packed-form';
import { plainHistory, plainSnapshotText } from './plain-form';
import { readCounts } from '../store/promise-counts';
import { inOneView, replayInPages, seqOfKnown } from '../store/pages';
import * as schemas from '../schemas';
import { readSetup } from '../store/setup-rows';
import { SharedDownloads } from './shared-downloads';

type Text = AsyncIterable<string | Buffer> | string;

const send = (reply: FastifyReply, type: string, body: Text): FastifyReply =>
  reply
    .type(`${type}; charset=utf-8`)
    .send(typeof body === 'string' ? body : Readable.from(body, { objectMode: false }));

/** A JSON value on each line. */
const LINES = 'text/plain';
const JSON_TYPE = 'application/json';

async function* startingWith(first: string, rest: AsyncIterable<Buffer>): AsyncGenerator<string | Buffer> {
  yield first;
  yield* rest;
}

export const readRoutes: Routes = (app, { db, clock }) => {
  const downloads = new SharedDownloads();

  /** Undefined when the device needs the whole plan. */
  async function readNews(projectId: string, userId: string, since: string): Promise<SnapshotHeader | undefined> {
    const now = clock.now();
    const changed = await inOneView(db, async (trx) => {
      const access = await requireMember(trx, projectId, userId, now);
      const afterSeq = await seqOfKnown(trx, access, since);
      return afterSeq === undefined ? undefined : findChanged(trx, access, afterSeq);
    });
    return changed && { now: toIso(now), reset: false, difference: await packDifference(db, changed) };
  }

  app.get(
    '/projects/:id/snapshot',
    {
      schema: {
        summary: 'The whole plan, or what changed after a cursor',
        params: projectParams,
        querystring: schemas.snapshotQuery,
        response: { 200: schemas.snapshotAnswer },
      },
    },
    async ({ userId, params, query }, reply) => {
      requireOwnForm(query.form);
      const since = query.form && !query.whole && query.since;
      const news = since && (await readNews(params.id, userId, since));
      if (news) return send(reply, LINES, line(news));

      const body = await inOneView(db, async (trx): Promise<Text> => {
        const now = clock.now();
        const access = await requireMember(trx, params.id, userId, now);
        const sinceSeq = query.since ? await seqOfKnown(trx, access, query.since) : undefined;
        const head = { now: toIso(now), reset: Boolean(query.since) && sinceSeq === undefined };
        const afterSeq = query.whole ? undefined : sinceSeq;
        const cursor = cursorAt(access);
        const setup = await readSetup(trx, access.project);
        if (query.form) {
          const thisWeek = weekAt(now, setup.project);
          const { count, lines } = await downloads.get(`${params.id} ${cursor} ${thisWeek}`, async () => {
            const chunks = chunksOf(await activitiesByWeek(trx, params.id, 0), thisWeek).map(idsOf);
            return { count: chunks.length, lines: chunkLines(db, setup, chunks, access.seq) };
          });
          const header: SnapshotHeader = { ...head, whole: { cursor, setup, chunks: count } };
          return startingWith(line(header), lines());
        }
        const ids = idsOf(await activitiesByWeek(trx, params.id, afterSeq ?? 0));
        return plainSnapshotText({
          head: { cursor, ...head },
          setup,
          changedSetup: afterSeq ? await readSetup(trx, access.project, afterSeq) : setup,
          isDifference: afterSeq !== undefined,
          pages: () => replayInPages(db, setup, ids, access.seq),
        });
      });
      return send(reply, query.form ? LINES : JSON_TYPE, body);
    },
  );

  const readForHistory = (projectId: string, userId: string, activityId: string) =>
    inOneView(db, async (trx) => {
      const { project, seq } = await requireMember(trx, projectId, userId, clock.now());
      if ((await readSparse(trx, projectId, [activityId])).size === 0) {
        throw new HttpError('not_found', 'This project has no such activity.');
      }
      return { seq, setup: await readSetup(trx, project), ids: [activityId] };
    });

  app.get(
    '/projects/:id/history',
    {
      schema: {
        summary: "Every activity's history, in the app's compact form",
        params: projectParams,
        querystring: schemas.formQuery,
      },
    },
    async ({ userId, params, query }, reply) => {
      requireOwnForm(query.form);
      const { lines } = await inOneView(db, async (trx) => {
        const access = await requireMember(trx, params.id, userId, clock.now());
        return downloads.get(`${params.id} ${cursorAt(access)} history`, async () => {
          const ids = idsOf(await activitiesByWeek(trx, params.id, 0));
          return { count: ids.length, lines: historyLines(db, await readSetup(trx, access.project), ids, access.seq) };
        });
      });
      return send(reply, LINES, lines());
    },
  );

  app.get(
    '/projects/:id/activities/:activityId/history',
    {
      schema: {
        summary: "One activity's history",
        params: schemas.activityParams,
        querystring: schemas.formQuery,
        response: { 200: Type.Object({ history: schemas.history }) },
      },
    },
    async ({ userId, params, query }, reply) => {
      requireOwnForm(query.form);
      const { setup, ids, seq } = await readForHistory(params.id, userId, params.activityId);
      if (query.form) return send(reply, LINES, historyLines(db, setup, ids, seq));
      const { value: page } = await replayInPages(db, setup, ids, seq).next();
      return { history: plainHistory(page[0]) };
    },
  );

  app.get(
    '/projects/:id/insights',
    {
      schema: {
        summary: 'PPC for 12 weeks, and the reasons for misses',
        params: projectParams,
        querystring: schemas.insightsQuery,
        response: { 200: schemas.insightsAnswer },
      },
    },
    async ({ userId, params, query }) => {
      const now = clock.now();
      const { project } = await requireMember(db, params.id, userId, now);
      const thisWeek = weekAt(now, project);
      const { week: lastWeek = thisWeek, companyId } = query;
      if (!isWeek(lastWeek)) throw invalidField('week', 'must be a week that its year has, such as 2027-W01.');
      const weeks = insightWeeks(lastWeek);
      return summarise(await readCounts(db, project.id, weeks), { weeks, thisWeek, companyId });
    },
  );
};
