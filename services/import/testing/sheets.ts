import { type BookType, type Range, utils, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { type Reading, readSheet, type SheetChoices } from '@/models/import/sheet/readSheet';
import { dayFromNumber, dayNumber } from '@/models/import/sheet/dates';
import { likeliestSheet } from '@/models/import/sheet/sheetChoice';
import type { Day } from '@/models/types';

import { readTables, type Source } from '../readTables';

/** Wednesday. */
export const TODAY = '2027-01-06';
export const CONTEXT = { today: TODAY, calendar: { weekStartDay: 1 } };

export async function read(source: Source, choices: SheetChoices = {}): Promise<Reading> {
  const tables = await readTables(source);
  return readSheet(tables[likeliestSheet(tables, CONTEXT)], choices, CONTEXT);
}

export const dateCell = (day: Day, time = 0, date1904 = false): object => ({
  t: 'n',
  v: dayNumber(day) + (date1904 ? 24_107 : 25_569) + time,
  z: 'm/d/yy',
});

interface Options {
  merges?: string[];
  bookType?: BookType;
  date1904?: boolean;
  /** From 0. */
  hiddenRows?: number[];
}

export function workbook(
  sheets: Record<string, unknown[][]>,
  { merges = [], bookType = 'xlsx', date1904, hiddenRows = [] }: Options = {},
): Uint8Array {
  const book = utils.book_new();
  book.Workbook = { WBProps: { date1904 } };
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(rows, { dense: true });
    sheet['!merges'] = merges.map((range): Range => utils.decode_range(range));
    for (const row of hiddenRows) (sheet['!rows'] ??= [])[row] = { hidden: true };
    utils.book_append_sheet(book, sheet, name);
  }
  return new Uint8Array(write(book, { type: 'array', bookType, bookSST: true, compression: true }));
}

/** An .xlsx with some of its parts rewritten, for what SheetJS does not write. */
export function edited(book: Uint8Array, edits: Record<string, (xml: string) => string>): Uint8Array {
  const parts = unzipSync(book);
  for (const [name, edit] of Object.entries(edits))
    parts[`xl/${name}.xml`] = strToU8(edit(strFromU8(parts[`xl/${name}.xml`])));
  return zipSync(parts, { level: 1 });
}

/** An .xlsx in which each cell that says `#FFC000` or the like is an empty one of that colour. */
export function painted(rows: unknown[][], options?: Options): Uint8Array {
  const colours = [...new Set(rows.flat().filter((cell) => /^#[\dA-F]{6}$/.test(String(cell))))] as string[];
  const PAINT = 900_000_000;
  const marked = rows.map((row) =>
    row.map((cell) => (colours.includes(cell as string) ? PAINT + colours.indexOf(cell as string) : cell)),
  );
  const fills = colours.map(
    (colour) => `<fill><patternFill patternType="solid"><fgColor rgb="FF${colour.slice(1)}"/></patternFill></fill>`,
  );
  const formats = colours.map((_, index) => `<xf numFmtId="0" fillId="${2 + index}"/>`);
  let firstFormat = 0;
  return edited(workbook({ Plan: marked }, options), {
    styles(xml) {
      firstFormat = Number(/<cellXfs count="(\d+)"/.exec(xml)?.[1]);
      return xml.replace('</fills>', `${fills.join('')}$&`).replace('</cellXfs>', `${formats.join('')}$&`);
    },
    'worksheets/sheet1': (xml) =>
      xml.replace(/><v>(9\d{8})<\/v><\/c>/g, (_, mark) => ` s="${firstFormat + Number(mark) - PAINT}"/>`),
  });
}

const TRADES = ['Peña Drywall', 'Volt Electric', 'Río Plumbing', 'Northside Concrete', 'Airflow HVAC', 'Acme Steel'];
const WORK = ['Lay out', 'Rough in', 'Install', 'Inspect', 'Close up'];

/** A made-up lookahead: a header, then tasks of one to three days over `weeks` weeks from the Monday `first`. */
export function lookahead(
  count: number,
  first: Day,
  weeks: number,
  date: (day: Day) => unknown = dateCell,
): unknown[][] {
  const rows = Array.from({ length: count }, (_, index) => {
    const start = dayNumber(first) + 7 * (Math.floor(index / TRADES.length) % weeks) + (index % 3);
    const [startDay, finishDay] = [start, start + ((index % 7) % 3)].map(dayFromNumber);
    const title = `${WORK[index % WORK.length]} room ${100 + index}`;
    return [
      `A${1000 + 10 * index}`,
      title,
      TRADES[index % TRADES.length],
      `Level ${1 + (index % 4)}`,
      date(startDay),
      date(finishDay),
      2 + (index % 5),
    ];
  });
  return [['Activity ID', 'Activity', 'Subcontractor', 'Area', 'Start', 'Finish', 'Crew'], ...rows];
}
