import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { LIMITS } from '@/constants/limits';
import { batchOf, ok, signUp, type Answer } from './testing/client';
import { processForTest, storageForTest } from './testing/command';
import { serverForTest } from './testing/fixtures';
import { applyDrafts, createPlan } from './testing/plan';

const TOO_LARGE = { status: 413, body: { error: 'too_large' } };
const outcomes = ({ body }: Answer) => body.results.map(({ outcome, error }: any) => error ?? outcome);

async function planned() {
  const server = await serverForTest();
  const owner = await server.signUp();
  const plan = await createPlan(owner);
  const send = (body: unknown) => owner.call('POST', plan.changesUrl, body, { 'content-type': 'application/json' });
  return { ...server, ...plan, owner, send };
}

test('a batch holds 2,000 changes, and one more refuses it whole', async () => {
  const { send, newActivity, snapshot, owner } = await planned();
  const drafts = Array.from({ length: LIMITS.changesPerBatch + 1 }, (_, index) => newActivity(`Task ${index}`));
  expect(await send(batchOf(drafts))).toMatchObject(TOO_LARGE);
  expect((await snapshot(owner)).activities).toEqual([]);
  expect(new Set(outcomes(await send(batchOf(drafts.slice(1)))))).toEqual(new Set(['applied']));
});

test('a batch holds 4 MB, and other requests far less', async () => {
  const { send, newActivity, call } = await planned();
  const padded = (bytes: number) => JSON.stringify(batchOf([newActivity('Task')])).padEnd(bytes);
  expect(await send(padded(LIMITS.bytesPerBatch + 1))).toMatchObject(TOO_LARGE);
  expect(outcomes(await send(padded(LIMITS.bytesPerBatch)))).toEqual(['applied']);
  expect(await call('POST', '/auth/sign-in', { email: 'a'.repeat(100_000), password: '' })).toMatchObject(TOO_LARGE);
});

test('a sender that is refused in mid-upload can finish it and read the answer', async () => {
  const { listen, changesUrl, owner } = await planned();
  const url = (await listen()) + changesUrl;
  const headers = { authorization: `Bearer ${owner.accessToken}`, 'content-type': 'application/json' };
  const upload = request(url, { method: 'POST', headers }).end(Buffer.alloc(5 * LIMITS.bytesPerBatch));
  const [[response]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);
  expect(response.resume().statusCode).toBe(413);
});

test('a description holds 4,000 characters, and a longer one is refused alone', async () => {
  const { send, newActivity } = await planned();
  const drafts = [
    newActivity('Over', 'a'.repeat(LIMITS.longText + 1)),
    newActivity('Full', '🔨'.repeat(LIMITS.longText)),
  ];
  expect(outcomes(await send(batchOf(drafts)))).toEqual(['too_long', 'applied']);
});

test('a project holds 100,000 activities, and a full one still takes edits', async () => {
  const { db, send, newActivity, owner, projectId } = await planned();
  const first = newActivity('First');
  await applyDrafts(owner, projectId, [first]);
  const copies = LIMITS.activitiesPerProject - 2;
  await sql`
    with recursive copies(n) as (select 1 union all select n + 1 from copies where n < ${copies})
    insert into activities (project_id, id, seq, last_week, company_id, location_id, deleted, state) select project_id, 'copy' || n, seq, last_week, company_id, location_id, 0, '{}' from activities, copies
  `.execute(db);
  await sql`update projects set seq = seq + ${copies}`.execute(db);

  const drafts = [newActivity('Last'), newActivity('One too many'), { ...first, set: { title: 'Renamed' } }];
  expect(outcomes(await send(batchOf(drafts)))).toEqual(['applied', 'too_many_activities', 'applied']);
});

test('the costliest bodies are answered within a 256 MB heap', async () => {
  const server = await processForTest({ ...(await storageForTest()), NODE_OPTIONS: '--max-old-space-size=256' });
  const owner = await signUp(server.call);
  const { changesUrl, newActivity } = await createPlan(owner);
  const room = LIMITS.bytesPerBatch - 100;
  const send = (changes: string) => owner.call('POST', changesUrl, `{"deviceId": "a", "changes": [${changes}]}`);
  const manyKeys = Array.from({ length: room / 12 }, (_, index) => `"k${index}":0`).join();

  expect(await send(`${'{},'.repeat(room / 3)}{}`)).toMatchObject(TOO_LARGE);
  expect(outcomes(await send('['.repeat(room / 4) + ']'.repeat(room / 4)))).toHaveLength(1);
  expect(outcomes(await send(`{"set": {${manyKeys}}}`))).toHaveLength(1);
  const accents = batchOf([newActivity(`a${'\u0301\u0316'.repeat(room / 5)}`)]);
  expect(outcomes(await owner.call('POST', changesUrl, accents))).toEqual(['too_long']);

  const inflatesTo1GB = Buffer.concat(Array(100).fill(gzipSync(Buffer.alloc(10_000_000, ' '))));
  const headers = {
    authorization: `Bearer ${owner.accessToken}`,
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  };
  expect((await fetch(server.origin + changesUrl, { method: 'POST', headers, body: inflatesTo1GB })).status).toBe(413);
  await ok(server.call('GET', '/health'));
}, 120_000);
