import { describe, expect, it } from 'vitest';
import * as draftTo from '../changes/drafts';
import type { Move } from '../moves/moveTypes';
import { previewMove } from '../moves/planMove';
import { jans, on, Site, span } from '../moves/testing/site';
import { groupBacklog } from './backlogGroups';
import { dayTargetAt, dropOn, edgeSpeed, type Held, heldAt, heldFromBacklog } from './drop';
import { landingOn } from './landing';
import { columnEdges, layOutWith } from './layout';
import { boardOf } from './testing/board';
import { electrician, setup, SPACING, WEEK } from './testing/plan';

const NEXT = '2027-W02';
const reason = { category: 'weather' } as const;

/** A hand on the site's board as it stands now. Days are 100 px wide, from x = 0. */
function handOn(site: Site, weeks = 1, other = {}) {
  const { lanes, bars, query } = boardOf(site, weeks, other);
  const edges = columnEdges(0, Array(7 * weeks).fill(100));
  const layout = layOutWith({ ...SPACING, edges })(lanes);
  const target = (held: Held, column: number, lane: number) =>
    dayTargetAt(layout, { x: 50 + 100 * column, y: (layout.lanes[lane]?.top ?? layout.height) + 10 }, held);
  const drop = (held: Held, column: number, lane = 0) => dropOn(target(held, column, lane), held, query);
  return {
    ...{ layout, query, drop },
    take: (x: number) =>
      heldAt(
        x,
        bars[0],
        lanes.find(({ id }) => id === bars[0].laneId),
        edges,
        setup.project,
      ),
    takeRow: (group: string) => heldFromBacklog(groupBacklog(site.plan, WEEK, WEEK, setup.project)[group][0]),
    letGo: (held: Held, column: number, lane = 0) => site.move([drop(held, column, lane) as Move], { reason }),
    landing: (held: Held, column: number, lane = 0) =>
      landingOn(target(held, column, lane), held, query, (move) => previewMove(move, site.context)),
  };
}

/** Tuesday to Thursday, so from x = 100 to 400. */
function withCard() {
  const site = new Site();
  site.promise('Pour', span(5, 7));
  return site;
}

/** Thursday and Friday are promised, and Monday to Wednesday an outline from x = 700 to 1000. */
function withLongTask() {
  const site = new Site();
  site.wait('Wall', { ...span(7, 13), ownerId: 'Maria' });
  site.move([{ kind: 'commit', activity: site.get('Wall'), week: null, into: WEEK }]);
  return site;
}

describe('a card', () => {
  it('shows what would be promised, what continues, and that it would be a miss', () => {
    const { take, landing } = handOn(withCard());
    expect(landing(take(150), 2)).toMatchObject({ days: jans(6, 7, 8), first: 2, last: 4, moved: { missed: false } });
    expect(landing(take(150), 4)).toMatchObject({
      days: jans(8),
      continues: true,
      moved: { rest: jans(11, 12), missed: true },
    });
  });

  it('puts the day that was gripped under the finger, but no start before the week', () => {
    const { take, drop } = handOn(withCard());
    expect(drop(take(350), 4)).toMatchObject({ kind: 'place', week: WEEK, to: { start: '2027-01-06' } });
    expect(drop(take(350), 0)).toMatchObject({ to: { start: '2027-01-04' } });
  });

  it('counts the grip in days that are shown', () => {
    const { layout, take } = handOn(withCard());
    const withoutWednesday = { ...layout, edges: columnEdges(0, [100, 100, 0, 100, 100, 0, 0]) };
    expect(dayTargetAt(withoutWednesday, { x: 250, y: 10 }, take(250)).column).toBe(1);
    expect(dayTargetAt(withoutWednesday, { x: 900, y: 10 }, take(150)).column).toBe(4);
  });

  it('stays where it was and below the lanes, and goes to the backlog', () => {
    const { take, drop, query } = handOn(withCard());
    expect([drop(take(150), 1), drop(take(150), 4, 9)]).toEqual([null, null]);
    expect(dropOn('backlog', take(150), query)).toMatchObject({ kind: 'toBacklog', week: WEEK });
  });

  it('changes only its company or its location in another lane', () => {
    const site = withCard();
    const byLocation = handOn(site, 1, { grouping: 'location' });
    expect(byLocation.landing(byLocation.take(150), 1).moved.after.locationId).toBe('East');
    const { take, letGo } = handOn(site);
    letGo(take(150), 1, 1);
    expect(site.get('Pour')).toMatchObject({ companyId: 'Electrical', days: jans(5, 6, 7) });
  });

  it('is refused another company by a foreman, a deleted one, and any other lane once it has a result', () => {
    const site = withCard();
    site.wait('Wire', { companyId: 'Electrical' });
    const foreman = handOn(site, 1, { me: electrician });
    expect(foreman.drop(foreman.takeRow('undated'), 3, 1)).toBe('otherCompany');
    const { take, layout, query } = handOn(site);
    expect(dropOn({ lane: { ...layout.lanes[1].lane, deleted: true }, column: 1 }, take(150), query)).toBe(
      'deletedLane',
    );
    site.save([draftTo.complete(site.get('Pour'), WEEK)]);
    const marked = handOn(site);
    expect(marked.landing(marked.take(150), 1, 1)).toMatchObject({ obstacle: 'counted', first: 1, last: 3 });
    expect(marked.landing(marked.take(150), 2).obstacle).toBe('hasResult');
  });

  it('is not pulled back when somebody has moved it during the drag', () => {
    const site = withCard();
    const { take, letGo } = handOn(site);
    const held = take(150);
    site.move([{ kind: 'place', activity: site.get('Pour'), week: WEEK, to: on(6) }], { reason });
    expect(letGo(held, 0).obstacles).toEqual(['overtaken']);
    expect(site.get('Pour').days).toEqual(jans(6, 7, 8));
  });

  it('stretches in its own lane wherever the finger strays, and never past its other end', () => {
    const { take, drop } = handOn(withCard());
    expect(drop(take(390), 4, 1)).toMatchObject({ kind: 'stretch', span: span(5, 8) });
    expect(drop(take(106), 0, 9)).toMatchObject({ kind: 'stretch', span: span(4, 7) });
    expect(drop(take(390), 3)).toBeNull();
    expect(drop(take(390), 0)).toMatchObject({ span: span(5, 5) });
    expect(drop(take(106), 6)).toMatchObject({ span: span(7, 7) });
  });

  it('takes its outline along', () => {
    const site = withLongTask();
    const { take, letGo } = handOn(site, 3);
    letGo(take(350), 2);
    expect(site.get('Wall').days).toEqual(jans(6, 7, 8, 11, 12));
  });
});

describe('an outline', () => {
  it('moves and stretches without its promise, and promises nothing', () => {
    const site = withLongTask();
    const { promises } = site.get('Wall');
    let hand = handOn(site, 3);
    expect(hand.landing(hand.take(750), 10)).toMatchObject({ days: jans(14, 15, 18), first: 10, last: 14 });
    hand.letGo(hand.take(750), 10);
    hand = handOn(site, 3);
    hand.letGo(hand.take(1490), 15);
    expect(site.get('Wall')).toMatchObject({ days: jans(7, 8, 14, 15, 18, 19), promises });
  });

  it('goes neither to a past day nor into a promised week, nor takes a promise to another lane', () => {
    const { take, landing, query } = handOn(withLongTask(), 3);
    expect(landing(take(750), 1).obstacle).toBe('past');
    expect(landing(take(750), 2).obstacle).toBe('promised');
    expect(landing(take(750), 8, 1).obstacle).toBe('partlyPromised');
    expect(dropOn('backlog', take(750), query)).toBeNull();
  });

  it('is not stretched to a past day, nor at an end that the board has cut off', () => {
    const site = new Site();
    site.wait('Wall', span(7, 13));
    const { take, landing } = handOn(site);
    expect(landing(take(305), 1).obstacle).toBe('past');
    expect(take(495).grip).toBe(1);
    expect(handOn(site, 1, { weeks: [NEXT] }).take(5).grip).toBe(0);
  });

  it('leaves the days before the shown week where they are', () => {
    const site = new Site();
    site.wait('Wall', span(7, 13));
    const { take, letGo } = handOn(site, 1, { weeks: [NEXT] });
    letGo(take(50), 1);
    expect(site.get('Wall').days).toEqual(jans(7, 8, 12, 13, 14));
  });

  it('loses to a promise that is made during the drag, or while its move is queued', () => {
    const site = withLongTask();
    const phone = site.offline();
    const [here, there] = [handOn(site, 3), handOn(phone, 3)];
    const held = here.take(750);
    site.move([{ kind: 'commit', activity: site.get('Wall'), week: null, into: NEXT }]);
    expect(here.letGo(held, 14).obstacles).toEqual(['overtaken']);
    phone.at(6, 13);
    there.letGo(there.take(990), 11);
    expect(site.sync(phone).get('Wall').days).toEqual(jans(7, 8, 11, 12, 13));
  });
});

describe('a row of the backlog', () => {
  it.each([
    [1, 'committed'],
    [3, 'backlog'],
  ])('dropped on a board of %i weeks is then %s', (weeks, status) => {
    const site = new Site();
    site.wait('Roofing', { ...span(25, 26), ownerId: 'Maria' });
    const { takeRow, letGo } = handOn(site, weeks);
    letGo(takeRow('later'), 3);
    expect(site.get('Roofing')).toMatchObject({ days: jans(7, 8), status });
  });

  it('that was missed is refused its own week, and carried to a later one without doubling', () => {
    const site = withCard();
    site.move([{ kind: 'toBacklog', activity: site.get('Pour'), week: WEEK }], { leave: 'missed', reason });
    const { takeRow, landing, letGo } = handOn(site, 3);
    expect(landing(takeRow('missed'), 3).obstacle).toBe('hasResult');
    letGo(takeRow('missed'), 7);
    expect(site.get('Pour')).toMatchObject({ days: jans(11, 12, 13), committedWeek: NEXT });
  });
});

it('scrolls only near an edge, and faster the nearer', () => {
  expect(edgeSpeed(200, 0, 400)).toBe(0);
  expect(edgeSpeed(10, 0, 400)).toBeLessThan(0);
  expect(edgeSpeed(395, 0, 400)).toBeGreaterThan(edgeSpeed(370, 0, 400));
  expect(edgeSpeed(900, 0, 400)).toBe(edgeSpeed(400, 0, 400));
});
