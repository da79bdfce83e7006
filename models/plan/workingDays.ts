import type { Day, Span, Week, WeekRules } from '../types';
import { addDays, daysBetween, daysOf, weekdayOf } from './weeks';

/** What says which days a week has, and on which of them the site works. */
export type WorkCalendar = WeekRules & { workingDays?: readonly number[]; daysOff?: readonly Day[] };

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Weekday numbers, where 0 is Sunday. */
export const workingDaysOf = ({ workingDays }: WorkCalendar): readonly number[] => workingDays ?? MONDAY_TO_FRIDAY;

export const isWorkingWeekday = (day: Day, calendar: WorkCalendar): boolean =>
  workingDaysOf(calendar).includes(weekdayOf(day));

export const isWorkingDay = (day: Day, calendar: WorkCalendar): boolean =>
  isWorkingWeekday(day, calendar) && !calendar.daysOff?.includes(day);

/** How many days from `first` to `last` would be worked, had they not been closed. */
const countClosed = (first: Day, last: Day, calendar: WorkCalendar): number =>
  calendar.daysOff?.filter((day) => day >= first && day <= last && isWorkingWeekday(day, calendar)).length ?? 0;

export const workingDaysIn = (week: Week, calendar: WorkCalendar): Day[] =>
  daysOf(week, calendar).filter((day) => isWorkingDay(day, calendar));

/** The `count`th working day after `day`, or before it when negative. Zero gives `day`, worked or not. */
export function addWorkingDays(day: Day, count: number, calendar: WorkCalendar): Day {
  if (count === 0) return day;
  const working = workingDaysOf(calendar);
  const step = Math.sign(count);
  const wholeWeeks = Math.floor((Math.abs(count) - 1) / working.length);
  const weekday = weekdayOf(day);
  let offset = 0;
  for (let left = Math.abs(count) - wholeWeeks * working.length; left > 0;) {
    offset += step;
    if (working.includes((weekday + offset + 7) % 7)) left--;
  }
  const reached = addDays(day, offset + step * wholeWeeks * 7);
  const [first, last] = step > 0 ? [addDays(day, 1), reached] : [reached, addDays(day, -1)];
  return addWorkingDays(reached, step * countClosed(first, last, calendar), calendar);
}

/** Both ends included. */
export function countWorkingDays({ plannedStart, plannedFinish }: Span, calendar: WorkCalendar): number {
  const days = Math.max(daysBetween(plannedStart, plannedFinish) + 1, 0);
  const first = weekdayOf(plannedStart);
  const count = (weekday: number): number => Math.ceil((days - ((weekday - first + 7) % 7)) / 7);
  const all = workingDaysOf(calendar).reduce((sum, weekday) => sum + count(weekday), 0);
  return all - countClosed(plannedStart, plannedFinish, calendar);
}
