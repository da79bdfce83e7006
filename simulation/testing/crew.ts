import * as draftTo from '@/models/changes/drafts';
import type { Answers } from '@/models/moves/moveTypes';
import { addDays } from '@/models/plan/weeks';
import { standingOf } from '@/models/plan/promises';
import type { Draft } from '@/models/types';
import { batchOf, ok } from '@/server/testing/client';
import { expect } from 'vitest';
import type { Device } from './device';
import { Person } from './person';
import { HOUR, SECOND } from './timeline';
import { expectEqualToServer } from './verdict';
import type { Site } from './world';

/** A day of January 2027, whose Mondays are the 4th, 11th and 18th. */
export const jan = (date: number) => addDays('2026-12-31', date);
export const [W1, W2, W3] = ['2027-W01', '2027-W02', '2027-W03'];
export const RAIN = { category: 'weather' } as const;
const dates = (days: readonly string[]) => days.map((day) => Number(day.slice(-2))).join(' ');

/** What one person can do to the task `T`. Each action is saved on their device. */
function handsOn(device: Device) {
  const person = (answers: Answers = {}) =>
    new Person(device.tab, () => ({ owner: 'foremen', reason: null, ...answers }));
  const task = () => device.tab.plan.activity('T')!;
  let undo: Draft[] = [];
  async function save(edit: (Draft | null)[]) {
    const result = await device.tab.edit(...edit);
    expect(result).toMatchObject({ saved: true });
    if (result.saved) undo = result.undo;
    await device.world.timeline.runFor(SECOND);
  }
  const move = (wanted, answers?: Answers) => save(person(answers).move([{ activity: task(), week: W1, ...wanted }]));
  return {
    ...{ device, task, save },
    commitAll: (week = W2) => save(person().commitAll(week)),
    carryAll: (week = W2, answers?: Answers) => save(person(answers).carryAll(week)),
    push: () => move({ kind: 'push', day: device.tab.state!.today }, { reason: RAIN }),
    drag: (date: number, length?: number) => move({ kind: 'place', to: { start: jan(date), length } }),
    complete: (week = W1) => save([draftTo.complete(task(), week)]),
    miss: (week = W1) => save([draftTo.incomplete(task(), week, RAIN)]),
    importSheet: (rows: string[][]) => save(person().importSheet(rows)),
    set: (kind, targetId: string, set: object) => save([{ kind, targetId, set }]),
    undo: () => save(undo),
    notices: () => device.tab.state!.notices.length,
    backlog: (week: string) =>
      Object.values(person().backlog(week))
        .flat()
        .map(({ group, days }) => `${group}: ${dates(days)}`),
  };
}

/** A planner in the office and Concrete's foreman. Neither has signal until they sync, `first` first. */
export async function startCrew(site: Site, first: string, weekStartDay = 1) {
  const world = await site.newWorld(1, { weekStartDay });
  const { timeline } = world;
  const users = [site.users[0], site.users[2]];
  const rows: Draft[] = [
    { kind: 'company', targetId: 'concrete', set: { name: 'Concrete' } },
    { kind: 'company', targetId: 'steel', set: { name: 'Steel' } },
    { kind: 'location', targetId: 'level', set: { name: 'Level 1' } },
  ];
  await ok((await world.owner()).call('POST', `${world.path}/changes`, batchOf(rows, timeline.time)));
  await world.invite(users[1], 'lastPlanner', 'concrete');
  for (const user of users) await world.addDevice().signIn(user);
  const [office, foreman] = world.devices.map(handsOn);
  const restore = await site.database.backUp();

  async function sync(inTurn = first === 'office' ? world.devices : world.devices.toReversed()) {
    for (const device of [...inTurn, ...inTurn, ...inTurn]) {
      device.online = true;
      await device.tab.sync();
      if (!device.tab.userId) await (await device.signIn(users[world.devices.indexOf(device)])).sync();
      device.online = false;
    }
  }
  for (const device of world.devices) device.online = false;

  return {
    ...{ world, office, foreman, sync, restore },
    async at(date: number, hour = 12) {
      timeline.skip(Date.parse(jan(date)) + hour * HOUR - timeline.time);
      for (const { tab } of world.devices) await tab.sync();
    },
    /** Work that both know of. It is promised long before its week, and so is firm once that has begun. */
    async plan(days: number[], week: string | null = W1, id = 'T') {
      const values = { title: id, companyId: 'concrete', locationId: 'level', days: days.map(jan) };
      await office.save([
        draftTo.create(id, values, week ? { week, days: values.days, ownerId: users[1].id } : undefined),
      ]);
      await sync();
    },
    /** Once both have synced: each task's days, then its cards. */
    async shown() {
      await sync();
      const snapshot = await world.snapshot();
      for (const { tab } of world.devices) {
        expectEqualToServer(tab, snapshot);
        expect(tab.state!.queue).toEqual([]);
      }
      const { thisWeek } = office.device.tab.state!;
      return snapshot.activities
        .sort((a, b) => a.title.localeCompare(b.title))
        .flatMap(({ days, promises }) => [
          dates(days),
          ...promises.flatMap((promise) => {
            const standing = standingOf(promise, thisWeek);
            const slip = promise.slipped && standing !== 'incomplete' ? ', slipped' : '';
            return standing ? `${standing}${slip}: ${dates(promise.days)}` : [];
          }),
        ]);
    },
  };
}
