import { groupBy } from '../../lists';
import type { Columns } from './columns';
import type { Header } from './header';
import type { Predecessor, SheetRow } from '../rows';
import type { Line } from './sheetLines';
import { nameKey, onceEach, type Table, textOf, valueOf } from '../table';

/** `FS`, `SS+2 days` or `: FF 3`. MS Project in Spanish writes FC, CC, FF and CF. */
const KIND_AND_LAG =
  /(?:(?<=\d)|[ :(]{1,4})(FS|SS|FF|SF|FC|CC|CF)(?: ?[+-]? ?\d+(?:[.,]\d+(?= ?[a-z%]))?(?: ?(?:\p{L}+|%)\??)?)?\)?(?= ?(?:[,;]|$))/giu;
const BARE_LAG = /(?<=\d) ?(?:\+ ?\d+ ?\p{L}*|- ?\d+ ?(?:d|days?|d[ií]as?))$/iu;
const FINISH_TO_START = /^(FS|FC)$/i;
const [OTHER_KIND, LAG] = ['\0', '\x01'];
/** The most that a cell of Excel holds. A final milestone may follow hundreds of tasks. */
const LONGEST_LIST = 32_767;

/** A lead lets a task start before its predecessor is done, as the other kinds of link do. */
function markOf(kind: string, lag: string): string {
  const hasAmount = /[1-9]/.test(lag);
  return !FINISH_TO_START.test(kind) || (hasAmount && lag.includes('-')) ? OTHER_KIND : hasAmount ? LAG : '';
}

interface Link {
  name: string;
  /** It makes the task wait until its predecessor is done. */
  isHandOff: boolean;
  hasLag: boolean;
}

const linksIn = (text: string): Link[] =>
  text
    .slice(0, LONGEST_LIST)
    .replace(KIND_AND_LAG, (written, kind: string) => markOf(kind, written))
    .split(/[,;]/)
    .map((written) => written.trim().replace(BARE_LAG, (lag) => markOf('FS', lag)))
    .map((marked) => ({
      name: valueOf(marked.replace(OTHER_KIND, '').replace(LAG, '')),
      isHandOff: !marked.includes(OTHER_KIND),
      hasLag: marked.includes(LAG),
    }))
    .filter(({ name }) => name);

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
  for (const row of table.otherLinks ? rows : []) row.otherLinks = table.otherLinks?.[row.row - 1];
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
    const links = lineNamed(text) ? [{ name: text, isHandOff: true, hasLag: false }] : linksIn(text);
    const handOffs = links.filter(({ isHandOff }) => isHandOff);
    if (handOffs.length < links.length) row.otherLinks = (row.otherLinks ?? 0) + links.length - handOffs.length;
    const lags = new Map(handOffs.flatMap(({ name, hasLag }) => apart(name).map((part) => [part, hasLag] as const)));
    row.follows = Array.from(lags, ([name, hasLag]): Predecessor => {
      const line = lineNamed(name);
      return { name, row: line && tasks.has(line.index + 1) ? line.index + 1 : null, ...(hasLag && { hasLag }) };
    });
  }
}
