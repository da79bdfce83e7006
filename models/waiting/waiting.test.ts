import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../../constants/limits';
import { groupBacklog } from '../board/backlogGroups';
import { electrician } from '../board/testing/plan';
import * as draftTo from '../changes/drafts';
import { idsOf } from '../lists';
import { carryAll, commitAll, copyToNextWeek } from '../moves/batches';
import { closeDay, openDay, pushesOff } from '../moves/daysOff';
import { jan, jans, on, Site, span } from '../moves/testing/site';
import { constraintOf } from '../plan/setup';
import { addWorkingDays, countWorkingDays } from '../plan/workingDays';
import { countsOf, summarise } from '../insights/counts';
import { namedCausesOf, tasksToFollow } from './choices';
import { constraintRows, openConstraintRows } from './constraints';
import { brokenHandOffsOf } from './handOffs';
import { followOn } from '../moves/followOn';
import { attach } from '../changes/drafts';
import { dueSoon } from './log';
import { movesBehind } from '../moves/moveBehind';

const [W1, W2] = ['2027-W01', '2027-W02'];

let site: Site;
beforeEach(() => void (site = new Site()));

const constraint = (id: string, set: object) => ({ kind: 'constraint', targetId: id, set }) as const;
const raise = (id: string, set = {}) => site.setUp(constraint(id, { name: id, category: 'materials', ...set }));
const link = (id: string, to: string) => site.save([attach(site.get(id), to)]);
const wait = (id: string, first: number, last = first, values = {}) =>
  site.wait(id, { ...span(first, last), ownerId: 'Maria', ...values });
const troubles = (id: string) =>
  brokenHandOffsOf(site.get(id), site.plan, site.context.thisWeek).map(
    ({ follows, trouble }) => `${follows.id} ${trouble}`,
  );

describe('a constraint', () => {
  it('is needed the working day before its first task, unless a date is typed, and late ones come first', () => {
    raise('RFI');
    raise('Crane', { neededBy: jan(5) });
    raise('Unused');
    for (const date of [13, 11]) link(wait(`T${date}`, date).id, 'RFI');
    const rows = openConstraintRows(site.plan, W1);
    expect(rows.map(({ constraint: { id }, neededBy, tasks }) => [id, neededBy, tasks.map((task) => task.id)])).toEqual(
      [
        ['Crane', jan(5), []],
        ['RFI', jan(8), ['T11', 'T13']],
        ['Unused', null, []],
      ],
    );
  });

  it('keeps its work out of Commit all and Carry all, and asks before it is promised singly', () => {
    raise('RFI');
    link(wait('planned', 11).id, 'RFI');
    link(site.promise('missed', span(-2)).id, 'RFI');
    expect([...commitAll(site.live, W2, site.context), ...carryAll(site.live, W2, site.context)]).toEqual([]);
    expect(site.ask([{ kind: 'commit', activity: site.get('planned'), week: null, into: W2 }])?.ask).toBe('waiting');
    site.setUp(constraint('RFI', { cleared: true }));
    expect([...commitAll(site.live, W2, site.context), ...carryAll(site.live, W2, site.context)]).toHaveLength(2);
  });

  it('leaves the days that it held up over, with no miss, also once it is cleared', () => {
    wait('T', -2, 12);
    raise('RFI');
    link('T', 'RFI');
    site.at(11).setUp(constraint('RFI', { cleared: true }));
    const { missed } = groupBacklog(site.plan, W2, W2, site.plan.setup.project);
    expect(missed).toMatchObject([{ days: jans(4, 5, 6, 7, 8), miss: undefined }]);
    site.move(carryAll(site.live, W2, site.context));
    expect(site.get('T').days).toEqual(jans(-2, -1, 0, 1, 11, 12, 13, 14, 15, 18, 19));
    expect(site.cards(W1)).toEqual([]);
  });

  it('has its tasks moved whole, with the days that it held up, and promises none of them', () => {
    wait('held', 7, 12);
    wait('allHeld', 4, 5);
    wait('ahead', 21, 22);
    raise('RFI');
    for (const { id } of site.live) link(id, 'RFI');
    site.at(13).move(movesBehind(site.live, 5, site.context));
    expect(site.live.map(({ days, promises }) => [days, promises])).toEqual([
      [jans(14, 15, 18, 19), []],
      [jans(13, 14), []],
      [jans(28, 29), []],
    ]);
  });

  it('has no promised day moved with its tasks', () => {
    site.promise('running', jans(7, 8, 11));
    site.promise('nextWeek', span(12));
    site.move(movesBehind(site.live, 5, site.context));
    expect(site.live.map(({ days }) => days)).toEqual([jans(7, 8, 18), jans(12)]);
  });

  it('lays a miss at the door of the company that has taken over its clearing', () => {
    raise('RFI', { companyId: 'Electrical' });
    link(site.promise('T', span(7)).id, 'RFI');
    site.setUp({ kind: 'company', targetId: 'Electrical', set: { deleted: true, reassignTo: 'Concrete' } });
    const [{ reason }] = namedCausesOf(site.live, site.plan.setup, site.plan.activity);
    expect(reason.companyId).toBe('Concrete');
  });

  it('is edited by the company that raised it or must clear it', () => {
    raise('theirs');
    raise('toClear', { companyId: 'Electrical' });
    site.me = electrician;
    raise('raised');
    const mayClear = (id: string) => !site.check(constraint(id, { cleared: true })).problem;
    expect(['theirs', 'toClear', 'raised'].map(mayClear)).toEqual([false, true, true]);
    site.setUp(constraint('raised', { cleared: true }));
    expect(constraintOf(site.plan.setup, 'raised')).toMatchObject({
      clearedOn: jan(6),
      history: [{ edits: [{ field: 'created' }] }, { by: 'Amir', edits: [{ field: 'cleared', to: 'true' }] }],
    });
  });

  it('is kept beside one that somebody attached offline, and is not copied', () => {
    site.promise('T', span(7));
    const phone = site.offline();
    link('T', 'RFI');
    phone.save([attach(phone.get('T'), 'Crane')]);
    expect(
      site
        .sync(phone)
        .get('T')
        .waitsFor.map(({ id }) => id)
        .sort(),
    ).toEqual(['Crane', 'RFI']);
    site.move([copyToNextWeek(site.cards(W1)[0], site.context)]);
    expect(site.cards(W2)[0].activity.waitsFor).toEqual([]);
  });

  it('is refused past the limit of links', () => {
    wait('T', 11);
    for (let count = 0; count < LIMITS.linksPerTask; count++) link('T', `c${count}`);
    expect(site.check(attach(site.get('T'), 'more')).problem?.code).toBe('too_many_links');
  });

  it('is ranked, with the late company, by the promises that it cost', () => {
    const reasons = [
      { constraintId: 'RFI' },
      { constraintId: 'Crane', companyId: 'Concrete' },
      { constraintId: 'RFI' },
    ];
    reasons.forEach((cause, index) =>
      site.save([draftTo.incomplete(site.promise(`T${index}`, span(5)), W1, { category: 'other', ...cause })]),
    );
    expect(summarise(site.live.flatMap(countsOf), { weeks: [W1], thisWeek: W1 })).toMatchObject({
      constraints: [
        { id: 'RFI', count: 2 },
        { id: 'Crane', count: 1 },
      ],
      lateCompanies: [{ id: 'Concrete', count: 1 }],
    });
  });
});

describe('what is offered', () => {
  it('for a miss is what all of the work waited for, unless that was out of the way before it began', () => {
    raise('early');
    raise('late', { companyId: 'Electrical' });
    raise('own');
    site.promise('A', span(7, 8));
    site.promise('B', span(8));
    wait('before', 6, 7, { companyId: 'Electrical' });
    for (const id of ['early', 'late', 'own', 'before']) link('A', id);
    link('B', 'own');
    site.setUp(constraint('early', { cleared: true }));
    site.at(8).setUp(constraint('late', { cleared: true }));
    const offered = (...ids: string[]) =>
      namedCausesOf(
        ids.map((id) => site.get(id)),
        site.plan.setup,
        site.plan.activity,
      ).map(({ reason }) => reason);
    expect(offered('A')).toEqual([
      { category: 'materials', constraintId: 'own' },
      { category: 'materials', constraintId: 'late', companyId: 'Electrical' },
      { category: 'prerequisiteWork', companyId: 'Electrical' },
    ]);
    expect(offered('A', 'B')).toEqual([{ category: 'materials', constraintId: 'own' }]);
  });

  it('to follow is the nearest earlier work, or whatever is searched for', () => {
    wait('first', 7);
    wait('second', 11);
    wait('Tabiquería', 20);
    const waiting = [wait('T', 13)];
    expect(idsOf(tasksToFollow(waiting, '', site.plan))).toEqual(['second', 'first']);
    expect(idsOf(tasksToFollow(waiting, ' TABIQUERIA roof', site.plan))).toEqual(['Tabiquería']);
  });

  it('in the huddle is what is late or needed within three working days', () => {
    for (const date of [5, 11, 12]) raise(`by${date}`, { neededBy: jan(date) });
    raise('cleared', { neededBy: jan(6), cleared: true });
    const due = dueSoon(constraintRows(site.plan, W1), jan(6), site.plan.setup.project);
    expect(due.map(({ constraint: { id } }) => id)).toEqual(['by5', 'by11']);
  });
});

describe('a hand-off', () => {
  it('warns when what it follows ends too late, is missed or waits, and at no other time', () => {
    raise('RFI');
    wait('T', 12);
    for (const [id, first, last] of [
      ['late', 11, 13],
      ['sameDay', 11, 12],
      ['worked', -3, -2],
      ['waits', 11, 11],
      ['deleted', 18, 18],
    ] as const) {
      link('T', wait(id, first, last).id);
    }
    link('waits', 'RFI');
    link('T', site.promise('missed', span(-2)).id);
    link('T', site.promise('finished', span(8)).id);
    site.save([draftTo.complete(site.get('finished'), W1), draftTo.remove(site.get('deleted'))]);
    expect(troubles('T')).toEqual(['late late', 'waits waiting', 'missed missed']);
    site.save([draftTo.restore(site.get('deleted'))]);
    expect(troubles('T')).toContain('deleted late');
  });

  it('refuses a circle with its names, and survives one that two devices made', () => {
    for (const id of ['A', 'B', 'C']) wait(id, 11, 12);
    link('B', 'A');
    const phone = site.offline();
    link('C', 'B');
    expect(site.check(attach(site.get('A'), 'C')).problem).toMatchObject({
      code: 'circle',
      titles: ['A', 'C', 'B', 'A'],
    });
    phone.save([attach(phone.get('A'), 'C')]);
    const { moves } = followOn([site.sync(phone).get('A')], { ...site.context, plan: site.plan });
    expect(moves.map(({ activity }) => activity.id)).toEqual(['B', 'C']);
  });

  it('moves what follows, as far as it is unpromised and the user’s, and names the rest', () => {
    const own = { companyId: 'Electrical', ownerId: 'Amir' };
    wait('A', 11, 12, own);
    for (const [id, follows, first] of [
      ['B', 'A', 13],
      ['C', 'B', 14],
      ['far', 'C', 28],
    ] as const)
      link(wait(id, first, first, own).id, follows);
    link(wait('other', 13).id, 'A');
    link(site.promise('promised', span(13), own).id, 'A');
    site.me = electrician;
    site.move([{ kind: 'schedule', activity: site.get('A'), week: null, to: on(14) }]);
    const { moves, left } = followOn([site.get('A')], { ...site.context, plan: site.plan });
    site.move(moves);
    expect(['B', 'C', 'far'].map((id) => site.get(id).days)).toEqual([jans(18), jans(19), jans(28)]);
    expect(left.map(({ id }) => id).sort()).toEqual(['other', 'promised']);
  });
});

describe('an outline', () => {
  const moveTo = (where: Site, date: number) =>
    where.move([{ kind: 'schedule', activity: where.get('T'), week: null, to: on(date) }]);

  it.each([
    [[18, 25], 2],
    [[18, 11], 0],
  ])('that is moved offline to %j keeps the days that are then promised, with %i notices', (dates, notices) => {
    wait('T', 11, 12);
    const phone = site.offline();
    for (const date of dates) moveTo(phone, date);
    site.at(7).move(commitAll(site.live, W2, site.context));
    const { promises, conflicts } = site.sync(phone).get('T');
    expect([promises.map(({ days }) => days), conflicts.length]).toEqual([[jans(11, 12)], notices]);
  });
});

describe('a day off', () => {
  it('pushes what lies on it, outlines too, and later moves skip it', () => {
    site.promise('firm', span(7, 8));
    wait('outline', 7);
    wait('later', 8);
    site.setUp(closeDay(site.plan.setup.project, jan(7)));
    site.setUp(closeDay(site.plan.setup.project, jan(11)));
    const { moved } = site.move(pushesOff(jan(7), site.plan.backlog(), site.context), {
      reason: { category: 'other' },
    });
    expect(moved.map(({ after, missed }) => [after.days, missed])).toEqual([
      [jans(8, 12), true],
      [jans(8), false],
    ]);
    site.setUp(openDay(site.plan.setup.project, jan(7)));
    expect([site.plan.setup.project.daysOff, site.get('outline').days]).toEqual([jans(11), jans(8)]);
  });

  it('pushes work past all of several days at once', () => {
    site.promise('both', span(6, 8));
    wait('endsThere', 7);
    site.promise('goesOn', jans(8, 11, 12));
    site.move(pushesOff(jans(7, 8, 11), site.plan.backlog(), site.context), { reason: { category: 'weather' } });
    expect(site.live.map(({ days }) => days)).toEqual([jans(6, 12, 13), jans(12), jans(12, 13, 14)]);
  });

  it('is left out when working days are counted, both ways', () => {
    const calendar = { weekStartDay: 1, daysOff: jans(8, 9, 11, 12) };
    expect([addWorkingDays(jan(7), 1, calendar), addWorkingDays(jan(14), -2, calendar)]).toEqual(jans(13, 7));
    expect(countWorkingDays(span(4, 15), calendar)).toBe(7);
  });

  it('cannot be in an ended week, and is a planner’s to close', () => {
    const { project } = site.plan.setup;
    expect(site.check(closeDay(project, jan(1))).problem?.code).toBe('week_closed');
    site.me = electrician;
    expect(site.check(closeDay(project, jan(8))).problem?.code).toBe('forbidden');
  });
});
