import { isWorkingDay, type WorkCalendar } from '../plan/workingDays';
import type { Day } from '../types';
import type { Lane } from './lanes';
import type { PackedCard } from './packRows';

/** Work that only passes over a day off is not on site that day. */
export const isOnSite = ({ first, last }: PackedCard, column: number, worked: boolean): boolean =>
  worked ? first <= column && column <= last : first === column || last === column;

/** The columns of the days off that hold no work. A week that has no other days keeps them all. */
export function idleColumns(
  days: readonly Day[],
  lanes: readonly Pick<Lane, 'rows'>[],
  calendar: WorkCalendar,
): number[] {
  const holdsWork = (column: number): boolean =>
    lanes.some(({ rows }) => rows.some((row) => row.some((card) => isOnSite(card, column, false))));
  const idle = days.flatMap((day, column) => (isWorkingDay(day, calendar) || holdsWork(column) ? [] : [column]));
  return idle.length < days.length ? idle : [];
}

/** Where new work goes unless a day is named: the first working day that is not past, or else today. */
export function firstOpenColumn(days: readonly Day[], today: Day, calendar: WorkCalendar): number {
  const from = Math.max(days.indexOf(today), 0);
  const column = days.findIndex((day, each) => each >= from && isWorkingDay(day, calendar));
  return column === -1 ? from : column;
}

/** Work that was withdrawn, was done in another week, or has left unfinished brings nobody. */
function crewOf({ commitment: { activity, standing, movedOn } }: PackedCard): number {
  const hasLeft = standing === 'done' || (movedOn && standing !== 'complete');
  return hasLeft ? 0 : (activity.crewSize ?? 0);
}

/** How many people these cards bring on each day. */
export const crewByDay = (cards: readonly PackedCard[], days: readonly Day[], calendar: WorkCalendar): number[] =>
  days.map((day, column) => {
    const worked = isWorkingDay(day, calendar);
    return cards.reduce((sum, card) => (isOnSite(card, column, worked) ? sum + crewOf(card) : sum), 0);
  });
