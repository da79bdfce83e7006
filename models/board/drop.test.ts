import { describe, expect, it } from 'vitest';
import {
  dayTargetAt,
  type DropContext,
  dropOn,
  edgeSpeed,
  type Held,
  heldAt,
  heldFromBacklog,
  landingOn,
} from './drop';
import { columnEdges } from './layout';
import { DAYS, electrician, layoutOf, planner, promised, setup, waiting, WEEK } from './testing/plan';

const activity = promised('Pour', 1, 3);
const work = [activity, promised('Old', 0, 0, {}, { companyId: 'Gone' })];
const CONTEXT: DropContext = { setup, me: planner, week: WEEK, grouping: 'company' };
const from = (first: number) => ({ week: WEEK, plannedStart: DAYS[first] });
const span = (first: number, last: number) => ({ plannedStart: DAYS[first], plannedFinish: DAYS[last] });

/** The card lies from x = 153 to 447. */
function taken(x = 200, grouping: DropContext['grouping'] = 'company'): Held {
  const { lanes, edges } = layoutOf([activity], { grouping });
  const { lane, cards } = lanes.find((each) => each.cards.length > 0);
  return heldAt(x, cards[0], lane, edges);
}

function target(lane: number, column: number, held: Held, { grouping } = CONTEXT) {
  const layout = layoutOf(work, { grouping });
  return dayTargetAt(layout, { x: 100 + 100 * column, y: (layout.lanes[lane]?.top ?? layout.height) + 10 }, held);
}

function drop(lane: number, column: number, held = taken(), other: Partial<DropContext> = {}) {
  const context = { ...CONTEXT, ...other };
  return dropOn(target(lane, column, held, context), held, context);
}

const landing = (column: number, held = taken()) =>
  landingOn(target(0, column, held), held, CONTEXT, { setup, activity: () => undefined });

describe('a drop', () => {
  it('shows what is promised, and the working days that continue past the week’s end', () => {
    expect(drop(0, 4)).toEqual({ kind: 'move', to: from(4) });
    expect(landing(2)).toEqual({ promised: span(2, 4), rest: null, obstacle: null, farFrom: null });
    expect(landing(4)).toMatchObject({
      promised: span(4, 4),
      rest: { plannedStart: '2027-01-11', plannedFinish: '2027-01-12' },
    });
  });

  it('says when it is far from the card’s own dates', () => {
    const own = { plannedStart: '2027-03-01', plannedFinish: '2027-03-02' };
    expect(landing(2, heldFromBacklog(waiting('Roofing', own)))).toMatchObject({ promised: span(2, 3), farFrom: own });
  });

  it('puts the day that was gripped under the finger, but no start before the week', () => {
    expect(drop(0, 4, taken(400))).toEqual({ kind: 'move', to: from(2) });
    expect(drop(0, 0, taken(400))).toEqual({ kind: 'move', to: from(0) });
  });

  it('counts the grip in days that are shown', () => {
    const layout = { ...layoutOf(work), edges: columnEdges(50, [100, 100, 0, 100, 100, 0, 0]) };
    expect(dayTargetAt(layout, { x: 300, y: 10 }, taken(300)).column).toBe(1);
    expect(dayTargetAt(layout, { x: 900, y: 10 }, taken()).column).toBe(4);
  });

  it('changes nothing where the card was, below the lanes, or from the backlog to itself', () => {
    expect(drop(0, 1)).toEqual({ kind: 'stay' });
    expect(drop(9, 4)).toEqual({ kind: 'stay' });
    expect(dropOn('backlog', heldFromBacklog(activity), CONTEXT)).toEqual({ kind: 'stay' });
    expect(dropOn('backlog', taken(), CONTEXT)).toEqual({ kind: 'move', to: null });
  });

  it('in another lane changes the company or the location', () => {
    expect(drop(1, 1)).toEqual({ kind: 'move', to: from(1), other: { companyId: 'Electrical' } });
    expect(drop(0, 1, taken(200, 'location'), { grouping: 'location' })).toMatchObject({
      other: { locationId: 'East' },
    });
  });

  it('is refused for another company, a deleted one, and a promise that already counts', () => {
    const refused = (obstacle: string) => ({ kind: 'refused', obstacle });
    const held = taken();
    expect(drop(0, 1, heldFromBacklog(waiting('New')), { me: electrician })).toEqual(refused('otherCompany'));
    expect(drop(2, 1)).toEqual(refused('deletedLane'));
    expect(drop(1, 1, { ...held, from: { ...held.from, standing: 'complete' } })).toEqual(refused('counted'));
  });

  it.each([0, 1])('of a miss from the backlog on the week that it missed is refused, in lane %i', (lane) => {
    const missed = promised('Missed', 1, 1, { committedWeek: null }, { outcome: 'incomplete' });
    expect(drop(lane, 3, heldFromBacklog(missed))).toEqual({ kind: 'refused', obstacle: 'hasResult' });
  });
});

describe('a card’s end', () => {
  it('stretches it in its own lane, wherever the finger strays', () => {
    expect(drop(1, 4, taken(440))).toEqual({ kind: 'stretch', span: span(1, 4) });
    expect(drop(9, 0, taken(156))).toEqual({ kind: 'stretch', span: span(0, 3) });
    expect(drop(0, 3, taken(440))).toEqual({ kind: 'stay' });
  });

  it('never passes the other end', () => {
    expect(drop(0, 0, taken(440))).toEqual({ kind: 'stretch', span: span(1, 1) });
    expect(drop(0, 6, taken(156))).toEqual({ kind: 'stretch', span: span(3, 3) });
  });
});

it('scrolls only near an edge, and faster the nearer', () => {
  expect(edgeSpeed(200, 0, 400)).toBe(0);
  expect(edgeSpeed(10, 0, 400)).toBeLessThan(0);
  expect(edgeSpeed(395, 0, 400)).toBeGreaterThan(edgeSpeed(370, 0, 400));
  expect(edgeSpeed(900, 0, 400)).toBe(edgeSpeed(400, 0, 400));
});
