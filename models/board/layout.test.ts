import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { laneBuilder } from './lanes';
import { type Box, cardAt, freeCellsOf, laneAt, layOutWith, spanBox } from './layout';
import { lanesOf, layoutOf, ON_MONDAY, promised, QUERY, SPACING } from './testing/plan';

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
  it.each([0, 130])('keeps cards with %i px of words beside them and empty days apart, and on the board', (beside) =>
    forAnyWeek((activities) => {
      const fitOf = ({ first, last }) => ({ height: 60, beside: first === last ? beside : 0 });
      const { lanes, edges } = layOutWith({ ...SPACING, fitOf })(lanesOf(activities).lanes);
      for (const lane of lanes) {
        const { cards, height } = lane;
        const cells = freeCellsOf(lane, 0, edges).map((cell) => ({
          ...cell,
          ...spanBox(edges, { first: cell.column, last: cell.column }),
        }));
        const boxes: Box[] = [...cards, ...cells];
        expect(boxes.filter((a) => boxes.some((b) => a !== b && collide(a, b)))).toEqual([]);
        expect(boxes.filter((box) => box.top + box.height > height || box.left + box.width > edges[7])).toEqual([]);
      }
    }),
  );

  it('uses no more rows than its busiest day has cards', () =>
    forAnyWeek((activities) => {
      for (const { cards } of layoutOf(activities).lanes) {
        const perDay = [0, 1, 2, 3, 4, 5, 6].map(
          (day) => cards.filter(({ bar }) => bar.first <= day && day <= bar.last).length,
        );
        expect(new Set(cards.map(({ top }) => top)).size).toBe(Math.max(...perDay));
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
        expect(layOut(build(version, ON_MONDAY).lanes)).toEqual(layoutOf(version));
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
