import { expect, test } from 'vitest';
import { unpackIds } from '@/models/packed/ids';
import { PACKED_FORM } from '@/models/packed/messages';
import { join, ok } from '../../testing/client';
import { jobsOnOneServer } from '../testing/job';

const newJob = jobsOnOneServer();

async function jobWithReader() {
  const job = await newJob();
  const viewer = await join(await job.server.signUp(), job.owner, job.project.id, 'viewer');
  const ask = (since: string, user = job.owner) =>
    user.call('GET', `${job.path}/snapshot?form=${PACKED_FORM}&since=${since}`);
  await job.send([job.create('a')]);
  const { cursor } = await job.snapshot();
  await job.send([job.create('b')]);
  const difference = async (since = cursor) => JSON.parse(await ok(ask(since))).difference;
  return { ...job, viewer, cursor, ask, difference };
}

test('a difference leaves the members out while they are as its device last saw them', async () => {
  const { difference } = await jobWithReader();
  const first = await difference();
  expect([first.members, unpackIds(first.activities.ids)]).toEqual([[], ['b']]);
  expect(await difference()).toEqual(first);
});

test.each([1, 100, 600])('a difference of %i activities is the same when it is asked for again', async (count) => {
  const { send, create, difference } = await jobWithReader();
  const { cursor } = await difference();
  const ids = Array.from({ length: count }, (_, index) => `new-${index}`);
  await send(ids.map((id) => create(id)));
  const first = await difference(cursor);
  expect(unpackIds(first.activities.ids).sort()).toEqual(ids.sort());
  expect(await difference(cursor)).toEqual(first);
});

test.each([
  ['a new name', ({ viewer }) => viewer.call('PATCH', '/account', { displayName: 'Vi' }), { displayName: 'Vi' }],
  [
    'a new role',
    ({ owner, viewer, path }) => owner.call('PATCH', `${path}/members/${viewer.id}`, { role: 'planner' }),
    { role: 'planner' },
  ],
  ['a removal', ({ owner, viewer, path }) => owner.call('DELETE', `${path}/members/${viewer.id}`), { deleted: true }],
])('%s reaches a device that has just been given the same difference', async (_, change, member) => {
  const job = await jobWithReader();
  const { cursor } = await job.difference();
  await job.difference(cursor);
  await ok(change(job));
  for (const since of [job.cursor, cursor]) {
    expect((await job.difference(since)).members).toContainEqual(
      expect.objectContaining({ userId: job.viewer.id, ...member }),
    );
  }
});

test('so do a new member and a lapse, and a stranger gets nothing', async () => {
  const { server, owner, project, cursor, ask, difference } = await jobWithReader();
  await difference();
  const newcomer = await server.signUp();
  expect((await ask(cursor, newcomer)).status).toBe(404);
  await ok(owner.call('DELETE', '/subscription'));
  expect((await difference()).project.subscribed).toBe(false);
  await ok(owner.call('POST', '/subscription', { planId: 'yearly' }));
  await join(newcomer, owner, project.id, 'viewer');
  expect((await difference()).members).toHaveLength(3);
});
