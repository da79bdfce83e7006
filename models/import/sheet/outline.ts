import { LIMITS } from '../../../constants/limits';
import type { Columns } from './columns';
import type { Header } from './header';
import type { Line } from './sheetLines';
import type { Scaffolding } from './structure';
import { type Cell, textOf } from '../table';

/** Deeper headings say nothing that a location could hold. */
export const HEADING_LEVELS = 8;
/** One space is a slip of the hand. */
export const LEAST_INDENT = 2;

const indentOf = (cell: Cell): number => (typeof cell === 'string' ? Math.max(cell.search(/\S/), 0) : 0);

/** Null for a sheet that does not indent. */
export function indentsOf(lines: Line[], { title = -1, reference = -1 }: Columns): number[] | null {
  const indents = lines.map(({ cells }) => Math.max(indentOf(cells[title]), indentOf(cells[reference])));
  return indents.filter((indent) => indent >= LEAST_INDENT).length < 2 ? null : indents;
}

function depthsOf(lines: Line[], columns: Columns): number[] | null {
  const { level, outline } = columns;
  if (level !== undefined) return lines.map(({ cells }) => Number(cells[level] ?? NaN));
  if (outline === undefined) return indentsOf(lines, columns);
  return lines.map(({ cells }) => (textOf(cells[outline]) === '0' ? 0 : textOf(cells[outline]).split('.').length));
}

/**
 * The headings over each line, the outermost first. Without an outline, headings that follow one another are nested,
 * and replace as many of the innermost ones.
 */
export function headingsOver(lines: Line[], scaffolding: (Scaffolding | null)[], columns: Columns): string[][] {
  const names = lines.map(({ title, cells }, place) => {
    if (scaffolding[place] !== 'heading' && scaffolding[place] !== 'summary') return '';
    const name = title || (cells.map(textOf).find((text) => /\p{L}/u.test(text) && text.length <= LIMITS.name) ?? '');
    return name.replace(/^[^\p{L}\p{N}]+ |:$/gu, '');
  });
  const depths = names.some(Boolean) ? depthsOf(lines, columns) : null;
  let open: number[] = [];
  let headings: string[] = [];
  return names.map((name, place) => {
    let kept = open;
    if (depths) {
      // A task that is not indented may still stand under a heading.
      const closes = (above: number): boolean =>
        depths[above] > depths[place] ||
        (depths[above] === depths[place] && (name !== '' || depths[above + 1] > depths[above]));
      kept = open.filter((above) => !closes(above));
    } else if (name && !names[place - 1]) {
      let run = 1;
      while (names[place + run]) run++;
      kept = open.slice(0, -run);
    }
    if (name || kept.length < open.length) {
      open = name ? [...kept, place].slice(0, HEADING_LEVELS) : kept;
      headings = open.map((above) => names[above]);
    }
    return headings;
  });
}

/** A schedule's table has its headings in columns already. */
export function headingsBeside(lines: Line[], { headings }: Header): string[][] {
  const levels = headings.flatMap(({ label }, column) => (/^Heading \d+$/.test(label) ? column : []));
  return lines.map(({ cells }) => levels.map((column) => textOf(cells[column])).filter(Boolean));
}
