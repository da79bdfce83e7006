import { describe, expect, it } from 'vitest';
import * as draftTo from '../changes/drafts';
import { jan, jans, on, Site, span } from '../moves/testing/site';
import { boardOf } from './testing/board';
import { WEEK } from './testing/plan';

const NEXT = '2027-W02';
const weather = { category: 'weather' } as const;
const shapes = (site: Site, weeks = 1, query = {}) =>
  boardOf(site, weeks, query).bars.map(({ parts }) =>
    parts.map(({ card, columns }) => [card?.standing ?? 'outline', ...columns]),
  );

/** Thursday to Wednesday, with its first week promised long ago. */
function withLongTask(values = {}) {
  const site = new Site().at(1);
  site.wait('Wall', { ...span(7, 13), ownerId: 'Maria', ...values });
  site.move([{ kind: 'commit', activity: site.get('Wall'), week: null, into: WEEK }]);
  return site.at(6);
}

describe('a task', () => {
  it('is one bar, filled where it is promised and an outline elsewhere', () => {
    const site = withLongTask();
    expect(shapes(site, 3)).toEqual([
      [
        ['open', 3, 4],
        ['outline', 7, 8, 9],
      ],
    ]);
    expect(shapes(site)).toEqual([[['open', 3, 4]]]);
    expect(shapes(site, 1, { weeks: [NEXT] })).toEqual([[['outline', 0, 1, 2]]]);
    expect(boardOf(site, 3).tally.open).toBe(1);
  });

  it('has a gap, and no crew, on a day that a push took', () => {
    const site = new Site();
    const activity = site.promise('Pour', span(4, 8), { crewSize: 5 });
    site.move([{ kind: 'push', activity, week: WEEK, day: jan(6) }], { reason: weather });
    expect(shapes(site, 3)).toEqual([
      [
        ['incomplete', 0, 1, 3, 4],
        ['outline', 7],
      ],
    ]);
    expect(boardOf(site, 3).crew.slice(0, 9)).toEqual([5, 5, 0, 5, 5, 0, 0, 5, 0]);
  });

  it('leaves a card behind for a miss that was carried', () => {
    const site = new Site();
    site.save([draftTo.incomplete(site.promise('Pour', span(5)), WEEK, weather)]);
    site.move([{ kind: 'place', activity: site.get('Pour'), week: WEEK, to: on(11) }]);
    expect(shapes(site, 3)).toEqual([[['incomplete', 1]], [['open', 7]]]);
  });

  it('keeps an ended week’s lane and crew when the rest gets others', () => {
    const site = withLongTask({ crewSize: 3 }).at(11);
    site.save([draftTo.edit(site.get('Wall'), { locationId: 'East', crewSize: 8 })]);
    const { bars, crew } = boardOf(site, 3, { grouping: 'location' });
    expect(bars.map(({ laneId, first }) => [laneId, first])).toEqual([
      ['East', 7],
      ['Roof', 3],
    ]);
    expect([crew[3], crew[7]]).toEqual([3, 8]);
  });

  it('is one outline after its promise is withdrawn, which still counts as withdrawn', () => {
    const site = new Site();
    site.move([{ kind: 'toBacklog', activity: site.promise('Pour', span(7)), week: WEEK }], { leave: 'withdrawn' });
    expect(shapes(site)).toEqual([[['outline', 3]]]);
    expect(boardOf(site)).toMatchObject({ tally: { withdrawn: 1 }, bars: [{ mark: { kind: 'withdrawn' } }] });
  });

  it('has no outline in a week that has ended', () => {
    const site = new Site();
    site.wait('Wall', { days: jans(8, 11) });
    expect(shapes(site.at(11), 3)).toEqual([[['outline', 7]]]);
  });
});

it('gives a card one mark: the miss, else overdue, else that it continues', () => {
  const site = withLongTask();
  const mark = (weeks = 1) => boardOf(site, weeks).bars[0].mark;
  expect([mark(), mark(3)]).toEqual([{ kind: 'continues' }, null]);
  site.at(9);
  expect(mark()).toEqual({ kind: 'overdue' });
  site.at(11);
  expect(mark()).toEqual({ kind: 'miss', detail: undefined });
  site.save([draftTo.incomplete(site.get('Wall'), WEEK, weather)]);
  expect(mark()).toEqual({ kind: 'miss', detail: 'weather' });
});
