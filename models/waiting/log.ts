// Which constraints a list shows.
import { type Filter, filterSize, matchesFilter } from '../plan/filters';
import { heirOf } from '../plan/rights';
import { companyOf } from '../plan/setup';
import { addWorkingDays, type WorkCalendar } from '../plan/workingDays';
import { foldText } from '../text';
import type { Constraint, Day, Setup } from '../types';
import type { ConstraintRow } from './constraints';

export const isLate = ({ constraint, neededBy }: ConstraintRow, today: Day): boolean =>
  !constraint.cleared && neededBy !== null && neededBy < today;

/** Who must clear it. "Architect" and "architect " have one key. */
export interface Clearer {
  key: string;
  name: string;
}

export function clearerOf({ companyId, responsible }: Constraint, setup: Setup): Clearer | undefined {
  const name = (companyId && companyOf(setup, heirOf(setup, companyId))?.name) || responsible;
  return name ? { key: foldText(name), name } : undefined;
}

export function clearersOf(rows: readonly ConstraintRow[], setup: Setup): Clearer[] {
  const clearers = rows.flatMap(({ constraint }) => clearerOf(constraint, setup) ?? []);
  return [...new Map(clearers.map((each) => [each.key, each])).values()].sort((a, b) => a.name.localeCompare(b.name));
}

/** A filter shows what holds up its work, and what its companies must clear. */
export const isUnderFilter = (
  { constraint: { companyId }, tasks }: ConstraintRow,
  filter: Filter,
  setup: Setup,
): boolean =>
  filterSize(filter) === 0 ||
  (companyId !== null && filter.companyIds.includes(heirOf(setup, companyId))) ||
  tasks.some((task) => matchesFilter(filter, setup, task));

const HUDDLE_LOOKS_AHEAD = 3;

/** The late ones, and those that are needed within the next three working days. */
export function dueSoon(rows: readonly ConstraintRow[], today: Day, calendar: WorkCalendar): ConstraintRow[] {
  const last = addWorkingDays(today, HUDDLE_LOOKS_AHEAD, calendar);
  return rows.filter(({ constraint, neededBy }) => !constraint.cleared && neededBy !== null && neededBy <= last);
}
