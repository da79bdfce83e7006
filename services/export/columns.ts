import type { TFunction } from 'i18next';

import type en from '@/locales/en/print';
import type { Cell, Table } from '@/models/export/table';
import type { Day } from '@/models/types';

type Heading = keyof typeof en.export.column;

/** `widths` has each column's width in characters, in the order of the sheet. */
export function tableOf<Column extends Heading>(
  t: TFunction,
  name: keyof typeof en.export.sheet,
  widths: Record<Column, number>,
  rows: Partial<Record<Column, Cell>>[],
): Table {
  const columns = Object.keys(widths) as Column[];
  return {
    name: t(`print.export.sheet.${name}`),
    columns: columns.map((column: Heading) => ({
      heading: t(`print.export.column.${column}`),
      width: widths[column as Column],
    })),
    rows: rows.map((row) => columns.map((column) => row[column] ?? null)),
  };
}

export const dayCell = (day: Day | null | undefined): Cell => (day ? { day } : null);
