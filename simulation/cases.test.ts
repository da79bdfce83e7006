import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import { placed, W53 } from '@/models/testing/story';
import type { Device } from './testing/device';
import { startJob } from './testing/job';
import { DAY, HOUR, MINUTE, SECOND } from './testing/timeline';
import { expectEqualToServer } from './testing/verdict';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

const details = { title: 'Pour deck', companyId: 'concrete', locationId: 'level' };
const rename = ({ tab }: Device, title: string) => tab.edit(draftTo.edit(tab.plan.activity('a')!, { title }));
const titleOn = ({ tab }: Device) => tab.plan.activity('a')!.title;
const isDownload = ({ path }) => path.endsWith('/snapshot');

describe('cases that have hurt users of other offline apps', () => {
  test('create, then rename while the first request is in flight', async () => {
    const { world, phone } = await startJob(site);
    phone.faultFor = () => 'late reply';
    await phone.tab.edit(draftTo.create('b', details));
    await world.timeline.runFor(SECOND);
    await phone.tab.edit(draftTo.edit(phone.tab.plan.activity('b')!, { title: 'Renamed' }));
    await world.timeline.runFor(MINUTE);
    expect((await world.snapshot()).activities.filter(({ id }) => id !== 'a')).toMatchObject([{ title: 'Renamed' }]);
    expect(phone.tab.state).toMatchObject({ notices: [], queue: [] });
  });

  test('change ids are UUIDs, also by a clock that stands before 1970', async () => {
    const { phone } = await startJob(site);
    phone.online = false;
    await rename(phone, 'Today');
    phone.clockError = -60 * 365 * DAY;
    await rename(phone, 'Long ago');
    const uuid = expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    expect(phone.tab.state!.queue.map(({ change }) => change.id)).toEqual([uuid, uuid]);
  });

  test('complete during a slow download', async () => {
    const { world, phone } = await startJob(site);
    phone.faultFor = (request) => (isDownload(request) ? 'late reply' : 'lost request');
    const download = phone.tab.project!.download();
    await world.timeline.runFor(SECOND);
    await phone.tab.edit(draftTo.complete(phone.tab.plan.activity('a')!, W53));
    await world.timeline.finish(download);
    expect(phone.tab.plan.activity('a')!.status).toBe('complete');
    expect(phone.tab.state!.queue).toMatchObject([{ state: 'pending' }]);
  });

  test.each([0, 1, 15, 28, 39])('20 fast taps and a kill at storage step %i', async (step) => {
    const { world, phone } = await startJob(site);
    Object.assign(phone, { online: false, stepsUntilKill: step });
    const saved: number[] = [];
    for (let crewSize = 1; crewSize <= 20; crewSize++) {
      void phone.tab
        .project!.edit([draftTo.edit(phone.tab.plan.activity('a')!, { crewSize })!])
        .then(() => saved.push(crewSize));
    }
    await world.timeline.runFor(SECOND);
    const queued = (await phone.restart()).state!.queue.map(({ change }) => change.set['crewSize']);
    // Two steps store an edit, and two more its line in the recent edits.
    expect(saved).toHaveLength(Math.floor((step + 2) / 4));
    expect(queued.slice(0, saved.length)).toEqual(saved);
    expect(queued).toEqual(queued.map((_, index) => index + 1));
  });

  test('a months-old copy of the queue comes back', async () => {
    const { world, phone, office } = await startJob(site);
    phone.online = false;
    await rename(phone, 'Old');
    const copy = phone.disk.keys('/queue/').map((key) => [key, phone.disk.get(key)!]);
    phone.online = true;
    await phone.tab.sync();
    await office.tab.sync();
    await rename(office, 'New');
    await office.tab.sync();
    world.timeline.skip(100 * DAY);
    await phone.tab.sync();
    await world.timeline.finish(phone.tab.project!.download());
    const before = await world.snapshot();

    for (const [key, value] of copy) phone.disk.set(key, value);
    await (await phone.restart()).sync();
    expect(await world.snapshot()).toEqual({ ...before, now: expect.any(String) });
    expect([titleOn(phone), phone.tab.state!.queue]).toEqual(['New', []]);
  });

  test.each(['cut off', 'portal'] as const)(
    'a download that meets "%s" leaves the snapshot and the queue',
    async (fault) => {
      const { world, phone } = await startJob(site);
      phone.faultFor = (request) => (isDownload(request) ? fault : 'portal');
      expect(await world.timeline.finish(phone.tab.project!.download())).toBe(false);
      await rename(phone, 'Mine');
      await world.timeline.runFor(SECOND);
      const before = new Map(phone.disk.values);
      await world.timeline.runFor(5 * MINUTE);
      expect(phone.disk.values).toEqual(before);
      expect((await phone.restart()).state).toMatchObject({ status: 'ready', queue: [{ state: 'pending' }] });
      expect(titleOn(phone)).toBe('Mine');
    },
  );

  test.each(['/head/', '/chunk/'])('a damaged snapshot (%s) with 5 pending', async (part) => {
    const { world, phone } = await startJob(site);
    phone.online = false;
    for (const id of ['b', 'c', 'd', 'e', 'f']) await phone.tab.edit(draftTo.create(id, details));
    for (const key of phone.disk.keys(part)) phone.disk.set(key, phone.disk.get(key)!.slice(0, 99));
    expect((await phone.restart()).state).toMatchObject({ status: 'missing', queue: { length: 5 } });
    phone.online = true;
    await world.timeline.runFor(MINUTE);
    const snapshot = await world.snapshot();
    expect(snapshot.activities).toHaveLength(6);
    expectEqualToServer(phone.tab, snapshot);
  });

  test('storage throws when the project is first read', async () => {
    const { world, phone } = await startJob(site);
    phone.online = false;
    await rename(phone, 'Mine');
    phone.tab.kill();
    const tab = phone.launch();
    await world.timeline.runUntil(() => tab.workspace?.state.getState().status === 'ready');
    const before = new Map(phone.disk.values);
    Object.assign(phone, { online: true }).disk.failingReads = Infinity;
    await world.timeline.runFor(MINUTE);
    expect(tab.state).toMatchObject({ status: 'unreadable', plan: null });
    expect(phone.disk.values).toEqual(before);
    phone.disk.failingReads = 0;
    await tab.sync();
    expect([tab.state!.status, (await world.snapshot()).activities[0].title]).toEqual(['ready', 'Mine']);
  });

  test('two tabs edit offline and one closes', async () => {
    const { world, phone } = await startJob(site);
    phone.online = false;
    const second = phone.launch();
    await world.timeline.runUntil(() => second.state?.plan);
    await world.timeline.finish(
      Promise.all(phone.tabs.map((tab, index) => tab.project!.edit([draftTo.create('bc'[index], details)]))),
    );
    await world.timeline.runFor(SECOND);
    phone.tab.kill();
    phone.online = true;
    await world.timeline.runFor(MINUTE);
    expect(
      (await world.log())
        .slice(3)
        .map(({ targetId }) => targetId)
        .sort(),
    ).toEqual(['b', 'c']);
    expect(phone.disk.keys('/queue/')).toEqual([]);
  });

  test('a refresh reply is lost, and the retry comes hours later', async () => {
    const { world, phone } = await startJob(site);
    world.timeline.skip(2 * HOUR);
    phone.faultFor = ({ path }) => (path === '/auth/refresh' ? 'lost reply' : undefined);
    await rename(phone, 'Mine');
    expect(await phone.tab.sync()).toBe(false);
    world.timeline.skip(6 * HOUR);
    phone.faultFor = () => undefined;
    expect(await phone.tab.sync()).toBe(true);
    expect((await world.snapshot()).activities[0].title).toBe('Mine');
  });

  test.each([
    ['a year ahead', 365 * DAY, 'phone', 'office'],
    ['an hour slow', -HOUR, 'office', 'phone'],
  ])("a phone's clock is %s", async (_, clockError, first, last) => {
    const job = await startJob(site, { clockError });
    job.phone.online = false;
    await job.phone.restart();
    for (const name of [first, last]) {
      await rename(job[name], name);
      await job.world.timeline.runFor(MINUTE);
    }
    job.phone.online = true;
    await job.world.timeline.runFor(2 * MINUTE);
    expect([titleOn(job.phone), titleOn(job.office)]).toEqual([last, last]);
    expect([job[first].tab.state!.notices.length, job[last].tab.state!.notices.length]).toEqual([1, 0]);
  });
});

describe('the queue', () => {
  test('a refused change holds back only what depends on it, until it is retried', async () => {
    const { world, phone } = await startJob(site);
    const [, foreman] = site.users;
    const seat = async (seat) => (await world.owner()).call('PATCH', `${world.path}/members/${foreman.id}`, seat);
    phone.online = false;
    await phone.tab.edit({ kind: 'location', targetId: 'roof', set: { name: 'Roof' } });
    await phone.tab.edit(draftTo.create('b', { ...details, locationId: 'roof' }, placed(W53, 1, foreman.id)));
    await phone.tab.edit(draftTo.complete(phone.tab.plan.activity('b')!, W53));
    await rename(phone, 'Goes through');
    await seat({ role: 'lastPlanner', companyId: 'concrete' });
    phone.online = true;
    await phone.tab.sync();
    const { queue } = (await phone.restart()).state!;
    expect(queue).toMatchObject([
      { state: 'refused', problem: { code: 'forbidden' } },
      { state: 'held' },
      { state: 'held' },
    ]);
    expect([titleOn(phone), phone.tab.plan.activity('b')]).toEqual(['Goes through', undefined]);
    expect(JSON.parse(phone.tab.project!.exportQueue()).changes).toHaveLength(3);

    await seat({ role: 'planner' });
    await world.timeline.finish(phone.tab.project!.retryChanges([queue[0].change.id]));
    expect([phone.tab.state!.queue, phone.tab.plan.activity('b')!.status]).toEqual([[], 'complete']);
  });

  test('a long queue waits out a lapse, then drains in batches from the list of projects', async () => {
    const { world, phone } = await startJob(site);
    phone.online = false;
    await phone.tab.edit(...Array.from({ length: 2_100 }, (_, index) => draftTo.create(`new-${index}`, details)));
    await world.setSubscribed(false);
    phone.online = true;
    await phone.tab.sync();
    expect(phone.tab.state).toMatchObject({ pause: 'lapsed', status: 'ready', queue: { length: 2_100 } });
    expect(await rename(phone, 'No')).toEqual({ saved: false, problem: { code: 'read_only' } });

    phone.tab.kill();
    phone.launch().opensProject = false;
    await world.timeline.runFor(MINUTE);
    await world.setSubscribed(true);
    await world.timeline.runFor(2 * MINUTE);
    expect((await world.snapshot()).activities).toHaveLength(2_101);
    expect(phone.tab.workspace!.state.getState().projects).toMatchObject([{ pending: 0 }]);
  });

  test('after a spell offline, the queue goes in one batch when the signal returns', async () => {
    const { world, phone } = await startJob(site);
    phone.online = false;
    await phone.tab.edit(...Array.from({ length: 300 }, (_, index) => draftTo.create(`new-${index}`, details)));
    await world.timeline.runFor(10 * MINUTE);
    const batches: number[] = [];
    phone.faultFor = ({ path, body }) => void (path.endsWith('/changes') && batches.push((body as any).changes.length));
    phone.online = true;
    await world.timeline.finish(phone.tab.workspace!.syncAll());
    // The empty one measures the clock.
    expect(batches).toEqual([0, 300]);
  });

  test('a change heard of while the server asks for a pause is sent when that ends', async () => {
    const { world, phone } = await startJob(site);
    const onList = Object.assign(phone.launch(), { opensProject: false });
    await world.timeline.runFor(SECOND);
    phone.faultFor = () => 'busy';
    await onList.sync();
    await rename(phone, 'Mine');
    phone.tab.kill();
    phone.faultFor = () => undefined;
    await world.timeline.runFor(MINUTE);
    expect((await world.snapshot()).activities[0].title).toBe('Mine');
  });

  test('devices refill a restored server with the edits made since its backup', async () => {
    const { world, phone, office } = await startJob(site);
    const restore = await site.database.backUp();
    await phone.tab.edit(draftTo.create('b', details, placed(W53, 1, site.users[0].id)));
    await world.timeline.runFor(SECOND);
    await office.tab.edit(draftTo.complete(office.tab.plan.activity('b')!, W53));
    await world.timeline.runFor(SECOND);
    const withoutRevs = async () => (await world.snapshot()).activities.map((activity) => ({ ...activity, rev: '' }));
    const before = await withoutRevs();

    await restore();
    phone.online = false;
    await office.tab.sync();
    phone.online = true;
    await world.timeline.runFor(3 * MINUTE);
    expect(await withoutRevs()).toEqual(before);
    expect([office.tab.state!.queue, office.tab.state!.notices]).toEqual([[], []]);
  });
});
