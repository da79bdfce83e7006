import { describe, expect, it } from 'vitest';
import { promised, waiting, WEEK } from '../board/testing/plan';
import { addWeeks, daysOf } from '../plan/weeks';
import type { Activity } from '../types';
import { commitWeek, isFarFrom, replanWeek } from './relocation';

const [LAST, NEXT] = [-1, 1].map((count) => addWeeks(WEEK, count));
const monday = daysOf(NEXT, { weekStartDay: 1 })[0];

it('a drop is far from dates that somebody chose, from a week away', () => {
  const dated = waiting('Dated', { plannedStart: '2027-01-13' });
  expect(['2027-01-06', '2027-01-08', '2027-01-20'].map((day) => isFarFrom(dated, day))).toEqual([true, false, true]);
  expect(isFarFrom({ ...promised('Taken out', 2), committedWeek: null }, '2027-02-01')).toBe(false);
});

describe('the week to offer', () => {
  it('for Commit is that of dates which somebody chose, else the one shown', () => {
    const shown = addWeeks(WEEK, 5);
    const weekFor = (activity: Activity) => commitWeek(activity, shown, WEEK, { weekStartDay: 1 });
    expect(weekFor(waiting('Dated', { plannedStart: monday }))).toBe(NEXT);
    expect(weekFor(waiting('Undated'))).toBe(shown);
    expect(weekFor(waiting('Stale', { plannedStart: daysOf(LAST, { weekStartDay: 1 })[0] }))).toBe(shown);
    expect(weekFor({ ...promised('Taken out', 2), committedWeek: null })).toBe(shown);
  });

  it('for Commit is never one in which the work was already missed', () => {
    const missed = promised('Missed', 2, 2, { committedWeek: null }, { outcome: 'incomplete' });
    expect(commitWeek(missed, WEEK, WEEK, { weekStartDay: 1 })).toBe(NEXT);
  });

  it('for a re-plan is never one that has ended', () => {
    expect([WEEK, LAST, addWeeks(WEEK, -9)].map((week) => replanWeek(week, WEEK))).toEqual([NEXT, WEEK, WEEK]);
  });
});
