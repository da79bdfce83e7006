import Papa from 'papaparse';

import { IMPORT_LIMITS } from './table';

/** A character that no text has, so that quotes are read as inches. */
const NO_QUOTES = '\uffff';

const parse = (text: string, delimiter: string, options: Papa.ParseConfig = {}): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: IMPORT_LIMITS.rows + 1_000, ...options });

/** The cells of text whose lines end in `\n`. A quoted cell may hold separators and line breaks. */
export function rowsOf(written: string, separator: string): string[][] {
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
