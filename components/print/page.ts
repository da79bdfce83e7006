import { measureText } from '@/components/ui/base/measureText';
import { colors } from '@/constants/theme';
import type { Wording } from '@/hooks/useWording';
import { lineCount } from '@/models/board/textFit';
import type { Instant } from '@/models/types';

import { type Markup, markup } from './markup';

/** A title and one line under it. */
export const HEADER_HEIGHT = 54;
export const HEADER_LINE = 17;
export const HEADER_FONT = 13;
/** What the figure and the page's number take at the header's right. */
export const HEADER_ASIDE = 300;

export const RULE = '#8b93a1';

export const PAGE_CSS = `
  .page, .page * { box-sizing: border-box; margin: 0; }
  .page {
    padding: 0 1px;
    color: #111827;
    font: 12px/15px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .page + .page { break-before: page; }
  header { display: flex; align-items: flex-end; padding-bottom: 9px; }
  header > div { flex: 1; }
  h1 { font-size: 22px; line-height: 28px; }
  header p { font-size: ${HEADER_FONT}px; line-height: ${HEADER_LINE}px; }
  aside { width: ${HEADER_ASIDE}px; line-height: ${HEADER_LINE}px; text-align: right; }
  aside b { font-size: 18px; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; font: inherit; }
  th { text-align: left; }
  tr { break-inside: avoid; }
  thead th { background: ${colors.page}; }
  footer { padding-top: 8px; font-size: 11px; line-height: 14px; }`;

export function header(title: string, subject: string, figure: Markup | null, stamp: string): Markup {
  return markup`<header><div><h1>${title}</h1><p>${subject}</p></div>
    <aside><div>${figure}</div><div>${stamp}</div></aside></header>`;
}

export const printedAt = ({ t, format, setup }: Wording, now: Instant): string =>
  t('print.printed', { at: format.instant(now, setup.project.timeZone) });

export type CountLines = (text: string, room: number) => number;

export function lineCounter(fontSize: number, weight: 'normal' | 'bold' = 'normal'): CountLines {
  const widthOf = measureText(fontSize, weight);
  return (text, room) => lineCount(text, widthOf, room);
}

/** Shares of the table's width, so that it fills whichever paper it is given. */
export function columns(widths: readonly number[]): Markup {
  const total = widths.reduce((sum, width) => sum + width);
  return markup`<colgroup>${widths.map((width) => markup`<col style="width: ${((100 * width) / total).toFixed(2)}%">`)}</colgroup>`;
}
