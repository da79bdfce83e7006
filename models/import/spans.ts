import { addDays } from '../plan/weeks';
import { addWorkingDays, type WorkCalendar, workingDaysOf } from '../plan/workingDays';
import type { Day } from '../types';
import { durationOf } from './amounts';
import type { Columns } from './columns';
import type { DateOrder, DateReader } from './dates';
import type { Grid } from './grid';
import { marksIn } from './marks';
import { type Cell, onceEach, textOf, valueOf } from './table';

export type SpanFault = 'badDate' | 'badDuration' | 'finishBeforeStart';

export type RowSpan =
  | { start: Day | null; finish: Day | null; days?: Day[]; crew?: number | null; fault?: undefined }
  | { fault: SpanFault; value: string };

interface Sources {
  columns: Columns;
  durationHeading: string;
  grid: Grid | null;
  dates: DateReader;
  /** Null where no date depends on it. */
  order: DateOrder | null;
  calendar: WorkCalendar;
}

/** Gives null for an empty cell, and undefined for one that is no date. */
export const dayReader = (dates: DateReader, order: DateOrder | null): ((cell: Cell) => Day | null | undefined) =>
  onceEach((cell) => {
    if (valueOf(cell) === '') return null;
    const readings = dates(cell);
    return (order ? readings?.[order] : (readings?.dayFirst ?? readings?.monthFirst)) ?? undefined;
  });

/** Reads a row's days from its start and finish, from one of them and a duration, or else from its marks in the grid. */
export function spanReader(sources: Sources): (cells: readonly Cell[]) => RowSpan {
  const { columns, durationHeading, grid, dates, order, calendar } = sources;
  const { start: startAt = -1, finish: finishAt = -1, duration: durationAt = -1 } = columns;
  const daysAWeek = workingDaysOf(calendar).length;
  const durations = onceEach((cell: Cell) => durationOf(cell, durationHeading, daysAWeek));
  const dayIn = dayReader(dates, order);

  function fromGrid(cells: readonly Cell[]): RowSpan {
    const marks = grid && marksIn(cells, grid);
    if (!marks) return { start: null, finish: null };
    const finish = grid.weekly ? addWorkingDays(addDays(marks.last, -1), daysAWeek, calendar) : marks.last;
    return { start: marks.first, finish, days: grid.weekly ? undefined : marks.days, crew: marks.crew };
  }

  return (cells) => {
    const [start, finish] = [dayIn(cells[startAt]), dayIn(cells[finishAt])];
    if (start === undefined) return { fault: 'badDate', value: textOf(cells[startAt]) };
    if (finish === undefined) return { fault: 'badDate', value: textOf(cells[finishAt]) };
    if (start && finish) {
      return finish < start ? { fault: 'finishBeforeStart', value: textOf(cells[finishAt]) } : { start, finish };
    }
    const day = start ?? finish;
    if (!day) return fromGrid(cells);
    if (valueOf(cells[durationAt]) === '') return { start: day, finish: day };
    const duration = durations(cells[durationAt]);
    if (!duration) return { fault: 'badDuration', value: textOf(cells[durationAt]) };
    const count = (duration.days - 1) * (start ? 1 : -1);
    const other = duration.elapsed ? addDays(day, count) : addWorkingDays(day, count, calendar);
    if (other < '2000') return { fault: 'badDuration', value: textOf(cells[durationAt]) };
    return start ? { start, finish: other } : { start: other, finish };
  };
}
