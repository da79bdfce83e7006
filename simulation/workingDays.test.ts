import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import * as moves from '@/models/changes/drafts';
import type { Answers, Move } from '@/models/moves/moveTypes';
import { planMoves } from '@/models/moves/planMoves';
import { remainderId } from '@/models/moves/remainders';
import { memberOf } from '@/models/plan/setup';
import { addDays, daysFrom, weekdayOf, weekOf } from '@/models/plan/weeks';
import type { Activity, Day, Draft, Member } from '@/models/types';
import { Random } from '@/services/sample/random';
import type { Device } from './testing/device';
import { startJob } from './testing/job';
import { HOUR, MINUTE } from './testing/timeline';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

const STEPS = 60;

/** For each task, counted day by day and without the code that is on trial. */
function daysPlanned(activities: Iterable<Activity>, isWorked: (day: Day) => boolean) {
  const days: Record<string, number> = {};
  for (const { id, continues, deleted, plannedStart, plannedFinish } of activities) {
    if (deleted) continue;
    days[continues ?? id] ??= 0;
    days[continues ?? id] += daysFrom(plannedStart as Day, plannedFinish as Day).filter(isWorked).length;
  }
  return days;
}

/** Answers as any user might, but never with a copy, which is more work by design. */
function planAnswering(wanted: Move[], { tab }: Device, random: Random) {
  const { today, thisWeek } = tab.state!;
  const me = memberOf(tab.plan.setup, site.users[1].id) as Member;
  const context = { plan: tab.plan, me, today, thisWeek, now: tab.project!.now(), newId: () => random.id() };
  const answers: Answers = {};
  for (;;) {
    const planned = planMoves(wanted, answers, context);
    const { question } = planned;
    if (!question) return planned;
    if (question.ask === 'owner') answers.owner = 'foremen';
    else if (question.ask === 'leave') answers.leave = random.pick(question.choices.slice(1));
    else answers.reason = question.need === 'miss' || random.chance(0.5) ? { category: 'weather' } : null;
  }
}

test.each([
  [1, [1, 2, 3, 4, 5]],
  [2, [1, 2, 3, 4, 5]],
  [3, [1, 2, 3, 4, 5, 6]],
  [4, [0, 1, 2, 3, 4]],
  [5, [1, 3, 4]],
])('no moves, splits, pushes and Undos change the working days planned (seed %i)', async (seed, workingDays) => {
  const { world, phone } = await startJob(site);
  const random = new Random(seed);
  const { tab } = phone;
  const isWorked = (day: Day) => workingDays.includes(weekdayOf(day));
  const nearDays = () => daysFrom(addDays(tab.state!.today, -4), addDays(tab.state!.today, 16)).filter(isWorked);

  const tasks = [1, 2, 3, 5, 8].map((length) => {
    const days = nearDays().slice(random.between(0, 1)).slice(0, length);
    const details = { title: `${length} days`, companyId: 'concrete', locationId: 'level' };
    return moves.create(`task${length}`, { ...details, plannedStart: days[0], plannedFinish: days.at(-1) });
  });
  await tab.edit({ kind: 'project', targetId: world.project.id, set: { workingDays } }, ...tasks);
  const planned = daysPlanned(tab.plan.all(), isWorked);

  function anyMove(activity: Activity): Move {
    if (activity.committedWeek && random.chance(0.5)) return { kind: 'push', activity };
    const plannedStart = random.pick(nearDays());
    const to = { week: weekOf(plannedStart, tab.plan.setup.project), plannedStart };
    return { kind: 'place', activity, to: random.chance(0.15) ? null : to };
  }

  let undos: Draft[][] = [];
  const seen = { splits: 0, undos: 0 };
  for (let step = 0; step < STEPS; step++) {
    phone.online = random.chance(0.6);
    if (random.chance(0.15)) {
      await world.timeline.runFor(MINUTE);
      world.timeline.skip(random.between(1, 30) * HOUR);
      await tab.sync();
      undos = [];
    }
    if (undos.length > 0 && random.chance(0.3)) {
      expect(await tab.edit(...undos.pop()!)).toMatchObject({ saved: true });
      seen.undos++;
    } else {
      const chosen = [...tab.plan.all()].filter(({ deleted }) => !deleted && random.chance(0.3));
      const { drafts, moved } = planAnswering(chosen.map(anyMove), phone, random);
      if (drafts.length === 0) continue;
      const result = await tab.edit(...drafts);
      expect(result).toMatchObject({ saved: true });
      if (result.saved) undos.push(result.undo);
      seen.splits += moved.filter(({ split }) => split?.rest).length;
    }
    expect(daysPlanned(tab.plan.all(), isWorked), `after step ${step}`).toEqual(planned);
  }

  phone.online = true;
  await tab.sync();
  expect(tab.state!.queue).toEqual([]);
  expect(daysPlanned((await world.snapshot()).activities, isWorked)).toEqual(planned);
  expect(seen.splits).toBeGreaterThan(3);
  expect(seen.undos).toBeGreaterThan(3);
});

/** Four days of work from Thursday 7 January, in the backlog of two devices that have lost their signal. */
async function startApart() {
  const { world, phone, office } = await startJob(site);
  const random = new Random(1);
  const details = { title: 'Frame', companyId: 'concrete', locationId: 'level' };
  await office.tab.edit(moves.create('b', { ...details, plannedStart: '2027-01-07', plannedFinish: '2027-01-12' }));
  await world.timeline.runFor(MINUTE);
  phone.online = office.online = false;

  async function move(device: Device, id: string, date: number) {
    const plannedStart = addDays('2026-12-31', date);
    const to = { week: weekOf(plannedStart, device.tab.plan.setup.project), plannedStart };
    const wanted: Move = { kind: 'place', activity: device.tab.plan.activity(id)!, to };
    await device.tab.edit(...planAnswering([wanted], device, random).drafts);
    await world.timeline.runFor(MINUTE);
  }

  /** The task's parts on the server, once these devices have synced in turn. */
  async function partsAfter(devices: Device[]) {
    for (const device of devices) {
      device.online = true;
      await device.tab.sync();
    }
    const { activities } = await world.snapshot();
    return activities
      .filter(({ title, deleted }) => title === 'Frame' && !deleted)
      .map(({ status, plannedStart, plannedFinish }) => `${plannedStart.slice(8)}-${plannedFinish.slice(8)} ${status}`)
      .sort();
  }

  return { phone, office, move, partsAfter };
}

describe.each(['first', 'last'])('two devices split one task offline, and the later split arrives %s', (arrival) => {
  const inTurn = (earlier: Device, later: Device) => (arrival === 'first' ? [later, earlier] : [earlier, later]);

  test.each([
    [7, ['07-08 committed', '11-12 backlog']],
    [8, ['08-08 committed', '11-13 backlog']],
    [4, ['04-07 committed']],
    [14, ['14-15 committed', '18-19 backlog']],
  ])('from day %i it leaves %j', async (date, parts) => {
    const { phone, office, move, partsAfter } = await startApart();
    await move(office, 'b', 7);
    await move(phone, 'b', date);
    expect(await partsAfter(inTurn(office, phone))).toEqual(parts);
  });

  test('a remainder that was promised meanwhile stays as it is', async () => {
    const { phone, office, move, partsAfter } = await startApart();
    await move(office, 'b', 7);
    await move(office, remainderId('b', '2027-W01'), 13);
    await move(phone, 'b', 7);
    expect(await partsAfter(inTurn(office, phone))).toEqual(['07-08 committed', '13-14 committed']);
  });
});
