import { describe, expect, it } from 'vitest';
import { dayTargetAt, type DropContext, dropOn, edgeSpeed, type Held } from './drop';
import { DAYS, electrician, layoutOf, planner, promised, setup, WEEK } from './testing/plan';

const activity = promised('Pour', 1, 3);
const held: Held = { activity, days: 3, grip: 0, from: { laneId: 'Concrete', first: 1, standing: 'open' } };
const span = (first: number, last: number) => ({ week: WEEK, plannedStart: DAYS[first], plannedFinish: DAYS[last] });

function drop(lane: number, column: number, card: Partial<Held> = {}, other: Partial<DropContext> = {}) {
  const context: DropContext = { setup, me: planner, week: WEEK, grouping: 'company', ...other };
  const layout = layoutOf([activity, promised('Old', 0, 0, {}, { companyId: 'Gone' })], { grouping: context.grouping });
  const point = { x: 100 + 100 * column, y: (layout.lanes[lane]?.top ?? layout.height) + 10 };
  return dropOn(dayTargetAt(layout, point, { ...held, ...card }), { ...held, ...card }, context);
}

describe('a drop', () => {
  it('keeps the card’s length, cut at the week’s end', () => {
    expect(drop(0, 2)).toEqual({ kind: 'move', to: span(2, 4) });
    expect(drop(0, 5)).toEqual({ kind: 'move', to: span(5, 6) });
  });

  it('puts the day that was gripped under the finger, but no start before the week', () => {
    expect(drop(0, 4, { grip: 2 })).toEqual({ kind: 'move', to: span(2, 4) });
    expect(drop(0, 0, { grip: 2 })).toEqual({ kind: 'move', to: span(0, 2) });
  });

  it('changes nothing where the card was, below the lanes, or from the backlog to itself', () => {
    expect(drop(0, 1)).toEqual({ kind: 'stay' });
    expect(drop(9, 4)).toEqual({ kind: 'stay' });
    const context: DropContext = { setup, me: planner, week: WEEK, grouping: 'company' };
    expect(dropOn('backlog', { ...held, from: null }, context)).toEqual({ kind: 'stay' });
    expect(dropOn('backlog', held, context)).toEqual({ kind: 'move', to: null });
  });

  it('in another lane changes the company or the location', () => {
    expect(drop(1, 1)).toEqual({ kind: 'move', to: span(1, 3), other: { companyId: 'Electrical' } });
    expect(drop(0, 1, {}, { grouping: 'location' })).toMatchObject({ other: { locationId: 'East' } });
  });

  it('is refused for another company, a deleted one, and a promise that already counts', () => {
    expect(drop(0, 1, { from: null }, { me: electrician })).toEqual({ kind: 'refused', obstacle: 'otherCompany' });
    expect(drop(2, 1)).toEqual({ kind: 'refused', obstacle: 'deletedLane' });
    expect(drop(1, 1, { from: { ...held.from, standing: 'complete' } })).toEqual({
      kind: 'refused',
      obstacle: 'counted',
    });
  });
});

it('scrolls only near an edge, and faster the nearer', () => {
  expect(edgeSpeed(200, 0, 400)).toBe(0);
  expect(edgeSpeed(10, 0, 400)).toBeLessThan(0);
  expect(edgeSpeed(395, 0, 400)).toBeGreaterThan(edgeSpeed(370, 0, 400));
  expect(edgeSpeed(900, 0, 400)).toBe(edgeSpeed(400, 0, 400));
});
