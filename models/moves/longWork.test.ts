import { describe, expect, it } from 'vitest';
import { groupBacklog } from '../board/backlogGroups';
import { setup } from '../board/testing/plan';
import { contestedFields, putBack } from '../changes/conflicts';
import * as draftTo from '../changes/drafts';
import { standingOf } from '../plan/promises';
import { carryAll, commitAll, copyToNextWeek } from './batches';
import { replanWeek } from './suggestions';
import { jan, jans, on, Site, span } from './testing/site';

const [W1, W2, W3] = ['2027-W01', '2027-W02', '2027-W03'];
const RAIN = { category: 'weather', note: 'Poured all day' } as const;
const dates = (days: readonly string[]) => days.map((day) => Number(day.slice(-2))).join(' ');

/** Thursday and Friday, promised and firm, then Monday to Wednesday. */
function siteWith(days = jans(7, 8, 11, 12, 13)) {
  const site = new Site();
  site.promise('T', days);
  return site;
}

/** The task's days, then each card that shows. */
const shown = (site: Site) => [
  dates(site.get('T').days),
  ...site.get('T').promises.flatMap((promise) => {
    const standing = standingOf(promise, site.context.thisWeek);
    return standing
      ? `${standing}${promise.slipped && standing !== 'incomplete' ? ', slipped' : ''}: ${dates(promise.days)}`
      : [];
  }),
];
const backlog = (site: Site, week: string) =>
  Object.values(groupBacklog(site.plan, week, site.context.thisWeek, setup.project))
    .flat()
    .map(({ group, days }) => `${group}: ${dates(days)}`);

const card = (site: Site, week: string | null = W1) => ({ activity: site.get('T'), week });
const carry = (site: Site, week = W2, reason = null as typeof RAIN | null) =>
  site.move(carryAll(site.live, week, site.context), { reason });
const commit = (site: Site, week = W2) => site.move(commitAll(site.live, week, site.context), { owner: 'foremen' });
const push = (site: Site) => site.move([{ ...card(site), kind: 'push', day: site.today }], { reason: RAIN });
const drag = (site: Site, date: number, answers = {}, week: string | null = W1) =>
  site.move([{ ...card(site, week), kind: 'place', to: on(date) }], answers);
const complete = (site: Site, week = W1, allDone = false) =>
  site.save([draftTo.complete(site.get('T'), week, { allDone })]);
const miss = (site: Site, week = W1) => site.save([draftTo.incomplete(site.get('T'), week, RAIN)]);
const reopen = (site: Site, week = W1) => site.save([draftTo.reopen(site.get('T'), week)]);

describe('a late Complete', () => {
  it('takes back what was carried, with no slip, and clearing it gives that back', () => {
    const site = siteWith().at(11, 7);
    carry(site);
    expect(shown(site)).toEqual(['11 12 13 14 15', 'unmarked: 7 8', 'open: 11 12 13 14 15']);
    complete(site.at(11, 15));
    expect(shown(site)).toEqual(['7 8 11 12 13', 'complete: 7 8', 'open: 11 12 13']);
    reopen(site);
    expect(shown(site)).toEqual(['11 12 13 14 15', 'unmarked: 7 8', 'open: 11 12 13 14 15']);
  });

  it('stands when it was made before a carry that gave a reason', () => {
    const site = siteWith();
    const phone = site.offline().at(8);
    complete(phone);
    carry(site.at(11), W2, RAIN);
    expect(shown(site)[1]).toBe('incomplete: 7 8');
    expect(shown(site.sync(phone))).toEqual(['7 8 11 12 13', 'complete: 7 8', 'open: 11 12 13']);
    expect(site.get('T').conflicts).toEqual([]);
  });

  it.each([9, 15])('made at %i o’clock overrules a push at noon, and the office is told', (hour) => {
    const site = siteWith(jans(6, 7, 8));
    const phone = site.offline().at(7, hour);
    complete(phone);
    push(site.at(7));
    expect(shown(site.sync(phone))).toEqual(['6 7 8', 'complete: 6 7 8']);
    const [conflict, ...others] = site.get('T').conflicts;
    expect([conflict.deviceId, conflict.reason, others]).toEqual(['office', RAIN, []]);
    expect(contestedFields(site.get('T'), conflict).map(({ field }) => field)).toEqual(['days']);
    expect(putBack(site.get('T'), conflict, { ...site.context, setup })).toBeNull();
    reopen(site.at(7, 16));
    expect(shown(site)).toEqual(['6 8 11', 'incomplete: 6 8']);
  });

  it('counts a job once when both of its cards are completed', () => {
    const site = siteWith(jans(8)).at(11);
    carry(site);
    complete(site, W2);
    complete(site.at(12));
    expect(shown(site)).toEqual(['8', 'complete: 8', 'done: 11']);
    reopen(site);
    expect(shown(site)).toEqual(['11', 'unmarked: 8', 'complete: 11']);
  });

  it('adds no days when two people complete the card on different days', () => {
    const site = siteWith(jans(5, 6)).at(4);
    const phone = site.offline().at(8);
    drag(site, 7, { reason: null });
    complete(site.at(8, 9));
    complete(phone);
    expect(shown(site.sync(phone))).toEqual(['7 8', 'complete, slipped: 7 8']);
  });

  it('counts it once when two missed weeks are completed after the week to which both were carried', () => {
    const site = siteWith();
    commit(site);
    carry(site.at(18), W3);
    for (const week of [W3, W1, W2]) complete(site.at(22), week);
    expect(shown(site)).toEqual(['7 8 11 12 13', 'complete: 7 8', 'complete: 11 12 13', 'done: 18 19 20 21 22']);
    reopen(site, W2);
    expect(shown(site).slice(2)).toEqual(['unmarked: 11 12 13', 'complete: 18 19 20 21 22']);
  });

  it('takes only the days that were carried', () => {
    const site = siteWith().at(11);
    site.move([{ ...card(site), kind: 'place', to: on(11, 1) }], { reason: null });
    expect(shown(site)[0]).toBe('7 11 12 13 14');
    complete(site);
    expect(shown(site)).toEqual(['7 8 11 12 13', 'complete: 7 8', 'open: 11 12 13']);
  });

  it('leaves over the days that its author did not see', () => {
    const site = siteWith();
    const phone = site.offline().at(8);
    drag(site.at(4), 4);
    complete(phone);
    expect(shown(site.sync(phone))[1]).toMatch(/^complete.*: 7 8$/);
    expect(backlog(site, W2)).toEqual(['missed: 4 5 6']);
  });
});

describe('carrying', () => {
  it.each([
    [carry, commit],
    [commit, carry],
  ])('gives one card with Commit all, in either order (%#)', (first, second) => {
    const site = siteWith().at(8);
    miss(site);
    const phone = site.offline();
    const alone = site.offline();
    first(site.at(11, 7));
    second(phone.at(11, 9));
    first(alone.at(11, 7));
    second(alone.at(11, 9));
    for (const each of [site.sync(phone), alone]) {
      expect(shown(each)).toEqual(['11 12 13 14 15', 'incomplete: 7 8', 'open: 11 12 13 14 15']);
    }
  });

  it('cannot be got round by scheduling the miss', () => {
    const site = siteWith(jans(5, 6)).at(11);
    expect(site.move([{ ...card(site, null), kind: 'schedule', to: on(18) }]).obstacles).toEqual(['noDays']);
  });

  it('keeps the distance between misses', () => {
    const site = new Site();
    for (const date of [7, 5, 6]) site.promise(`T${date}`, span(date));
    carry(site.at(11));
    expect([5, 6, 7].map((date) => dates(site.get(`T${date}`).days))).toEqual(['11', '12', '13']);
  });

  it('lists two missed weeks once, and carries both', () => {
    const site = siteWith();
    commit(site);
    expect(backlog(site.at(18), W3)).toEqual(['missed: 7 8 11 12 13']);
    carry(site, W3, RAIN);
    expect(shown(site)).toEqual(['18 19 20 21 22', 'incomplete: 7 8', 'incomplete: 11 12 13', 'open: 18 19 20 21 22']);
  });

  it('takes the days that are left', () => {
    const site = siteWith(jans(4, 5, 6, 7, 8));
    miss(site);
    site.move([{ ...card(site), kind: 'place', to: on(11, 3) }]);
    expect(shown(site)).toEqual(['4 5 11 12 13', 'incomplete: 4 5 6 7 8', 'open: 11 12 13']);
    expect(backlog(site, W2)).toEqual([]);
  });

  it('is what copying a miss does, and never goes to a day off', () => {
    const site = siteWith(jans(5, 6));
    miss(site);
    site.move([copyToNextWeek(site.cards(W1)[0], site.context)]);
    expect([site.live.length, ...shown(site)]).toEqual([1, '12 13', 'incomplete: 5 6', 'open: 12 13']);
    expect(replanWeek(site.get('T'), W1, setup.project, site.at(16).context)).toBe(W3);
  });

  it('stays a miss when the Incomplete is taken back', () => {
    const site = siteWith(jans(5, 6));
    miss(site);
    carry(site);
    reopen(site);
    expect(shown(site)).toEqual(['11 12', 'unmarked: 5 6', 'open: 11 12']);
  });
});

describe('a push', () => {
  it('meets a promise of the next week, and is undone', () => {
    const site = siteWith().at(7);
    const phone = site.offline().at(7, 13);
    commit(site);
    push(phone);
    expect(shown(site.offline().sync(phone))).toEqual(['8 11 12 13 14', 'incomplete: 8', 'open: 11 12 13 14']);
    phone.undo();
    expect(shown(site.sync(phone))).toEqual(['7 8 11 12 13', 'open: 7 8', 'open: 11 12 13']);
  });

  it('leaves a gap, and the days that stayed are taken as worked', () => {
    const site = siteWith(jans(4, 5, 6, 7, 8));
    push(site);
    expect(shown(site)).toEqual(['4 5 7 8 11', 'incomplete: 4 5 7 8']);
    expect(backlog(site.at(11), W2)).toEqual(['planned: 11']);
    commit(site);
    expect(shown(site)[2]).toBe('open: 11');
  });

  it('keeps a Saturday', () => {
    const site = siteWith(jans(7, 8, 9)).at(7);
    push(site);
    expect(shown(site)[0]).toBe('8 9 11');
  });

  it('is no miss once the days have come back', () => {
    const site = siteWith().at(7, 7);
    push(site);
    drag(site.at(7, 9), 7);
    complete(site);
    expect(shown(site)).toEqual(['7 8 11 12 13', 'complete: 7 8']);
  });

  it('happens once when two people make it', () => {
    const site = siteWith().at(7);
    const phone = site.offline().at(7, 13);
    push(site);
    push(phone);
    expect([...shown(site.sync(phone)), site.get('T').conflicts]).toEqual(['8 11 12 13 14', 'incomplete: 8', []]);
  });

  it('stays a miss when the days that stayed are completed', () => {
    const site = siteWith().at(7);
    push(site);
    complete(site.at(8));
    expect(shown(site)).toEqual(['8 11 12 13 14', 'incomplete: 8']);
  });
});

describe('a finished task', () => {
  it('stays as it is under a stale Commit all', () => {
    const site = new Site().at(4);
    site.wait('T', { days: jans(4, 5) });
    const phone = site.offline().at(8);
    commit(site, W1);
    complete(site.at(5));
    commit(phone, W1);
    expect(shown(site.sync(phone))).toEqual(['4 5', 'complete: 4 5']);
  });

  it('asks before it is planned again, and overrules a move that did not', () => {
    const site = siteWith(jans(5, 6));
    const phone = site.offline().at(6, 15);
    complete(site);
    drag(phone, 11, { leave: 'withdrawn' });
    expect(shown(site.sync(phone))).toEqual(['5 6', 'complete: 5 6', 'done: 11 12']);
    expect(site.get('T').conflicts.map(({ deviceId }) => deviceId)).toEqual(['phone']);
    expect(site.ask([{ ...card(site), kind: 'toBacklog' }])?.ask).toBe('again');
    drag(site.at(7), 13, { again: true });
    expect(shown(site)).toEqual(['5 6 13 14', 'complete: 5 6', 'open: 13 14']);
  });

  it('comes of "All of it is done", which can be cleared', () => {
    const site = siteWith();
    commit(site);
    complete(site.at(8), W1, true);
    expect([site.get('T').finished, ...shown(site)]).toEqual([true, '7 8', 'complete: 7 8', 'done: 11 12 13']);
    reopen(site);
    expect(shown(site)).toEqual(['7 8 11 12 13', 'open: 7 8', 'open: 11 12 13']);
  });
});

describe('one record', () => {
  it('keeps a note and a crew when its days come into one week', () => {
    const site = siteWith().at(4);
    site.save([draftTo.edit(site.get('T'), { description: 'Gate 2', crewSize: 4 })]);
    drag(site, 4);
    expect(shown(site)).toEqual(['4 5 6 7 8', 'open: 4 5 6 7 8']);
    expect([site.get('T').description, site.get('T').promises[0].crewSize]).toEqual(['Gate 2', 4]);
  });

  it('gains no days when a card that its days have left is dragged', () => {
    const site = siteWith(jans(19, 20));
    drag(site, 12, {}, W3);
    drag(site, 14, {}, W3);
    expect(shown(site)).toEqual(['14 15', 'open: 14 15']);
  });

  it('promises only the days that lie in the week', () => {
    const site = new Site().at(11);
    site.wait('T', span(6, 11));
    commit(site);
    expect(shown(site)).toEqual(['6 7 8 11', 'open: 11']);
  });

  it('goes on in the next week with Continue, and makes no copy', () => {
    const [long, short] = [siteWith().at(7), siteWith(jans(7, 8)).at(7)];
    for (const site of [long, short]) drag(site, 12, { leave: 'continue' });
    expect(shown(long)).toEqual(['7 8 12 13 14', 'open: 7 8', 'open: 12 13 14']);
    expect([short.live.length, ...shown(short)]).toEqual([1, '7 8 12 13', 'open: 7 8', 'open: 12 13']);
  });

  it('leaves an ended week its place, crew and company', () => {
    const site = siteWith().at(11);
    commit(site);
    site.save([draftTo.edit(site.get('T'), { locationId: 'East', crewSize: 9, companyId: 'Electrical' })]);
    expect(
      site.get('T').promises.map(({ locationId, crewSize, companyId }) => [locationId, crewSize, companyId]),
    ).toEqual([
      ['Roof', null, 'Concrete'],
      ['East', 9, 'Electrical'],
    ]);
  });

  it('takes back the later promises too when it goes to the backlog', () => {
    const site = siteWith();
    commit(site);
    site.move([{ ...card(site), kind: 'toBacklog' }], { leave: 'withdrawn' });
    expect(shown(site)).toEqual(['7 8 11 12 13', 'withdrawn: 7 8']);
    expect(site.get('T')).toMatchObject({ status: 'backlog', committedWeek: null, ...span(7, 13) });
    expect(backlog(site.at(11), W2)).toEqual(['missed: 7 8', 'planned: 11 12 13']);
  });

  it('makes one copy when two people copy it', () => {
    const site = siteWith(jans(5, 6));
    const phone = site.offline();
    for (const each of [site, phone]) each.move([copyToNextWeek(each.cards(W1)[0], each.context)]);
    expect(
      site
        .sync(phone)
        .cards(W2)
        .map(({ promise }) => promise.days),
    ).toEqual([[jan(12), jan(13)]]);
  });

  it('moves unpromised days only while nobody has promised them', () => {
    const site = siteWith();
    const phone = site.offline().at(7);
    commit(site);
    phone.move([{ ...card(phone, null), kind: 'schedule', to: on(18) }]);
    expect(shown(phone)[0]).toBe('7 8 18 19 20');
    expect(shown(site.sync(phone))[0]).toBe('7 8 11 12 13');
    expect(site.get('T').conflicts).toHaveLength(1);
  });
});
