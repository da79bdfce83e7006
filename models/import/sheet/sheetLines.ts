import type { WorkCalendar } from '../../plan/workingDays';
import { rowsIn } from './blocks';
import { withoutBullet } from '../lines';
import { type Marks, marksIn } from './marks';
import { spreadMerges } from './merges';
import type { Layout } from './readSheet';
import type { RowNote } from '../rows';
import { type Cell, isBlank, onceEach, type Table, textOf, valueOf } from '../table';

/** A row that has something in it. */
export interface Line {
  index: number;
  cells: readonly Cell[];
  title: string;
  /** It has a date, or a marked day. */
  isDated: boolean;
  marks: Marks | undefined;
}

const OUTLINE_NUMBER = /^\d+(\.\d+)+$/;
const titleIn = (text: string): string => (/[\p{L}\p{N}\p{So}]/u.test(text) && !OUTLINE_NUMBER.test(text) ? text : '');

export const noteOn = <Why extends string>({ index, title, cells }: Line, why: Why, value?: string): RowNote<Why> => ({
  row: index + 1,
  title: title || textOf(cells.find((cell) => !isBlank(cell))),
  why,
  value,
});

/** The rows beneath the header, and those of them whose title is merged across other columns. */
export function linesIn(
  table: Table,
  { header, columns }: Layout,
  titleAt: number,
  calendar: WorkCalendar,
): { lines: Line[]; banners: ReadonlySet<number> } {
  const { start = -1, finish = -1 } = columns;
  const { rows, continued, banners } = spreadMerges(table, header.firstDataRow, titleAt, header.grid);
  const isMeasured = columns.unit !== undefined || header.headings.some(({ likelihoods }) => likelihoods.quantity);
  const values = onceEach(valueOf);
  const lines: Line[] = [];
  for (const block of header.blocks) {
    const { grid } = block;
    const indexes = rowsIn(block).filter(
      (index) => !continued.has(index) && (rows[index].length > 0 || table.fills?.has(index)),
    );
    const marked = grid && marksIn({ table, rows, grid, indexes, titleAt, isMeasured, calendar });
    for (const index of indexes) {
      const cells = rows[index];
      if (cells.every(isBlank)) continue;
      const text = header.row === null ? withoutBullet(textOf(cells[titleAt])) : textOf(cells[titleAt]);
      const marks = marked?.get(index);
      const isDated = Boolean(marks ?? (values(cells[start]) || values(cells[finish])));
      lines.push({ index, cells, title: columns.activityId === undefined ? titleIn(text) : text, isDated, marks });
    }
  }
  return { lines, banners };
}
