import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import { addWeeks } from '@/models/plan/weeks';
import { ok } from '@/server/testing/client';
import { madeUpChanges } from '@/services/sample';
import { startJob } from './testing/job';
import { MINUTE, SECOND } from './testing/timeline';
import { expectEqualToServer } from './testing/verdict';
import { startSite, type Site, type World } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

const MB = 1024 * 1024;

async function worldWith(weeks: number, perWeek: number, description?: string) {
  const world = await site.newWorld(1);
  const { call, id } = await world.owner();
  const changes = madeUpChanges({
    seed: 3,
    project: world.project,
    ownerIds: [id],
    now: world.timeline.time,
    weeks,
    perWeek,
  });
  for (const { kind, set } of changes) if (kind === 'activity' && set.title) set.description = description;
  while (changes.length > 0)
    await ok(call('POST', `${world.path}/changes`, { deviceId: 'desk', changes: changes.splice(0, 2_000) }));
  return world;
}

async function signedIn(world: World, capacity = Infinity) {
  const device = world.addDevice();
  device.disk.capacity = capacity;
  await device.signIn(site.users[0]);
  await world.timeline.runFor(5 * SECOND);
  return device;
}

test(
  "10,000 activities work offline: whole within Android's 6 MB, and in less room without old history",
  { timeout: 240_000 },
  async () => {
    const world = await worldWith(50, 200, 'Check the drawings, then agree access with the crew above. '.repeat(3));
    const roomy = await signedIn(world, 6 * MB);
    const cramped = await signedIn(world, roomy.disk.used + MB / 2);
    const snapshot = await world.snapshot();
    expect(snapshot.activities.length).toBeGreaterThan(10_000);
    for (const { disk } of [roomy, cramped]) expect(disk.capacity - disk.used).toBeGreaterThan(MB);
    const historyOf = ({ tab }, { id }) => world.timeline.finish(tab.project.historyOf(id));

    for (const device of [roomy, cramped]) {
      device.online = false;
      const { state } = await device.restart();
      // The shown week comes first, and no other may be counted yet.
      expect([
        state!.plan!.isWhole,
        state!.plan!.hasWeek(state!.thisWeek),
        state!.plan!.hasWeek(addWeeks(state!.thisWeek, -9)),
      ]).toEqual([false, true, false]);
      const shownFirst = state!.plan!.week(state!.thisWeek).length;
      await world.timeline.runFor(SECOND);
      expect(device.tab.plan.week(state!.thisWeek)).toHaveLength(shownFirst);
      expectEqualToServer(device.tab, snapshot);
      expect(await historyOf(device, snapshot.activities.at(-20))).toMatchObject({
        whole: true,
        events: { 0: { seq: expect.any(Number) } },
      });
    }
    const [oldest] = snapshot.activities;
    expect([roomy.tab.state!.history, cramped.tab.state!.history]).toEqual(['complete', 'partial']);
    expect([(await historyOf(roomy, oldest)).whole, (await historyOf(cramped, oldest)).whole]).toEqual([true, false]);
    cramped.online = true;
    expect(await historyOf(cramped, oldest)).toEqual(await historyOf(roomy, oldest));

    // An edit writes about as much as in the smallest plan.
    const before = cramped.disk.used;
    await cramped.tab.edit(draftTo.edit(cramped.tab.plan.activity(oldest.id)!, { crewSize: 99 }));
    await world.timeline.runFor(SECOND);
    expect(cramped.disk.used - before).toBeLessThan(4_000);
    expect(await world.timeline.finish(cramped.tab.project!.download())).toBe(true);
    expect(cramped.tab.state).toMatchObject({ queue: [], pause: null });
  },
);

test('a kill at any write of a download or a compaction leaves a whole plan', async () => {
  const world = await worldWith(6, 100);
  const device = await signedIn(world);
  const activities = [...device.tab.plan.all()];
  const renameMany = (title: string) =>
    device.tab.edit(
      ...activities.slice(0, 100).map((activity) => draftTo.edit(activity, { title, description: title.repeat(300) })),
    );
  for (let step = 0; step < 60; step += 1) {
    if (step % 2) {
      device.stepsUntilKill = step >> 1;
      void device.tab.project!.download();
    } else {
      await renameMany(`Round ${step}`);
      await device.tab.sync();
      device.stepsUntilKill = step >> 1;
    }
    await world.timeline.runFor(4 * SECOND);
    Object.assign(device, { stepsUntilKill: Infinity, online: false });
    const tab = await device.restart();
    await world.timeline.runUntil(() => tab.plan.isWhole);
    const titles = activities.map(({ id }) => tab.plan.activity(id)?.title);
    expect(titles).toEqual(activities.map(({ title }, index) => (index < 100 ? `Round ${step - (step % 2)}` : title)));
    device.online = true;
    await tab.sync();
    await world.timeline.runFor(4 * SECOND);
  }
  expectEqualToServer(device.tab, await world.snapshot());
  expect(device.disk.keys('/head/')).toHaveLength(1);
  const { events, whole } = await world.timeline.finish(device.tab.project!.historyOf(activities[0].id));
  expect([whole, events.filter(({ edits }) => edits[0].field === 'title').length]).toEqual([true, 30]);
});

test("full storage gives up another project's snapshot, never a queue, and then says so", async () => {
  const { phone } = await startJob(site);
  const other = phone.disk.keys('/head/')[0].replace(/[^/]+\/snapshot\/.*/, 'other-project/');
  phone.disk.set(`${other}snapshot/chunk/1`, 'x'.repeat(2_000));
  phone.disk.set(`${other}queue/1`, 'an edit');
  phone.online = false;
  phone.disk.capacity = phone.disk.used;
  const results = [];
  for (let crewSize = 1; crewSize < 20; crewSize++)
    results.push(await phone.tab.edit(draftTo.edit(phone.tab.plan.activity('a')!, { crewSize })));
  const saved = results.filter((result) => result.saved).length;
  expect([saved > 4, results.at(-1)]).toEqual([true, { saved: false, problem: { code: 'not_saved' } }]);
  expect(phone.disk.keys(other)).toEqual([`${other}queue/1`]);
  expect((await phone.restart()).plan.activity('a')!.crewSize).toBe(saved);
});

test.each([
  ['/head/', 'format'],
  ['/queue/', 'format'],
  ['/chunk/', 'version'],
])('a newer value under %s is kept, and the app asks for an update', async (part, mark) => {
  const { world, phone } = await startJob(site);
  phone.online = false;
  await phone.tab.edit(draftTo.edit(phone.tab.plan.activity('a')!, { crewSize: 1 }));
  const [key] = phone.disk.keys(part);
  phone.disk.set(key, JSON.stringify({ [mark]: 9, shape: 'unknown' }));
  // Chunks are read after the queue has been sent.
  const stored = () =>
    phone.disk.keys(part === '/chunk/' ? part : world.project.id).map((each) => [each, phone.disk.get(each)]);
  const before = stored();
  phone.online = true;
  await phone.restart();
  await world.timeline.runFor(MINUTE);
  expect([phone.tab.state!.status, stored()]).toEqual(['needsUpdate', before]);
});

test('a malformed snapshot never stops the app or jams the queue', async () => {
  const paths = (value, path = []) => [
    path,
    ...(value && typeof value === 'object'
      ? Object.keys(value).flatMap((key) => paths(value[key], [...path, key]))
      : []),
  ];
  const anyWrongValue = fc.constantFrom(undefined, null, -1, 1e300, 999, 'text', [], {}, true);
  const property = fc.asyncProperty(
    fc.constantFrom('/head/', '/chunk/', '/history/', '/journal/'),
    fc.nat(),
    anyWrongValue,
    async (part, place, wrong) => {
      const { world, phone } = await startJob(site);
      await phone.tab.edit(draftTo.edit(phone.tab.plan.activity('a')!, { crewSize: 1 }));
      await phone.tab.sync();
      phone.online = false;
      await phone.tab.edit(draftTo.edit(phone.tab.plan.activity('a')!, { title: 'Mine' }));
      const [key] = phone.disk.keys(part);
      const value = JSON.parse(phone.disk.get(key)!);
      const places = paths(value).filter((path) => path.length > 0 && !['format', 'version'].includes(path.at(-1)));
      const path = places[place % places.length];
      path.slice(0, -1).reduce((inner, step) => inner[step], value)[path.at(-1)] = wrong;
      phone.disk.set(key, JSON.stringify(value));

      await phone.restart();
      phone.online = true;
      await world.timeline.runFor(MINUTE);
      await world.timeline.finish(phone.tab.project!.historyOf('a'));
      expect(phone.tab.state).toMatchObject({ status: 'ready', queue: [], pause: null });
      expect((await world.snapshot()).activities[0].title).toBe('Mine');
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 150, endOnFailure: true });
});
