import { describe, expect, it } from 'vitest';
import { groupBacklog, isDismissable } from '../board/backlogGroups';
import { promised, setup } from '../board/testing/plan';
import { putBack } from '../changes/conflicts';
import * as draftTo from '../changes/drafts';
import { carryAll, copyToNextWeek } from './batches';
import { planMoves } from './planMoves';
import { jan, jans, on, Site, span } from './testing/site';

const [W1, W2] = ['2027-W01', '2027-W02'];
const RAIN = { category: 'weather', note: 'Poured all day' } as const;

function siteWith(...dates: number[]) {
  const site = new Site();
  site.promise('T', jans(...dates));
  return site;
}
const card = (site: Site, week = W1) => ({ activity: site.get('T'), week });
const miss = (site: Site) => site.save([draftTo.incomplete(site.get('T'), W1, RAIN)]);
const backlog = (site: Site) => groupBacklog(site.plan, W2, site.context.thisWeek, setup.project);

describe('a dismissed miss', () => {
  function dismissed() {
    const site = siteWith(4, 5);
    miss(site);
    site.save([draftTo.edit(site.get('T'), { dismissedMiss: W1 })]);
    return site;
  }

  it('is listed again when it is opened in its week and missed once more', () => {
    const site = dismissed();
    site.save([draftTo.reopen(site.get('T'), W1)]);
    expect(backlog(site.at(11))).toMatchObject({ missed: [{ days: jans(4, 5) }], dismissed: [] });
  });

  it('stays dismissed when only its result is corrected after the week', () => {
    const site = dismissed().at(11);
    site.save([draftTo.reopen(site.get('T'), W1)]);
    miss(site);
    expect(backlog(site)).toMatchObject({ missed: [], dismissed: [{ days: jans(4, 5) }] });
  });
});

it('work that is still planned for this week cannot be dismissed from next week’s backlog', () => {
  const site = new Site();
  site.wait('T', { days: jans(7, 8) });
  const offered = () => backlog(site).earlier.map((row) => isDismissable(row, site.context.thisWeek, setup.project));
  expect(offered()).toEqual([false]);
  site.at(11);
  expect(offered()).toEqual([true]);
});

describe('withdrawn work that is deleted in its week', () => {
  function deleted() {
    const site = siteWith(7, 8);
    site.move([{ ...card(site), kind: 'toBacklog' }], { leave: 'withdrawn' });
    site.save([draftTo.remove(site.get('T'))]);
    return site;
  }

  it('is withdrawn again when it is restored, and left over when the week ends', () => {
    const site = deleted();
    site.save([draftTo.restore(site.get('T'))]);
    expect(site.cards(W1)).toMatchObject([{ standing: 'withdrawn' }]);
    expect(backlog(site.at(11)).missed).toMatchObject([{ days: jans(7, 8) }]);
  });

  it('does not change that week by being restored after it', () => {
    const site = deleted().at(11);
    site.save([draftTo.restore(site.get('T'))]);
    expect(site.cards(W1)).toEqual([]);
  });
});

it('a card that was already done has not slipped when its work is planned again', () => {
  const site = siteWith(4, 5).at(11);
  site.move(carryAll(site.live, W2, site.context), { reason: null });
  site.at(12).save([draftTo.complete(site.get('T'), W1)]);
  site.move([{ ...card(site, W2), kind: 'place', to: on(14) }], { again: true });
  expect(site.cards(W2)).toMatchObject([{ standing: 'open', promise: { days: jans(14, 15), slipped: false } }]);
});

describe('Copy to next week', () => {
  const copy = (site: Site) => site.move(site.cards(W1).map((each) => copyToNextWeek(each, site.context)));

  it('promises the days of a task that goes on there, once, and makes no copy', () => {
    const site = siteWith(7, 8, 11, 12, 13);
    copy(site);
    expect(copy(site).drafts).toEqual([]);
    expect(site.live).toHaveLength(1);
    expect(site.cards(W2)).toMatchObject([{ promise: { days: jans(11, 12, 13) } }]);
  });

  it('does not plan a pushed day twice', () => {
    const site = siteWith(4, 5, 6, 7, 8);
    site.move([{ ...card(site), kind: 'push', day: jan(6) }], { reason: RAIN });
    copy(site);
    expect(site.cards(W2)).toMatchObject([{ activity: { id: 'T' }, promise: { days: jans(11) } }]);
  });
});

it.each([9, 11])('whoever dragged a card to next week is told of a Complete made at %i o’clock', (hour) => {
  const office = siteWith(7, 8, 11, 12, 13).at(7, 8);
  const phone = office.offline().at(7, hour);
  phone.save([draftTo.complete(phone.get('T'), W1)]);
  office.at(7, 10).move([{ ...card(office), kind: 'place', to: on(11) }], { leave: 'missed', reason: RAIN });
  expect(office.sync(phone).get('T').conflicts).toMatchObject([{ deviceId: 'office', reason: RAIN }]);
});

it.each([
  [2, 3],
  [3, 4],
  [11, 12],
])('an unmarked card of release 0.1.0, from %i to %i January, is carried whole from its week', (first, last) => {
  const days = jans(first, last);
  const task = promised('T', 0, 0, {}, { days, ...span(first, last), firm: true });
  const site = new Site().at(12);
  const plan = { ...site.plan, activity: () => task, backlog: () => [task] };
  expect(groupBacklog(plan, W2, W2, setup.project)).toMatchObject({
    missed: [{ days, miss: { promise: { week: W1 } } }],
    planned: [],
  });
  const context = { ...site.context, plan };
  const [{ after }] = planMoves(carryAll([task], W2, context), { reason: RAIN, owner: 'foremen' }, context).moved;
  expect(after).toMatchObject({ days: jans(12, 13), promises: [{ days }, { days: jans(12, 13) }] });
});

it('a re-plan with fewer days left that loses to Carry all can be put back', () => {
  const office = siteWith(4, 5).at(11);
  const phone = office.offline().at(11, 13);
  phone.move([{ ...card(phone), kind: 'place', to: on(13, 1) }], { reason: null });
  office.at(11, 14).move(carryAll(office.live, W2, office.context), { reason: null });
  const task = office.sync(phone).at(11, 15).get('T');
  office.save([putBack(task, task.conflicts[0], { ...office.context, setup })]);
  expect(office.get('T').days).toEqual(jans(4, 13));
  expect(backlog(office).missed).toEqual([]);
});

it('a miss that was re-planned by mistake is kept once it is cleared and completed', () => {
  const site = siteWith(4, 5, 6).at(6);
  miss(site);
  site.move([{ ...card(site), kind: 'place', to: { start: jan(11) } }]);
  site.save([draftTo.reopen(site.get('T'), W1)]);
  expect(site.cards(W1)).toMatchObject([{ standing: 'unmarked' }]);
  site.save([draftTo.complete(site.get('T'), W1)]);
  expect([...site.cards(W1), ...site.cards(W2)]).toMatchObject([{ standing: 'complete' }, { standing: 'done' }]);
});

it.each([
  ['all of it', [7, 8]],
  ['its first week', [7, 8, 11]],
])('Carry all leaves out a miss when %s is completed while the reason is asked', (_, dates) => {
  const site = siteWith(...dates);
  site.promise('U', jans(5));
  site.at(11);
  const moves = carryAll([site.get('T'), site.get('U')], W2, site.context);
  site.save([draftTo.complete(site.get('T'), W1)]);
  expect(site.move(moves, { reason: RAIN })).toMatchObject({ drafts: [{ targetId: 'U' }], obstacles: ['overtaken'] });
});
