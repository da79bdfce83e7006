import Papa from 'papaparse';

import { likeliestHeader } from '@/models/import/header';
import { IMPORT_LIMITS, isBlank, type Table } from '@/models/import/table';

const SEPARATORS = ['\t', ';', ',', '|'];
const LINES_COMPARED = 80;
/** Spreadsheets, and our own export, put an apostrophe before text that would otherwise be a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@\t\r])/;
/** A character that no text has, so that quotes are read as inches. */
const NO_QUOTES = '\uffff';

const parse = (text: string, delimiter: string, options: Papa.ParseConfig = {}): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: IMPORT_LIMITS.rows + 1_000, ...options });

function rowsOf(written: string, separator: string): string[][] {
  // In `a, "b, c"` the quotes count although a space comes first.
  const spaced = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const text = written.includes(`${separator} "`) ? written.replace(spaced, '$1$2') : written;
  const { data, errors } = parse(text, separator);
  if (errors.length === 0) return data;
  // A stray quote would swallow every row after it.
  return text.split('\n', IMPORT_LIMITS.rows + 1_000).map((line) => {
    const quoted = parse(line, separator);
    return (quoted.errors.length === 0 ? quoted : parse(line, separator, { quoteChar: NO_QUOTES })).data[0] ?? [];
  });
}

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
    const isProse =
      separator === ',' &&
      split.every((row) => row.slice(1).every((cell) => (row.length === 2 ? /^\D/ : /^ \D/).test(cell)));
    return !isProse && split.length >= filled.length * 0.8 ? 0.5 + Math.min(split[0].length, 30) / 100 : 0;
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
