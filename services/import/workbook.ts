import { type CellObject, read, SSF, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { decodeHTMLStrict } from 'entities';

import { type Cell, IMPORT_LIMITS, onceEach, type Table, UnreadableFile } from '@/models/import/table';

const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
  // Text in a web page saved as .xls stays text: SheetJS would take its dates as month first.
  raw: true,
  // Past the limit, so that a longer sheet is noticed. The rest is often formatting, down to row 1,048,576.
  sheetRows: IMPORT_LIMITS.rows + 1_000,
} as const;

/** A formula may fall a hair short of midnight. */
const ROUNDING = 1e-7;
/** A smaller number with a date's format is a time or a count. */
const DAYS_A_YEAR = 366;

function cellReader(date1904: boolean): (cell: CellObject) => Cell {
  const isDate = onceEach((format: string): boolean => SSF.is_date(format));
  const dayOf = onceEach((serial: number): Cell => {
    const date = SSF.parse_date_code(serial, { date1904 });
    return date ? [date.y, date.m, date.d].map((part) => String(part).padStart(2, '0')).join('-') : serial;
  });
  return (cell) => {
    if (cell.v === undefined || cell.t === 'e' || cell.t === 'z') return null;
    if (typeof cell.v !== 'number') return cell.v instanceof Date ? cell.v.toISOString() : String(cell.v);
    const format = String(cell.z ?? '');
    if (cell.v > DAYS_A_YEAR && isDate(format)) return dayOf(Math.floor(cell.v + ROUNDING));
    // A code such as 03 30 00 is a number, and its zeros are in the format.
    return /^00[0\\ .-]*$/.test(format) ? SSF.format(format, cell.v) : cell.v;
  };
}

interface Fill {
  patternType?: string | null;
  fgColor?: { rgb?: string; theme?: number; tint?: number };
}

function colourOf({ patternType, fgColor = {} }: Fill = {}): string | null {
  if (!patternType || patternType === 'none') return null;
  const { rgb, theme, tint = 0 } = fgColor;
  const isWhite = rgb ? /^F{6}$/i.test(rgb) : theme === 0 && tint >= 0;
  if (isWhite && patternType === 'solid') return null;
  return rgb?.toUpperCase() ?? `${patternType} ${theme ?? ''} ${tint}`;
}

/** Further right, only the columns that hold a value are kept. */
const NEAR_COLUMNS = 256;

/** One stray value in column XFD makes a row 16,384 cells long, nearly all of them holes. */
function forEachCell(sheet: WorkSheet, visit: (cell: CellObject, row: number, column: number) => void): void {
  (sheet['!data'] ?? []).forEach((cells: CellObject[], row: number) => {
    if (cells.length <= NEAR_COLUMNS) cells.forEach((cell, column) => visit(cell, row, column));
    else for (const [column, cell] of Object.entries(cells)) visit(cell, row, Number(column));
  });
}

/** Each column's place once the far, empty ones are gone. One of those has the place of the last that is kept before it. */
function columnPlaces(sheet: WorkSheet): { isKept(column: number): boolean; placeOf(column: number): number } {
  const far = new Set<number>();
  forEachCell(sheet, ({ v }, _, column) => column >= NEAR_COLUMNS && v !== undefined && far.add(column));
  const isKept = (column: number): boolean => column < NEAR_COLUMNS || far.has(column);
  const placeOf = onceEach(
    (column: number) => Math.min(column, NEAR_COLUMNS - 1) + [...far].filter((each) => each <= column).length,
  );
  return { isKept, placeOf };
}

function cellsOf(sheet: WorkSheet, cellOf: (cell: CellObject) => Cell): Pick<Table, 'rows' | 'fills' | 'merges'> {
  const { isKept, placeOf } = columnPlaces(sheet);
  const rows = Array.from(sheet['!data'] ?? [], (): Cell[] => []);
  const fills = new Map<number, Map<number, string>>();
  const colours = onceEach(colourOf);
  forEachCell(sheet, (cell, row, column) => {
    if (!isKept(column)) return;
    const [value, colour] = [cellOf(cell), colours(cell.s)];
    if (value !== null) rows[row][placeOf(column)] = value;
    if (colour) fills.set(row, (fills.get(row) ?? new Map<number, string>()).set(placeOf(column), colour));
  });
  const merges = sheet['!merges']
    ?.filter(({ s }) => isKept(s.c))
    .map(({ s, e }) => ({ row: s.r, lastRow: e.r, column: placeOf(s.c), lastColumn: placeOf(e.c) }));
  // `map` would pass over the holes, so an ordinary row has none. A very long one cannot afford to fill them.
  return { rows: rows.map((cells) => (cells.length > 4 * NEAR_COLUMNS ? cells : Array.from(cells))), fills, merges };
}

/** The sheets that Excel shows, beginning with the one that was open when the file was saved. */
function shownSheets({ SheetNames, Workbook }: WorkBook): string[] {
  const views = (Workbook as { WBView?: { activeTab?: number }[] } | undefined)?.WBView;
  const active = SheetNames[views?.[0]?.activeTab ?? 0];
  const shown = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden);
  return shown.sort((a, b) => Number(b === active) - Number(a === active));
}

function tablesOf(workbook: WorkBook): Table[] {
  const from1904 = Boolean(workbook.Workbook?.WBProps?.date1904);
  const cellOf = cellReader(from1904);
  return shownSheets(workbook).map((name) => {
    // SheetJS leaves out a sheet that it cannot parse.
    const sheet = workbook.Sheets[name];
    if (!sheet) throw new UnreadableFile('damaged');
    const hiddenRows = new Set(sheet['!rows']?.flatMap(({ hidden }, row) => (hidden ? row : [])));
    return { name, from1904, hiddenRows, ...cellsOf(sheet, cellOf) };
  });
}

/** With styles, SheetJS would make every one of the millions of empty cells that such a file only counts. */
const isOpenDocument = (bytes: Uint8Array): boolean => String.fromCharCode(...bytes.subarray(30, 38)) === 'mimetype';

export const tablesOfWorkbook = (bytes: Uint8Array): Table[] =>
  tablesOf(read(bytes, { ...READ_OPTIONS, cellStyles: !isOpenDocument(bytes) }));

/** A web page's tables, or a workbook in XML. SheetJS knows only the entities that markup itself needs. */
export function tablesOfMarkup(text: string): Table[] {
  const plain = text.replace(/&#?\w+;/g, (entity) => {
    const letter = decodeHTMLStrict(entity);
    return { '<': '&lt;', '>': '&gt;', '&': '&amp;', '"': '&quot;', '\n': entity }[letter] ?? letter;
  });
  return tablesOf(read(plain.trimStart(), { ...READ_OPTIONS, type: 'string' }));
}
