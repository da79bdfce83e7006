import { describe, expect, it } from 'vitest';
import { daysOf } from '../plan/weeks';
import { firstOpenColumn, idleColumns } from './columns';
import { columnAt, columnEdges, shownColumns } from './layout';
import { cardsPicked, toggled } from './selection';
import { DAYS, lanesOf, promised, setup, WEEK } from './testing/plan';

const { project } = setup;
const wednesdayOff = { ...project, workingDays: [1, 2, 4, 5] };

describe('days off', () => {
  it('are idle unless work starts or ends on them', () => {
    const { lanes } = lanesOf([promised('Over Wednesday', 1, 3), promised('Into Saturday', 4, 5)]);
    expect(idleColumns(DAYS, [], project)).toEqual([5, 6]);
    expect(idleColumns(DAYS, lanes, wednesdayOff)).toEqual([2, 6]);
    expect(idleColumns(daysOf(WEEK, project).slice(6), [], project)).toEqual([]);
  });

  it('have no width, and no point lies on them', () => {
    const edges = columnEdges(50, [0, 100, 0, 100, 0]);
    expect(shownColumns(edges)).toEqual([1, 3]);
    expect([0, 149, 150, 999].map((x) => columnAt(edges, x))).toEqual([1, 1, 3, 3]);
  });

  it('take new work only when the week has no working day left', () => {
    expect(firstOpenColumn(DAYS, DAYS[2], wednesdayOff)).toBe(3);
    expect(firstOpenColumn(DAYS, DAYS[5], project)).toBe(5);
    expect(firstOpenColumn(DAYS, '2026-12-30', { ...project, workingDays: [2] })).toBe(1);
  });
});

it('sums the crews of each day, without days off in between or work that has left', () => {
  const { crew } = lanesOf(
    [
      promised('Long', 1, 3, { crewSize: 4 }),
      promised('Other trade', 3, 5, { crewSize: 2, companyId: 'Electrical' }),
      promised('No crew', 0, 4),
      promised('Withdrawn', 0, 0, { crewSize: 9, committedWeek: null }, { withdrawn: true }),
    ],
    { setup: { ...setup, project: wednesdayOff } },
  );
  expect(crew).toEqual([0, 4, 0, 6, 2, 2, 0]);
});

describe('selecting', () => {
  const { lanes } = lanesOf([promised('A', 0, 2), promised('B', 3), promised('C', 2, 2, { companyId: 'Electrical' })]);
  const ids = (picked) => cardsPicked(lanes, picked).map(({ activity }) => activity.id);

  it('takes a card, a lane, or all that is on site on a day', () => {
    expect(ids({ activityId: 'B' })).toEqual(['B']);
    expect(ids({ laneId: 'Concrete' })).toEqual(['A', 'B']);
    expect(ids({ column: 2, worked: true })).toEqual(['A', 'C']);
    expect(ids({ column: 1, worked: false })).toEqual([]);
  });

  it('completes a group that is partly selected, and then takes it out', () => {
    expect(toggled(new Set(['A', 'C']), ['A', 'B'])).toEqual(new Set(['A', 'B', 'C']));
    expect(toggled(new Set(['A', 'B', 'C']), ['A', 'B'])).toEqual(new Set(['C']));
  });
});
