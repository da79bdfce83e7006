import { basisParts, flatteryParts, formatKept, keptShare } from '@/components/insights/ppcWording';
import { chartShapes, type Shape } from '@/components/insights/chartShapes';
import {
  type CauseKind,
  causeName,
  causeShares,
  commonestReason,
  companyName,
  firstOf,
  periodName,
  weekDates,
} from '@/components/insights/insightsWording';
import { colors, tones } from '@/constants/theme';
import type { ShownInsights } from '@/hooks/useInsights';
import type { Wording } from '@/hooks/useWording';
import type { Cause, CompanyFigures, Report } from '@/models/insights/report';
import { firstDayOf } from '@/models/plan/weeks';
import { formatPpc } from '@/models/ppc/ppc';
import { PAGE, type Printout } from '@/models/print/printout';
import type { Instant } from '@/models/types';

import { fileNameFor } from './handouts';
import { type Markup, markup } from './markup';
import { missPages } from './missPages';
import { columns, header, HEADER_HEIGHT, lineCounter, RULE } from './page';
import { numbered, TABLE_CSS } from './table';

const GAP = 20;
const HALF = (PAGE.width - GAP) / 2;
const BODY_HEIGHT = PAGE.height - HEADER_HEIGHT - 1;
/** A section's title and its table's head. */
const SECTION_HEAD = 44;
const FONT = 10;
const LINE = 12;
/** A row's padding and rule. */
const AROUND = { x: 10, y: 5 };
const FIGURES_HEIGHT = 50;
const CHART_TITLE = 26;
const FOOTER_HEIGHT = 36;
const CHART = { width: 600, tallest: 260, lowest: 150 };
const COMPANY_ROW = LINE + AROUND.y;
const CAUSE_COLUMNS = [118, 166, 166];
/** A reason's name and bar take two lines, which all 18 possible rows have room for. */
const LINES = { least: 2, most: 3 };
const MOST_PADDING = 6;

const CSS = `${TABLE_CSS}
  .summary header p, .one { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  header > div { min-width: 0; }
  .summary aside { width: 270px; }
  main { display: flex; border-top: 1px solid ${RULE}; }
  main > div { flex: 1; min-width: 0; }
  main > div + div { margin-left: ${GAP}px !important; }
  h2 { padding: 8px 0 3px; font-size: 13px; }
  .chart { display: block; width: 100%; }
  .figures { display: flex; height: ${FIGURES_HEIGHT}px; padding-top: 8px; font-size: ${FONT}px; line-height: ${LINE}px; }
  .figures > div { display: flex; flex: 1; align-items: center; }
  .figures > div:first-child { padding-right: 8px; }
  .figures strong { padding-right: 8px; font-size: 30px; white-space: nowrap; }
  main table, .none { font-size: ${FONT}px; line-height: ${LINE}px; }
  main th, main td { padding: 2px 5px; border-bottom: 1px solid #c4c9d1; vertical-align: top; }
  main td { padding-top: var(--padding); padding-bottom: var(--padding); }
  .clamped { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; }
  .number { text-align: right; }
  .cause { display: flex; justify-content: space-between; }
  .bar { height: 0; margin-top: 3px !important; border-top: 6px solid; }`;

/** Spends the height that rows do not need on the space round their text. */
const padded = (spare: number, rows: number): string =>
  `--padding: ${Math.min(2 + Math.floor(Math.max(spare, 0) / (2 * Math.max(rows, 1))), MOST_PADDING)}px`;

/** React names SVG's attributes in camel case. */
const attribute = (name: string): string => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

const drawn = (shapes: Shape[]): Markup[] =>
  shapes.map(({ tag, props, text }) => {
    const attributes = Object.entries(props).map(([name, value]) => markup` ${attribute(name)}="${value}"`);
    return markup`<${tag}${attributes}>${text}</${tag}>`;
  });

function figures({ t }: Wording, { total }: Report): Markup {
  const kept = [t('board.ppc.counted', keptShare(total)), ...flatteryParts(t, total)].join(' · ');
  return markup`<div class="figures">
    <div><strong>${formatPpc(total)}</strong><p><b>${t('insights.series.ppc')}</b><br>${basisParts(t, total).join(' · ') || t('board.ppc.nothing')}</p></div>
    <div><strong>${formatKept(total)}</strong><p><b>${t('insights.series.kept')}</b><br>${kept}</p></div></div>`;
}

function chart(wording: Wording, { weeks }: Report, height: number): Markup {
  const { t } = wording;
  // Drawn larger and scaled down, which leaves twelve weeks room for their dates.
  const drawnHeight = (height * CHART.width) / HALF;
  const shapes = drawn(chartShapes(wording, weeks, CHART.width, drawnHeight));
  return markup`<h2>${t('insights.byWeek')}</h2>
    <svg class="chart" height="${height}" viewBox="0 0 ${CHART.width} ${drawnHeight}">${shapes}</svg>`;
}

/** Where not all fit, those that promised most. */
function companyTable(wording: Wording, companies: CompanyFigures[], room: number): Markup {
  const { t } = wording;
  const fitting = Math.floor(room / COMPANY_ROW);
  const busiest = [...companies].sort((a, b) => b.committed - a.committed);
  const left = new Set(companies.length > fitting ? busiest.slice(fitting - 1) : []);
  const countLines = lineCounter(FONT);
  const widths = [140, 38, 52, 98, 122];
  const linesOf = (each: CompanyFigures): number =>
    Math.max(
      countLines(companyName(wording, each.companyId), widths[0] - AROUND.x),
      countLines(commonestReason(wording, each), widths[4] - AROUND.x),
    );
  const wrapped = companies.reduce((sum, each) => sum + AROUND.y + LINE * linesOf(each), 0);
  // Names are cut only when the rows have no room to wrap.
  const [names, needed] = wrapped <= room ? ['', wrapped] : ['one', companies.length * COMPANY_ROW];
  const rows = companies
    .filter((each) => !left.has(each))
    .map(
      (each) => markup`<tr><td class="${names}">${companyName(wording, each.companyId)}</td>
        <td class="number one"><b>${formatPpc(each)}</b></td><td class="one">${each.completed}/${each.committed}</td>
        <td class="number one"><b>${formatKept(each)}</b></td><td class="${names}">${commonestReason(wording, each)}</td></tr>`,
    );
  const rest =
    left.size > 0 && markup`<tr><td colspan="5">${t('print.insights.others', { count: left.size })}</td></tr>`;
  return markup`<h2>${t('insights.companies')}</h2><table style="${padded(room - needed, companies.length)}">${columns(widths)}
    <thead><tr><th>${t('insights.column.company')}</th><th class="number">${t('insights.column.ppc')}</th><th></th>
      <th class="number one">${t('insights.column.kept')}</th><th>${t('insights.column.commonest')}</th></tr></thead>
    <tbody>${rows}${rest}</tbody></table>`;
}

function causeTable(wording: Wording, kind: CauseKind, causes: Cause[], lines: number): Markup {
  const { t } = wording;
  const title = markup`<h2>${t(`insights.${kind}.title`)}</h2>`;
  if (causes.length === 0) return markup`${title}<p class="none">${t(`insights.${kind}.none`)}</p>`;

  const countLines = lineCounter(FONT);
  function asManyAsFit(names: string[]): Markup {
    const fits = (count: number): boolean =>
      countLines(firstOf(wording, names, count), CAUSE_COLUMNS[1] - AROUND.x) <= lines;
    let count = 1;
    while (count < names.length && fits(count + 1)) count++;
    return markup`<td><div class="clamped" style="-webkit-line-clamp: ${lines}">${firstOf(wording, names, count)}</div></td>`;
  }
  const rows = causes.map((cause) => {
    const { companies, locations } = causeShares(wording, cause);
    const count = cause.commitments.length;
    const color = !cause.category ? colors.textMuted : kind === 'misses' ? colors.danger : tones.warning.mark;
    return markup`<tr><td><div class="cause"><b class="one">${causeName(wording, kind, cause)}</b><b>${count}</b></div>
      <div class="bar" style="width: ${(100 * count) / causes[0].commitments.length}%; color: ${color}"></div></td>
      ${asManyAsFit(companies)}${asManyAsFit(locations)}</tr>`;
  });
  return markup`${title}<table>${columns(CAUSE_COLUMNS)}<thead><tr><th>${t('print.export.column.reason')}</th>
    <th>${t('insights.companies')}</th><th>${t('insights.locations')}</th></tr></thead><tbody>${rows}</tbody></table>`;
}

/** Insights on one page, however much there is: the chart and the names give way to the rows. The misses follow. */
export function insightsPage(wording: Wording, { period, companyId, report }: ShownInsights, now: Instant): Printout {
  const { t, setup } = wording;
  const { weeks, companies, misses, slips } = report;

  const shared = BODY_HEIGHT - FIGURES_HEIGHT - CHART_TITLE - SECTION_HEAD - FOOTER_HEIGHT;
  const chartHeight = Math.min(Math.max(shared - companies.length * COMPANY_ROW, CHART.lowest), CHART.tallest);
  const causeRow = (BODY_HEIGHT - 2 * SECTION_HEAD) / Math.max(misses.length + slips.length, 1);
  const lines = Math.min(Math.max(Math.floor((causeRow - AROUND.y) / LINE), LINES.least), LINES.most);

  const title = `${t('print.insights.title')} · ${periodName(wording, period)}`;
  const dates = weekDates(wording, weeks[0].week, weeks[weeks.length - 1].week);
  const whose = companyId ? companyName(wording, companyId) : t('print.allCompanies');
  const subject = [dates, whose, setup.project.name].join(' · ');
  const summary = (stamp: string): Markup => markup`<section class="page summary">
    ${header(title, subject, null, stamp)}
    <main>
      <div>${figures(wording, report)}${chart(wording, report, chartHeight)}${companyTable(wording, companies, shared - chartHeight)}
        <footer>${t('insights.keptMeans')}</footer></div>
      <div style="${padded(causeRow - AROUND.y - lines * LINE, 1)}">${causeTable(wording, 'misses', misses, lines)}${causeTable(wording, 'slips', slips, lines)}</div>
    </main></section>`;
  return {
    name: fileNameFor(
      wording,
      companyId ? [companyId] : [],
      t('print.insights.title'),
      `${firstDayOf(weeks[0].week, setup.project)} ${periodName(wording, period)}`,
    ),
    css: CSS,
    body: numbered(wording, [summary, ...missPages(wording, misses, subject)], now),
  };
}
