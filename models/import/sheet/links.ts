import { groupBy } from '../../lists';
import type { Columns } from './columns';
import type { Header } from './header';
import type { Predecessor, SheetRow } from '../rows';
import type { Line } from './sheetLines';
import { nameKey, onceEach, type Table, textOf, valueOf } from '../table';

/** `FS`, `SS+2 days` or `: FF 3`. MS Project in Spanish writes FC, CC, FF and CF. */
const KIND_AND_LAG =
  /(?:(?<=\d)|[ :(]+)(FS|SS|FF|SF|FC|CC|CF)(?: ?[+-]? ?\d+(?:[.,]\d+(?= ?[a-z%]))?(?: ?(?:\p{L}+|%)\??)?)?\)?(?= ?(?:[,;]|$))/giu;
const BARE_LAG = /(?<=\d) ?(?:\+ ?\d+ ?\p{L}*|- ?\d+ ?(?:d|days?|d[ií]as?))$/iu;
const FINISH_TO_START = /^(FS|FC)$/i;
const OTHER_KIND = '\0';
const LONGEST_LIST = 2_000;

/** The finish-to-start links of a cell. The others make no task wait until its predecessor is done. */
const namesIn = (text: string): string[] =>
  text
    .slice(0, LONGEST_LIST)
    .replace(KIND_AND_LAG, (_, kind: string) => (FINISH_TO_START.test(kind) ? '' : OTHER_KIND))
    .split(/[,;]/)
    .map((name) => valueOf(name.includes(OTHER_KIND) ? '' : name).replace(BARE_LAG, ''))
    .filter(Boolean);

const UNIQUE_ID = /unique|exclusivo|\buid\b/i;

/** The last of these lines above this one, or else the first beneath it. */
function nearest(lines: readonly Line[], index: number): Line | undefined {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (lines[middle].index < index) low = middle + 1;
    else high = middle;
  }
  return lines[low - 1] ?? (lines[low]?.index === index ? lines[low + 1] : lines[low]);
}

/** Gives each row its predecessors, which a sheet names by ID, by the number in its first column, or by title. */
export function linkRows(
  rows: SheetRow[],
  lines: readonly Line[],
  { table, header, columns }: { table: Table; header: Header; columns: Columns },
): void {
  const { follows, rowId, reference, outline, title } = columns;
  if (follows === undefined) return;
  // MS Project's Predecessors are row numbers, which its unique IDs only resemble.
  const isUnique = (column = -1): boolean => UNIQUE_ID.test(header.headings[column]?.label ?? '');
  const keyColumns =
    table.isProject || isUnique(follows)
      ? [reference]
      : [rowId, isUnique(reference) ? undefined : reference, outline, title];
  const indexOf = onceEach((column: number) => groupBy(lines, ({ cells }) => nameKey(textOf(cells[column]))));
  const tasks = new Set(rows.map(({ row }) => row));
  const byIndex = new Map(lines.map((line) => [line.index, line]));

  for (const row of rows) {
    const index = row.row - 1;
    const cell = byIndex.get(index)?.cells[follows];
    const text = valueOf(typeof cell === 'string' ? cell.trim().replace(/[\r\n]+/g, ';') : cell);
    if (text === '') continue;
    const lineNamed = (name: string): Line | undefined => {
      for (const column of keyColumns) {
        const namesakes = column !== undefined && indexOf(column).get(nameKey(name));
        if (namesakes) return nearest(namesakes, index);
      }
    };
    const apart = (name: string): string[] => {
      const parts = name.split(/ ?[ /&] ?/);
      return !lineNamed(name) && parts.every(lineNamed) ? parts : [name];
    };
    // A title may have a comma of its own.
    const names = lineNamed(text) ? [text] : namesIn(text).flatMap(apart);
    row.follows = [...new Set(names)].map((name): Predecessor => {
      const line = lineNamed(name);
      return { name, row: line && tasks.has(line.index + 1) ? line.index + 1 : null };
    });
  }
}
