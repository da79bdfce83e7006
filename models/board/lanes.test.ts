import { describe, expect, it } from 'vitest';
import { NO_FILTER } from '../plan/filters';
import { commitmentsIn } from '../ppc/promises';
import { type Lane, laneBuilder } from './lanes';
import { electrician, lanesOf, promised, QUERY, setup, WEEK } from './testing/plan';

const names = ({ lanes }: { lanes: Lane[] }) => lanes.map(({ name }) => name);
const titles = (lane: Lane) => lane.rows.map((row) => row.map(({ commitment }) => commitment.activity.title));

describe('lanes', () => {
  it('gives every live company a lane, a last-planner’s own first', () => {
    expect(names(lanesOf([]))).toEqual(['Concrete', 'Electrical']);
    expect(names(lanesOf([], { me: electrician }))).toEqual(['Electrical', 'Concrete']);
  });

  it('keeps a deleted company’s lane and PPC in a week where it has promises', () => {
    const { lanes, tally } = lanesOf([
      promised('Theirs', 0, 0, {}, { companyId: 'Gone', outcome: 'incomplete' }),
      promised('Ours', 0, 0, {}, { outcome: 'complete' }),
    ]);
    expect(lanes.map((lane) => [lane.name, lane.deleted, lane.tally.ppc])).toEqual([
      ['Concrete', false, 1],
      ['Electrical', false, null],
      ['Gone', true, 0],
    ]);
    expect(tally.ppc).toBe(0.5);
  });

  it('gives a parent location a lane only while it has cards', () => {
    const grouping = 'location';
    expect(names(lanesOf([], { grouping }))).toEqual(['Level 1 › East', 'Roof']);
    const inParent = promised('Sweep', 0, 0, { locationId: 'Level 1' });
    expect(names(lanesOf([inParent], { grouping }))).toEqual(['Level 1', 'Level 1 › East', 'Roof']);
  });

  it('filters lanes, cards and PPC alike', () => {
    const week = lanesOf(
      [
        promised('Both', 0, 0, { locationId: 'East' }, { outcome: 'complete' }),
        promised('Other place', 0, 0, {}, { outcome: 'incomplete' }),
        promised('Other company', 0, 0, { locationId: 'East', companyId: 'Electrical' }),
      ],
      { filter: { ...NO_FILTER, companyIds: ['Concrete'], locationIds: ['Level 1'] } },
    );
    expect(week.lanes.map(titles)).toEqual([[['Both']]]);
    expect(week.tally).toMatchObject({ committed: 1, completed: 1, open: 0 });
  });

  it('leaves a card in its row when it is marked', () => {
    const [a, b] = [promised('A', 0, 1), promised('B', 0, 1)];
    const marked = promised('A', 0, 1, { updatedAt: 9 }, { outcome: 'complete' });
    expect(titles(lanesOf([b, marked]).lanes[0])).toEqual(titles(lanesOf([a, b]).lanes[0]));
  });

  it('keeps a lane that an edit leaves alone, and counts it again when its week ends', () => {
    const build = laneBuilder(QUERY);
    const wire = promised('Wire', 0, 0, { companyId: 'Electrical' });
    const before = build(commitmentsIn([wire], WEEK, WEEK));
    const after = build(commitmentsIn([wire, promised('Pour', 0)], WEEK, WEEK));
    expect(after.lanes[1]).toBe(before.lanes[1]);
    expect(build(commitmentsIn([wire], WEEK, '2027-W02')).lanes[1].tally).toMatchObject({ open: 0, unmarked: 1 });
  });

  it('draws a card on the nearest day after the week’s start day has changed', () => {
    const fromSunday = { ...setup, project: { ...setup.project, weekStartDay: 0 } };
    const [[card]] = lanesOf([promised('Sunday', 6)], { setup: fromSunday }).lanes[0].rows;
    expect(card).toMatchObject({ first: 6, last: 6 });
  });
});
