import { firstOf } from '@/components/insights/insightsWording';
import type { Wording } from '@/hooks/useWording';
import { groupBy } from '@/models/lists';
import { locationPath } from '@/models/plan/setup';
import { dayAt } from '@/models/plan/weeks';
import type { Printout } from '@/models/print/printout';
import { type ConstraintRow, openConstraintRows } from '@/models/waiting/constraints';
import { clearerOf, isLate, isUnderFilter } from '@/models/waiting/log';
import type { Plan } from '@/services/sync/types';

import { fileNameFor, type PrintQuery, subjectOf } from './handouts';
import { markup } from './markup';
import {
  firstColumnBeside,
  headCells,
  numbered,
  pagesOf,
  type Row,
  rowMeasurer,
  shortened,
  TABLE_CSS,
  TICK_BOX,
} from './table';

const OTHERS = [126, 110, 84, 220, 150, 62];
const WIDTHS = [firstColumnBeside(OTHERS), ...OTHERS];
const COLUMNS = ['constraint', 'kind', 'responsible', 'neededBy', 'tasks', 'note', 'cleared'] as const;
const TASKS_NAMED = 6;
const NOTE_LENGTH = 200;

/** The open constraints under the board's filter, by date, late ones first. */
export function constraintPages(wording: Wording, plan: Plan, { filter, now }: PrintQuery): Printout {
  const { t, format, thisWeek, setup } = wording;
  const today = dayAt(now, setup.project.timeZone);
  const heightOf = rowMeasurer();

  function rowOf({ constraint, neededBy, tasks }: ConstraintRow): Row {
    const behind = tasks.map(({ title, locationId }) => `${title} (${locationPath(setup, locationId)})`);
    const texts = [
      constraint.name,
      t(`common.reason.${constraint.category}`),
      clearerOf(constraint, setup)?.name ?? '',
      neededBy ? format.day(neededBy) : '',
      firstOf(wording, behind, TASKS_NAMED),
      shortened(constraint.note, NOTE_LENGTH),
    ];
    return {
      height: heightOf(texts.map((text, column) => [text, WIDTHS[column]])),
      cells: markup`${texts.map((text) => markup`<td>${text}</td>`)}<td class="mid">${TICK_BOX}</td>`,
    };
  }

  const rows = openConstraintRows(plan, thisWeek).filter((row) => isUnderFilter(row, filter, setup));
  const groups = groupBy(rows, (row) => (isLate(row, today) ? ('late' as const) : ('coming' as const)));
  const title = t('print.constraints.title');
  const pages = pagesOf(wording, {
    title,
    subject: subjectOf(wording, filter),
    widths: WIDTHS,
    head: markup`<tr>${headCells(COLUMNS.map((column) => t(`print.export.column.${column}`)))}</tr>`,
    sections: [...groups].map(([group, own]) => ({ heading: t(`print.constraints.${group}`), rows: own.map(rowOf) })),
    nothing: t('print.constraints.nothing'),
  });
  return {
    name: fileNameFor(wording, filter.companyIds, title, today),
    css: TABLE_CSS,
    body: numbered(wording, pages, now),
  };
}
