import { describe, expect, it } from 'vitest';
import { DAYS, electrician, planner, promised, setup, viewer, WEEK } from '../board/testing/plan';
import {
  agendaOf,
  type AgendaQuery,
  countNeedingReason,
  huddleOf,
  leftElsewhere,
  placeOf,
  scopeOf,
  scopesFor,
} from './commitments';
import { NO_FILTER } from '../plan/filters';
import { isOverdue, promiseFor } from '../plan/promises';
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

const query: AgendaQuery = {
  member: planner,
  scope: 'everyone',
  filter: NO_FILTER,
  setup,
  today: DAYS[2],
  thisWeek: WEEK,
};
const outline = (
  activities: Activity[],
  other: Partial<AgendaQuery> = {},
  held: Record<string, ReturnType<typeof placeOf>> = {},
  list = agendaOf,
) =>
  list(planOf(activities), { ...query, ...other }, new Map(Object.entries(held))).map(({ key, data }) => [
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
      promised('Withdrawn', 2, 2, { committedWeek: null }, { withdrawn: true, left: true }),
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

  it('asks for a reason in the running week too, where a result was taken back after the work had left', () => {
    const left = promised('Left', 2, 2, { committedWeek: null }, { left: true, cutFrom: 1 });
    const cut = promised('Cut short', 2, 2, {}, { cutShort: { category: 'weather' } });
    expect(outline([left, cut])).toEqual([
      [WEEK, 'Left'],
      [DAYS[2], 'Cut short'],
    ]);
    expect(countNeedingReason(planOf([left, cut]), query)).toBe(1);
  });

  it('calls work overdue only from the day after its finish', () => {
    const sections = agendaOf(planOf([promised('Late', 1), promised('Today', 0, 2)]), query, new Map());
    expect(sections.map(({ data }) => isOverdue(data[0], query.today))).toEqual([true, false]);
  });

  it('holds a row that was just marked in its place', () => {
    const activities = [
      inWeek('Old', LAST, { outcome: 'complete' }),
      promised('New', 2, 2, {}, { outcome: 'complete' }),
      promised('Reopened', 2),
    ];
    expect(
      outline(
        activities,
        {},
        { [`${LAST}/Old`]: 'needsReason', [`${WEEK}/New`]: 'due', [`${WEEK}/Reopened`]: 'marked' },
      ),
    ).toEqual([
      [LAST, 'Old'],
      [DAYS[2], 'New'],
      ['marked', 'Reopened'],
    ]);
  });

  it('begins to count a week’s open work when that week ends', () => {
    const plan = planOf([promised('Open', 2)]);
    expect([WEEK, NEXT].map((thisWeek) => countNeedingReason(plan, { ...query, thisWeek }))).toEqual([0, 1]);
  });
});

describe('the huddle', () => {
  const electrical = { companyId: 'Electrical' };
  const activities = [
    promised('Spans today', 1, 4, electrical),
    promised('Tomorrow', 3, 3, electrical),
    promised('Done today', 2, 2, {}, { outcome: 'complete' }),
    promised('Done yesterday', 1, 1, {}, { outcome: 'complete' }),
    promised('Late', 0, 1),
    inWeek('Forgotten', LAST),
  ];

  it('has overdue work and today’s, by company', () => {
    expect(outline(activities, {}, {}, huddleOf)).toEqual([
      ['Concrete', 'Forgotten', 'Late', 'Done today'],
      ['Electrical', 'Spans today'],
    ]);
  });

  it('lists a carried task once, for this week, and counts its unmarked week as left out', () => {
    const now = promised('Carried', 2);
    const plan = planOf([
      { ...now, promises: [...inWeek('Carried', LAST, { enteredIn: LAST }).promises, ...now.promises] },
    ]);
    const sections = huddleOf(plan, query, new Map());
    expect(sections).toMatchObject([{ data: [{ promise: { week: WEEK } }] }]);
    expect(leftElsewhere(plan, query, sections).needingReason).toBe(1);
  });

  it('takes the filter, as the agenda does, and counts what that hides', () => {
    const filtered = { ...query, filter: { ...NO_FILTER, companyIds: ['Electrical'] } };
    expect(outline(activities, filtered, {}, huddleOf)).toEqual([['Electrical', 'Spans today']]);
    expect(outline(activities, filtered)).toEqual([
      [DAYS[3], 'Tomorrow'],
      [DAYS[4], 'Spans today'],
    ]);
    const plan = planOf(activities);
    expect(leftElsewhere(plan, filtered, huddleOf(plan, filtered, new Map()))).toEqual({ needingReason: 1, open: 2 });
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
