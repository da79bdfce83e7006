import { beforeEach, describe, expect, it } from 'vitest';
import { electrician } from '../board/testing/plan';
import * as draftTo from '../changes/drafts';
import { cardsFor, carryAll, commitAll, copyToNextWeek } from './batches';
import type { Destination, Move } from './moveTypes';
import { jan, jans, on, Site, span } from './testing/site';

const [LAST, WEEK, NEXT] = ['2026-W53', '2027-W01', '2027-W02'];
const reason = { category: 'weather' } as const;

let site: Site;
beforeEach(() => void (site = new Site()));

const card = (id: string) => ({ activity: site.get(id), week: site.get(id).committedWeek });
const place = (id: string, to: Destination | null, edits?: Move['edits']): Move =>
  to ? { ...card(id), kind: 'place', to, edits } : { ...card(id), kind: 'toBacklog', edits };
const push = (id: string): Move => ({ ...card(id), kind: 'push', day: site.today });
const standings = (week: string) => site.cards(week).map(({ standing }) => standing);

describe('work that runs past its week', () => {
  it('is one change, which promises it up to Friday', () => {
    site.wait('a', { ...span(7, 13), ownerId: 'Maria' });
    const { drafts, moved } = site.move([place('a', on(8))]);
    expect(drafts).toHaveLength(1);
    expect(moved).toMatchObject([{ week: WEEK, promised: jans(8), rest: jans(11, 12, 13, 14) }]);
  });

  it('keeps its gaps when it is dragged, and its Saturday on the same weekday', () => {
    site.promise('a', jans(11, 13, 14));
    site.move([place('a', on(14))]);
    expect(site.get('a').days).toEqual(jans(14, 18, 19));
    site.promise('b', jans(15, 16));
    site.move([place('b', on(22))]);
    expect(site.get('b').days).toEqual(jans(22, 23));
  });

  it('keeps its rest when the card is stretched, and all of it when only the location changes', () => {
    site.promise('a', jans(15, 18, 19));
    site.move([{ ...card('a'), kind: 'stretch', span: span(13, 15) }]);
    expect(site.get('a').days).toEqual(jans(13, 14, 15, 18, 19));
    expect(site.move([place('a', on(13), { locationId: 'East' })]).drafts).toMatchObject([
      { set: { locationId: 'East' } },
    ]);
    expect(site.get('a').days).toEqual(jans(13, 14, 15, 18, 19));
  });

  it('plans no day in a week that has its result', () => {
    site.promise('a', jans(8, 11));
    site.move(commitAll(site.live, NEXT, site.context));
    site.save([draftTo.incomplete(site.get('a'), NEXT, reason)]);
    site.move([{ ...card('a'), kind: 'push', day: jan(8) }], { reason });
    expect(site.get('a').days).toEqual(jans(11, 18));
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
    site.save([draftTo.complete(site.get('a1'), WEEK)]);
    expect(site.cards(WEEK)).toMatchObject([
      { standing: 'open', promise: { slipReason: reason } },
      { standing: 'incomplete', promise: { cutShort: reason, ...span(8) } },
      { standing: 'incomplete', promise: { cutShort: reason }, movedOn: true },
    ]);
    expect(site.live.map(({ days }) => days)).toEqual([jans(7, 8), jans(8, 11), jans(11)]);
  });

  it('can have its reason corrected, which leaves the part that stayed open', () => {
    site.move([push(site.promise('a', span(7, 8)).id)], { reason });
    site.save([draftTo.correctReason(site.get('a'), WEEK, { category: 'labour' })]);
    expect(site.get('a').promises).toMatchObject([{ outcome: null, cutShort: { category: 'labour' } }]);
  });

  it('leaves out a card that somebody marked while the reason was being chosen', () => {
    const both = ['a', 'b'].map((id) => push(site.promise(id, span(8)).id));
    site.save([draftTo.complete(site.get('a'), WEEK)]);
    expect(site.move(both, { reason }).obstacles).toEqual(['overtaken']);
    expect(standings(WEEK)).toEqual(['complete', 'incomplete']);
  });
});

describe('leaving a running week', () => {
  it.each([
    ['continue', 'open', [6, 11]],
    ['missed', 'incomplete', [11]],
    ['withdrawn', 'withdrawn', [11]],
  ] as const)('as %s leaves the promise %s', (leave, standing, dates) => {
    site.promise('a', span(6));
    site.move([place('a', on(11))], { leave, reason });
    expect(standings(WEEK)).toEqual([standing]);
    expect([site.live.map(({ days }) => days), standings(NEXT)]).toEqual([[jans(...dates)], ['open']]);
  });

  it.each([
    ['a last-planner', 1, undefined],
    ['a last-planner', 7, ['continue', 'missed', 'withdrawn']],
    ['a last-planner', 8, ['continue', 'missed']],
    ['a planner', 8, ['continue', 'missed', 'withdrawn']],
  ])('asks %s, on day %i, to choose from %j', (who, date, choices) => {
    site.promise('a', span(5, 7), { companyId: 'Electrical' });
    Object.assign(site, { today: jan(date) }, who === 'a last-planner' && { me: electrician });
    expect(site.ask([place('a', null)])).toEqual(choices && { ask: 'leave', choices, about: [site.get('a')] });
  });

  it('does not let a last-planner withdraw an overdue promise by stretching it first', () => {
    site.promise('a', span(4, 5), { companyId: 'Electrical' });
    site.me = electrician;
    site.move([{ kind: 'stretch', activity: site.get('a'), week: WEEK, span: span(4, 8) }], { reason: null });
    expect(site.ask([place('a', null)])).toMatchObject({ choices: ['continue', 'missed'] });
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
  it('commits the days that work has in the week, asking once for owners', () => {
    const waiting = [
      site.wait('own', { ...span(7), companyId: 'Electrical' }),
      site.wait('stale', span(-3, -2)),
      site.wait('over', { ...span(4), ownerId: 'Vera' }),
    ];
    const all = commitAll(waiting, WEEK, site.context);
    expect(site.ask(all)).toMatchObject({ ask: 'owner', about: waiting.slice(0, 1) });
    site.move(all, { owner: 'foremen' });
    expect(site.live).toMatchObject([
      { ...span(7), ownerId: 'Amir' },
      { ...span(-3, -2), status: 'backlog' },
      { ...span(4), ownerId: 'Maria' },
    ]);
  });

  it('carries misses, which stay misses whether or not their reason is given', () => {
    const all = carryAll([site.promise('a', span(-2, -1))], NEXT, site.context);
    expect(site.ask(all)).toMatchObject({ ask: 'reason', need: 'unmarked' });
    site.move(all, { reason: null });
    expect(site.get('a')).toMatchObject(span(11, 12));
    expect(standings(LAST)).toEqual(['unmarked']);
  });

  it('carries nothing to a week with no working day left', () => {
    site.today = jan(9);
    expect(carryAll([site.promise('a', span(-2))], WEEK, site.context)).toEqual([]);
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
  site.save([draftTo.incomplete(site.get('marked'), WEEK, reason)]);
  site.get('done').promises[0].doneIn = LAST;
  site.me = electrician;
  const ids = (action) => cardsFor(action, site.cards(WEEK), site.context).map(({ activity }) => activity.id);
  expect(ids('complete')).toEqual(['open']);
  expect(ids('copy')).toEqual(['open', 'marked']);
});

it('taking back a Complete on a faded card gives the later week its promise again', () => {
  site.promise('a', span(5));
  site.move([place('a', on(12))], { leave: 'missed', reason });
  site.save([draftTo.complete(site.get('a'), WEEK)]);
  site.save([draftTo.reopen(site.get('a'), WEEK)]);
  expect(site.get('a')).toMatchObject({ committedWeek: NEXT, ...span(12) });
  expect([...standings(WEEK), ...standings(NEXT)]).toEqual(['incomplete', 'open']);
});
