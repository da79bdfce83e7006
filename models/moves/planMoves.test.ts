import { beforeEach, describe, expect, it } from 'vitest';
import { electrician } from '../board/testing/plan';
import * as moves from '../changes/drafts';
import { cardsFor, copyToNextWeek, intoWeek } from './batches';
import type { Move } from './moveTypes';
import { promiseNewWork } from './newWork';
import type { Destination, LaneChange } from './relocation';
import { continues, remainderId } from './remainders';
import { reasonDraft, reopenDrafts } from './corrections';
import { jan, on, Site, span } from './testing/site';

const [LAST, WEEK, NEXT] = ['2026-W53', '2027-W01', '2027-W02'];
const reason = { category: 'weather' } as const;

let site: Site;
beforeEach(() => void (site = new Site()));

const place = (id: string, to: Destination, lane?: LaneChange): Move => ({
  kind: 'place',
  activity: site.get(id),
  to,
  lane,
});
const push = (id: string): Move => ({ kind: 'push', activity: site.get(id) });
const standings = (week: string) => site.cards(week).map(({ standing }) => standing);

describe('work that runs past its week', () => {
  it('is promised up to Friday, and continues in the backlog', () => {
    site.wait('a', { ...span(7, 13), ownerId: 'Maria', crewSize: 4, reference: 'A10' });
    const { drafts } = site.move([place('a', on(7))]);
    expect(site.live).toMatchObject([
      { committedWeek: WEEK, ...span(7, 8) },
      { id: remainderId('a', WEEK), status: 'backlog', ...span(11, 13), continues: 'a', crewSize: 4, reference: null },
    ]);
    expect(continues(site.cards(WEEK)[0], site.plan)).toBe(true);
    expect(drafts).toMatchObject([{ together: 'new1' }, { together: 'new1', backlogOnly: true }]);
  });

  it('is split by quick add too, and again week after week as one task', () => {
    const details = { title: 'Frame', companyId: 'Concrete', locationId: 'Roof' };
    const days = { plannedStart: jan(8), days: 8, ownerId: 'Maria' };
    site.save(promiseNewWork('a', details, days, site.plan.setup.project).drafts);
    site.move([place(remainderId('a', WEEK), on(11))]);
    expect(site.live).toMatchObject([
      span(8),
      span(11, 15),
      { id: remainderId('a', NEXT), continues: 'a', ...span(18, 19) },
    ]);
  });

  it('adjusts its one remainder with each move, and takes it back when it fits', () => {
    site.promise('a', span(11, 13));
    site.move([place('a', on(15))]);
    expect(site.live).toMatchObject([span(15), span(18, 19)]);
    site.move([place('a', on(14))]);
    expect(site.live).toMatchObject([span(14, 15), span(18)]);
    site.move([place('a', on(12))]);
    expect(site.live).toMatchObject([span(12, 14)]);
    site.move([place('a', on(15))]);
    site.move([place('a', null)]);
    expect(site.live).toMatchObject([{ status: 'backlog', ...span(15, 19) }]);
  });

  it('never changes a remainder that has been promised', () => {
    site.promise('a', span(11, 13));
    site.move([place('a', on(14))]);
    site.move([place(remainderId('a', NEXT), on(18))]);
    site.move([push('a')]);
    expect(site.live).toMatchObject([
      span(15),
      { status: 'committed', ...span(18) },
      { status: 'backlog', ...span(19) },
    ]);
  });

  it('has a valid remainder of its own, however long its id', () => {
    const ids = ['a', 'b'].map((end) => remainderId('x'.repeat(63) + end, WEEK, 99));
    expect(new Set(ids).size).toBe(2);
    for (const id of ids) expect(id).toMatch(/^[\w-]{1,64}$/);
  });

  it('leaves its remainder alone when it is stretched', () => {
    site.promise('a', span(11, 13));
    site.move([place('a', on(15))]);
    site.move([{ kind: 'stretch', activity: site.get('a'), span: span(13, 15) }]);
    expect(site.live).toMatchObject([span(13, 15), span(18, 19)]);
  });
});

describe('a push', () => {
  it('asks nothing of promises that are not firm', () => {
    site.promise('a', span(7, 8), {}, site.today);
    site.promise('b', span(8), {}, site.today);
    site.move([push('a'), push('b')]);
    expect(standings(WEEK)).toEqual(['open']);
    expect(site.get('b')).toMatchObject({ status: 'backlog', ...span(11) });
  });

  it('of slips alone may skip its reason', () => {
    site.promise('a', span(6, 7));
    expect(site.ask([push('a')])).toMatchObject({ ask: 'reason', need: 'slip' });
    site.move([push('a')], { reason: null });
    expect(site.get('a').promises).toMatchObject([{ ...span(7, 8), slipped: true, slipReason: null }]);
  });

  it('needs one reason once anything is missed, which Complete does not clear', () => {
    const all = [span(6, 7), span(7, 8), span(8)].map((dates, index) => push(site.promise(`a${index}`, dates).id));
    expect(site.ask(all, { reason: null })).toMatchObject({ ask: 'reason', need: 'miss', misses: 2 });
    site.move(all, { reason });
    site.save([moves.complete(site.get('a1'), WEEK)]);
    expect(site.cards(WEEK)).toMatchObject([
      { standing: 'open', promise: { slipReason: reason } },
      { standing: 'incomplete', promise: { cutShort: reason, ...span(8) } },
      { standing: 'incomplete', promise: { reason }, movedOn: true },
    ]);
    expect(site.plan.backlog()).toMatchObject([span(11), span(11)]);
  });

  it('can have its reason corrected, which leaves the part that stayed open', () => {
    site.move([push(site.promise('a', span(7, 8)).id)], { reason });
    site.save([reasonDraft(site.get('a'), WEEK, { category: 'labour' })]);
    expect(site.get('a').promises).toMatchObject([{ outcome: null, cutShort: { category: 'labour' } }]);
  });

  it('leaves out a card that somebody marked while the reason was being chosen', () => {
    const both = ['a', 'b'].map((id) => push(site.promise(id, span(8)).id));
    site.save([moves.complete(site.get('a'), WEEK)]);
    expect(site.move(both, { reason }).obstacles).toEqual(['overtaken']);
    expect(standings(WEEK)).toEqual(['complete', 'incomplete']);
  });
});

describe('leaving a running week', () => {
  it.each([
    ['continue', 'open', [WEEK, NEXT]],
    ['missed', 'incomplete', [NEXT]],
    ['withdrawn', 'withdrawn', [NEXT]],
  ] as const)('as %s leaves the promise %s', (leave, standing, weeks) => {
    site.promise('a', span(6));
    site.move([place('a', on(11))], { leave, reason });
    expect(standings(WEEK)).toEqual([standing]);
    expect(site.live.map(({ committedWeek }) => committedWeek)).toEqual(weeks);
  });

  it.each([
    ['a last-planner', 1, undefined],
    ['a last-planner', 7, ['continue', 'missed', 'withdrawn']],
    ['a last-planner', 8, ['continue', 'missed']],
    ['a planner', 8, ['continue', 'missed', 'withdrawn']],
    ['a planner', 11, ['continue', 'missed']],
  ])('asks %s, on day %i, to choose from %j', (who, date, choices) => {
    site.promise('a', span(5, 7), { companyId: 'Electrical' });
    Object.assign(site, { today: jan(date) }, who === 'a last-planner' && { me: electrician });
    expect(site.ask([place('a', null)])).toEqual(choices && { ask: 'leave', choices, about: [site.get('a')] });
  });

  it('leaves the miss with the company that made it, when the work goes to another', () => {
    site.promise('a', span(6), { companyId: 'Electrical', ownerId: 'Amir' });
    site.move([place('a', on(11), { companyId: 'Concrete' })], { leave: 'missed', reason });
    expect(site.get('a').promises).toMatchObject([
      { companyId: 'Electrical', ownerId: 'Amir' },
      { companyId: 'Concrete', ownerId: 'Maria' },
    ]);
  });

  it('can change the lane on the way to the backlog', () => {
    site.promise('a', span(6));
    site.move([place('a', null, { locationId: 'East' })], { leave: 'withdrawn' });
    expect(site.get('a')).toMatchObject({ status: 'backlog', locationId: 'East', ...span(6) });
  });
});

describe('a drop', () => {
  it('where the work already is writes nothing', () => {
    site.promise('a', span(6));
    site.wait('b');
    expect(site.move([place('a', on(6)), place('b', null)]).drafts).toEqual([]);
  });

  it('on a week in which the work was missed is refused, and moves no miss', () => {
    site.promise('a', span(5));
    site.move([place('a', null)], { leave: 'missed', reason });
    expect(site.move([place('a', on(7), { companyId: 'Electrical' })])).toMatchObject({
      drafts: [],
      obstacles: ['hasResult'],
    });
  });

  it('on a past week by mistake leaves with no question and no trace, days later too', () => {
    site.wait('a', { ownerId: 'Maria' });
    site.move([place('a', on(-2))]);
    site.today = jan(8);
    site.move([place('a', null)]);
    expect(standings(LAST)).toEqual([]);
  });
});

describe('a meeting', () => {
  it('commits work on its own dates, or from the first day left, asking once for owners', () => {
    const waiting = [
      site.wait('own', { ...span(7), companyId: 'Electrical' }),
      site.wait('stale', span(-3, -2)),
      site.wait('over', { ...span(4), ownerId: 'Vera' }),
    ];
    const all = intoWeek('place', waiting, WEEK, site.context);
    expect(site.ask(all)).toMatchObject({ ask: 'owner', about: waiting.slice(0, 2) });
    site.move(all, { owner: 'foremen' });
    expect(site.live).toMatchObject([
      { ...span(7), ownerId: 'Amir' },
      { ...span(6, 7), ownerId: 'Maria' },
      { ...span(6), ownerId: 'Maria' },
    ]);
  });

  it('carries misses, which stay misses whether or not their reason is given', () => {
    const all = intoWeek('carry', [site.promise('a', span(-2, -1))], NEXT, site.context);
    expect(site.ask(all)).toMatchObject({ ask: 'reason', need: 'unmarked' });
    site.move(all, { reason: null });
    expect(site.get('a')).toMatchObject(span(11, 12));
    expect(standings(LAST)).toEqual(['unmarked']);
  });

  it('promises nothing for a week with no working day left', () => {
    site.today = jan(9);
    expect(intoWeek('place', [site.wait('a', span(7))], WEEK, site.context)).toEqual([]);
  });

  it('copies cards to the same weekdays of next week', () => {
    site.promise('a', span(8, 9));
    site.move([copyToNextWeek(site.cards(WEEK)[0], site.context)]);
    expect(site.live).toMatchObject([span(8, 9), { ...span(15, 16), ownerId: 'Maria' }]);
  });
});

it('a batch skips results, work already done, and other companies’ cards', () => {
  for (const id of ['open', 'marked', 'done']) site.promise(id, span(6), { companyId: 'Electrical' });
  site.promise('other', span(6));
  site.save([moves.incomplete(site.get('marked'), WEEK, reason)]);
  site.get('done').promises[0].doneIn = LAST;
  site.me = electrician;
  const ids = (action) => cardsFor(action, site.cards(WEEK), site.context).map(({ activity }) => activity.id);
  expect(ids('complete')).toEqual(['open']);
  expect(ids('copy')).toEqual(['open', 'marked']);
});

it('taking back a Complete on a faded card gives the later week its promise again', () => {
  site.promise('a', span(5));
  site.move([place('a', on(12))], { leave: 'missed', reason });
  site.save([moves.complete(site.get('a'), WEEK)]);
  site.save(reopenDrafts(site.get('a'), WEEK));
  expect(site.get('a')).toMatchObject({ committedWeek: NEXT, ...span(12) });
  expect([...standings(WEEK), ...standings(NEXT)]).toEqual(['unmarked', 'open']);
});
