import { companyName, weekDates } from '@/components/insights/insightsWording';
import type { Wording } from '@/hooks/useWording';
import { groupBy } from '@/models/lists';
import { locationPath } from '@/models/plan/setup';
import { firstDayOf, weekOf } from '@/models/plan/weeks';
import { crewOn, type LookaheadLine, lookaheadOf } from '@/models/print/lookahead';
import type { Printout } from '@/models/print/printout';
import type { Day } from '@/models/types';
import { openConstraintsOf } from '@/models/waiting/constraints';
import { brokenHandOffsOf } from '@/models/waiting/handOffs';
import type { Plan } from '@/services/sync/types';

import { fileNameFor, handoutsOf, type PrintQuery, subjectOf } from './handouts';
import { type Markup, markup } from './markup';
import { firstColumnBeside, numbered, pagesOf, type Row, rowMeasurer, TABLE_CSS } from './table';

/** In pixels of the narrowest page. The days share theirs. */
const WIDTHS = { location: 104, waitsFor: 132, days: 510, widestDay: 30 };

const CSS = `${TABLE_CSS}
  .lines .day { padding-left: 0; padding-right: 0; font-size: 9px; text-align: center; white-space: nowrap; border-left-color: #d1d5db; border-right-color: #d1d5db; }
  .lines thead .day { line-height: 11px; }
  .lines .first { border-left: 2px solid #111827; }
  .lines .planned { box-shadow: inset 0 2px #111827, inset 0 -2px #111827; }
  .lines .off { background: repeating-linear-gradient(45deg, #d1d5db 0 1px, #fff 1px 5px); }`;

/** Three or six weeks as the board shows them: a line for each task, with what it waits for. */
export function lookaheadPages(wording: Wording, plan: Plan, query: PrintQuery): Printout {
  const { t, format, thisWeek, setup } = wording;
  const { weeks } = query;
  const { days, companies } = lookaheadOf(plan, weeks, { thisWeek, filter: query.filter });
  const byWeek = [...groupBy(days, (day) => weekOf(day, setup.project)).values()];
  const dayWidth = Math.min(WIDTHS.days / days.length, WIDTHS.widestDay);
  const others = [WIDTHS.location, WIDTHS.waitsFor, ...days.map(() => dayWidth)];
  const widths = [firstColumnBeside(others), ...others];
  const heightOf = rowMeasurer();

  const classesOf = (day: Day): string =>
    `day ${byWeek.some(([first]) => first === day) ? 'first' : ''} ${setup.project.daysOff?.includes(day) ? 'off' : ''}`;

  function rowOf({ activity, locationId, days: own, continues }: LookaheadLine): Row {
    const waitsFor = [
      ...openConstraintsOf(activity, setup).map(({ name }) => name),
      ...brokenHandOffsOf(activity, plan, thisWeek).map(({ follows }) => follows.title),
    ];
    const texts = [activity.title + (continues ? '\u00a0→' : ''), locationPath(setup, locationId), waitsFor.join(', ')];
    const dayCells = days.map((day) => {
      const work = own.get(day);
      return markup`<td class="${classesOf(day)} ${work && (work.isPromised ? 'on' : 'planned')}">${work && (work.crew ?? '×')}</td>`;
    });
    return {
      height: heightOf(texts.map((text, column) => [text, widths[column]])),
      cells: markup`<td>${texts[0]}</td><td>${texts[1]}</td><td><b>${texts[2]}</b></td>${dayCells}`,
    };
  }

  function head(lines: readonly LookaheadLine[]): Markup {
    const names = (['title', 'location', 'waitsFor'] as const).map(
      (column) => markup`<th rowspan="3">${t(`print.export.column.${column}`)}</th>`,
    );
    const inEachDay = (text: (day: Day) => string | number): Markup[] =>
      days.map((day) => markup`<th class="${classesOf(day)}">${text(day)}</th>`);
    const weekHeads = byWeek.map(
      (own) => markup`<th class="day first" colspan="${own.length}">${format.range(own[0], own[own.length - 1])}</th>`,
    );
    return markup`<tr>${names}${weekHeads}</tr><tr>${inEachDay((day) => format.day(day, 'd'))}</tr>
      <tr>${inEachDay((day) => crewOn(day, lines) || '')}</tr>`;
  }

  const name = t('print.lookahead.title', { count: weeks.length });
  const pages = handoutsOf(companies, query).flatMap(({ own, filter }) =>
    pagesOf(wording, {
      title: `${name} · ${weekDates(wording, weeks[0], weeks[weeks.length - 1])}`,
      subject: subjectOf(wording, filter),
      widths,
      head: head(own.flatMap(({ lines }) => lines)),
      sections: own.map(({ company: { id, colour }, lines }) => ({
        heading: companyName(wording, id),
        colour,
        rows: lines.map(rowOf),
      })),
      nothing: t('print.lookahead.nothing'),
      footer: markup`${t('print.lookahead.key')}`,
    }),
  );
  return {
    name: fileNameFor(wording, query.filter.companyIds, name, firstDayOf(weeks[0], setup.project)),
    css: CSS,
    body: numbered(wording, pages, query.now),
  };
}
