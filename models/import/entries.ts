import { LIMITS } from '../../constants/limits';
import { ownersFor } from '../plan/owners';
import { isPlanner } from '../plan/rights';
import { companyOf } from '../plan/setup';
import type { Member, Setup } from '../types';
import { cutTo, type Named, namesIn, pathKey } from './names';
import type { Seeker } from './pairing';
import type { SheetRow } from './readSheet';
import { nameKey, onceEach, textOf } from './table';

/** The user's answer for the rows that name no company, or no location. */
export type Fallbacks = Partial<Record<'company' | 'location', string>>;

/** A row, with its names looked up in the project. */
export interface Entry extends Seeker {
  row: SheetRow;
  title: string;
  reference: string | null;
  /** What the row names, or else the fallback. Null where there is neither, or a last-planner names another company. */
  company: Named | null;
  location: Named | null;
  statesLocation: boolean;
  code: Named | null;
}

export function entriesOf(rows: readonly SheetRow[], setup: Setup, me: Member, fallbacks: Fallbacks): Entry[] {
  const names = namesIn(setup, isPlanner(me));
  const own = isPlanner(me) ? undefined : companyOf(setup, me.companyId);
  const ownCompany: Named | undefined = own && { kind: 'company', id: own.id, name: own.name };
  const answerTo = (field: keyof Fallbacks): Named | null => {
    const name = textOf(fallbacks[field]);
    return name ? names[field](name) : null;
  };
  const otherwise = { company: ownCompany ?? answerTo('company'), location: answerTo('location') };
  const [companyKey, locationKey] = [onceEach(nameKey), onceEach(pathKey)];
  return rows.map((row) => {
    const title = cutTo(LIMITS.title, row.title);
    const reference = row.reference && cutTo(LIMITS.title, row.reference);
    const isOwn = own && row.company && companyKey(row.company) === companyKey(own.name);
    const company = row.company && !isOwn ? names.company(row.company) : otherwise.company;
    const stated = row.location ? names.location(row.location) : null;
    const location = stated ?? otherwise.location;
    const titleKey = nameKey(title);
    return {
      row,
      title,
      reference,
      company,
      location,
      code: row.code ? names.workBreakdown(row.code) : null,
      start: row.start,
      finish: row.finish,
      referenceKey: reference && nameKey(reference),
      titleKey,
      writtenKey: `${titleKey}\n${companyKey(row.company ?? company?.name ?? '')}\n${locationKey(row.location ?? location?.name ?? '')}`,
      companyId: company?.id,
      locationId: location?.id,
      statesCompany: Boolean(row.company ?? own),
      statesLocation: stated !== null,
    };
  });
}

/** Finds an owner by name among those who can mark that company's work. */
export function ownerFinder(setup: Setup): (name: string, companyId: string) => string | undefined {
  const ownersOf = onceEach(
    (companyId: string) =>
      new Map([...ownersFor(setup, companyId)].reverse().map((owner) => [nameKey(owner.displayName), owner.userId])),
  );
  return (name, companyId) => ownersOf(companyId).get(nameKey(name));
}
