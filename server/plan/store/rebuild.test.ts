import { expect, test } from 'vitest';
import { LIMITS } from '@/constants/limits';
import { unpackActivities } from '@/models/packed/activities';
import { rebuildMarked } from './rebuild';
import { diariesOnOneServer, jan, RAIN, W01, W02 } from '../testing/diary';

const newDiary = diariesOnOneServer();

test('a rebuild mends damaged tables from the log, and a device gets it in its next difference', async () => {
  const { server, project, at, maria, promise, commit, packed, setupOnDevice } = await newDiary();
  for (const id of 'ab') await promise(id, W01, 5);
  at(jan(6));
  await maria.does('a', { status: 'incomplete' }, { week: W01, reason: RAIN });
  await maria.does('b', commit(W02, 12), { week: W01 });
  await maria.does('roof', { name: 'Roof' }, { kind: 'location' });
  await maria.does('roof', { deleted: true }, { kind: 'location' });
  await maria.send(maria.make('level', { deleted: true }, { kind: 'location' }));
  await maria.does('concrete', { deleted: true, reassignTo: 'steel' }, { kind: 'company' });
  const read = async () => {
    const { cursor, now, ...snapshot } = await maria.look();
    return { cursor, plan: [snapshot, await maria.call('GET', '/insights'), await setupOnDevice()] };
  };
  const before = await read();

  const { db } = server;
  await db.deleteFrom('setup_rows').where('project_id', '=', project.id).execute();
  await db.updateTable('activities').set({ state: '{}' }).where('project_id', '=', project.id).execute();
  await db.updateTable('promise_counts').set({ count: 9 }).where('project_id', '=', project.id).execute();
  await db.updateTable('projects').set({ needs_rebuild: 1 }).where('id', '=', project.id).execute();
  const progress = [];
  expect(await rebuildMarked(db, jan(6, '12:05'), (...step) => progress.push(step))).toBe(1);
  expect(await rebuildMarked(db, jan(6, '12:05'))).toBe(0);

  expect(progress).toEqual([[project.name, 2, 2]]);
  expect((await read()).plan).toEqual(before.plan);
  const { reset, difference } = JSON.parse(await packed(`/snapshot?since=${before.cursor}&`));
  expect([reset, unpackActivities(difference.activities).length, difference.companies.length]).toEqual([false, 2, 2]);
});

test('an app that asks for another form is told to update, and nothing is applied', async () => {
  const { project, maria, details } = await newDiary();
  const body = { deviceId: 'old', changes: [maria.make('a', details)], form: 'packed2' };
  for (const answer of [
    await maria.user.call('POST', `/projects/${project.id}/changes`, body),
    await maria.user.call('GET', `/projects/${project.id}/snapshot?form=packed2`),
  ]) {
    expect(answer).toMatchObject({ status: 409, body: { error: 'update_needed' } });
  }
  expect((await maria.look()).activities).toEqual([]);
});

test('a project at its storage limit refuses more, and still reads', async () => {
  const { server, project, maria, details } = await newDiary();
  const almostFull = { log_bytes: LIMITS.bytesPerProject - 1_000 };
  await server.db.updateTable('projects').set(almostFull).where('id', '=', project.id).execute();
  const long = () => maria.make('a', { ...details, description: 'x'.repeat(600) });
  expect(await maria.send(long(), long())).toMatchObject([{ outcome: 'applied' }, { error: 'project_full' }]);
  expect(await maria.send(maria.make('a', { crewSize: 1 }))).toMatchObject([{ error: 'project_full' }]);
});
