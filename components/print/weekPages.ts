import { companyName, weekDates } from '@/components/insights/insightsWording';
import type { Wording } from '@/hooks/useWording';
import { type CompanyPromises, promisesByCompany } from '@/models/export/selection';
import type { Filter } from '@/models/plan/filters';
import { codeOf, locationPath, memberOf } from '@/models/plan/setup';
import { addWeeks, firstDayOf } from '@/models/plan/weeks';
import { formatPpc, tally } from '@/models/ppc/ppc';
import { type Commitment, continues, missReasonOf } from '@/models/plan/promises';
import type { Printout } from '@/models/print/printout';
import { weekGrid } from '@/models/print/weekGrid';
import { type Day, REASON_CATEGORIES, type Week } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { fileNameFor, handoutsOf, type PrintQuery, subjectOf } from './handouts';
import { type Markup, markup } from './markup';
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

const NOTE_LENGTH = 90;

/** In pixels of the narrowest page. */
const WIDTHS = {
  week: { location: 112, code: 60, owner: 100, day: 48, done: 46, reason: 150 },
  long: { location: 84, code: 54, owner: 76, day: 30, done: 46, reason: 104 },
};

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

/** Most are left blank, to be written in. */
function remarkOf({ t }: Wording, { promise, standing }: Commitment): string {
  if (standing === 'withdrawn' || standing === 'done') return t(`print.standing.${standing}`);
  const reason = missReasonOf(promise);
  return reason
    ? [t(`common.reason.${reason.category}`), shortened(reason.note, NOTE_LENGTH)].filter(Boolean).join(': ')
    : '';
}

function resultOf({ t }: Wording, { standing }: Commitment): Markup | string {
  if (standing === 'open' || standing === 'unmarked') return TICK_BOX;
  if (standing === 'complete') return t('activity.yes');
  return standing === 'incomplete' ? markup`<b>${t('activity.no')}</b>` : '—';
}

function dayHead({ t, format }: Wording, day: Day, crew: number, isNarrow: boolean): Markup {
  if (isNarrow) return markup`<th class="mid"><small>${format.day(day, 'EEE')}</small>${format.day(day, 'd')}</th>`;
  const sum = crew > 0 && markup`<small>${t('print.week.crew', { count: crew })}</small>`;
  return markup`<th class="mid">${format.day(day, 'EEE d')}${sum}</th>`;
}

function footer({ t }: Wording): Markup {
  const reasons = REASON_CATEGORIES.map((category) => t(`common.reason.${category}`).toLowerCase()).join(' · ');
  return markup`<p>${t('print.week.key')}</p><p>${t('print.week.reasons', { reasons })}</p>`;
}

/** The week's promises as the board shows them, for the wall. */
export function weekPages(wording: Wording, plan: Plan, query: PrintQuery): Printout {
  const { t, thisWeek, setup } = wording;
  const [week] = query.weeks;
  const companies = promisesByCompany(plan, week, { thisWeek, filter: query.filter });
  // Of all the promises, so that every page has the same days.
  const { days, daysOn, crews } = weekGrid(allOf(companies), week, setup.project);
  const isLong = days.length > 7;
  const { location, code, owner, day, done, reason } = WIDTHS[isLong ? 'long' : 'week'];
  const others = [location, code, owner, ...days.map(() => day), done, reason];
  const widths = [firstColumnBeside(others), ...others];
  const heightOf = rowMeasurer();

  function rowOf(commitment: Commitment): Row {
    const { activity, promise, standing } = commitment;
    const texts = [
      [activity.title + (continues(commitment) ? '\u00a0→' : ''), widths[0]],
      [locationPath(setup, promise.locationId), location],
      [codeOf(setup, activity.wbsId)?.code ?? '', code],
      [memberOf(setup, promise.ownerId)?.displayName ?? '', owner],
      [remarkOf(wording, commitment), reason],
    ] as const;
    const [name, place, number, person, remark] = texts.map(([text]) => text);
    const dayCells = daysOn(commitment).map((promised) =>
      promised ? markup`<td class="mid on">${promise.crewSize ?? '×'}</td>` : markup`<td></td>`,
    );
    return {
      height: heightOf(texts),
      cells: markup`<td class="${standing === 'withdrawn' && 'void'}">${name}</td><td>${place}</td><td>${number}</td>
        <td>${person}</td>${dayCells}<td class="mid">${resultOf(wording, commitment)}</td><td>${remark}</td>`,
    };
  }

  const names = (['title', 'location', 'code', 'owner'] as const).map((column) => t(`print.export.column.${column}`));
  const pages = handoutsOf(companies, query).flatMap(({ own, filter }) => {
    const dayHeads = crews(allOf(own)).map((crew, index) => dayHead(wording, days[index], crew, isLong));
    return pagesOf(wording, {
      title: `${t('print.week.title')} · ${weekDates(wording, week)}`,
      subject: subjectOf(wording, filter),
      figure: latestPpc(wording, plan, week, filter),
      widths,
      head: markup`<tr>${headCells(names)}${dayHeads}<th class="mid">${t('print.week.done')}</th><th>${t('print.week.reason')}</th></tr>`,
      sections: own.map(({ company: { id, colour }, commitments }) => ({
        heading: companyName(wording, id),
        colour,
        rows: commitments.map(rowOf),
      })),
      nothing: t('print.week.nothing'),
      footer: footer(wording),
    });
  });
  return {
    name: fileNameFor(wording, query.filter.companyIds, t('print.week.title'), firstDayOf(week, setup.project)),
    css: TABLE_CSS,
    body: numbered(wording, pages, query.now),
  };
}
