import { findGrid, type Grid, type GridContext } from './grid';
import type { Header } from './header';
import { headerScore, likelihoodsOf, NAMED } from './headings';
import { type Cell, filledIn, isBlank, textOf } from '../table';

/** Rows beneath one header. */
export interface Block {
  from: number;
  /** The first row past it. */
  to: number;
  grid: Grid | null;
}

export interface Blocks {
  /** More than one where the header is repeated: on each page, or over each week with that week's days. */
  blocks: Block[];
  /** Tables with other columns, above or beneath it. */
  others: Block[];
}

type Row = readonly Cell[];

const LEAST_SCORE = 2.5;

const isKnownName = (cell: Cell): boolean => Object.values(likelihoodsOf(cell)).some((each) => each >= NAMED);

export const rowsIn = ({ from, to }: Block): number[] => Array.from({ length: to - from }, (_, place) => from + place);

/** A repeated header's days, whose month or week stands no higher than `top`. */
function gridAt(rows: readonly Row[], row: number, top: number, context: GridContext): Grid | null {
  const grid = row >= top ? findGrid(rows.slice(top, row + 1), [row - top], context) : null;
  return grid && { ...grid, row, doubt: grid.doubt && { ...grid.doubt, row: grid.doubt.row + top } };
}

/** Which rows of a sheet this header stands over. */
export function blocksOf(rows: readonly Row[], header: Omit<Header, keyof Blocks>, context: GridContext): Blocks {
  const { row, firstDataRow, grid, headings } = header;
  let open: Block = { from: firstDataRow, to: Math.max(rows.length, firstDataRow), grid };
  const found: Blocks = { blocks: [open], others: [] };
  if (row === null) return found;

  const inGrid = new Set(grid?.columns.map(({ column }) => column));
  const named = headings.flatMap(({ likelihoods }, column) =>
    Object.keys(likelihoods).length > 0 && !inGrid.has(column) && !isBlank(rows[row][column]) ? column : [],
  );
  const opensTable = (index: number): boolean =>
    filledIn(rows[index - 1]) <= 1 &&
    filledIn(rows[index]) >= LEAST_SCORE &&
    !rows[index].some((cell, column) => !inGrid.has(column) && (context.dates(cell) || textOf(cell).endsWith(':'))) &&
    (headerScore(rows[index]) >= LEAST_SCORE || new Set(rows[index].filter(isKnownName)).size >= LEAST_SCORE);
  const isRepeat = (cells: Row): boolean =>
    named.length > 0 && named.every((column) => cells[column] === rows[row][column]);
  const isReworded = (cells: Row): boolean =>
    named.every((column) =>
      Object.keys(likelihoodsOf(cells[column])).some((role) => role in headings[column].likelihoods),
    );
  /** A header begins with the rows of months and weekdays over it. */
  function topOf(index: number, least: number): number {
    let top = index;
    while (top > least && named.every((column) => isBlank(rows[top - 1][column]))) top--;
    return top;
  }

  const above = rows.slice(0, Math.max(row - 2, 0)).findIndex((_, index) => opensTable(index));
  if (above >= 0) found.others.push({ from: above + 1, to: topOf(row, above + 1), grid: null });
  for (let index = firstDataRow; index < rows.length; index++) {
    const repeats = isRepeat(rows[index]);
    if (!repeats && !opensTable(index)) continue;
    const isOwn = repeats || isReworded(rows[index]);
    const gridRow = index + (grid?.row ?? row) - row;
    const own = isOwn && grid && rows[gridRow] ? gridAt(rows, gridRow, open.from, context) : null;
    open.to = topOf(index, open.from);
    open = own
      ? { from: Math.min(index + firstDataRow - row, rows.length), to: rows.length, grid: own }
      : { from: index + 1, to: rows.length, grid: found.blocks[found.blocks.length - 1].grid };
    found[isOwn ? 'blocks' : 'others'].push(open);
    index = open.from - 1;
  }
  return found;
}
