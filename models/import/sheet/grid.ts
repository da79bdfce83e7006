import { weekdayOf } from '../../plan/weeks';
import { foldText } from '../../text';
import type { Day } from '../../types';
import {
  calendarDay,
  type DateDoubt,
  dayFromNumber,
  dayNumber,
  type DateOrder,
  type DateReader,
  MONTHS,
  nearestDay,
  OrderEvidence,
} from './dates';
import { likelihoodsOf, NAMED } from './headings';
import { type Cell, isBlank, textOf } from '../table';
import { weekdayRun } from './weekdayNames';

export interface GridColumn {
  column: number;
  day: Day;
}

/** Columns that each stand for a day, or for a week. */
export interface Grid {
  /** The lowest row of its heading. */
  row: number;
  columns: GridColumn[];
  weekly: boolean;
  /** Set when its dates run on evenly whether the day or the month comes first. */
  doubt: DateDoubt | null;
}

export interface GridContext {
  dates: DateReader;
  today: Day;
  dateOrder?: DateOrder;
}

type Row = readonly Cell[];

const FEWEST_COLUMNS = 3;
const WEEK_LABEL =
  /^.*?(?:(?:week|wk|semana|sem)\.? ?\d{1,2} ?(?:[:(]| [–-]) ?|(?:week (?:of|[a-z]+ing)|w\/[bce]|semana del?|week:|semana:):? )/i;
const RANGE_END = / (?:[-–]|to|al) .*?(\W\d{4})?$/i;

/** `Week 2: 11 Jan – 15 Jan` begins on `11 Jan`. */
const withoutLabel = (cell: Cell): Cell =>
  typeof cell === 'string'
    ? textOf(cell)
        .slice(0, 80)
        .replace(WEEK_LABEL, '')
        .replace(RANGE_END, (_, year = '') => year)
    : cell;

const stepsOf = (columns: GridColumn[]): number[] =>
  columns.slice(1).map(({ day }, index) => dayNumber(day) - dayNumber(columns[index].day));

/** The share of the columns that stand right after the one before, and a day, a weekend or a week later. */
const evenness = (columns: GridColumn[]): number =>
  stepsOf(columns).filter(
    (step, index) => step > 0 && step <= 7 && columns[index + 1].column - columns[index].column <= step,
  ).length / Math.max(columns.length - 1, 1);

function datesIn(row: Row, dates: DateReader, order: DateOrder): GridColumn[] {
  return row.flatMap((cell, column) => {
    const day = dates(withoutLabel(cell))?.[order];
    return day ? [{ column, day }] : [];
  });
}

function datedGrid(rows: readonly Row[], row: number, { dates, dateOrder: asked }: GridContext): Grid | null {
  const readings = {
    dayFirst: datesIn(rows[row], dates, 'dayFirst'),
    monthFirst: datesIn(rows[row], dates, 'monthFirst'),
  };
  const merit = (order: DateOrder): number => evenness(readings[order]) * readings[order].length;
  const isTie = merit('dayFirst') === merit('monthFirst');
  const columns =
    readings[isTie ? (asked ?? 'dayFirst') : merit('dayFirst') > merit('monthFirst') ? 'dayFirst' : 'monthFirst'];
  if (columns.length < FEWEST_COLUMNS) return null;
  if (evenness(columns) < 0.7) {
    // Days may also run from right to left, or stand in any order beside the heading of the titles.
    const inOrder = [...columns].sort((a, b) => a.day.localeCompare(b.day));
    const isRun = stepsOf(inOrder).every((step) => step > 0 && step <= 4);
    const isGrid = isRun && rows[row].some((cell) => (likelihoodsOf(cell).title ?? 0) >= NAMED);
    return isGrid ? { row, columns: inOrder, weekly: false, doubt: null } : null;
  }
  const evidence = new OrderEvidence();
  if (isTie) rows[row].forEach((cell) => evidence.add(dates(withoutLabel(cell)), cell, row));
  return { row, columns, weekly: stepsOf(columns).every((step) => step === 7), doubt: evidence.doubt };
}

/** `11`, `Mon 11` or `L 11`. */
const dayOfMonth = (cell: Cell): number => Number(/^(?:\p{L}{1,9}\.? ?)?(\d\d?)$/u.exec(textOf(cell))?.[1] ?? 0);

/** That day in the month that a label such as `January 2027`, or a date, names. */
function dayUnder(label: Cell, day: number, dates: DateReader, today: Day): Day | null {
  const [, name, year] = /^([a-z]+)\W*(?:del? )?(\d{4}|\d\d)?$/.exec(foldText(textOf(label))) ?? [];
  const month = MONTHS.get(name);
  if (month) return year ? calendarDay(2000 + (Number(year) % 100), month, day) : nearestDay(month, day, today);
  const date = dates(label);
  if (!date?.dayFirst || date.dayFirst !== date.monthFirst) return null;
  return calendarDay(Number(date.dayFirst.slice(0, 4)), Number(date.dayFirst.slice(5, 7)), day);
}

/** Days of the month, under the month's name. */
function numberedGrid(rows: readonly Row[], row: number, { dates, today }: GridContext): Grid | null {
  const numbers = rows[row].map(dayOfMonth);
  const first = numbers.findIndex(Boolean);
  const labels = [1, 2, 3].map((up) => rows[row - up]?.[first]);
  let day = labels.map((label) => dayUnder(label, numbers[first], dates, today)).find(Boolean);
  const columns: GridColumn[] = [];
  for (let column = first; day && column < numbers.length; column++) {
    if (!numbers[column]) continue;
    const from: number = dayNumber(day);
    day = [0, 1, 2, 3, 4]
      .map((step) => dayFromNumber(from + step))
      .find((each) => Number(each.slice(8)) === numbers[column]);
    if (day) columns.push({ column, day });
  }
  const isGrid = columns.length >= FEWEST_COLUMNS && evenness(columns) >= 0.7;
  return isGrid ? { row, columns, weekly: false, doubt: null } : null;
}

const NAMES_A_WEEK = /week|\bw\/[bce]\b|semana/i;
const ENDS_A_WEEK = /ending|w\/e|termina/i;

/** The date of the sheet's first week: over its weekdays, or in the form's head after `Week of`. */
function weekDate(rows: readonly Row[], row: number, firstColumn: number, dates: DateReader) {
  for (let above = row - 1; above >= 0; above--) {
    for (const [column, cell] of rows[above].entries()) {
      const label = [
        ...rows[above]
          .slice(0, column)
          .filter((each) => !isBlank(each))
          .slice(-1),
        cell,
      ]
        .map(textOf)
        .join(' ');
      const isOverDays = column === firstColumn && above >= row - 2;
      const readings = (isOverDays || NAMES_A_WEEK.test(label)) && dates(withoutLabel(cell));
      if (readings) return { row: above, cell, readings, isEnd: ENDS_A_WEEK.test(label) };
    }
  }
}

/** Weekdays, and the date of their first week. */
function weekdayGrid(rows: readonly Row[], row: number, { dates, dateOrder }: GridContext): Grid | null {
  const run = weekdayRun(rows[row]);
  const written = run && weekDate(rows, row, run.columns[0].column, dates);
  if (!written) return null;
  const daysIn = (day: Day): number => (weekdayOf(day) - run.weekday + 7) % 7;
  const possible = [written.readings.dayFirst, written.readings.monthFirst].filter((day) => day !== null);
  const onFirstDay = written.isEnd ? [] : possible.filter((day) => daysIn(day) === 0);
  const evidence = new OrderEvidence();
  if (onFirstDay.length !== 1) evidence.add(written.readings, written.cell, written.row);
  const day = evidence.doubt?.[dateOrder ?? 'dayFirst'] ?? onFirstDay[0] ?? possible[0];
  // The week "of" a Sunday is the one that it precedes.
  const first = dayNumber(day) - (daysIn(day) === 6 && !written.isEnd ? -1 : daysIn(day));
  const columns = run.columns.map(({ column, offset }) => ({ column, day: dayFromNumber(first + offset) }));
  return { row, columns, weekly: false, doubt: evidence.doubt };
}

/** The widest run of days in these rows. Days that have their own dates come before those that are worked out. */
export function findGrid(rows: readonly Row[], candidates: readonly number[], context: GridContext): Grid | null {
  const widest = (grids: (Grid | null)[]): Grid | undefined =>
    grids.filter((grid) => grid !== null).sort((a, b) => b.columns.length - a.columns.length)[0];
  const dated = widest(candidates.map((row) => datedGrid(rows, row, context) ?? numberedGrid(rows, row, context)));
  if (dated && !dated.weekly) return dated;
  return widest(candidates.map((row) => weekdayGrid(rows, row, context))) ?? dated ?? null;
}

/** A row of `Day 1, Day 2 …`, or of weekdays alone: columns of days that name no date. */
export const namesDays = (row: Row): boolean =>
  row.map(dayOfMonth).join().includes('1,2,3,4,5') || weekdayRun(row) !== null;
