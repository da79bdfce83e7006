import { crewByDay, idleColumns, isOnSite } from '../board/columns';
import { type PackedCard, packRows } from '../board/packRows';
import { daysOf } from '../plan/weeks';
import { isWorkingDay, type WorkCalendar } from '../plan/workingDays';
import type { Commitment } from '../ppc/promises';
import type { Day, Week } from '../types';

/** Each list has an entry for each of `days`. */
export interface WeekGrid {
  /** The working days, and any other that holds work. */
  days: Day[];
  /** A promise that was withdrawn, or done in another week, has no days. */
  daysOn(commitment: Commitment): boolean[];
  crews(commitments: readonly Commitment[]): number[];
}

/** The days of a printed week, by the board's own rules. */
export function weekGrid(shown: readonly Commitment[], week: Week, calendar: WorkCalendar): WeekGrid {
  const weekDays = daysOf(week, calendar);
  const rows = packRows(shown, week, calendar);
  const cards = new Map(rows.flat().map((card) => [card.commitment, card]));
  const cardOf = (commitment: Commitment): PackedCard => cards.get(commitment) as PackedCard;
  const idle = idleColumns(weekDays, [{ rows }], calendar);
  const printed = <Item>(items: readonly Item[]): Item[] => items.filter((_, column) => !idle.includes(column));
  const worked = weekDays.map((day) => isWorkingDay(day, calendar));
  return {
    days: printed(weekDays),
    daysOn(commitment) {
      const stands = commitment.standing !== 'withdrawn' && commitment.standing !== 'done';
      return printed(worked.map((isWorked, column) => stands && isOnSite(cardOf(commitment), column, isWorked)));
    },
    crews: (commitments) => printed(crewByDay(commitments.map(cardOf), weekDays, calendar)),
  };
}
