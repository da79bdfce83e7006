import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { join } from '../../testing/client';
import { applyBatch } from './apply-batch';
import { jobsOnOneServer, NOW } from '../testing/job';

const newJob = jobsOnOneServer();

/** Begins to commit a thousand activities. `apply` passes the route's queue by, as another server process does. */
async function withLongBatchBegun() {
  const job = await newJob();
  const planner = await join(await job.server.signUp(), job.owner, job.project.id, 'planner');
  const ids = Array.from({ length: 1_000 }, (_, index) => `task-${index}`);
  await job.send(ids.map((id) => job.create(id)));
  const apply = (user, changes) =>
    applyBatch(
      { db: job.server.db, clock: { now: () => NOW } },
      { projectId: job.project.id, userId: user.id, deviceId: user.id, changes },
    );
  const long = apply(
    planner,
    ids.map((id) => job.change(id, job.commit())),
  );
  await nextTurn();
  return { ...job, planner, apply, long };
}

const outcomesOf = ({ batch }) => [...new Set(batch.results.map(({ error, outcome }) => error ?? outcome))];

test('a long batch keeps what another process wrote while it was being worked out', async () => {
  const { owner, change, apply, long, snapshot, insights } = await withLongBatchBegun();
  const short = await apply(owner, [change('task-0', { title: 'Strip forms' })]);
  expect([outcomesOf(short), outcomesOf(await long)]).toEqual([['applied'], ['applied']]);
  expect((await long).before.seq).toBe(short.batch.access.seq);
  const { activities } = await snapshot();
  expect(activities.find(({ id }) => id === 'task-0')).toMatchObject({ title: 'Strip forms', status: 'committed' });
  expect((await insights()).weeks.at(-1).open).toBe(1_000);
});

test('a long batch is judged by the rights that its sender has when it is written', async () => {
  const { server, planner, long, insights } = await withLongBatchBegun();
  await server.db.updateTable('memberships').set({ role: 'viewer' }).where('user_id', '=', planner.id).execute();
  expect(outcomesOf(await long)).toEqual(['forbidden']);
  expect((await insights()).weeks.at(-1).open).toBe(0);
});
