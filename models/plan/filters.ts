import { live, locationChain } from './setup';
import type { Activity, Setup, WeekPromise } from '../types';

export interface Filter {
  companyIds: readonly string[];
  locationIds: readonly string[];
  wbsIds: readonly string[];
}

export const NO_FILTER: Filter = { companyIds: [], locationIds: [], wbsIds: [] };

export const filterSize = (filter: Filter): number =>
  filter.companyIds.length + filter.locationIds.length + filter.wbsIds.length;

/** A deleted company, location or code leaves the filter. */
export function withoutDeleted(filter: Filter, setup: Setup): Filter {
  const stillIn = (rows: readonly { id: string; deleted: boolean }[], ids: readonly string[]): string[] =>
    live(rows)
      .map((row) => row.id)
      .filter((id) => ids.includes(id));
  return {
    companyIds: stillIn(setup.companies, filter.companyIds),
    locationIds: stillIn(setup.locations, filter.locationIds),
    wbsIds: stillIn(setup.workBreakdowns, filter.wbsIds),
  };
}

/** A location is in the filter when it or one of its parents was chosen. */
export const matchesLocation = (filter: Filter, setup: Setup, locationId: string): boolean =>
  filter.locationIds.length === 0 ||
  locationChain(setup, locationId).some((location) => filter.locationIds.includes(location.id));

/** AND between categories, OR within one. With a promise, the company and the location are the promise's. */
export function matchesFilter(
  filter: Filter,
  setup: Setup,
  activity: Pick<Activity, 'companyId' | 'locationId' | 'wbsId'>,
  promise?: WeekPromise,
): boolean {
  const allows = (ids: readonly string[], id: string | null): boolean =>
    ids.length === 0 || (id !== null && ids.includes(id));
  return (
    allows(filter.companyIds, (promise ?? activity).companyId) &&
    allows(filter.wbsIds, activity.wbsId) &&
    matchesLocation(filter, setup, (promise ?? activity).locationId)
  );
}
