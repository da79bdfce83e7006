import { addDays } from '../../plan/weeks';
import { addWorkingDays, isWorkingDay, type WorkCalendar, workingDaysOf } from '../../plan/workingDays';
import type { Day } from '../../types';
import { durationOf } from './amounts';
import type { Columns } from './columns';
import type { DateOrder, DateReader } from './dates';
import type { Marks } from './marks';
import type { Line } from './sheetLines';
import { type Cell, onceEach, textOf, valueOf } from '../table';

export type SpanFault = 'badDate' | 'badDuration' | 'finishBeforeStart';

interface Dated {
  start: Day | null;
  finish: Day | null;
  days?: Day[];
  crew?: number | null;
  /** The grid marks a day outside its two dates. */
  hasStrayMarks?: boolean;
  fault?: undefined;
}

export type RowSpan = Dated | { fault: SpanFault; value: string };

interface Sources {
  columns: Columns;
  durationHeading: string;
  dayIn: DayReader;
  calendar: WorkCalendar;
}

/** Gives null for an empty cell, and undefined for one that is no date. */
export type DayReader = (cell: Cell) => Day | null | undefined;

/** `order` is null where no date depends on it. */
export const dayReader = (dates: DateReader, order: DateOrder | null): DayReader =>
  onceEach((cell) => {
    if (valueOf(cell) === '') return null;
    const readings = dates(cell);
    return (order ? readings?.[order] : (readings?.dayFirst ?? readings?.monthFirst)) ?? undefined;
  });

function fromMarks({ columns, weekly, crew }: Marks, calendar: WorkCalendar): Dated {
  const daysFrom = (first: Day): Day[] =>
    weekly
      ? [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(first, offset)).filter((day) => isWorkingDay(day, calendar))
      : [first];
  const days = [...new Set(columns.flatMap(({ day }) => daysFrom(day)))].sort();
  return { start: days[0], finish: days[days.length - 1], days, crew };
}

/**
 * Reads a row's days from its start and finish, from one of them and a duration, or else from its marks in the grid.
 * Marks that agree with its dates give the gaps between them.
 */
export function spanReader(sources: Sources): (line: Line) => RowSpan {
  const { columns, durationHeading, dayIn, calendar } = sources;
  const { start: startAt = -1, finish: finishAt = -1, duration: durationAt = -1 } = columns;
  const daysAWeek = workingDaysOf(calendar).length;
  const durations = onceEach((cell: Cell) => durationOf(cell, durationHeading, daysAWeek));

  return ({ cells, marks }) => {
    const [start, finish] = [dayIn(cells[startAt]), dayIn(cells[finishAt])];
    if (start === undefined) return { fault: 'badDate', value: textOf(cells[startAt]) };
    if (finish === undefined) return { fault: 'badDate', value: textOf(cells[finishAt]) };
    const marked = marks && fromMarks(marks, calendar);
    const day = start ?? finish;
    if (!day) return marked ?? { start: null, finish: null };
    const hasDuration = valueOf(cells[durationAt]) !== '';
    const agrees = marked && (start ?? marked.start) === marked.start && (finish ?? marked.finish) === marked.finish;
    if (agrees && ((start && finish) || !hasDuration)) return marked;
    if (start && finish) {
      if (finish < start) return { fault: 'finishBeforeStart', value: textOf(cells[finishAt]) };
      const hasStrayMarks = !marks?.weekly && marked?.days?.some((each) => each < start || each > finish);
      return { start, finish, hasStrayMarks };
    }
    if (!hasDuration) return { start: day, finish: day };
    const duration = durations(cells[durationAt]);
    if (!duration) return { fault: 'badDuration', value: textOf(cells[durationAt]) };
    const count = (duration.days - 1) * (start ? 1 : -1);
    const other = duration.elapsed ? addDays(day, count) : addWorkingDays(day, count, calendar);
    if (other < '2000') return { fault: 'badDuration', value: textOf(cells[durationAt]) };
    return start ? { start, finish: other } : { start: other, finish };
  };
}
