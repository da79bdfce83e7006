import { expect } from 'vitest';
import { placedInTime } from '@/models/changes/stamp';
import { groupBy } from '@/models/lists';
import { reportOf } from '@/models/insights/report';
import { insightWeeks } from '@/models/insights/counts';
import { codeOf, live } from '@/models/plan/setup';
import { naiveCount, naiveTitles, naiveWeekAt } from '@/models/testing/naive';
import { addWeeks, weekAt } from '@/models/plan/weeks';
import { ok } from '@/server/testing/client';
import { pauseFor } from '@/services/sync/exchange/pause';
import type { Device } from './device';
import type { Run } from './run';
import { checkEveryTurn, checkLists } from './superintendent';
import type { Tab } from './tab';
import { MINUTE, SECOND } from './timeline';
import type { World } from './world';

const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));
const pick = (rows, fields: string[]) =>
  byId(rows).map((row) => Object.fromEntries(['id', ...fields].map((field) => [field, row[field]])));

const ACTIVITY_FIELDS = [
  'title',
  'companyId',
  'locationId',
  'wbsId',
  'crewSize',
  'days',
  'finished',
  'promises',
  'rev',
];

const comparable = (setup, activities) => ({
  name: setup.project.name,
  members: live<any>(setup.members).map(({ userId, role, companyId }) => [userId, role, companyId]),
  companies: pick(live(setup.companies), ['name']),
  locations: pick(live(setup.locations), ['name', 'parentId']),
  codes: pick(live(setup.workBreakdowns), ['code']),
  activities: pick(activities, ACTIVITY_FIELDS),
});

export function expectEqualToServer({ plan }: Tab, snapshot) {
  const activities = [...plan.all()].map((activity) => ({
    ...activity,
    wbsId: codeOf(plan.setup, activity.wbsId)?.id ?? null,
  }));
  expect(plan.isWhole).toBe(true);
  expect(comparable(plan.setup, activities)).toEqual(comparable(snapshot, snapshot.activities));
}

const pendingIn = (tab: Tab) => tab.state?.queue.filter(({ state }) => state === 'pending') ?? [];

/** Each user who ever worked on the device comes back to it. Returns what then still needs their attention. */
async function bringEveryoneBack(run: Run, device: Device) {
  const { timeline } = run.world;
  const attention: string[] = [];
  for (const user of new Set(run.usersOf.get(device))) {
    for (const other of device.tabs) other.kill();
    const tab = device.launch();
    await timeline.finish(tab.started);
    if (tab.userId !== user.id) await timeline.finish(tab.signOut());
    await timeline.runFor(SECOND);
    // A restore forgets the sessions that began after its backup.
    if (tab.userId) await tab.sync();
    if (tab.userId !== user.id) await device.signIn(user);
    await tab.sync();
    expect(pendingIn(tab)).toEqual([]);
    attention.push(...tab.state!.queue.map(({ change }) => change.id));
  }
  return attention;
}

export async function expectRightPpc(world: World, { project }) {
  const thisWeek = weekAt(world.timeline.time, project);
  const lastWeek = addWeeks(thisWeek, 1);
  const { weeks, reasons } = await ok((await world.owner()).call('GET', `${world.path}/insights?week=${lastWeek}`));
  // A deleted task keeps what it showed in ended weeks.
  const activities = (await world.snapshot('?since=0')).activities;
  expect(weeks).toMatchObject(weeks.map(({ week }) => naiveCount(activities, week, thisWeek)));
  for (const { tab } of world.devices) {
    const report = reportOf(tab.plan.week, { weeks: insightWeeks(lastWeek), thisWeek });
    const counted = report.misses.map(({ category, commitments }) => ({ category, count: commitments.length }));
    expect({ weeks: report.weeks, reasons: counted }).toMatchObject({ weeks, reasons });
  }
}

/** A change that the server refused goes together with its Undo, and only so. */
function expectEachInOnePlace({ saved, undone }: Run, log, attention: string[]) {
  const places = [...log.map(({ id }) => id), ...attention];
  const countOf = (id: string) => places.filter((other) => other === id).length;
  const hasGone = (id?: string) => id && undone.has(id) && countOf(id) === 0;
  const wrong = saved.filter(({ id, undoes }) => countOf(id) !== (hasGone(undoes ?? id) ? 0 : 1));
  expect(wrong.map(({ id, undoes }) => ({ id, undoes, places: countOf(id) }))).toEqual([]);
}

/** What its author had seen or done, what it undoes and its target's making, with all that those follow from. */
function causesOf(change, log) {
  const earlier = log.filter(({ targetId, seq }) => targetId === change.targetId && seq < change.seq);
  const causes = new Set([change]);
  const isCause = (each, of) =>
    each.seq < of.seq &&
    (each.seq <= of.seenSeq ||
      (each.deviceId === of.deviceId && each.by === of.by) ||
      (!of.creates && of.kind !== 'project' && (each.creates || each === earlier[0])));
  for (const each of earlier.toReversed()) if ([...causes].some((of) => isCause(each, of))) causes.add(each);
  return [...causes].slice(1);
}

function expectOrderOfActing({ saved, world, misledDevices }: Run, log) {
  const logged = new Map<string, any>(log.map((change) => [change.id, change]));
  const inLine = saved.filter(({ id, device }) => logged.has(id) && !misledDevices.has(device));
  const misdated = log.filter(({ deviceId }) => [...misledDevices].some(({ id }) => id === deviceId));
  const keptCalendar = !log.some(({ set }) => 'timeZone' in set || 'weekStartDay' in set);
  for (const [index, edit] of inLine.entries()) {
    const change = logged.get(edit.id);
    expect(change.by).toBe(edit.userId);
    if (keptCalendar) expect(change.atWeek).toBe(naiveWeekAt(change.at, world.project));
    // However wrong its device's clock is. One slow call is the worst that it can have been measured by.
    expect(change.at).toBeGreaterThan(edit.madeAt - 30 * SECOND);
    // It comes after what it follows from, even if a misled device dated that too late.
    const followed = causesOf(change, log).filter((cause) => misdated.includes(cause));
    expect(change.at).toBeLessThan(Math.max(edit.madeAt, ...followed.map(({ at }) => at)) + 30 * SECOND);
    const earlier = inLine
      .slice(0, index)
      .findLast(
        (other) =>
          other.device === edit.device &&
          other.userId === edit.userId &&
          other.madeAt < edit.madeAt - SECOND &&
          logged.get(other.id).targetId === change.targetId,
      );
    if (earlier) expect(logged.get(earlier.id).at).toBeLessThan(change.at);
  }
}

/** What must hold once the faults have stopped. */
export async function expectNothingLost(run: Run) {
  const { world } = run;
  const { timeline, devices } = world;
  const running = () => devices.flatMap((device) => device.tabs).filter((tab) => tab.userId);
  await timeline.runFor(20 * SECOND);
  // With no edit, no tap and no restart.
  const drained = await timeline.runUntil(() => running().every((tab) => pendingIn(tab).length === 0), 3 * MINUTE);
  expect(drained ? [] : running().map((tab) => [tab.device.id, tab.state!.pause, pendingIn(tab).length])).toEqual([]);

  // After a restore, what one user sends again can free what another's device had set aside.
  let attention: string[] = [];
  let log = await world.log();
  for (let before = -1; before < log.length; log = await world.log()) {
    before = log.length;
    attention = [];
    for (const device of devices) attention.push(...(await bringEveryoneBack(run, device)));
  }

  expectEachInOnePlace(run, log, attention);
  expectOrderOfActing(run, log);
  expect(devices.flatMap(({ failures }) => failures).filter((error) => pauseFor(error) === 'appFault')).toEqual([]);
  const snapshot = await world.snapshot();
  checkEveryTurn(log, snapshot);
  log = [...groupBy<any, string>(log, ({ targetId }) => targetId).values()].flatMap((each) =>
    placedInTime(each, snapshot.project),
  );

  for (const { id, title } of snapshot.activities) expect(naiveTitles(log, id)).toContain(title);
  for (const device of devices) {
    expectEqualToServer(device.tab, snapshot);
    // Damage shows only when it is read, and takes a download to mend.
    if (run.faults.has('damaged snapshot')) await (await device.restart()).sync();
    device.online = false;
    // And what is stored opens to the same plan, with no network.
    const tab = await device.restart();
    await timeline.runUntil(() => tab.state?.plan?.isWhole, SECOND);
    expectEqualToServer(tab, snapshot);
  }
  for (const { tab } of devices) checkLists(tab);
  await expectRightPpc(world, snapshot);
}
