import { foldText } from '../../text';
import { WEEKDAYS } from './dates';
import { type Cell, onceEach, textOf } from '../table';

/** For Wednesday in Spain, and Thursday in the United States. */
const ODD_INITIALS = new Map([
  ['x', 3],
  ['r', 4],
]);
const NAMES = [...WEEKDAYS, ...ODD_INITIALS];

/** The weekdays that a heading could stand for: `M` is Monday, martes or miércoles. */
const weekdayReader = (): ((cell: Cell) => number[]) =>
  onceEach((cell) => {
    const text = foldText(textOf(cell)).replace('.', '');
    return text === '' ? [] : NAMES.filter(([name]) => name.startsWith(text)).map(([, weekday]) => weekday);
  });

export interface WeekdayRun {
  /** Of its first column. */
  weekday: number;
  /** `offset` is in days from the first column. */
  columns: { column: number; offset: number }[];
}

const FEWEST_WEEKDAYS = 5;
const MONDAY_FIRST = [1, 0, 6, 2, 3, 4, 5];

/** Columns headed `M T W T F` or `Lun Mar Mié …`, with or without their weekends. */
export function weekdayRun(row: readonly Cell[]): WeekdayRun | null {
  const named = row.map(weekdayReader());
  const runFrom = (first: number, weekday: number): WeekdayRun => {
    const columns = [{ column: first, offset: 0 }];
    for (let column = first + 1, offset = 0; column < named.length; column++) {
      // Only a weekend may be skipped, and a narrow empty column may stand between two weeks.
      const steps = [[1], [1], [1], [1], [1], [1, 3], [1, 2]][(weekday + offset) % 7];
      const step = steps.find((each) => named[column].includes((weekday + offset + each) % 7));
      if (step) columns.push({ column, offset: (offset += step) });
      else if (textOf(row[column]) !== '') break;
    }
    return { weekday, columns };
  };
  for (let first = 0; first < named.length; first++) {
    const runs = MONDAY_FIRST.filter((weekday) => named[first].includes(weekday)).map((weekday) =>
      runFrom(first, weekday),
    );
    const run = runs.find(({ columns }) => columns.length >= FEWEST_WEEKDAYS);
    if (run) return run;
  }
  return null;
}
