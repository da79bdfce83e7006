import { weekDates } from '@/components/charts/insightsWording';
import type { Wording } from '@/hooks/useWording';
import { fileName } from '@/models/export/fileName';
import { type CompanyPromises, promisesByCompany } from '@/models/export/selection';
import type { Filter } from '@/models/plan/filters';
import { addWeeks, firstDayOf } from '@/models/plan/weeks';
import { formatPpc, tally } from '@/models/ppc/ppc';
import type { Commitment } from '@/models/ppc/promises';
import { paginate } from '@/models/print/paginate';
import { PAGE, type Printout } from '@/models/print/printout';
import { type Instant, REASON_CATEGORIES, type Week } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { filterWording } from './filterWording';
import { type Markup, markup } from './markup';
import {
  header,
  HEADER_ASIDE,
  HEADER_FONT,
  HEADER_HEIGHT,
  HEADER_LINE,
  lineCounter,
  PAGE_CSS,
  printedAt,
} from './page';
import { TABLE_CSS, TABLE_HEAD_HEIGHT, weekTable } from './weekTable';

const FOOTER_HEIGHT = 37;

const CSS = `${PAGE_CSS}${TABLE_CSS} .nothing { padding: 24px 0; text-align: center; }`;

export interface WeekQuery {
  week: Week;
  filter: Filter;
  pagePerCompany: boolean;
  now: Instant;
}

const allOf = (companies: CompanyPromises[]): Commitment[] => companies.flatMap(({ commitments }) => commitments);

/** The latest PPC that the meeting knows: a past week's own, last week's for this one, this week's for one to come. */
function latestPpc(wording: Wording, plan: Plan, week: Week, filter: Filter): Markup | null {
  const { t, thisWeek } = wording;
  const [name, counted] =
    week < thisWeek
      ? (['own', week] as const)
      : week === thisWeek
        ? (['last', addWeeks(week, -1)] as const)
        : (['running', thisWeek] as const);
  const { completed, committed } = tally(allOf(promisesByCompany(plan, counted, { thisWeek, filter })));
  if (committed === 0) return null;
  const basis = t('board.ppc.counted', { completed, committed });
  return markup`${t(`print.week.ppc.${name}`)} <b>${formatPpc({ completed, committed })}</b> (${basis})`;
}

function footer({ t }: Wording): Markup {
  const reasons = REASON_CATEGORIES.map((category) => t(`common.reason.${category}`).toLowerCase()).join(' · ');
  return markup`<footer><p>${t('print.week.key')}</p><p>${t('print.week.reasons', { reasons })}</p></footer>`;
}

/** The week as the board shows it, for the wall. With a page for each company, each is that company's own handout. */
export function weekPages(wording: Wording, plan: Plan, { week, filter, pagePerCompany, now }: WeekQuery): Printout {
  const { t, thisWeek, setup } = wording;
  const companies = promisesByCompany(plan, week, { thisWeek, filter });
  const table = weekTable(wording, week, allOf(companies));
  const subjectLines = lineCounter(HEADER_FONT);
  const title = `${t('print.week.title')} · ${weekDates(wording, week)}`;

  const handouts =
    pagePerCompany && companies.length > 0
      ? companies.map((each) => ({ own: [each], narrowed: { ...filter, companyIds: [each.company.id] } }))
      : [{ own: companies, narrowed: filter }];
  const pages = handouts.flatMap(({ own, narrowed }) => {
    const subject = `${setup.project.name} · ${filterWording(wording, narrowed)}`;
    const headerHeight = HEADER_HEIGHT + HEADER_LINE * (subjectLines(subject, PAGE.width - HEADER_ASIDE) - 1);
    const room = PAGE.height - headerHeight - TABLE_HEAD_HEIGHT - FOOTER_HEIGHT;
    const figure = latestPpc(wording, plan, week, narrowed);
    const crews = table.crews(allOf(own));
    return paginate(own.map(table.rowsOf), room).map((parts) => ({ subject, figure, lines: table.draw(parts, crews) }));
  });

  const nothing = companies.length === 0 && markup`<p class="nothing">${t('print.week.nothing')}</p>`;
  const body = pages.map(({ subject, figure, lines }, index) => {
    const stamp = `${printedAt(wording, now)} · ${t('print.page', { page: index + 1, pages: pages.length })}`;
    return markup`<section class="page">${header(title, subject, figure, stamp)}${lines}${nothing}${footer(wording)}</section>`;
  });
  return {
    name: fileName(setup.project.name, t('print.week.title'), firstDayOf(week, setup.project)),
    css: CSS,
    body: markup`${body}`.text,
  };
}
