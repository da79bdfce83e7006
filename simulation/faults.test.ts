import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import { place, placed, W01, W53 } from '@/models/testing/story';
import { ok } from '@/server/testing/client';
import type { Reply } from '@/services/api/transport';
import type { Device } from './testing/device';
import { startJob } from './testing/job';
import { DAY, HOUR, MINUTE, SECOND } from './testing/timeline';
import { startSite, type Site, type World } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

const details = { title: 'Pour deck', companyId: 'concrete', locationId: 'level' };
const work = ({ tab }: Device) => tab.plan.activity('a')!;
const rename = (device: Device, title: string) => device.tab.edit(draftTo.edit(work(device), { title }));
const titles = async (world: World) => (await world.snapshot()).activities.map(({ title }) => title).sort();
const seat = async (world: World, seat: object) =>
  ok((await world.owner()).call('PATCH', `${world.path}/members/${site.users[1].id}`, seat));
const error = (status: number, code: string): Reply => ({ status, text: `{"error":"${code}","message":"No"}` });

describe('the state tells the truth', () => {
  test.each<[string, Reply | Error]>([
    ['rejected', error(400, 'invalid_request')],
    ['serverFault', error(500, 'server_error')],
    ['serverFault', { status: 502, text: '<h1>Bad gateway</h1>' }],
    ['serverBusy', error(429, 'rate_limited')],
    ['updateNeeded', error(409, 'update_needed')],
    ['badData', { status: 200, text: '{"now":7}' }],
    ['appFault', new TypeError('Our own')],
  ])('%s is not offline, and the queue waits it out', async (pause, answer) => {
    const { world, phone } = await startJob(site);
    phone.forcedAnswer = answer;
    await rename(phone, 'Mine');
    await world.timeline.runFor(10 * SECOND);
    expect(phone.tab.state).toMatchObject({ status: 'ready', pause, confirmedAt: null, queue: [{ state: 'pending' }] });
    expect([phone.tab.workspace!.state.getState().offline, phone.failures.length > 0]).toEqual([false, true]);
    phone.forcedAnswer = undefined;
    await world.timeline.runFor(MINUTE);
    expect([await titles(world), phone.tab.state!.pause]).toEqual([['Mine'], null]);
  });

  test('nothing is confirmed while the first call hangs', async () => {
    const { world, phone } = await startJob(site);
    phone.faultFor = () => 'lost reply';
    const tab = await phone.restart();
    await world.timeline.runFor(5 * SECOND);
    expect(tab.state).toMatchObject({ status: 'ready', pause: null, confirmedAt: null, syncedAt: expect.any(Number) });
  });

  test("a device that lacks the project's time zone still syncs", async () => {
    const { world, phone } = await startJob(site);
    const zone = JSON.stringify('UTC');
    phone.alterAnswer = (text) => text.replaceAll(zone, '"Mars/Olympus"');
    await world.timeline.finish(phone.tab.project!.download());
    await rename(phone, 'Mine');
    expect([await phone.tab.sync(), await titles(world)]).toEqual([true, ['Mine']]);
    expect((await phone.restart()).state).toMatchObject({
      thisWeek: W53,
      plan: { setup: { project: { timeZone: 'Mars/Olympus' } } },
    });
  });
});

describe('a proxy that takes only small bodies', () => {
  async function queueBehind(refusal: Reply) {
    const { world, phone } = await startJob(site);
    phone.refusalFor = ({ body }) => (JSON.stringify(body ?? '').length > 2_000 ? refusal : undefined);
    await phone.tab.edit(...Array.from({ length: 60 }, (_, index) => draftTo.create(`new-${index}`, details)));
    return { world, phone };
  }

  test.each([413, 400])('gets the queue in one sync when it says %i', async (status) => {
    const { world, phone } = await queueBehind({ status, text: '<h1>No</h1>' });
    expect([await phone.tab.sync(), (await titles(world)).length]).toEqual([true, 61]);
  });

  test.each([403, 502])('gets the queue within a minute when it says %i', async (status) => {
    const { world } = await queueBehind({ status, text: '<h1>No</h1>' });
    await world.timeline.runFor(MINUTE);
    expect(await titles(world)).toHaveLength(61);
  });
});

describe('clocks', () => {
  test('an offline start 40 days ahead leaves what a restored server needs', async () => {
    const { world, phone } = await startJob(site);
    const restore = await site.database.backUp();
    await rename(phone, 'Mine');
    await phone.tab.sync();
    Object.assign(phone, { online: false, clockError: 40 * DAY });
    await phone.restart();
    await world.timeline.runFor(MINUTE);
    await restore();
    phone.online = true;
    await world.timeline.runFor(2 * MINUTE);
    expect(await titles(world)).toEqual(['Mine']);
  });

  test.each([
    [DAY, 'phone', 'office'],
    [-DAY, 'office', 'phone'],
  ])('the later edit wins when an offline clock is set by %i ms', async (clockError, first, last) => {
    const job = await startJob(site);
    Object.assign(job.phone, { online: false, clockError });
    for (const name of [first, last]) {
      await rename(job[name], name);
      await job.world.timeline.runFor(MINUTE);
    }
    job.phone.online = true;
    await job.world.timeline.runFor(2 * MINUTE);
    expect(await titles(job.world)).toEqual([last]);
  });

  test("the later edit wins after the server's clock ran a day ahead", async () => {
    const { world, phone, office } = await startJob(site);
    world.serverClockError = DAY;
    await phone.tab.sync();
    world.serverClockError = 0;
    phone.online = false;
    await rename(phone, 'Earlier');
    await world.timeline.runFor(MINUTE);
    await rename(office, 'Later');
    await world.timeline.runFor(MINUTE);
    phone.online = true;
    await world.timeline.runFor(2 * MINUTE);
    expect(await titles(world)).toEqual(['Later']);
  });
});

describe('refused and losing changes', () => {
  async function refusedJob(makeEdit = (phone: Device) => rename(phone, 'Mine')) {
    const job = await startJob(site);
    await job.office.tab.edit({ kind: 'company', targetId: 'steel', set: { name: 'Steel' } });
    await job.office.tab.sync();
    job.phone.online = false;
    const edit = await makeEdit(job.phone);
    await seat(job.world, { role: 'lastPlanner', companyId: 'steel' });
    return { ...job, undo: edit.saved ? edit.undo : [] };
  }

  test('a refusal names the company, is not sent in circles, and goes through when rights return', async () => {
    const { world, phone } = await refusedJob();
    phone.online = true;
    await phone.tab.sync();
    expect(phone.tab.state!.queue).toMatchObject([{ problem: { code: 'forbidden', companyId: 'concrete' } }]);
    const methods = new Set<string>();
    phone.faultFor = ({ method }) => void methods.add(method);
    await world.timeline.runFor(3 * MINUTE);
    expect([...methods]).toEqual(['GET']);
    await seat(world, { role: 'lastPlanner', companyId: 'concrete' });
    await world.timeline.runFor(SECOND);
    expect([await titles(world), phone.tab.state!.queue]).toEqual([['Mine'], []]);
  });

  test.each([Infinity, 1, 3, 5, 7, 9, 11])('an undone refusal goes, with a kill at step %d', async (step) => {
    const { world, phone, undo } = await refusedJob();
    await phone.tab.edit(...undo);
    Object.assign(phone, { online: true, stepsUntilKill: step });
    void phone.tab.project!.sync();
    await world.timeline.runFor(MINUTE);
    phone.stepsUntilKill = Infinity;
    await (await phone.restart()).sync();
    expect([await titles(world), phone.tab.state!.queue]).toEqual([['Pour deck'], []]);
  });

  test.each([
    { way: 'a late copy', hasPlan: true },
    { way: 'a late copy', hasPlan: false },
    { way: 'a retry of it alone', hasPlan: true },
    { way: 'a retry of it alone', hasPlan: false },
  ])('an Undo follows a refused change that $way gets through (plan stored: $hasPlan)', async ({ way, hasPlan }) => {
    const { world, phone, undo } = await refusedJob(({ tab }) => tab.edit(draftTo.create('b', details)));
    const lateCopy = JSON.parse(phone.tab.project!.exportQueue());
    const [{ id }] = lateCopy.changes;
    await phone.tab.edit(...undo);
    phone.online = true;
    void phone.tab.project!.sync();
    await world.timeline.runUntil(() => phone.disk.keys('/refusal/').length === 2);
    phone.tab.kill();
    const remove = (part: string) => phone.disk.keys(part).forEach((key) => phone.disk.values.delete(key));

    await seat(world, { role: 'planner' });
    if (way === 'a late copy') await ok(site.users[1].call('POST', `${world.path}/changes`, lateCopy));
    // As a kill leaves it, between clearing one refusal and the other.
    else remove(`/refusal/${id}`);
    if (!hasPlan) remove('/snapshot/');
    phone.launch().opensProject = false;
    await world.timeline.runFor(MINUTE);
    await (await phone.restart()).sync();
    expect((await world.log()).slice(-2)).toMatchObject([{ id }, { undoes: id }]);
    expect([await titles(world), phone.tab.state!.queue]).toEqual([['Pour deck'], []]);
  });

  test('a setup edit that loses is told on the device that made it, and on no other', async () => {
    const { world, phone, office } = await startJob(site);
    const name = ({ tab }: Device, name: string) => tab.edit({ kind: 'company', targetId: 'concrete', set: { name } });
    phone.online = false;
    await name(phone, 'Mine');
    await world.timeline.runFor(SECOND);
    await name(office, 'Theirs');
    await office.tab.sync();
    phone.online = true;
    await phone.tab.sync();
    const conflict = { set: { name: 'Mine' }, lostTo: site.users[0].id };
    expect(phone.tab.state!.notices).toMatchObject([{ kind: 'company', row: { name: 'Theirs' }, conflict }]);
    expect((await world.addDevice().signIn(site.users[1])).state!.notices).toEqual([]);
  });
});

describe("a result's Undo", () => {
  const reason = { category: 'weather' } as const;
  const undoOn = ({ tab }: Device, id = 'a') => tab.project!.undoOf(id, W53);

  test('takes back the re-plan that came with it, a later note, and no other card of the batch', async () => {
    const { phone } = await startJob(site);
    const { tab } = phone;
    await tab.edit(draftTo.create('b', details, placed(W53, 3, tab.userId)));
    const replan = place(work(phone), placed(W01, 1, tab.userId));
    await tab.edit(
      draftTo.incomplete(work(phone), W53, reason),
      replan,
      draftTo.complete(tab.plan.activity('b')!, W53),
    );
    await tab.edit(draftTo.incomplete(work(phone), W53, { ...reason, note: 'Frost' }));
    await tab.sync();
    await tab.edit(...undoOn(phone)!);
    await tab.sync();
    expect(work(phone)).toMatchObject({ committedWeek: W53, status: 'committed', promises: [{ outcome: null }] });
    expect([undoOn(phone), tab.plan.activity('b')!.status, undoOn(phone, 'b')?.length]).toEqual([
      undefined,
      'complete',
      1,
    ]);
  });

  test("is not offered for somebody else's result, nor after ten minutes", async () => {
    const { world, phone, office } = await startJob(site);
    await phone.tab.edit(draftTo.complete(work(phone), W53));
    await world.timeline.runFor(SECOND);
    await office.tab.edit(draftTo.incomplete(work(office), W53, reason));
    await world.timeline.runFor(SECOND);
    expect([undoOn(phone), undoOn(office)?.length]).toEqual([undefined, 1]);
    world.timeline.skip(10 * MINUTE);
    expect(undoOn(office)).toBeUndefined();
  });
});

describe('a copy of the plan', () => {
  test('goes at once when its user is removed, and their unsent changes stay', async () => {
    const { world, phone } = await startJob(site);
    phone.online = false;
    await rename(phone, 'Mine');
    await (await world.owner()).call('DELETE', `${world.path}/members/${site.users[1].id}`);
    phone.online = true;
    await phone.tab.sync();
    const removed = { status: 'missing', absence: 'removed', queue: { length: 1 } };
    expect([phone.tab.state, phone.disk.keys('/snapshot/')]).toMatchObject([removed, []]);
    phone.online = false;
    expect((await phone.restart()).state).toMatchObject(removed);

    await world.invite(site.users[1], 'planner');
    phone.online = true;
    await phone.tab.sync();
    expect([phone.tab.state!.status, phone.tab.state!.absence, await titles(world)]).toEqual(['ready', null, ['Mine']]);
  });

  test('stays, read-only, when the server has only forgotten: through a restart and a sign-out', async () => {
    const { world } = await startJob(site);
    const restore = await site.database.backUp();
    const late = site.users[2];
    await world.invite(late, 'planner');
    const device = world.addDevice();
    await device.signIn(late);
    await restore();
    world.timeline.skip(2 * HOUR);
    await device.tab.sync();
    await device.signIn(late);
    await world.timeline.finish(device.tab.signOut());
    await device.signIn(late);
    device.online = false;
    const tab = await device.restart();
    expect(tab.state).toMatchObject({ status: 'ready', absence: 'forgotten', confirmedAt: null });
    expect(await rename(device, 'No')).toEqual({ saved: false, problem: { code: 'read_only' } });
    expect(tab.workspace!.state.getState().projects).toMatchObject([{ name: world.project.name, listing: null }]);
  });
});
