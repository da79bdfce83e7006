// A table that runs over several pages, with its rows under headings.
import type { Wording } from '@/hooks/useWording';
import { paginate } from '@/models/print/paginate';
import { PAGE } from '@/models/print/printout';
import type { Instant } from '@/models/types';

import { type Markup, markup } from './markup';
import {
  columns,
  header,
  HEADER_ASIDE,
  HEADER_FONT,
  HEADER_HEIGHT,
  HEADER_LINE,
  lineCounter,
  PAGE_CSS,
  printedAt,
  RULE,
} from './page';

const HEAD_HEIGHT = 35;
const FOOTER_HEIGHT = 37;
const LINE = 15;
/** A cell's padding and rule. */
const AROUND = { x: 11, y: 9 };
const STRIPE = 6;

export const TABLE_CSS = `${PAGE_CSS}
  .lines th, .lines td { padding: 4px 5px; border: 1px solid ${RULE}; }
  .lines thead { height: ${HEAD_HEIGHT}px; }
  .lines thead th { padding-top: 0; padding-bottom: 0; }
  .lines small { display: block; font-size: 10px; line-height: 12px; font-weight: normal; }
  .lines .mid { padding-left: 0; padding-right: 0; text-align: center; }
  .lines .on { background: #d1d5db; font-weight: bold; }
  .lines .heading { position: relative; padding-left: ${5 + STRIPE}px; font-size: 13px; }
  .heading i { position: absolute; top: 0; bottom: 0; left: 0; border-left: ${STRIPE}px solid; }
  .box { display: block; width: 12px; height: 12px; margin: auto !important; border: 1px solid; border-radius: 2px; }
  .void { text-decoration: line-through; }
  .nothing { padding: 24px 0; text-align: center; }`;

export const TICK_BOX = markup`<span class="box"></span>`;

export interface Row {
  height: number;
  cells: Markup;
}

/** The height of a row whose cells hold these texts, each with its column's width. */
export function rowMeasurer(): (texts: readonly (readonly [text: string, width: number])[]) => number {
  const countLines = lineCounter(12);
  return (texts) => AROUND.y + LINE * Math.max(...texts.map(([text, width]) => countLines(text, width - AROUND.x)));
}

/** A note can run to pages. The export has all of it. */
export function shortened(note: string | null | undefined, length: number): string {
  const characters = Array.from((note ?? '').replace(/\s+/g, ' '));
  return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}

/** The first column takes the room that the others leave. */
export const firstColumnBeside = (others: readonly number[]): number =>
  others.reduce((left, width) => left - width, PAGE.width);

export interface Section {
  heading: string;
  colour?: string;
  rows: Row[];
}

/** Pages that go to one reader. */
export interface Handout {
  title: string;
  subject: string;
  figure?: Markup | null;
  widths: readonly number[];
  /** The rows of the table's head. */
  head: Markup;
  sections: Section[];
  /** In place of the rows, when there are none. */
  nothing: string;
  footer?: Markup;
}

/** A page, once it is known how many there are. */
export type NumberedPage = (stamp: string) => Markup;

export function pagesOf({ t }: Wording, handout: Handout): NumberedPage[] {
  const { title, subject, figure = null, widths, head, sections, nothing, footer } = handout;
  const [subjectLines, headingLines] = [lineCounter(HEADER_FONT), lineCounter(13, 'bold')];
  const continuation = (name: string): string => t('print.continued', { name });
  const headerHeight = HEADER_HEIGHT + HEADER_LINE * (subjectLines(subject, PAGE.width - HEADER_ASIDE) - 1);
  const groups = sections.map((section) => ({
    ...section,
    height: AROUND.y + LINE * headingLines(continuation(section.heading), PAGE.width - AROUND.x - STRIPE),
  }));

  return paginate<Row, (typeof groups)[number]>(groups, PAGE.height - headerHeight - HEAD_HEIGHT - FOOTER_HEIGHT).map(
    (parts) => {
      const body = parts.map(({ group: { heading, colour }, rows, continued }) => {
        const stripe = colour && markup`<i style="color: ${colour}"></i>`;
        return markup`<tr><th class="heading" colspan="${widths.length}">${stripe}${continued ? continuation(heading) : heading}</th></tr>
        ${rows.map(({ cells }) => markup`<tr>${cells}</tr>`)}`;
      });
      return (stamp) => markup`<section class="page">${header(title, subject, figure, stamp)}
      <table class="lines">${columns(widths)}<thead>${head}</thead><tbody>${body}</tbody></table>
      ${parts.length === 0 && markup`<p class="nothing">${nothing}</p>`}${footer && markup`<footer>${footer}</footer>`}</section>`;
    },
  );
}

export function numbered(wording: Wording, pages: readonly NumberedPage[], now: Instant): string {
  const stampOf = (index: number): string =>
    `${printedAt(wording, now)} · ${wording.t('print.page', { page: index + 1, pages: pages.length })}`;
  return markup`${pages.map((page, index) => page(stampOf(index)))}`.text;
}

export const headCells = (names: readonly string[]): Markup[] => names.map((name) => markup`<th>${name}</th>`);
