import type { Day } from '../types';
import { crewOf } from './amounts';
import type { Grid } from './grid';
import { type Cell, isBlank, textOf } from './table';

const LONGEST_MARK = 8;

/** An X, a letter or a headcount. A zero, a dash or a remark is none. */
function isMark(cell: Cell): boolean {
  if (typeof cell === 'number') return cell > 0;
  return (
    !isBlank(cell) &&
    textOf(cell).length <= LONGEST_MARK &&
    !/^([-–—._]+|0+([.,]0+)?|off|false|falso)$/i.test(textOf(cell))
  );
}

/** From the first marked column to the last, with the largest headcount. */
export function marksIn(
  row: readonly Cell[],
  { columns }: Grid,
): { first: Day; last: Day; days: Day[]; crew: number | null } | null {
  let marks: ReturnType<typeof marksIn> = null;
  for (const { column, day } of columns) {
    if (!isMark(row[column])) continue;
    const crew = crewOf(row[column]);
    marks ??= { first: day, last: day, days: [], crew };
    marks.days.push(day);
    if (day < marks.first) marks.first = day;
    if (day > marks.last) marks.last = day;
    if (crew !== null && crew > (marks.crew ?? 0)) marks.crew = crew;
  }
  return marks;
}
