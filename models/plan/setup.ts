import { inLaneOrder } from './laneOrder';
import { compareText, groupBy } from '../lists';
import type {
  Company,
  Constraint,
  Location,
  Member,
  RowByKind,
  RowKind,
  Setup,
  SetupRow,
  WorkBreakdown,
} from '../types';
import { listNameOf, ROW_KINDS } from './kinds';
import type { Usage } from './usage';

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

const NO_ROWS: readonly never[] = [];

export const listOf = <Kind extends RowKind>(setup: Partial<Setup>, kind: Kind): readonly RowByKind[Kind][] =>
  (setup[listNameOf(kind)] ?? NO_ROWS) as readonly RowByKind[Kind][];

/** The lists with those rows replaced or added, in the order in which they were made. Others keep their identity. */
export function withRows(setup: Setup, changed: Partial<Setup>): Setup {
  const lists = ROW_KINDS.filter((kind) => listOf(changed, kind).length > 0).map((kind) => {
    const byId = new Map<string, SetupRow>(
      [...listOf(setup, kind), ...listOf(changed, kind)].map((row) => [row.id, row]),
    );
    return [listNameOf(kind), [...byId.values()].sort((a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id))];
  });
  return lists.length > 0 ? { ...setup, ...Object.fromEntries(lists) } : setup;
}

/** The setup after a difference, which has all members or none. Returns the same object when nothing has changed. */
export function mergeSetup(setup: Setup, difference: Setup): Setup {
  let merged = withRows(setup, difference);
  const isNew = (part: 'project' | 'members'): boolean =>
    JSON.stringify(setup[part]) !== JSON.stringify(difference[part]);
  if (isNew('project')) merged = { ...merged, project: difference.project };
  if (difference.members.length > 0 && isNew('members')) merged = { ...merged, members: difference.members };
  return merged;
}

type Id = string | null | undefined;

/** Finds deleted rows too. */
export const rowOf = <Row extends { id: string }>(rows: readonly Row[], id: Id): Row | undefined =>
  lookUp(rows, (row) => row.id, id);

export const companyOf = (setup: Setup, id: Id): Company | undefined => rowOf(setup.companies, id);
export const locationOf = (setup: Setup, id: Id): Location | undefined => rowOf(setup.locations, id);
export const constraintOf = (setup: Setup, id: Id): Constraint | undefined => rowOf(listOf(setup, 'constraint'), id);
/** Finds former members too. A foreman's name gives the member who took it over, or else stands in as a member. */
export function memberOf(setup: Setup, userId: Id): Member | undefined {
  const member = lookUp(setup.members, (each) => each.userId, userId);
  const foreman = member ? undefined : rowOf(listOf(setup, 'foreman'), userId);
  if (!foreman) return member;
  const { id, name, companyId, createdAt, deleted } = foreman;
  return (
    setup.members.find(({ foremanIds }) => foremanIds?.includes(id)) ?? {
      ...{ projectId: setup.project.id, userId: id, displayName: name, role: 'lastPlanner', companyId, deleted },
      ...{ joinedAt: new Date(createdAt).toISOString(), hasAccount: false },
    }
  );
}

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
  const childrenOf = groupBy(inLaneOrder(live(setup.locations)), (location) => location.parentId);
  const below = (parentId: string | null): Location[] =>
    (childrenOf.get(parentId) ?? []).flatMap((location) => [location, ...below(location.id)]);
  return below(null);
}

/** A hidden location shows again while a live activity or location refers to it. Unchanged rows keep their identity. */
export function settleLocations(setup: Setup, usage: Usage): Location[] {
  const shown = new Set(
    setup.locations
      .filter((location) => !location.hidden || usage.count(location.id) > 0)
      .flatMap((location) => locationChain(setup, location.id)),
  );
  return setup.locations.map((location) =>
    location.deleted === !shown.has(location) ? location : { ...location, deleted: !location.deleted },
  );
}
