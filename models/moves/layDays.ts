// Lays work on the calendar. Working days are used here, to plan a move, and never to replay one.
import { daysOfSpan, inOrder, type Days } from '../plan/days';
import { addDays, daysBetween } from '../plan/weeks';
import { addWorkingDays, countWorkingDays, isWorkingDay, type WorkCalendar } from '../plan/workingDays';
import type { Day, Span } from '../types';

export type IsFree = (day: Day) => boolean;
const ANY_DAY: IsFree = () => true;

function firstFree(from: Day, isFree: IsFree, calendar: WorkCalendar): Day {
  let day = from;
  while (!isFree(day)) day = addWorkingDays(day, 1, calendar);
  return day;
}

/** `start`, which may be a day off, and the working days after it, leaving out those that are not free. */
export function runFrom(start: Day, length: number, calendar: WorkCalendar, isFree = ANY_DAY): Day[] {
  const days: Day[] = [];
  for (let day = start; days.length < length; day = addWorkingDays(days[days.length - 1], 1, calendar)) {
    days.push(firstFree(day, isFree, calendar));
  }
  return days;
}

/** The same work from another day, with its gaps. On the same weekday it keeps its shape, so a Saturday stays one. */
export function shifted(days: Days, start: Day, calendar: WorkCalendar, isFree = ANY_DAY): Day[] {
  const distance = daysBetween(days[0], start);
  if (distance % 7 === 0) {
    const alike = days.map((day) => addDays(day, distance));
    const isAsWorkable = (day: Day, index: number): boolean =>
      index === 0 || isWorkingDay(day, calendar) || !isWorkingDay(days[index], calendar);
    if (alike.every((day, index) => isFree(day) && isAsWorkable(day, index))) return alike;
  }
  const moved = [firstFree(start, isFree, calendar)];
  for (let index = 1; index < days.length; index++) {
    const step = countWorkingDays({ plannedStart: addDays(days[index - 1], 1), plannedFinish: days[index] }, calendar);
    moved.push(firstFree(addWorkingDays(moved[index - 1], Math.max(step, 1), calendar), isFree, calendar));
  }
  return moved;
}

/** Shorter or longer at its end. `days` must not be empty. */
export const withLength = (days: Days, length: number, calendar: WorkCalendar, isFree = ANY_DAY): Day[] => [
  ...days.slice(0, length),
  ...runFrom(addWorkingDays(days[days.length - 1], 1, calendar), length - days.length, calendar, isFree),
];

/** With another first and last day. The gaps that lie between them stay. */
export function withSpan(days: Days, span: Span, calendar: WorkCalendar): Day[] {
  const isNew = (day: Day): boolean => days.length === 0 || day < days[0] || day > days[days.length - 1];
  const kept = days.filter((day) => day >= span.plannedStart && day <= span.plannedFinish);
  return inOrder([...kept, ...daysOfSpan(span, calendar).filter(isNew), span.plannedStart, span.plannedFinish]);
}
