import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAYS, promised, setup, WEEK } from '../board/testing/plan';
import { commitmentsIn } from '../plan/promises';
import { paginate } from './paginate';
import { weekGrid } from './weekGrid';

test('pages hold every row once, in order, within their room, and begin a new page only when one is full', () => {
  const heights = fc.array(fc.array(fc.integer({ min: 24, max: 150 }), { minLength: 1, maxLength: 40 }));
  fc.assert(
    fc.property(heights, (lists) => {
      const groups = lists.map((rows) => ({ height: 24, rows: rows.map((height) => ({ height })) }));
      const pages = paginate(groups, 500);
      const dealt = pages.flat().flatMap(({ rows }) => rows);
      const all = groups.flatMap(({ rows }) => rows);
      expect(dealt.length === all.length && dealt.every((row, index) => row === all[index])).toBe(true);
      for (const [number, parts] of pages.entries()) {
        const used = parts.flatMap(({ group, rows }) => [group, ...rows]).reduce((sum, { height }) => sum + height, 0);
        expect(used).toBeLessThanOrEqual(500);
        for (const { group, rows, continued } of parts) expect(continued).toBe(rows[0] !== group.rows[0]);
        const next = pages[number + 1]?.[0];
        if (next) expect(used + next.rows[0].height + (next.continued ? 0 : 24)).toBeGreaterThan(500);
      }
    }),
    { seed: 13 },
  );
});

test('a row taller than a page gets one to itself, and no rows get one empty page', () => {
  const rows = [{ height: 900 }, { height: 24 }];
  expect(paginate([{ height: 24, rows }], 500).map(([part]) => part.rows)).toEqual([[rows[0]], [rows[1]]]);
  expect(paginate([], 500)).toEqual([[]]);
});

test('a day off is printed only when it holds work, and withdrawn work shades no day', () => {
  const shown = commitmentsIn(
    [
      promised('Pour deck', 0, 1, { crewSize: 8 }),
      promised('Cure', 4, 6, { crewSize: 2 }),
      promised('Patch', 1, 1, { crewSize: 5, committedWeek: null }, { left: true, withdrawn: true }),
    ],
    WEEK,
    WEEK,
  );
  const grid = weekGrid(shown, WEEK, setup.project);
  expect(grid.days).toEqual([...DAYS.slice(0, 5), DAYS[6]]);
  expect(shown.map((each) => grid.daysOn(each).map(Number).join(''))).toEqual(['110000', '000011', '000000']);
  expect(grid.crews(shown)).toEqual([8, 8, 0, 0, 2, 2]);
});
