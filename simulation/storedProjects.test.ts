import { afterAll, beforeAll, expect, test } from 'vitest';
import { batchOf, createProject, join, ok } from '@/server/testing/client';
import { startJob } from './testing/job';
import { HOUR, SECOND } from './testing/timeline';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

/** The planner's phone stores so many projects besides the one on its screen. */
async function phoneWithProjects(count: number) {
  const { world, phone } = await startJob(site);
  const [owner, planner] = [await world.owner(), await world.as(site.users[1])];
  const ids: string[] = [];
  while (ids.length < count) {
    const { id } = await createProject(owner);
    await join(planner, owner, id, 'planner');
    await world.timeline.finish(phone.tab.workspace!.project(id).download());
    ids.push(id);
  }
  world.timeline.skip(HOUR);
  await phone.tab.sync();
  const calls: string[] = [];
  phone.faultFor = ({ path }) => void calls.push(path);
  const syncAll = () => world.timeline.finish(phone.tab.workspace!.syncAll());
  return { world, phone, owner: await world.owner(), planner, ids, calls, syncAll };
}

test('a reconnect syncs the open project first, and then asks once for each stored one', async () => {
  const { world, phone, owner, ids, calls, syncAll } = await phoneWithProjects(10);
  const renaming = batchOf([{ kind: 'project', targetId: ids[7], set: { name: 'Annex' } }], world.timeline.time);
  await ok(owner.call('POST', `/projects/${ids[7]}/changes`, renaming));
  const start = world.timeline.time;

  expect(await syncAll()).toBe(true);
  expect(calls[0]).toBe(`${world.path}/snapshot`);
  expect(calls.slice(1).sort()).toEqual(['/projects', ...ids.map((id) => `/projects/${id}/snapshot`)].sort());
  expect(phone.tab.workspace!.project(ids[7]).storedName).toBe('Annex');
  const { projects } = phone.tab.workspace!.state.getState();
  expect(projects.filter(({ syncedAt, pause }) => !pause && syncedAt > start - SECOND)).toHaveLength(11);
});

test('a new role and a removal reach projects whose plans have not changed', async () => {
  const { world, phone, owner, planner, ids, syncAll } = await phoneWithProjects(3);
  await ok(owner.call('PATCH', `/projects/${ids[0]}/members/${planner.id}`, { role: 'viewer' }));
  await owner.call('DELETE', `/projects/${ids[1]}/members/${planner.id}`);
  await syncAll();

  phone.online = false;
  const [demoted, removed] = ids.map((id) => phone.tab.workspace!.project(id));
  demoted.open();
  await world.timeline.runFor(SECOND);
  expect(demoted.state.getState().plan!.setup.members).toContainEqual(
    expect.objectContaining({ userId: planner.id, role: 'viewer' }),
  );
  expect(removed.state.getState()).toMatchObject({ absence: 'removed', syncedAt: null });
});
