import { addDays, daysBetween, daysOf, lastDayOf, weekdayOf, weekOf } from '../plan/weeks';
import { addWorkingDays, countWorkingDays, isWorkingDay, type WorkCalendar, workingDaysIn } from '../plan/workingDays';
import type { Activity, Day, Span, Week } from '../types';

/** The dates of an activity, which in the backlog may lack either. */
export type Dates = Pick<Activity, keyof Span>;

/** Work as its first week takes it. */
export interface Split {
  week: Week;
  promised: Span;
  /** What runs past the week's end. */
  rest: Span | null;
}

export const spanOf = ({ plannedStart, plannedFinish }: Span): Span => ({ plannedStart, plannedFinish });

/** With only one of its dates, work takes that day. */
export function datesOf({ plannedStart, plannedFinish }: Dates): Span | null {
  const start = plannedStart ?? plannedFinish;
  return start ? { plannedStart: start, plannedFinish: plannedFinish ?? start } : null;
}

/** Somebody put work on the day off where it starts, and on those where it ends. Days off in between are skipped. */
function isWorked(day: Day, { plannedStart, plannedFinish }: Span, calendar: WorkCalendar): boolean {
  return day === plannedStart || isWorkingDay(day, calendar) || addWorkingDays(day, 1, calendar) > plannedFinish;
}

/** In days of work. Without dates, one. */
export function lengthOf(dates: Dates, calendar: WorkCalendar): number {
  const span = datesOf(dates);
  if (!span) return 1;
  let daysOff = Number(!isWorkingDay(span.plannedStart, calendar));
  for (let day = span.plannedFinish; day > span.plannedStart && !isWorkingDay(day, calendar); day = addDays(day, -1)) {
    daysOff++;
  }
  return countWorkingDays(span, calendar) + daysOff;
}

/** `start`, which may be a day off, and the working days after it. */
export const runFrom = (start: Day, days: number, calendar: WorkCalendar): Span => ({
  plannedStart: start,
  plannedFinish: addWorkingDays(start, days - 1, calendar),
});

/** The same work from another day. On the same weekday it keeps its shape, so a Saturday stays a Saturday. */
export function shiftedTo(start: Day, dates: Dates, calendar: WorkCalendar): Span {
  const span = datesOf(dates);
  if (!span || weekdayOf(start) !== weekdayOf(span.plannedStart)) {
    return runFrom(start, lengthOf(dates, calendar), calendar);
  }
  return { plannedStart: start, plannedFinish: addDays(start, daysBetween(span.plannedStart, span.plannedFinish)) };
}

/** The two parts together have the days of work of the whole. */
export function splitAtWeekEnd(span: Span, calendar: WorkCalendar): Split {
  const week = weekOf(span.plannedStart, calendar);
  let last = lastDayOf(week, calendar);
  if (span.plannedFinish <= last) return { week, promised: spanOf(span), rest: null };
  let next = addDays(last, 1);
  while (!isWorked(last, span, calendar)) last = addDays(last, -1);
  while (!isWorked(next, span, calendar)) next = addDays(next, 1);
  return {
    week,
    promised: { plannedStart: span.plannedStart, plannedFinish: last },
    rest: { plannedStart: next, plannedFinish: span.plannedFinish },
  };
}

export const splitFrom = (start: Day, days: number, calendar: WorkCalendar): Split =>
  splitAtWeekEnd(runFrom(start, days, calendar), calendar);

/** The week's first working day that is not past, if it has one left. */
export const firstOpenDay = (week: Week, calendar: WorkCalendar, today: Day): Day | undefined =>
  workingDaysIn(week, calendar).find((day) => day >= today);

/**
 * The day to offer when work goes to a week: its own if that is in the week, else the same weekday as in the week that
 * it comes from, else the first working day. A running week offers no other day before today.
 */
export function suggestStart(
  { plannedStart, committedWeek }: Pick<Activity, 'plannedStart' | 'committedWeek'>,
  week: Week,
  calendar: WorkCalendar,
  today: Day,
): Day {
  const days = daysOf(week, calendar);
  if (plannedStart && days.includes(plannedStart)) return plannedStart;
  const left = days.includes(today) ? days.filter((day) => day >= today) : days;
  const sameWeekday = plannedStart && committedWeek && left.find((day) => weekdayOf(day) === weekdayOf(plannedStart));
  return sameWeekday || (left.find((day) => isWorkingDay(day, calendar)) ?? left[0]);
}
