import { describe, expect, it } from 'vitest';
import { daysOf } from '../plan/weeks';
import { firstOpenColumn, idleColumns, isClosedDay } from './columns';
import { columnAt, columnEdges, shownColumns } from './layout';
import { DAYS, lanesOf, promised, setup, waiting, WEEK } from './testing/plan';

const { project } = setup;
const wednesdayOff = { ...project, workingDays: [1, 2, 4, 5] };

describe('days off', () => {
  it('are idle unless they hold work', () => {
    const { work } = lanesOf([
      promised('Over Wednesday', 1, 3, {}, { days: [DAYS[1], DAYS[3]] }),
      promised('Into Saturday', 4, 5),
    ]);
    expect(idleColumns(DAYS, [], project)).toEqual([5, 6]);
    expect(idleColumns(DAYS, work, wednesdayOff)).toEqual([2, 6]);
    expect(idleColumns(daysOf(WEEK, project).slice(6), [], project)).toEqual([]);
  });

  it('keep their column when only that date is closed', () => {
    const holiday = { ...project, daysOff: [DAYS[0]] };
    expect(idleColumns(DAYS, [], holiday)).toEqual([5, 6]);
    expect(DAYS.filter((day) => isClosedDay(day, holiday))).toEqual([DAYS[0]]);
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

it('sums the crews of each day, with outlines, and without gaps or work that has left', () => {
  const { crew } = lanesOf([
    promised('Rained off', 1, 3, { crewSize: 4 }, { days: [DAYS[1], DAYS[3]] }),
    promised('Other trade', 3, 5, { crewSize: 2, companyId: 'Electrical' }),
    promised('No crew', 0, 4),
    promised('Withdrawn', 0, 0, { crewSize: 9, days: [] }, { left: true, withdrawn: true }),
    waiting('Outline', { crewSize: 10, days: [DAYS[4]] }),
  ]);
  expect(crew).toEqual([0, 4, 0, 6, 12, 2, 0]);
});
