import type { Day, Span, Week, WeekRules } from '../types';
import { addDays, daysBetween, daysOf, weekdayOf } from './weeks';

/** What says which days a week has, and on which of them the site works. */
export type WorkCalendar = WeekRules & { workingDays?: readonly number[] };

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Weekday numbers, where 0 is Sunday. */
export const workingDaysOf = ({ workingDays }: WorkCalendar): readonly number[] => workingDays ?? MONDAY_TO_FRIDAY;

export const isWorkingDay = (day: Day, calendar: WorkCalendar): boolean =>
  workingDaysOf(calendar).includes(weekdayOf(day));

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
  return addDays(day, offset + step * wholeWeeks * 7);
}

/** Both ends included. */
export function countWorkingDays({ plannedStart, plannedFinish }: Span, calendar: WorkCalendar): number {
  const days = Math.max(daysBetween(plannedStart, plannedFinish) + 1, 0);
  const first = weekdayOf(plannedStart);
  return workingDaysOf(calendar).reduce((sum, weekday) => sum + Math.ceil((days - ((weekday - first + 7) % 7)) / 7), 0);
}
