import type { Grid } from './grid';
import type { Cell, Table } from '../table';

export interface SpreadRows {
  rows: readonly (readonly Cell[])[];
  /** Rows that only carry on the title above them, as in a sheet with a planned and an actual line for each task. */
  continued: ReadonlySet<number>;
  /** Rows whose title is merged across other columns. */
  banners: ReadonlySet<number>;
}

/** Gives a merged cell's value to every row that it covers, and in the grid to every day. */
export function spreadMerges(table: Table, firstDataRow: number, titleColumn: number, grid: Grid | null): SpreadRows {
  const rows = [...table.rows];
  const continued = new Set<number>();
  const banners = new Set<number>();
  const days = new Set(grid?.columns.map(({ column }) => column));
  const put = (row: number, column: number, cell: Cell): void => {
    if (rows[row] === table.rows[row]) rows[row] = [...rows[row]];
    const cells = rows[row] as Cell[];
    // A row ends at its last value, and writing past that would leave holes.
    while (cells.length < column) cells.push(null);
    cells[column] = cell;
  };
  for (const { row, lastRow, column, lastColumn } of table.merges ?? []) {
    const cell = table.rows[row]?.[column];
    if (cell == null) continue;
    if (column === titleColumn && lastColumn > column) banners.add(row);
    for (let each = Math.max(row + 1, firstDataRow); each <= lastRow && each < rows.length; each++) {
      if (column === titleColumn) continued.add(each);
      else if (row >= firstDataRow) put(each, column, cell);
    }
    if (!days.has(column)) continue;
    for (let each = column + 1; each <= lastColumn && days.has(each); each++) put(row, each, cell);
  }
  return { rows, continued, banners };
}
