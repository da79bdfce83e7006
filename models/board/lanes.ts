import { filterSize, matchesFilter, matchesLocation, type Filter } from '../plan/filters';
import { groupBy, sameItems } from '../lists';
import { tally, type Tally } from '../ppc/ppc';
import type { Commitment } from '../ppc/promises';
import { locationPath, locationTree } from '../plan/setup';
import { daysOf } from '../plan/weeks';
import type { Activity, Member, Setup, Week } from '../types';
import { crewByDay } from './columns';
import { inLaneOrder } from './order';
import { type BoardCard, packRows, type PackedCard } from './packRows';

export type Grouping = 'company' | 'location';

interface LaneSubject {
  /** A company's or a location's id. */
  id: string;
  name: string;
  colour: string | null;
  /** A deleted one has a lane only in weeks where it has promises, and takes no new work. */
  deleted: boolean;
}

/** One company's or one location's band across the board. */
export interface Lane extends LaneSubject {
  rows: PackedCard[][];
  tally: Tally;
  /** For each day of the week. */
  crew: number[];
}

export interface LaneQuery {
  setup: Setup;
  me: Pick<Member, 'role' | 'companyId'>;
  week: Week;
  grouping: Grouping;
  filter: Filter;
}

/** A card lies in the lane of the company that its promise counts for, so that a lane's PPC is that of its cards. */
export const laneIdOf = ({ promise }: Commitment, grouping: Grouping): string =>
  grouping === 'company' ? promise.companyId : promise.locationId;

type HasCards = (laneId: string) => boolean;

function companyLanes({ setup, me, filter }: LaneQuery, hasCards: HasCards): LaneSubject[] {
  const chosen = (id: string): boolean => filterSize(filter) === 0 || filter.companyIds.includes(id);
  const rank = ({ id, deleted }: LaneSubject): number =>
    deleted ? 2 : me.role === 'lastPlanner' && me.companyId === id ? 0 : 1;
  return inLaneOrder(setup.companies)
    .filter(({ id, deleted }) => hasCards(id) || (!deleted && chosen(id)))
    .map(({ id, name, colour, deleted }) => ({ id, name, colour, deleted }))
    .sort((a, b) => rank(a) - rank(b));
}

/** Work is planned in the innermost locations, so a parent gets a lane only while it has cards of its own. */
function locationLanes({ setup, filter }: LaneQuery, hasCards: HasCards): LaneSubject[] {
  const tree = locationTree(setup);
  const parents = new Set(tree.map((location) => location.parentId));
  const chosen = (id: string): boolean =>
    filterSize(filter) === 0 || (filter.locationIds.length > 0 && matchesLocation(filter, setup, id));
  return [...tree, ...setup.locations.filter((location) => location.deleted)]
    .filter(({ id, deleted }) => hasCards(id) || (!deleted && !parents.has(id) && chosen(id)))
    .map(({ id, deleted }) => ({ id, name: locationPath(setup, id), colour: null, deleted }));
}

const subjectsOf = (query: LaneQuery, hasCards: HasCards): LaneSubject[] =>
  (query.grouping === 'company' ? companyLanes : locationLanes)(query, hasCards);

/** Work in the hand needs a lane to be dropped on, although a filter hides empty ones. It comes last, so nothing moves. */
export function withLaneFor(activity: Activity, lanes: readonly Lane[], query: LaneQuery): readonly Lane[] {
  const id = query.grouping === 'company' ? activity.companyId : activity.locationId;
  if (lanes.some((lane) => lane.id === id)) return lanes;
  const own = subjectsOf(query, (each) => each === id).filter((subject) => subject.id === id);
  return [...lanes, ...own.map((subject) => ({ ...subject, rows: [], tally: tally([]), crew: [] }))];
}

export interface WeekLanes {
  lanes: Lane[];
  tally: Tally;
  crew: number[];
}

const isUnchanged = (a: BoardCard, b: BoardCard): boolean =>
  a.activity === b.activity && a.standing === b.standing && a.continues === b.continues;

/**
 * Gives the lanes of one week from all of that week's commitments. A lane keeps its identity while its own are
 * unchanged, so an edit packs, lays out and draws one lane.
 */
export function laneBuilder(query: LaneQuery): (commitments: readonly BoardCard[]) => WeekLanes {
  const { setup, week, grouping, filter } = query;
  const days = daysOf(week, setup.project);
  const known = new Map<string, { own: BoardCard[]; lane: Lane }>();

  function laneOf(subject: LaneSubject, own: BoardCard[]): Lane {
    const before = known.get(subject.id);
    if (before && sameItems(before.own, own, isUnchanged)) return before.lane;
    const rows = packRows(own, week, setup.project);
    const lane = { ...subject, rows, tally: tally(own), crew: crewByDay(rows.flat(), days, setup.project) };
    known.set(subject.id, { own, lane });
    return lane;
  }

  return (commitments) => {
    const shown = commitments.filter(({ activity, promise }) => matchesFilter(filter, setup, activity, promise));
    const byLane = groupBy(shown, (commitment) => laneIdOf(commitment, grouping));
    const subjects = subjectsOf(query, (id) => byLane.has(id));
    const lanes = subjects.map((subject) => laneOf(subject, byLane.get(subject.id) ?? []));
    const crew = days.map((_, column) => lanes.reduce((sum, lane) => sum + lane.crew[column], 0));
    return { lanes, tally: tally(shown), crew };
  };
}
