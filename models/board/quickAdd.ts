import { matchesLocation, type Filter } from '../plan/filters';
import { create, type ActivityDraft } from '../changes/drafts';
import { spanFrom } from '../moves/spans';
import { editableCompanies } from '../plan/rights';
import { defaultOwnerId } from '../plan/owners';
import { locationTree } from '../plan/setup';
import type { Member, Setup, Week } from '../types';
import { daysOf } from '../plan/weeks';
import type { LastEntry } from './choices';

/** Where the next title goes. */
export interface Entry {
  companyId: string;
  locationId: string;
  /** The day of the shown week, from 0. Null is the backlog. */
  column: number | null;
  days: number;
}

export type EntryRequest = Partial<Entry> & Pick<Entry, 'column'>;

/**
 * Completes what the user pointed at with the last entry, or else with something that the filter shows.
 * Null when the member has no company to add to, or the project has no location.
 */
export function fillEntry(
  asked: EntryRequest,
  last: LastEntry,
  setup: Setup,
  me: Member,
  filter: Filter,
): Entry | null {
  const pick = (
    field: 'companyId' | 'locationId',
    ids: string[],
    isShown: (id: string) => boolean,
  ): string | undefined => {
    const shown = ids.filter(isShown);
    return ids.find((id) => id === asked[field]) ?? shown.find((id) => id === last[field]) ?? shown[0] ?? ids[0];
  };
  const companyId = pick(
    'companyId',
    editableCompanies(setup, me).map(({ id }) => id),
    (id) => filter.companyIds.length === 0 || filter.companyIds.includes(id),
  );
  const locationId = pick(
    'locationId',
    locationTree(setup).map(({ id }) => id),
    (id) => matchesLocation(filter, setup, id),
  );
  return companyId && locationId
    ? { companyId, locationId, column: asked.column, days: asked.days ?? last.days }
    : null;
}

interface TitledEntry {
  id: string;
  title: string;
  entry: Entry;
  week: Week;
}

/** On a day it is committed, for the company's last-planner or else the author. In the backlog it has no owner. */
export function entryDraft({ id, title, entry, week }: TitledEntry, setup: Setup, authorId: string): ActivityDraft {
  const { companyId, locationId, column, days } = entry;
  const details = { title, companyId, locationId };
  if (column === null) return create(id, details);
  const calendar = setup.project;
  const span = spanFrom(daysOf(week, calendar)[column], days, week, calendar);
  return create(id, details, { week, ...span, ownerId: defaultOwnerId(setup, companyId, authorId) });
}
