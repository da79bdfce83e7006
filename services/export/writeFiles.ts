import { type CellObject, utils, type WorkSheet, write } from '@e965/xlsx';
import { unparse } from 'papaparse';

import type { Cell, Table } from '@/models/export/table';

import type { FileContent } from '../platform/fileTypes';

const DAY_MS = 86_400_000;
/** The day from which spreadsheets count. */
const EPOCH = Date.UTC(1899, 11, 30);

/** A workbook reads `_x0041_` as `A`, and the library writes it as it comes. */
const LOOKS_ESCAPED = /_(?=x[\dA-Fa-f]{4}_)/g;

function sheetCell(cell: Cell): CellObject | null {
  if (cell === null) return null;
  if (typeof cell === 'string') return { t: 's', v: cell.replace(LOOKS_ESCAPED, '_x005F_') };
  if (typeof cell === 'number') return { t: 'n', v: cell };
  if ('share' in cell) return { t: 'n', v: cell.share, z: '0%' };
  // A serial number and not a `Date`, which the library would shift by the device's zone.
  return { t: 'n', v: (Date.parse(cell.day) - EPOCH) / DAY_MS, z: 'yyyy-mm-dd' };
}

function sheetOf({ columns, rows }: Table): WorkSheet {
  const cells = [columns.map(({ heading }) => heading), ...rows.map((row) => row.map(sheetCell))];
  const sheet = utils.aoa_to_sheet(cells, { dense: true });
  sheet['!cols'] = columns.map(({ width }) => ({ wch: width }));
  sheet['!autofilter'] = { ref: sheet['!ref'] as string };
  return sheet;
}

/** A workbook with a sheet for each table. */
export function writeXlsx(tables: readonly Table[]): Uint8Array<ArrayBuffer> {
  const book = utils.book_new();
  for (const table of tables) utils.book_append_sheet(book, sheetOf(table), table.name);
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }));
}

/** Text that a spreadsheet would run gains an apostrophe. So does text that looks guarded, or Import would alter it. */
const FORMULA = /^'*[=+\-@\t\r]/;

function csvCell(cell: Cell): string | number | null {
  if (cell === null || typeof cell !== 'object') return cell;
  return 'share' in cell ? Number(cell.share.toFixed(4)) : cell.day;
}

export function writeCsv({ columns, rows }: Table): string {
  const lines = [columns.map(({ heading }) => heading), ...rows.map((row) => row.map(csvCell))];
  // Without the byte order mark, Excel reads UTF-8 as the system's code page.
  return `\ufeff${unparse(lines, { escapeFormulae: FORMULA })}\r\n`;
}

export type FileOrder = { type: 'xlsx'; tables: readonly Table[] } | { type: 'csv'; table: Table };

export const writeFile = (order: FileOrder): FileContent =>
  order.type === 'xlsx' ? writeXlsx(order.tables) : writeCsv(order.table);
