import { type Blocks, blocksOf } from './blocks';
import type { DateReader } from './dates';
import { findGrid, type Grid, type GridContext, namesDays } from './grid';
import { headerScore, type Likelihoods, likelihoodsOf, type Role } from './headings';
import { type Cell, filledIn, isBlank, type Table, textOf } from '../table';
import { weekdayRun } from './weekdayNames';

export interface Heading {
  /** Empty where the column has none. */
  label: string;
  likelihoods: Likelihoods;
}

export interface Header extends Blocks {
  /** The header's main row, or null for bare cells. */
  row: number | null;
  firstDataRow: number;
  /** One for each column of the table. */
  headings: Heading[];
  grid: Grid | null;
}

type Row = readonly Cell[];

const ROWS_SEARCHED = 60;

const ROWS_BENEATH = 20;

/** Whether this row heads titles, and starts or a grid of days. */
function headsDatedWork(rows: readonly Row[], row: number, dates: DateReader): boolean {
  const beneath = rows.slice(row + 1, row + 1 + ROWS_BENEATH);
  const end = beneath.findIndex((cells, place) => place > 0 && headerScore(cells) >= 2);
  const headsStarts = (cell: Cell, column: number): unknown =>
    likelihoodsOf(cell).start && beneath.slice(0, end < 0 ? undefined : end).some((cells) => dates(cells[column]));
  const hasDays = (cells: Row): boolean => cells.filter(dates).length >= 5 || namesDays(cells);
  return (
    rows[row].some((cell) => likelihoodsOf(cell).title) &&
    (rows[row].some(headsStarts) || rows.slice(Math.max(row - 2, 0), row + 3).some(hasDays))
  );
}

/**
 * The row with the most known names, and rather one that has `dates` beneath it. One name alone could be a task's title,
 * unless it opens a table.
 */
export function likeliestHeader(rows: readonly Row[], dates?: DateReader): { row: number; score: number } | null {
  let best: { row: number; score: number } | null = null;
  let widest = 0;
  rows.slice(0, ROWS_SEARCHED).forEach((cells, row) => {
    const names = headerScore(cells);
    const score = names + (names >= 2 && dates && headsDatedWork(rows, row, dates) ? 2 : 0);
    const filled = filledIn(cells);
    const opensTable = filled > widest || (filled === widest && filledIn(rows[row - 1]) === 0 && row < 5);
    const namesTitles = (): boolean => cells.some((cell) => likelihoodsOf(cell).title);
    if (score > (best?.score ?? 0) && (score >= 2 || (opensTable && namesTitles()))) best = { row, score };
    widest = Math.max(widest, filled);
  });
  return best;
}

/** Names that we do not know are still a header where dates stand beneath them. */
function unknownHeader(rows: readonly Row[], dates: DateReader): number | null {
  const firstDated = rows.slice(0, ROWS_SEARCHED).findIndex((row) => filledIn(row) > 1 && row.some(dates));
  const above = rows[firstDated - 1];
  const isName = (cell: Cell): boolean => /^\D*\p{L}\D*$/u.test(textOf(cell));
  return above && rows[firstDated].every((cell, column) => !dates(cell) || isName(above[column]))
    ? firstDated - 1
    : null;
}

/** A heading on two rows is named by the lower, and qualified by the upper: `Actual` over `Start`. */
function headingsOf(upper: Row, lower: Row, width: number): Heading[] {
  let group: Cell;
  return Array.from({ length: width }, (_, column) => {
    const [above, own] = [upper[column], lower[column]];
    if (!isBlank(above) || isBlank(own)) group = above;
    const likelihoods = likelihoodsOf(own, group);
    const isKnown = Object.keys(likelihoods).length > 0;
    const isQualified = Boolean(likelihoods.start ?? likelihoods.finish) && /^[\p{L} ]{3,12}$/u.test(textOf(group));
    return {
      label: isQualified ? `${textOf(group)} ${textOf(own)}` : textOf(own) || textOf(above),
      likelihoods: isKnown || !isBlank(own) ? likelihoods : likelihoodsOf(above),
    };
  });
}

function headerIn(rows: readonly Row[], context: GridContext): Omit<Header, keyof Blocks> {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const named = likeliestHeader(rows, context.dates)?.row;
  const near = named === undefined ? [0, 1, 2, 3, 4, 5] : [-4, -3, -2, -1, 0, 1, 2].map((offset) => named + offset);
  const isFilled = (row: number, role: Role): boolean =>
    named !== undefined &&
    rows[named].some((name, column) => !isBlank(rows[row]?.[column]) && likelihoodsOf(name)[role]);
  // Below the header, a row with a title or a start of its own is a task, however many dates it has.
  const isTask = (row: number): boolean => row > (named ?? 0) && (isFilled(row, 'title') || isFilled(row, 'start'));
  const candidates = near.filter((row) => rows[row] && !isTask(row));
  const found = findGrid(rows, candidates, context);
  const grid = named === undefined && (found?.columns.length ?? 0) < 5 ? null : found;
  const row = named ?? grid?.row ?? unknownHeader(rows, context.dates);
  if (row === null) return { row, firstDataRow: 0, headings: headingsOf([], [], width), grid };

  const next = rows[row + 1] ?? [];
  const isContinued = !next.some(context.dates) && headerScore(next) >= (isFilled(row + 1, 'title') ? 2 : 1);
  const above = filledIn(rows[row - 1]) > 1 ? rows[row - 1] : [];
  const headings = isContinued ? headingsOf(rows[row], next, width) : headingsOf(above, rows[row], width);
  let firstDataRow = Math.max(row + Number(isContinued), grid?.row ?? 0) + 1;
  if (rows[firstDataRow] && weekdayRun(rows[firstDataRow])) firstDataRow++;
  return { row, firstDataRow, headings, grid };
}

export function findHeader({ rows }: Table, context: GridContext): Header {
  const header = headerIn(rows, context);
  return { ...header, ...blocksOf(rows, header, context) };
}
