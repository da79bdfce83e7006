import { rowsOf } from './delimited';
import { likelihoodsOf, NAMED } from './sheet/headings';
import { type ImportField, textOf } from './table';

const BULLET = /^[-*•·▪◦] /;

export const withoutBullet = (text: string): string => text.replace(BULLET, '');

/** The cells of each pasted row that has any text, without a list's bullets. */
export function cellsOfLines(text: string): string[][] {
  // Quotes on one line are the user's own. A spreadsheet adds them only around a line break, a tab or other quotes.
  if (!/[\r\n\u2028\t]/.test(text)) return textOf(text) ? [[textOf(text)]] : [];
  const rows = rowsOf(text.replace(/\r\n?|\u2028/g, '\n'), '\t');
  return rows
    .map((cells) => cells.map((cell) => (rows.length > 1 ? withoutBullet(textOf(cell)) : textOf(cell))))
    .filter((cells) => cells.some(Boolean));
}

/** Not an ID, a date or a number. */
const isWords = (cell = ''): boolean =>
  /\p{L}/u.test(cell) && !/^(\p{L}{0,4}[._-]?\d\S*|\p{L}{3}\.? \d+[/.-]\S+)$/u.test(cell);

/** The column that the first row heads as this field, or -1. */
export function headedColumn(rows: string[][], field: ImportField): number {
  const merits = rows.length > 1 ? rows[0].map((cell) => likelihoodsOf(cell)[field] ?? 0) : [];
  const best = Math.max(NAMED, ...merits);
  return merits.indexOf(best);
}

/** Without a heading, titles are the column with the most text, and names the first with words. */
function likeliestColumn(rows: string[][], field: ImportField): number {
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  const merits = Array.from({ length: width }, (_, column) => {
    const cells = rows.map((row) => row[column]).filter(Boolean);
    const words = cells.filter(isWords);
    if (words.length <= cells.length / 2) return Math.sign(cells.length);
    return 2 + (field === 'title' ? [...new Set(words)].join('').length : 0);
  });
  return merits.indexOf(Math.max(...merits));
}

export interface PastedLines {
  lines: string[];
  /** Other columns were pasted too, and are not used. */
  hasMore: boolean;
}

/** The titles or names in what was typed or pasted: a list down a column or along a row, or one column of a table. */
export function pastedLines(text: string, field: ImportField = 'title'): PastedLines {
  const rows = cellsOfLines(text);
  const cells = rows.flat().filter(Boolean);
  const headed = headedColumn(rows, field);
  // An outline indents its lines with tabs.
  const isList = rows.length === 1 ? new Set(cells.map(isWords)).size === 1 : cells.length === rows.length;
  if (isList && headed < 0) return { lines: cells, hasMore: false };
  const column = headed < 0 ? likeliestColumn(rows, field) : headed;
  const body = headed < 0 ? rows : rows.slice(1);
  const lines = (isList ? body.flat() : body.map((row) => row[column])).filter(Boolean);
  return { lines, hasMore: lines.length < body.flat().filter(Boolean).length };
}

export const linesOf = (text: string): string[] => pastedLines(text).lines;
