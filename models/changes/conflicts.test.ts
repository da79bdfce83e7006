import { beforeEach, expect, it } from 'vitest';
import { electrician, planner, setup } from '../board/testing/plan';
import { jans, on, Site, span } from '../moves/testing/site';
import type { Conflict } from '../types';
import { causeOfLoss, contestedFields, putBack } from './conflicts';
import * as draftTo from './drafts';

const W01 = '2027-W01';
const RAIN = { category: 'weather', note: 'All day' } as const;
const lost = (set: Conflict['set'], reason: Conflict['reason'] = null) => ({ week: W01, set, reason }) as Conflict;

let site: Site;
beforeEach(() => void (site = new Site()).promise('Pour', span(7, 8)));
const task = () => site.get('Pour');
const putMineBack = () => putBack(task(), task().conflicts[0], { ...site.context, setup });

it('gives both values of the fields that differ, and no others', () => {
  expect(contestedFields(task(), lost({ title: 'Pour deck', locationId: 'Roof' }))).toEqual([
    { field: 'title', mine: 'Pour deck', current: 'Pour' },
  ]);
});

it("compares an outcome with its own week's, after the work has been carried", () => {
  site.save([draftTo.incomplete(task(), W01, { category: 'weather' })]);
  site.move([{ kind: 'place', activity: task(), week: W01, to: on(12) }]);
  expect(contestedFields(task(), lost({ status: 'incomplete' }, { category: 'materials' }))).toEqual([
    { field: 'reason', mine: 'materials', current: 'weather' },
  ]);
});

it('shows that an edit lost to a delete', () => {
  expect(contestedFields({ ...task(), deleted: true }, lost({ title: 'Pour' }))).toEqual([
    { field: 'deleted', mine: false, current: true },
  ]);
});

function losePush() {
  const phone = site.offline().at(7, 8);
  phone.move([{ kind: 'push', activity: task(), week: W01, day: phone.today }], { reason: RAIN });
  site.at(7, 9).move([{ kind: 'stretch', activity: task(), week: W01, span: span(6, 8) }]);
  site.sync(phone);
}

it('gives one notice for a push that lost, and puts all of it back in its own week', () => {
  losePush();
  expect(task().conflicts).toMatchObject([{ week: W01, reason: RAIN, set: { days: jans(8, 11) } }]);
  site.at(7, 10).save([putMineBack()]);
  expect(task()).toMatchObject({ days: jans(8, 11), promises: [{ week: W01, cutShort: RAIN }] });
  expect(contestedFields(task(), task().conflicts[0])).toEqual([]);
});

it('offers no way back once that week has ended', () => {
  losePush();
  site.at(11);
  expect(putMineBack()).toBeNull();
});

it('lets only a planner put a result back over one of an ended week, and says why', () => {
  site.promise('Wire', span(7, 8), { companyId: 'Electrical' });
  site.save([draftTo.incomplete(site.get('Wire'), W01, RAIN)]);
  site.at(11);
  const [wire, complete] = [site.get('Wire'), lost({ status: 'complete' })];
  const as = (me) => ({ ...site.context, setup, me });
  expect([putBack(wire, complete, as(electrician)), causeOfLoss(wire, complete, as(electrician))]).toEqual([
    null,
    'weekEnded',
  ]);
  expect(putBack(wire, complete, as(planner))).toMatchObject({ week: W01, set: { status: 'complete' } });
});
