import type { TFunction } from 'i18next';

import type { Format } from '@/hooks/useFormat';
import type { ImportRow } from '@/models/import/plan/entries';
import type { Difference, Exclusion, Outcome, Remark } from '@/models/import/plan/outcome';
import type { Reading, RowNote } from '@/models/import/sheet/readSheet';
import { sameItems } from '@/models/lists';
import { type Days, runsOfDays } from '@/models/plan/days';
import { codeOf, companyOf, locationPath, memberOf } from '@/models/plan/setup';
import type { Activity, Day, Setup } from '@/models/types';

export type Note = Reading['skipped' | 'badValues'][number] | RowNote<Exclusion | Remark>;

export interface RowWording {
  entry(entry: ImportRow): string;
  task(activity: Activity): string;
  /** What a row says, with the changes that it makes and those that it cannot. */
  outcome(outcome: Outcome): string;
  /** Both values of a field about which the user may choose. */
  choice(difference: Difference, outcome: Outcome): { label: string; detail: string };
  note(note: Note): string;
}

/** With the year, since a wrong one is the likeliest misreading. */
export function rangeText(format: Format, first: Day, last: Day): string {
  if (first.slice(0, 4) === last.slice(0, 4)) return format.range(first, last, { year: true });
  return [first, last].map((day) => format.day(day, 'd MMM yyyy')).join(' – ');
}

const LABELS = {
  title: 'title',
  reference: 'reference',
  days: 'dates',
  companyId: 'company',
  locationId: 'location',
  wbsId: 'code',
  crewSize: 'crew',
  ownerId: 'owner',
  waitsFor: 'waitsFor',
  holdsUp: 'holdsUp',
  cleared: 'constraint',
  neededBy: 'neededBy',
} as const;

/** A task with more gaps than this is told by its two ends. */
const MOST_RUNS = 6;

const joined = (facts: unknown[]): string => facts.filter(Boolean).join(' · ');

export function rowWording(t: TFunction, format: Format, setup: Setup): RowWording {
  function dates(days: Days): string {
    if (days.length === 0) return t('import.undated');
    const runs = runsOfDays(days);
    const last = days[days.length - 1];
    if (runs.length === 1 || runs.length > MOST_RUNS) return rangeText(format, days[0], last);
    return format.days(days, { year: true });
  }

  /** A name that the project has yet to get is the row's. */
  function valueText(difference: Difference, side: 'ours' | 'theirs', { entry }: Outcome): string {
    if (difference.field === 'days') return dates(difference[side]);
    const value = difference[side];
    if (value === null) return '—';
    const id = String(value);
    switch (difference.field) {
      case 'companyId':
        return companyOf(setup, id)?.name ?? entry?.company?.name ?? '';
      case 'locationId':
        return locationPath(setup, id) || (entry?.location?.name ?? '');
      case 'wbsId':
        return codeOf(setup, id)?.code ?? (side === 'ours' ? '—' : (entry?.code?.name ?? ''));
      case 'ownerId':
        return memberOf(setup, id)?.displayName ?? entry?.row.owner ?? '';
      case 'cleared':
        return t(value ? 'import.cleared' : 'import.stillOpen');
      case 'neededBy':
        return dates([id]);
      default:
        return id;
    }
  }

  const valuesOf = (difference: Difference, outcome: Outcome): Record<'field' | 'ours' | 'theirs', string> => ({
    field: t(`import.field.${LABELS[difference.field]}`),
    ours: valueText(difference, 'ours', outcome),
    theirs: valueText(difference, 'theirs', outcome),
  });
  const aroundPromises = (difference: Difference): string | false =>
    difference.field === 'days' &&
    !sameItems(difference.becomes, difference.theirs) &&
    t('import.difference.aroundPromises', { days: dates(difference.becomes) });

  function lineFor(difference: Difference, outcome: Outcome): string | false {
    const { cause } = difference;
    if (cause === 'team' || cause === 'both') return false;
    const line = t(`import.difference.${cause}`, valuesOf(difference, outcome));
    return cause === 'file' ? joined([line, aroundPromises(difference)]) : line;
  }

  function entryText({ row, days, company, location, code }: ImportRow): string {
    const crew = row.crew !== null && `${t('import.field.crew')}\u00a0${row.crew}`;
    return joined([dates(days), company?.name, location?.name, code?.name, crew]);
  }

  return {
    entry: entryText,
    task: ({ days, companyId, locationId }) =>
      joined([dates(days), companyOf(setup, companyId)?.name, locationPath(setup, locationId)]),

    outcome(outcome) {
      const { row, entry, constraint, differences, unticked } = outcome;
      const facts = constraint && [
        t(constraint.cleared ? 'import.cleared' : 'import.stillOpen'),
        constraint.who,
        constraint.neededBy && `${t('import.field.neededBy')} ${dates([constraint.neededBy])}`,
      ];
      return [
        joined([t('import.row', { row }), entry && entryText(entry), ...(facts ?? [])]),
        unticked && t(`import.why.${unticked}`),
        ...differences.map((difference) => lineFor(difference, outcome)),
      ]
        .filter(Boolean)
        .join('\n');
    },

    choice(difference, outcome) {
      const values = valuesOf(difference, outcome);
      const why = t(difference.cause === 'team' ? 'import.difference.team' : 'import.difference.both', values);
      return { label: t('import.difference.take', values), detail: joined([why, aroundPromises(difference)]) };
    },

    note: ({ row, why, value = '' }) =>
      joined([t('import.row', { row }), t(`import.why.${why}`, { value: value.slice(0, 60) })]),
  };
}
