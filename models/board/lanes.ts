import { matchesFilter, matchesLocation, type Filter } from '../plan/filters';
import { groupBy, sameItems } from '../lists';
import { tally, type Tally } from '../ppc/ppc';
import type { Commitment } from '../ppc/promises';
import { locationPath, locationTree } from '../plan/setup';
import type { Member, Setup, Week } from '../types';
import { packRows, type PackedCard } from './packRows';

export type Grouping = 'company' | 'location';

interface LaneSubject {
  /** A company's or a location's id. */
  id: string;
  name: string;
  colour: string | null;
  /** A deleted one has a lane only in weeks where it has promises, and takes no new work. */
  deleted: boolean;
}

export interface Lane extends LaneSubject {
  rows: PackedCard[][];
  tally: Tally;
}

export interface LaneQuery {
  setup: Setup;
  me: Pick<Member, 'role' | 'companyId'>;
  week: Week;
  grouping: Grouping;
  filter: Filter;
}

/** A card lies in the lane of the company that its promise counts for, so that a lane's PPC is that of its cards. */
export const laneIdOf = ({ activity, promise }: Commitment, grouping: Grouping): string =>
  grouping === 'company' ? promise.companyId : activity.locationId;

type HasCards = (laneId: string) => boolean;

function companyLanes({ setup, me, filter }: LaneQuery, hasCards: HasCards): LaneSubject[] {
  const chosen = (id: string): boolean => filter.companyIds.length === 0 || filter.companyIds.includes(id);
  const rank = ({ id, deleted }: LaneSubject): number =>
    deleted ? 2 : me.role === 'lastPlanner' && me.companyId === id ? 0 : 1;
  return setup.companies
    .filter(({ id, deleted }) => hasCards(id) || (!deleted && chosen(id)))
    .map(({ id, name, colour, deleted }) => ({ id, name, colour, deleted }))
    .sort((a, b) => rank(a) - rank(b));
}

/** Work is planned in the innermost locations, so a parent gets a lane only while it has cards of its own. */
function locationLanes({ setup, filter }: LaneQuery, hasCards: HasCards): LaneSubject[] {
  const tree = locationTree(setup);
  const parents = new Set(tree.map((location) => location.parentId));
  return [...tree, ...setup.locations.filter((location) => location.deleted)]
    .filter(({ id, deleted }) => hasCards(id) || (!deleted && !parents.has(id) && matchesLocation(filter, setup, id)))
    .map(({ id, deleted }) => ({ id, name: locationPath(setup, id), colour: null, deleted }));
}

export interface WeekLanes {
  lanes: Lane[];
  tally: Tally;
}

const isUnchanged = (a: Commitment, b: Commitment): boolean => a.activity === b.activity && a.standing === b.standing;

/**
 * Gives the lanes of one week from all of that week's commitments. A lane keeps its identity while its own are
 * unchanged, so an edit packs, lays out and draws one lane.
 */
export function laneBuilder(query: LaneQuery): (commitments: readonly Commitment[]) => WeekLanes {
  const { setup, week, grouping, filter } = query;
  const known = new Map<string, { own: Commitment[]; lane: Lane }>();

  function laneOf(subject: LaneSubject, own: Commitment[]): Lane {
    const before = known.get(subject.id);
    if (before && sameItems(before.own, own, isUnchanged)) return before.lane;
    const lane = { ...subject, rows: packRows(own, week, setup.project), tally: tally(own) };
    known.set(subject.id, { own, lane });
    return lane;
  }

  return (commitments) => {
    const shown = commitments.filter(({ activity, promise }) => matchesFilter(filter, setup, activity, promise));
    const byLane = groupBy(shown, (commitment) => laneIdOf(commitment, grouping));
    const subjects = (grouping === 'company' ? companyLanes : locationLanes)(query, (id) => byLane.has(id));
    const lanes = subjects.map((subject) => laneOf(subject, byLane.get(subject.id) ?? []));
    return { lanes, tally: tally(shown) };
  };
}
