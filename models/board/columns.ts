import { isWorkingDay, isWorkingWeekday, type WorkCalendar } from '../plan/workingDays';
import { bringsCrew } from '../plan/promises';
import type { Day } from '../types';
import type { Bar } from './bars';

/** What a lane holds on each of the days that are shown. */
export interface Load {
  crew: number[];
  /** How many bars have a day there. */
  work: number[];
}

/** A gap in a task's days has no crew. Days that nobody has promised have the task's. */
export function loadOf(bars: readonly Bar[], dayCount: number): Load {
  const load: Load = { crew: Array(dayCount).fill(0), work: Array(dayCount).fill(0) };
  for (const { parts } of bars) {
    for (const { card, columns, crewSize } of parts) {
      const crew = !card || bringsCrew(card) ? (crewSize ?? 0) : 0;
      for (const column of columns) {
        load.crew[column] += crew;
        load.work[column] += 1;
      }
    }
  }
  return load;
}

/** The columns of the weekdays off that hold no work. Weeks that have no other days keep them all. */
export function idleColumns(days: readonly Day[], work: readonly number[], calendar: WorkCalendar): number[] {
  const idle = days.flatMap((day, column) => (isWorkingWeekday(day, calendar) || work[column] > 0 ? [] : [column]));
  return idle.length < days.length ? idle : [];
}

/** A date on which the site does not work, although it does on that day of the week. It keeps its column. */
export const isClosedDay = (day: Day, calendar: WorkCalendar): boolean =>
  isWorkingWeekday(day, calendar) && !isWorkingDay(day, calendar);

/** Where new work goes unless a day is named: the first working day that is not past, or else today. */
export function firstOpenColumn(days: readonly Day[], today: Day, calendar: WorkCalendar): number {
  const from = Math.max(days.indexOf(today), 0);
  const column = days.findIndex((day, each) => each >= from && isWorkingDay(day, calendar));
  return column === -1 ? from : column;
}
