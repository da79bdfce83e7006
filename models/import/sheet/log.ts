import { foldText } from '../../text';
import type { Columns } from './columns';
import { looksLikeCode } from './columnValues';
import { type ConstraintSources, namesConstraint, particularsReader } from './constraints';
import type { Header } from './header';
import type { Role } from './headings';
import type { LoggedConstraint, RowNote } from '../rows';
import type { Line } from './sheetLines';
import { type Cell, filledIn, isBlank, type Table, textOf, valueOf } from '../table';

const NAMES_A_LOG =
  /^(constraints|roadblocks|restricciones)$|\b(constraints?|roadblocks?) (log|register|list|tracker)\b|\b(analisis|registro|lista(do)?|log|control) de restricciones\b/;
const ROWS_SAMPLED = 200;

/** Whether a sheet lists constraints, and not tasks. `columns` are those that it would have as a plan. */
export function isLog({ name, rows }: Table, header: Header, columns: Columns): boolean {
  if (header.grid || columns.activityId !== undefined) return false;
  const has = (...roles: Role[]): boolean => roles.some((role) => columns[role] !== undefined);
  const isHeaded = (role: Role): boolean => header.headings.some(({ likelihoods }) => likelihoods[role]);
  const saysSo =
    isHeaded('raisedOn') ||
    [name, ...rows.slice(0, header.row ?? 0).flat()].some((cell) => NAMES_A_LOG.test(foldText(textOf(cell))));
  const { from, to } = header.blocks[0];
  const body = rows
    .slice(from, Math.min(to, from + ROWS_SAMPLED))
    .filter((cells) => filledIn(cells) > 1 && (!has('title') || !isBlank(cells[columns.title ?? -1])));
  const eachHasOne =
    has('constraint') &&
    body.filter((cells) => namesConstraint(cells[columns.constraint ?? -1])).length >= 0.8 * body.length;

  if (has('start') && has('finish', 'duration')) return saysSo && eachHasOne;
  if (saysSo || (isHeaded('neededBy') && isHeaded('clearedBy') && !isHeaded('start'))) return true;
  if (!eachHasOne) return false;
  // A log may give the start of the task that is held up.
  if (has('start') && has('title'))
    return has('neededBy') && (has('clearedBy', 'clearedOn', 'constraintStatus') || !has('company'));
  return !has('title') || has('neededBy', 'finish', 'clearedBy', 'constraintStatus', 'status', 'kind');
}

export interface Log {
  constraints: LoggedConstraint[];
  skipped: RowNote<'heading' | 'footnote' | 'noConstraint'>[];
}

/** A row that names several tasks by their IDs gives its constraint once for each. */
function tasksIn(reference: string, title: string): LoggedConstraint['task'][] {
  const ids = (reference || title).split(/ ?[,;/] ?/);
  if (ids.every(looksLikeCode)) {
    return ids.map((id) => ({ reference: id, title: (reference && ids.length === 1 && title) || null }));
  }
  return [reference || title ? { reference: reference || null, title: title || null } : null];
}

export function readLog(table: Table, lines: Line[], sources: ConstraintSources): Log {
  const { constraint = -1, title = -1, reference = -1, note = -1 } = sources.columns;
  const particularsOf = particularsReader(sources);
  const log: Log = { constraints: [], skipped: [] };
  const stated = lines.filter(({ cells }) => namesConstraint(cells[constraint]));
  const mostSayMore = stated.filter(({ cells }) => filledIn(cells) > 1).length > stated.length / 2;
  const last = stated.filter(({ cells }) => !mostSayMore || filledIn(cells) > 1).pop()?.index ?? Infinity;
  const hasWords = (cell: Cell): boolean => /\p{L}{2}/u.test(textOf(cell)) && !looksLikeCode(cell);

  for (const { index, cells } of lines) {
    const row = index + 1;
    const text = valueOf(cells[constraint]);
    const isAlone = filledIn(cells) === 1;
    const isSetOff = text === text.toUpperCase() || text.endsWith(':');
    if (namesConstraint(text) && !(isAlone && mostSayMore && isSetOff)) {
      const facts = { row, text, ...particularsOf(cells), note: valueOf(cells[note]) || null };
      for (const task of tasksIn(valueOf(cells[reference]), valueOf(cells[title]))) {
        log.constraints.push({ ...facts, task, hidden: table.hiddenRows?.has(index) ?? false });
      }
    } else if (cells.some(hasWords)) {
      const why = isAlone ? 'heading' : index > last && !cells.some(sources.dates) ? 'footnote' : 'noConstraint';
      log.skipped.push({ row, title: textOf(cells.find(hasWords)), why });
    }
  }
  return log;
}
