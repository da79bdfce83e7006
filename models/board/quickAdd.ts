import { create, type ActivityDraft } from '../changes/drafts';
import { readWholeNumber } from '../moves/activityForm';
import { runFrom } from '../moves/layDays';
import { daysAfter, type Days, spanOf } from '../plan/days';
import { matchesLocation, type Filter } from '../plan/filters';
import { defaultOwnerId, ownersFor } from '../plan/owners';
import { editableCompanies } from '../plan/rights';
import { codeOf, locationTree } from '../plan/setup';
import type { WorkCalendar } from '../plan/workingDays';
import type { Activity, ActivitySet, Day, Member, Setup, Week } from '../types';
import { daysOfWeeks } from './bars';
import type { LastEntry } from './choices';
import { inLaneOrder } from '../plan/laneOrder';

/** All that quick add holds for the next title. */
export interface QuickAddValues {
  companyId: string;
  locationId: string;
  wbsId: string | null;
  /** Never null on a day. */
  ownerId: string | null;
  /** As typed. */
  crew: string;
  /** Which of the shown days, from 0. Null is the backlog. */
  column: number | null;
  /** Working days. */
  days: number;
}

export type QuickAddRequest = Partial<QuickAddValues> & Pick<QuickAddValues, 'column'>;

/** A code, an owner and a crew belong to one trade's work, so they last until the company changes. */
export function carriedOver(before: QuickAddRequest, companyId: string, next: QuickAddRequest): QuickAddRequest {
  if ((next.companyId ?? companyId) !== companyId) return next;
  const { wbsId, ownerId, crew } = before;
  return { companyId, wbsId, ownerId, crew, ...next };
}

/**
 * Completes what the user pointed at with the last entry, or else with something that the filter shows.
 * Null when the member has no company to add to, or the project has no location.
 */
export function fillEntry(
  asked: QuickAddRequest,
  last: LastEntry,
  setup: Setup,
  me: Member,
  filter: Filter,
): QuickAddValues | null {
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
    inLaneOrder(editableCompanies(setup, me)).map(({ id }) => id),
    (id) => filter.companyIds.length === 0 || filter.companyIds.includes(id),
  );
  const locationId = pick(
    'locationId',
    locationTree(setup).map(({ id }) => id),
    (id) => matchesLocation(filter, setup, id),
  );
  if (!companyId || !locationId) return null;
  const { column, days = last.days, crew = '' } = asked;
  const wbsId = codeOf(setup, asked.wbsId === undefined ? filter.wbsIds[0] : asked.wbsId)?.id ?? null;
  const chosen = ownersFor(setup, companyId).find(({ userId }) => userId === asked.ownerId)?.userId;
  const ownerId = chosen ?? (column === null ? null : defaultOwnerId(setup, companyId, me.userId));
  return { companyId, locationId, wbsId, ownerId, crew, column, days };
}

type Details = Pick<Activity, 'companyId' | 'locationId' | 'wbsId' | 'crewSize'>;

export const detailsOf = ({ companyId, locationId, wbsId, crew }: QuickAddValues): Details => ({
  ...{ companyId, locationId, wbsId },
  crewSize: readWholeNumber(crew),
});

/** In the week view, work on a day is promised. In a longer span it is only given its days. */
const isPromising = (weeks: readonly Week[]): boolean => weeks.length === 1;

const daysOfEntry = ({ column, days }: QuickAddValues, weeks: readonly Week[], calendar: WorkCalendar): Day[] =>
  column === null ? [] : runFrom(daysOfWeeks(weeks, calendar)[column], days, calendar);

/** All that quick add holds, as the full form takes it. */
export function fullFormValues(
  title: string,
  entry: QuickAddValues,
  weeks: readonly Week[],
  calendar: WorkCalendar,
): ActivitySet {
  const values = { title, ...detailsOf(entry), ownerId: entry.ownerId };
  const days = daysOfEntry(entry, weeks, calendar);
  if (days.length === 0) return values;
  return { ...values, ...spanOf(days), ...(isPromising(weeks) && { status: 'committed' }) };
}

export interface Added {
  draft: ActivityDraft;
  /** The days that run past the week's end, which nobody has promised yet. */
  rest: Days;
}

export function addEntry(
  id: string,
  title: string,
  entry: QuickAddValues,
  weeks: readonly Week[],
  { project }: Setup,
): Added {
  const { ownerId } = entry;
  const [week] = weeks;
  const details = { title, ...detailsOf(entry) };
  const days = daysOfEntry(entry, weeks, project);
  if (days.length === 0) return { draft: create(id, { ...details, ownerId }), rest: [] };
  if (!isPromising(weeks)) return { draft: create(id, { ...details, ownerId, days }), rest: [] };
  return { draft: create(id, details, { week, days, ownerId }), rest: daysAfter(days, week, project) };
}
