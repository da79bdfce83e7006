import { causeName, companyName } from '@/components/insights/insightsWording';
import type { Wording } from '@/hooks/useWording';
import type { Cause } from '@/models/insights/report';
import { compareText } from '@/models/lists';
import { constraintOf, locationPath } from '@/models/plan/setup';
import { type Commitment, missReasonOf } from '@/models/plan/promises';

import { markup } from './markup';
import { firstColumnBeside, headCells, type NumberedPage, pagesOf, type Row, rowMeasurer, shortened } from './table';

const OTHERS = [120, 120, 90, 130, 270];
const WIDTHS = [firstColumnBeside(OTHERS), ...OTHERS];
const COLUMNS = ['title', 'company', 'location', 'days', 'waitedFor', 'note'] as const;
const NOTE_LENGTH = 600;

/** A period's misses with their notes, reason by reason. None when there are no misses. */
export function missPages(wording: Wording, misses: readonly Cause[], subject: string): NumberedPage[] {
  const { t, format, setup } = wording;
  if (misses.length === 0) return [];
  const heightOf = rowMeasurer();

  function rowOf({ activity, promise }: Commitment): Row {
    const reason = missReasonOf(promise);
    const late = reason?.companyId && companyName(wording, reason.companyId);
    const texts = [
      activity.title,
      companyName(wording, promise.companyId),
      locationPath(setup, promise.locationId),
      format.days(promise.days),
      [constraintOf(setup, reason?.constraintId)?.name, late].filter(Boolean).join(', '),
      shortened(reason?.note, NOTE_LENGTH),
    ];
    return {
      height: heightOf(texts.map((text, column) => [text, WIDTHS[column]])),
      cells: markup`${texts.map((text) => markup`<td>${text}</td>`)}`,
    };
  }

  return pagesOf(wording, {
    title: t('print.insights.misses'),
    subject,
    widths: WIDTHS,
    head: markup`<tr>${headCells(COLUMNS.map((column) => t(`print.export.column.${column}`)))}</tr>`,
    sections: misses.map((cause) => ({
      heading: `${causeName(wording, 'misses', cause)} (${cause.commitments.length})`,
      rows: [...cause.commitments]
        .sort((a, b) => compareText(a.promise.plannedStart, b.promise.plannedStart))
        .map(rowOf),
    })),
    nothing: '',
  });
}
