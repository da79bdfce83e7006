import { groupBy } from '../lists';
import type { Company, Location, Member, Setup, WorkBreakdown } from '../types';

export const live = <Row extends { deleted: boolean }>(rows: readonly Row[]): Row[] =>
  rows.filter((row) => !row.deleted);

const indexes = new WeakMap<object, Map<string, number>>();

/** Setup lists are never changed in place, so each is indexed once. */
function placesIn<Row>(rows: readonly Row[], idOf: (row: Row) => string): Map<string, number> {
  let places = indexes.get(rows);
  if (!places) indexes.set(rows, (places = new Map(rows.map((row, place) => [idOf(row), place]))));
  return places;
}

function lookUp<Row>(rows: readonly Row[], idOf: (row: Row) => string, id: string | null | undefined): Row | undefined {
  const place = id ? placesIn(rows, idOf).get(id) : undefined;
  return place === undefined ? undefined : rows[place];
}

/** The list with that row replaced, or added last. It takes over the index, or a long batch would rebuild it each time. */
export function withRow<Row extends { id: string }>(rows: readonly Row[], row: Row): Row[] {
  const places = placesIn(rows, ({ id }) => id);
  const place = places.get(row.id) ?? rows.length;
  const next = rows.slice();
  next[place] = row;
  indexes.delete(rows);
  indexes.set(next, places.set(row.id, place));
  return next;
}

export type IdSet = Pick<ReadonlySet<string>, 'has'>;

type Id = string | null | undefined;

/** Finds deleted rows too. */
export const rowOf = <Row extends { id: string }>(rows: readonly Row[], id: Id): Row | undefined =>
  lookUp(rows, (row) => row.id, id);

export const companyOf = (setup: Setup, id: Id): Company | undefined => rowOf(setup.companies, id);
export const locationOf = (setup: Setup, id: Id): Location | undefined => rowOf(setup.locations, id);
/** Finds former members too. */
export const memberOf = (setup: Setup, userId: Id): Member | undefined =>
  lookUp(setup.members, (member) => member.userId, userId);

/** A deleted code reads as none. */
export function codeOf(setup: Setup, id: Id): WorkBreakdown | undefined {
  const code = rowOf(setup.workBreakdowns, id);
  return code?.deleted ? undefined : code;
}

/** The location with its parents, outermost first. */
export function locationChain(setup: Setup, id: Id): Location[] {
  const location = locationOf(setup, id);
  return location ? [...locationChain(setup, location.parentId), location] : [];
}

/** `Level 2 › West` */
export const locationPath = (setup: Setup, id: Id): string =>
  locationChain(setup, id)
    .map((location) => location.name)
    .join(' › ');

/** Live locations, each followed by its children. */
export function locationTree(setup: Setup): Location[] {
  const childrenOf = groupBy(live(setup.locations), (location) => location.parentId);
  const below = (parentId: string | null): Location[] =>
    (childrenOf.get(parentId) ?? []).flatMap((location) => [location, ...below(location.id)]);
  return below(null);
}

/** `usedIds` are the locations of live activities. */
export const isLocationInUse = (setup: Setup, id: string, usedIds: IdSet): boolean =>
  usedIds.has(id) || setup.locations.some((location) => location.parentId === id && !location.deleted);

/** A hidden location shows again while a live activity or location refers to it. Unchanged rows keep their identity. */
export function settleLocations(setup: Setup, usedIds: IdSet): Location[] {
  const shown = new Set(
    setup.locations
      .filter((location) => !location.hidden || usedIds.has(location.id))
      .flatMap((location) => locationChain(setup, location.id)),
  );
  return setup.locations.map((location) =>
    location.deleted === !shown.has(location) ? location : { ...location, deleted: !location.deleted },
  );
}

/** Who a new commitment of this company goes to: its last-planner (the author, if they are one), or else the author. */
export function defaultOwnerId(setup: Setup, companyId: string, authorId: string): string {
  const foremen = live(setup.members).filter(
    (member) => member.role === 'lastPlanner' && member.companyId === companyId,
  );
  return foremen.length === 0 || foremen.some((member) => member.userId === authorId) ? authorId : foremen[0].userId;
}
