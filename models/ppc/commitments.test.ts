import { describe, expect, it } from 'vitest';
import { DAYS, electrician, planner, promised, viewer, WEEK } from '../board/testing/plan';
import { agendaOf, type AgendaQuery, countNeedingReason, scopeOf, scopesFor } from './commitments';
import { promiseFor } from './promises';
import type { Activity } from '../types';
import { addWeeks } from '../plan/weeks';

const [LAST, OLDER, NEXT] = [-1, -30, 1].map((count) => addWeeks(WEEK, count));
const inWeek = (title: string, week: string, promise = {}) =>
  promised(title, 0, 0, { committedWeek: week }, { week, ...promise });

function planOf(activities: Activity[]) {
  const weeks = [...new Set(activities.flatMap(({ promises }) => promises.map(({ week }) => week)))].sort();
  const lists = new Map(weeks.map((week) => [week, activities.filter((each) => promiseFor(each, week))]));
  return { weeks: () => weeks, week: (week: string) => lists.get(week) ?? [] };
}

const query: AgendaQuery = { member: planner, scope: 'everyone', today: DAYS[2], thisWeek: WEEK };
const outline = (activities: Activity[], other: Partial<AgendaQuery> = {}, held: string[] = []) =>
  agendaOf(planOf(activities), { ...query, ...other }, new Set(held)).map(({ key, data }) => [
    key,
    ...data.map(({ activity }) => activity.title),
  ]);

describe('the agenda', () => {
  it('puts what needs a reason first, then open work by finish date, then what is marked', () => {
    const activities = [
      promised('Done', 0, 0, {}, { outcome: 'complete' }),
      promised('Long', 0, 4),
      promised('B', 2),
      promised('A', 2),
      promised('Withdrawn', 2, 2, { committedWeek: null }, { withdrawn: true }),
      inWeek('Months ago', OLDER),
      inWeek('Forgotten', LAST),
      inWeek('Closed', LAST, { outcome: 'complete' }),
      inWeek('Ahead', NEXT),
    ];
    expect(outline(activities)).toEqual([
      [LAST, 'Forgotten'],
      [OLDER, 'Months ago'],
      [DAYS[2], 'A', 'B'],
      [DAYS[4], 'Long'],
      ['marked', 'Done'],
    ]);
    expect(countNeedingReason(planOf(activities), query)).toBe(2);
  });

  it('still asks for the reason of work that moved on after its week ended', () => {
    const moved = promised('Moved', 0, 0, { committedWeek: null }, { week: LAST, heldAtEnd: true });
    expect(outline([moved])).toEqual([[LAST, 'Moved']]);
  });

  it('calls work overdue only from the day after its finish', () => {
    const sections = agendaOf(planOf([promised('Late', 1), promised('Today', 0, 2)]), query, new Set());
    expect(sections).toMatchObject([{ overdue: true }, { overdue: false }]);
  });

  it('holds a row that was just marked in its place', () => {
    const activities = [
      inWeek('Old', LAST, { outcome: 'complete' }),
      promised('New', 2, 2, {}, { outcome: 'complete' }),
    ];
    expect(outline(activities, {}, [`${LAST}/Old`, `${WEEK}/New`])).toEqual([
      [LAST, 'Old'],
      [DAYS[2], 'New'],
    ]);
  });

  it('begins to count a week’s open work when that week ends', () => {
    const plan = planOf([promised('Open', 2)]);
    expect([WEEK, NEXT].map((thisWeek) => countNeedingReason(plan, { ...query, thisWeek }))).toEqual([0, 1]);
  });
});

describe('whose commitments', () => {
  it('goes by the promise’s owner or company', () => {
    const activities = [
      promised('Own', 2, 2, { companyId: 'Electrical' }, { ownerId: electrician.userId }),
      promised('Colleague', 2, 2, { companyId: 'Electrical' }),
      promised('Other trade', 2),
    ];
    expect(outline(activities, { member: electrician, scope: 'mine' })).toEqual([[DAYS[2], 'Own']]);
    expect(outline(activities, { member: electrician, scope: 'company' })).toEqual([[DAYS[2], 'Colleague', 'Own']]);
  });

  it('offers what the role allows, and drops a stored choice that it no longer does', () => {
    expect([planner, electrician].map(scopesFor)).toEqual([
      ['mine', 'everyone'],
      ['mine', 'company'],
    ]);
    expect([scopeOf(electrician, 'everyone'), scopeOf(planner, 7), scopeOf(viewer, undefined)]).toEqual([
      'mine',
      'mine',
      'everyone',
    ]);
  });
});
