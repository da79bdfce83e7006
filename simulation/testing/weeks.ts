import { expect } from 'vitest';
import type { Device } from './device';
import { someEdit } from './people';
import { setUpProject } from './run';
import { checkEveryTurn, checkLengths, checkLists, checkSamePlan } from './superintendent';
import { HOUR, SECOND } from './timeline';
import { expectEqualToServer, expectRightPpc } from './verdict';
import type { Site, World } from './world';

const STEPS = 60;

/** Until nobody has anything left that the server will take. */
async function syncInTurn(world: World, devices: Device[], signIn: (device: Device) => Promise<unknown>) {
  for (const device of world.devices) device.online = false;
  for (let [before, after] = [-1, 0]; before < after; [before, after] = [after, (await world.log()).length]) {
    for (const device of devices) {
      device.online = true;
      await signIn(device);
      device.online = false;
    }
  }
}

/** One seed: some weeks of a job, with devices that are days out of date. Nothing else goes wrong but restores. */
export async function playWeeks(site: Site, seed: number) {
  const world = await setUpProject(site, seed);
  const { random, timeline, devices } = world;
  for (const user of site.users.slice(0, 3)) await world.addDevice().signIn(user);
  const backToStart = await site.database.backUp();
  let restore = backToStart;

  /** A restore forgets the sessions that were renewed after its backup. */
  async function catchUp(device: Device) {
    if (device.tab.userId) await device.tab.sync();
    if (!device.tab.userId) await (await device.signIn(site.users[devices.indexOf(device)])).sync();
  }

  async function act(device: Device) {
    const { tab } = device;
    if (device.online) await catchUp(device);
    else if (!tab.userId) return;
    // A screen that wakes reads the clock.
    else await tab.sync();
    const edit = someEdit(tab);
    if (!edit) return;
    checkLengths(edit, tab.plan);
    const result = await tab.edit(...edit.drafts);
    await timeline.runFor(SECOND);
    if (result.saved && random.chance(0.12) && tab.userId) await tab.edit(...result.undo);
    if (tab.state?.plan?.isWhole) checkLists(tab);
  }

  for (let step = 0; step < STEPS; step++) {
    const device = random.pick(devices);
    if (random.chance(0.2)) device.online = !device.online;
    if (random.chance(0.02)) restore = await site.database.backUp();
    else if (random.chance(0.02)) await restore();
    await act(device);
    await timeline.runFor(SECOND);
    if (random.chance(0.4)) timeline.skip(random.between(1, 40) * HOUR);
  }

  await syncInTurn(world, devices, catchUp);
  const [log, plan] = [await world.log(), await world.snapshot()];
  checkEveryTurn(log, plan);
  for (const { tab } of devices) {
    expectEqualToServer(tab, plan);
    checkLists(tab);
  }
  await expectRightPpc(world, plan);

  const refused = devices.flatMap(({ tab }) => tab.state!.queue.map(({ change }) => change.id));
  await backToStart();
  const first = random.between(0, devices.length - 1);
  await syncInTurn(world, [...devices.slice(first), ...devices.slice(0, first)].reverse(), catchUp);
  const resent = (await world.log()).map(({ id }) => id);
  // An edit that was refused at first may now come before what was in its way. That is another plan.
  if (refused.some((id) => resent.includes(id))) return;
  const absent = log.filter(({ id, forcedBy }) => forcedBy === undefined && !resent.includes(id));
  // A merge that would now go round in a circle is dropped together with its Undo.
  const undos = absent.filter(({ undoes }) => absent.some(({ id, set }) => id === undoes && set.reassignTo));
  const missing = absent.filter(({ id }) => !undos.some((undo) => undo.id === id || undo.undoes === id));
  const waiting = devices.flatMap(({ tab }) => tab.state!.queue).filter(({ change }) => !refused.includes(change.id));
  expect(missing, JSON.stringify(waiting.map(({ change, problem }) => [problem, change.kind, change.set]))).toEqual([]);
  checkSamePlan(plan, await world.snapshot());
}
