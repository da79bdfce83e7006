import { counts } from '../board/bars';
import { idleColumns } from '../board/columns';
import { bringsCrew } from '../plan/promises';
import { daysOf } from '../plan/weeks';
import type { WorkCalendar } from '../plan/workingDays';
import type { Commitment } from '../plan/promises';
import type { Day, Week } from '../types';

/** Each list has an entry for each of `days`. */
export interface WeekGrid {
  /** The working days, and any other that holds work. */
  days: Day[];
  /** A promise that was withdrawn, or done in another week, has no days. */
  daysOn(commitment: Commitment): boolean[];
  crews(commitments: readonly Commitment[]): number[];
}

const on = (day: Day, commitments: readonly Commitment[]): Commitment[] =>
  commitments.filter(({ promise }) => promise.days.includes(day));

/** The days of a printed week, by the board's own rules. */
export function weekGrid(shown: readonly Commitment[], week: Week, calendar: WorkCalendar): WeekGrid {
  const weekDays = daysOf(week, calendar);
  const work = weekDays.map((day) => on(day, shown).length);
  const idle = idleColumns(weekDays, work, calendar);
  const days = weekDays.filter((_, column) => !idle.includes(column));
  return {
    days,
    daysOn: (card) => days.map((day) => counts(card) && card.promise.days.includes(day)),
    crews: (commitments) =>
      days.map((day) =>
        on(day, commitments.filter(bringsCrew)).reduce((sum, { promise }) => sum + (promise.crewSize ?? 0), 0),
      ),
  };
}
