// Lists of days, which are always in order and hold each day once.
import { rememberedByBoth } from '../remembered';
import type { Day, Span, Week, WeekRules } from '../types';
import { addDays, daysFrom, daysOf, weekdayOf, weekOf } from './weeks';
import { isWorkingDay, type WorkCalendar } from './workingDays';

export type Days = readonly Day[];

export const inOrder = (days: Iterable<Day>): Day[] => [...new Set(days)].sort();

export function without(days: Days, others: Days): Day[] {
  const excluded = new Set(others);
  return days.filter((day) => !excluded.has(day));
}

export function daysIn(days: Days, week: Week, rules: WeekRules): Day[] {
  const all = daysOf(week, rules);
  return days.filter((day) => day >= all[0] && day <= all[all.length - 1]);
}

export function daysAfter(days: Days, week: Week, rules: WeekRules): Day[] {
  const all = daysOf(week, rules);
  return days.filter((day) => day > all[all.length - 1]);
}

export const weeksOf = (days: Days, rules: WeekRules): Week[] => [...new Set(days.map((day) => weekOf(day, rules)))];

/** `days` must not be empty. */
export const spanOf = (days: Days): Span => ({ plannedStart: days[0], plannedFinish: days[days.length - 1] });

/** The first and the last day, or none. */
export const datesOf = (days: Days): { plannedStart: Day | null; plannedFinish: Day | null } => ({
  plannedStart: days[0] ?? null,
  plannedFinish: days[days.length - 1] ?? null,
});

/** What two dates stand for: the working days between them, and both ends. With only one, that day. */
export function daysOfSpan(
  { plannedStart, plannedFinish }: { plannedStart?: Day | null; plannedFinish?: Day | null },
  calendar: WorkCalendar,
): Day[] {
  const [first, last] = [plannedStart ?? plannedFinish, plannedFinish ?? plannedStart];
  if (!first || !last) return [];
  return daysFrom(first, last).filter((day) => day === first || day === last || isWorkingDay(day, calendar));
}

const PLAIN_WEEK: WorkCalendar = { weekStartDay: 1 };
const plainRunBetween = rememberedByBoth((first: Day, last: Day): Days =>
  daysOfSpan({ plannedStart: first || null, plannedFinish: last || null }, PLAIN_WEEK),
);

/** The same, Monday to Friday. Most lists are such a run, so their two ends are enough to store and to show. */
export const plainRun = (first: Day | null, last: Day | null): Days => plainRunBetween(first ?? '', last ?? '');

/** The list cut where it has a gap. A weekend that is not worked is none. */
export function runsOfDays(days: Days): Day[][] {
  const runs: Day[][] = [];
  days.forEach((day, index) => {
    const before = days[index - 1];
    const follows = before && (day === addDays(before, 1) || (weekdayOf(before) === 5 && day === addDays(before, 3)));
    if (follows) runs[runs.length - 1].push(day);
    else runs.push([day]);
  });
  return runs;
}
