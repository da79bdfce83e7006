import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import * as draftTo from '@/models/changes/drafts';
import type { Move } from '@/models/moves/moveTypes';
import { addDays, daysFrom, weekdayOf } from '@/models/plan/weeks';
import type { Activity, Day, Draft } from '@/models/types';
import { Random } from '@/services/sample/random';
import { startCrew } from './testing/crew';
import type { Device } from './testing/device';
import { startJob } from './testing/job';
import { Person } from './testing/person';
import { HOUR, MINUTE } from './testing/timeline';
import { startSite, type Site } from './testing/world';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

const STEPS = 60;

const daysPlanned = (activities: Iterable<Activity>) =>
  Object.fromEntries([...activities].map(({ id, days }) => [id, days.length]));

/** Answers as any user might, but never with Continue, which is more work by design. */
const personAt = ({ tab }: Device, random: Random) =>
  new Person(tab, (question) => {
    if (question.ask === 'leave') return { leave: random.pick(question.choices.filter((each) => each !== 'continue')) };
    const gives = question.ask === 'reason' && (question.need === 'miss' || random.chance(0.5));
    return question.ask === 'reason' ? { reason: gives ? { category: 'weather' } : null } : { owner: 'foremen' };
  });

test.each([
  [1, [1, 2, 3, 4, 5]],
  [2, [1, 2, 3, 4, 5]],
  [3, [1, 2, 3, 4, 5, 6]],
  [4, [0, 1, 2, 3, 4]],
  [5, [1, 3, 4]],
])("no moves, pushes and Undos change a task's length (seed %i)", async (seed, workingDays) => {
  const { world, phone } = await startJob(site);
  const random = new Random(seed);
  const { tab } = phone;
  const isWorked = (day: Day) => workingDays.includes(weekdayOf(day));
  const nearDays = () => daysFrom(addDays(tab.state!.today, -4), addDays(tab.state!.today, 16)).filter(isWorked);

  const tasks = [1, 2, 3, 5, 8].map((length) => {
    const days = nearDays().slice(random.between(0, 1)).slice(0, length);
    const details = { title: `${length} days`, companyId: 'concrete', locationId: 'level' };
    return draftTo.create(`task${length}`, { ...details, plannedStart: days[0], plannedFinish: days.at(-1) });
  });
  await tab.edit({ kind: 'project', targetId: world.project.id, set: { workingDays } }, ...tasks);
  const planned = daysPlanned(tab.plan.all());

  function anyMove(activity: Activity): Move {
    const card = { activity, week: activity.committedWeek };
    if (card.week && random.chance(0.5)) return { ...card, kind: 'push', day: tab.state!.today };
    if (random.chance(0.15)) return { ...card, kind: 'toBacklog' };
    return { ...card, kind: 'place', to: { start: random.pick(nearDays()) } };
  }

  let undos: Draft[][] = [];
  const seen = { long: 0, undos: 0 };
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
      const drafts = personAt(phone, random).move(chosen.map(anyMove));
      if (drafts.length === 0) continue;
      const result = await tab.edit(...drafts);
      expect(result).toMatchObject({ saved: true });
      if (result.saved) undos.push(result.undo);
      seen.long += [...tab.plan.all()].filter(({ promises }) => promises.length > 1).length;
    }
    expect(daysPlanned(tab.plan.all()), `after step ${step}`).toEqual(planned);
  }

  phone.online = true;
  await tab.sync();
  expect(tab.state!.queue).toEqual([]);
  expect(daysPlanned((await world.snapshot()).activities)).toEqual(planned);
  expect(seen.long).toBeGreaterThan(3);
  expect(seen.undos).toBeGreaterThan(3);
});

describe.each(['first', 'last'])('two devices place one task offline, and the later move arrives %s', (arrival) => {
  test.each([
    [7, ['7 8 11 12', 'open: 7 8']],
    [8, ['8 11 12 13', 'open: 8']],
    [4, ['4 5 6 7', 'open: 4 5 6 7']],
    [14, ['14 15 18 19', 'open: 14 15']],
  ])('from day %i it leaves %j', async (date, expected) => {
    const { plan, office, foreman, shown } = await startCrew(site, arrival === 'first' ? 'foreman' : 'office');
    await plan([7, 8, 11, 12], null);
    await office.drag(7);
    await foreman.drag(date);
    expect(await shown()).toEqual(expected);
  });
});
