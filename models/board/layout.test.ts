import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { commitmentsIn } from '../ppc/promises';
import { laneBuilder } from './lanes';
import { type Box, cardAt, freeCellsOf, laneAt, layOutWith, spanBox } from './layout';
import { layoutOf, promised, QUERY, SPACING, WEEK } from './testing/plan';

const weeks = fc
  .array(fc.tuple(fc.nat(6), fc.nat(6), fc.nat(30), fc.constantFrom('Concrete', 'Electrical')), { maxLength: 40 })
  .map((cards) =>
    cards.map(([a, b, length, companyId], index) =>
      promised(`${index}${'x'.repeat(length)}`, Math.min(a, b), Math.max(a, b), { companyId }),
    ),
  );
const forAnyWeek = (check: (activities: ReturnType<typeof promised>[]) => void) =>
  fc.assert(fc.property(weeks, check), { seed: 7 });

const collide = (a: Box, b: Box) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

describe('the layout of any week', () => {
  it('keeps cards and empty days apart, and inside their lane', () =>
    forAnyWeek((activities) => {
      const { lanes, edges } = layoutOf(activities);
      for (const lane of lanes) {
        const { cards, height } = lane;
        const cells = freeCellsOf(lane, 0, edges).map((cell) => ({
          ...cell,
          ...spanBox(edges, { first: cell.column, last: cell.column }),
        }));
        const boxes: Box[] = [...cards, ...cells];
        expect(boxes.filter((a) => boxes.some((b) => a !== b && collide(a, b)))).toEqual([]);
        expect(boxes.filter((box) => box.top + box.height > height)).toEqual([]);
      }
    }));

  it('uses no more rows than its busiest day has cards', () =>
    forAnyWeek((activities) => {
      for (const { lane, cards } of layoutOf(activities).lanes) {
        const perDay = [0, 1, 2, 3, 4, 5, 6].map((day) => cards.filter((c) => c.first <= day && day <= c.last).length);
        expect(lane.rows).toHaveLength(Math.max(...perDay));
      }
    }));

  it('is the same in whatever order a device holds the activities', () =>
    forAnyWeek((activities) => {
      expect(layoutOf([...activities].reverse())).toEqual(layoutOf(activities));
    }));

  it('is the same after edits as when made afresh, PPC included', () =>
    forAnyWeek((activities) => {
      const [build, layOut] = [laneBuilder(QUERY), layOutWith(SPACING)];
      const marked = activities.map((each, index) =>
        index === 0 ? { ...each, promises: [{ ...each.promises[0], outcome: 'complete' as const }] } : each,
      );
      for (const version of [activities, marked, marked.slice(2), activities]) {
        expect(layOut(build(commitmentsIn(version, WEEK, WEEK)).lanes)).toEqual(layoutOf(version));
      }
    }));

  it('finds every card again under its own middle', () =>
    forAnyWeek((activities) => {
      const layout = layoutOf(activities);
      const found = layout.lanes.flatMap((lane) =>
        lane.cards.filter((card) => {
          const point = { x: card.left + card.width / 2, y: lane.top + card.top + card.height / 2 };
          return cardAt(laneAt(layout, point.y), point) === card;
        }),
      );
      expect(found).toHaveLength(activities.length);
    }));
});
