import { companyName } from '@/components/charts/insightsWording';
import type { Wording } from '@/hooks/useWording';
import type { CompanyPromises } from '@/models/export/selection';
import { codeOf, locationPath, memberOf } from '@/models/plan/setup';
import { type Commitment, continues, missReasonOf } from '@/models/ppc/promises';
import type { Part } from '@/models/print/paginate';
import { PAGE } from '@/models/print/printout';
import { weekGrid } from '@/models/print/weekGrid';
import type { Day, Reason, Week } from '@/models/types';

import { type Markup, markup } from './markup';
import { columns, lineCounter, RULE } from './page';

export const TABLE_HEAD_HEIGHT = 35;
const LINE = 15;
/** A cell's padding and rule. */
const AROUND = { x: 11, y: 9 };
const STRIPE = 6;
/** A note can run to pages. The export has all of it. */
const NOTE_LENGTH = 90;

/** In pixels of the narrowest page. The title takes what is left. */
const WIDTHS = {
  week: { location: 112, code: 60, owner: 100, day: 48, done: 46, reason: 150 },
  long: { location: 84, code: 54, owner: 76, day: 30, done: 46, reason: 104 },
};

export const TABLE_CSS = `
  th, td { padding: 4px 5px; border: 1px solid ${RULE}; }
  thead tr { height: ${TABLE_HEAD_HEIGHT}px; }
  thead th { padding-top: 0; padding-bottom: 0; }
  thead small { display: block; font-size: 10px; line-height: 12px; font-weight: normal; }
  .mid { padding-left: 0; padding-right: 0; text-align: center; }
  .on { background: #d1d5db; font-weight: bold; }
  .company { position: relative; padding-left: ${5 + STRIPE}px; font-size: 13px; }
  .company i { position: absolute; top: 0; bottom: 0; left: 0; border-left: ${STRIPE}px solid; }
  .box { display: block; width: 12px; height: 12px; margin: auto !important; border: 1px solid; border-radius: 2px; }
  .void { text-decoration: line-through; }`;

export interface Row {
  height: number;
  cells: Markup;
}

export interface CompanyRows extends CompanyPromises {
  height: number;
  rows: Row[];
}

export interface WeekTable {
  /** A company's lines, with the height that each will have. */
  rowsOf(promises: CompanyPromises): CompanyRows;
  crews(commitments: readonly Commitment[]): number[];
  /** One page's table. */
  draw(parts: Part<Row, CompanyRows>[], crewByDay: readonly number[]): Markup;
}

function reasonWording({ t }: Wording, { category, note }: Reason): string {
  const characters = Array.from((note ?? '').replace(/\s+/g, ' '));
  const shortened = characters.slice(0, NOTE_LENGTH).join('') + (characters.length > NOTE_LENGTH ? '…' : '');
  return [t(`common.reason.${category}`), shortened].filter(Boolean).join(': ');
}

/** A miss's reason, or else whatever a reader must know of the promise. Most are left blank, to be written in. */
function remarkOf(wording: Wording, { promise, standing }: Commitment): string {
  const { t } = wording;
  if (standing === 'withdrawn' || standing === 'done') return t(`print.standing.${standing}`);
  const reason = standing === 'incomplete' && missReasonOf(promise);
  if (reason) return reasonWording(wording, reason);
  if (promise.addedAfter) return t('print.week.addedAfter');
  if (!promise.slipped) return '';
  const { slipReason } = promise;
  return slipReason
    ? t('print.week.slippedFor', { reason: t(`common.reason.${slipReason.category}`) })
    : t('print.week.slipped');
}

function resultOf({ t }: Wording, { standing }: Commitment): Markup | string {
  if (standing === 'open' || standing === 'unmarked') return markup`<span class="box"></span>`;
  if (standing === 'complete') return t('activity.yes');
  return standing === 'incomplete' ? markup`<b>${t('activity.no')}</b>` : '—';
}

/** `shown` are all the promises that will be printed, so that every page has the same days. */
export function weekTable(wording: Wording, week: Week, shown: readonly Commitment[]): WeekTable {
  const { t, format, setup } = wording;
  const { days, daysOn, crews } = weekGrid(shown, week, setup.project);
  const { location, code, owner, day, done, reason } = WIDTHS[days.length > 7 ? 'long' : 'week'];
  const others = [location, code, owner, ...days.map(() => day), done, reason];
  const title = others.reduce((left, width) => left - width, PAGE.width);
  const [plainLines, headingLines] = [lineCounter(12), lineCounter(13, 'bold')];

  function rowOf(commitment: Commitment): Row {
    const { activity, promise, standing } = commitment;
    const texts: [string, number][] = [
      [activity.title + (continues(commitment) ? '\u00a0→' : ''), title],
      [locationPath(setup, promise.locationId), location],
      [codeOf(setup, activity.wbsId)?.code ?? '', code],
      [memberOf(setup, promise.ownerId)?.displayName ?? '', owner],
      [remarkOf(wording, commitment), reason],
    ];
    const [name, place, number, person, remark] = texts.map(([text]) => text);
    const dayCells = daysOn(commitment).map((promised) =>
      promised ? markup`<td class="mid on">${promise.crewSize ?? '×'}</td>` : markup`<td></td>`,
    );
    return {
      height: AROUND.y + LINE * Math.max(...texts.map(([text, width]) => plainLines(text, width - AROUND.x))),
      cells: markup`<td class="${standing === 'withdrawn' && 'void'}">${name}</td><td>${place}</td><td>${number}</td>
        <td>${person}</td>${dayCells}<td class="mid">${resultOf(wording, commitment)}</td><td>${remark}</td>`,
    };
  }

  function headingOf({ company }: CompanyPromises, continued: boolean): string {
    const name = companyName(wording, company.id);
    return continued ? t('print.week.continued', { name }) : name;
  }

  function dayHead(each: Day, crew: number): Markup {
    if (days.length > 7)
      return markup`<th class="mid"><small>${format.day(each, 'EEE')}</small>${format.day(each, 'd')}</th>`;
    const sum = crew > 0 && markup`<small>${t('print.week.crew', { count: crew })}</small>`;
    return markup`<th class="mid">${format.day(each, 'EEE d')}${sum}</th>`;
  }

  return {
    crews,
    rowsOf: (promises) => ({
      ...promises,
      height: AROUND.y + LINE * headingLines(headingOf(promises, true), PAGE.width - AROUND.x - STRIPE),
      rows: promises.commitments.map(rowOf),
    }),
    draw(parts, crewByDay) {
      const heads = (['title', 'location', 'code', 'owner'] as const).map(
        (column) => markup`<th>${t(`print.export.column.${column}`)}</th>`,
      );
      const body = parts.map(
        ({ group, rows, continued }) => markup`
          <tr><th class="company" colspan="${others.length + 1}"><i style="color: ${group.company.colour}"></i>${headingOf(group, continued)}</th></tr>
          ${rows.map(({ cells }) => markup`<tr>${cells}</tr>`)}`,
      );
      return markup`<table>${columns([title, ...others])}
        <thead><tr>${heads}${days.map((each, index) => dayHead(each, crewByDay[index]))}
          <th class="mid">${t('print.week.done')}</th><th>${t('print.week.reason')}</th></tr></thead>
        <tbody>${body}</tbody></table>`;
    },
  };
}
