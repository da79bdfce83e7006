import { rowsOf } from '@/models/import/delimited';
import { likeliestHeader } from '@/models/import/sheet/header';
import { isBlank, type Table } from '@/models/import/table';

const SEPARATORS = ['\t', ';', ',', '|'];
const LINES_COMPARED = 80;
/** Spreadsheets, and our own export, put an apostrophe before text that would otherwise be a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@\t\r])/;
/** A date, as opposed to the next number of a list. */
const DATE = /^ *\d+[/.-]\w+[/.-]\d+|^ *\d+\/\d+$|^\d{5}$/;

/** Whether a line's commas are a sentence's: `Tape, sand and prime`, `Pour footing 1,2 and 3`. */
const isProse = (cells: string[]): boolean =>
  cells.slice(1).every((cell, before) => {
    if (DATE.test(cell)) return false;
    return cells.length === 2 || cell.startsWith(' ') || (/\d$/.test(cells[before]) && /^\d/.test(cell));
  });

/** The one that gives the best header, or else the same columns on every line. Plain titles may have commas in them. */
function separatorOf(text: string): string {
  const beginning = text.split('\n', LINES_COMPARED).join('\n');
  const merits = SEPARATORS.map((separator) => {
    const rows = rowsOf(beginning, separator);
    const header = likeliestHeader(rows);
    if (header && rows[header.row].length > 1) return 1 + header.score;
    const filled = rows.filter((row) => !row.every(isBlank));
    const split = filled.filter((row) => row.length > 1);
    if (separator === '\t') return split.length > filled.length / 2 ? 1 : header ? 0.9 : 0.1;
    if (separator === ',' && split.every(isProse)) return 0;
    return split.length >= filled.length * 0.8 ? 0.5 + Math.min(split[0].length, 30) / 100 : 0;
  });
  return SEPARATORS[merits.indexOf(Math.max(...merits))];
}

/** Every row of an export has the same number of cells, so a shorter last one without a line end was cut. */
function endsMidRow(text: string, rows: string[][]): boolean {
  const widths = new Set(rows.slice(0, -1).map((row) => row.length));
  return !text.endsWith('\n') && rows.length > 2 && widths.size === 1 && rows[rows.length - 1].length < rows[0].length;
}

/** CSV with any separator, cells copied from a spreadsheet, or plain lines. */
export function tableOfText(written: string): Table {
  const text = written
    .replace(/\r+\n?/g, '\n')
    .replace(/^\ufeff?(sep=.\n)?/i, '')
    .replace(/^```.*$/gm, '');
  const rows = rowsOf(text, separatorOf(text));
  const unguarded = text.includes("'") ? rows.map((row) => row.map((cell) => cell.replace(FORMULA_GUARD, ''))) : rows;
  return { name: '', rows: unguarded, endsMidRow: endsMidRow(text, rows) };
}
