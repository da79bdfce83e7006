import { LIMITS } from '../../../constants/limits';
import type { Days } from '../../plan/days';
import { isPlanner } from '../../plan/rights';
import { companyOf } from '../../plan/setup';
import type { Member, Setup } from '../../types';
import { cutTo, type Named, namesIn, pathKey } from '../names';
import { daysOfRow, type SheetRow } from '../rows';
import { nameKey, onceEach, textOf } from '../table';
import type { Signs } from './tasks';

/** The user's answer for the rows that name no company, or no location. */
export type Fallbacks = Partial<Record<'company' | 'location', string>>;

/** A row, with its names looked up in the project. */
export interface ImportRow {
  row: SheetRow;
  title: string;
  reference: string | null;
  /** What the row names, or else the fallback. Null where there is neither, or a last-planner names another company. */
  company: Named | null;
  location: Named | null;
  code: Named | null;
  days: Days;
  signs: Signs;
  /** Its title, company and location as the sheet writes them. */
  writtenKey: string;
}

export function entriesOf(rows: readonly SheetRow[], setup: Setup, me: Member, fallbacks: Fallbacks): ImportRow[] {
  const names = namesIn(setup, isPlanner(me));
  const own = isPlanner(me) ? undefined : companyOf(setup, me.companyId);
  const ownCompany: Named | undefined = own && { kind: 'company', id: own.id, name: own.name };
  const answerTo = (field: keyof Fallbacks): Named | null => {
    const name = textOf(fallbacks[field]);
    return name ? names[field](name) : null;
  };
  const otherwise = { company: ownCompany ?? answerTo('company'), location: answerTo('location') };
  const [companyKey, locationKey] = [onceEach(nameKey), onceEach(pathKey)];
  const daysFromTo = onceEach((start: string) =>
    onceEach((finish: string) => daysOfRow({ days: null, start, finish }, setup.project)),
  );
  return rows.map((row) => {
    const title = cutTo(LIMITS.title, row.title);
    const reference = row.reference && cutTo(LIMITS.title, row.reference);
    const isOwn = own && row.company && companyKey(row.company) === companyKey(own.name);
    const company = row.company && !isOwn ? names.company(row.company) : otherwise.company;
    const stated = row.location ? names.location(row.location) : null;
    const location = stated ?? otherwise.location;
    const titleKey = nameKey(title);
    const [start, finish] = [row.start ?? '', row.finish ?? ''];
    return {
      row,
      title,
      reference,
      company,
      location,
      code: row.code ? names.workBreakdown(row.code) : null,
      days: row.days ?? daysFromTo(start)(finish),
      signs: {
        title,
        titleKey,
        reference: nameKey(reference ?? ''),
        company: (row.company ?? own) ? (company?.id ?? companyKey(row.company ?? '')) : '',
        place: stated?.id ?? '',
        start,
        finish,
      },
      writtenKey: `${titleKey}\n${companyKey(row.company ?? company?.name ?? '')}\n${locationKey(row.location ?? location?.name ?? '')}`,
    };
  });
}
