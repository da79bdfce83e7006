import type { TFunction } from 'i18next';

import type { Format } from '@/hooks/useFormat';
import type { Entry } from '@/models/import/entries';
import type { Exclusion, Remark, Update } from '@/models/import/planImport';
import type { Reading, RowNote } from '@/models/import/readSheet';
import { codeOf, companyOf, locationPath, memberOf } from '@/models/plan/setup';
import type { Day, Setup } from '@/models/types';

export type Note = Reading['skipped' | 'badValues'][number] | RowNote<Exclusion | Remark>;

/** A line of the preview. */
export interface RowText {
  row: number;
  title: string;
  detail: string;
}

export interface RowWording {
  entry(entry: Entry): RowText;
  update(update: Update): RowText;
  note(note: Note): RowText;
}

/** With the year, since a wrong one is the likeliest misreading. */
export function rangeText(format: Format, first: Day, last: Day): string {
  if (first.slice(0, 4) === last.slice(0, 4)) return format.range(first, last, { year: true });
  return [first, last].map((day) => format.day(day, 'd MMM yyyy')).join(' – ');
}

export function rowWording(t: TFunction, format: Format, setup: Setup): RowWording {
  const dates = (start: Day | null, finish: Day | null): string => {
    const first = start ?? finish;
    return first ? rangeText(format, first, finish ?? first) : t('import.undated');
  };

  return {
    entry({ row, title, company, location, code }) {
      const crew = row.crew !== null && `${t('import.field.crew')}\u00a0${row.crew}`;
      const facts = [dates(row.start, row.finish), company?.name, location?.name, code?.name, crew];
      return { row: row.row, title, detail: facts.filter(Boolean).join(' · ') };
    },

    update({ entry, activity, values }) {
      const newDates = dates(values.plannedStart ?? null, values.plannedFinish ?? null);
      const changes = [
        ['title', 'title', activity.title, values.title],
        ['plannedStart', 'dates', dates(activity.plannedStart, activity.plannedFinish), newDates],
        ['companyId', 'company', companyOf(setup, activity.companyId)?.name, entry.company?.name],
        ['locationId', 'location', locationPath(setup, activity.locationId), entry.location?.name],
        ['wbsId', 'code', codeOf(setup, activity.wbsId)?.code, entry.code?.name],
        ['crewSize', 'crew', activity.crewSize, values.crewSize],
        ['ownerId', 'owner', memberOf(setup, activity.ownerId)?.displayName, entry.row.owner],
        ['reference', 'reference', activity.reference, values.reference],
      ] as const;
      const detail = changes
        .filter(([changed]) => changed in values)
        .map(([, field, from, to]) => t('import.was', { field: t(`import.field.${field}`), from: from ?? '—', to }))
        .join('\n');
      return { row: entry.row.row, title: entry.title, detail };
    },

    note: ({ row, title, why, value = '' }) => ({
      row,
      title,
      detail: t(`import.why.${why}`, { value: value.slice(0, 60) }),
    }),
  };
}
