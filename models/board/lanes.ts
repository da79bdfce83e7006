import { compareText, groupBy, sameItems } from '../lists';
import { filterSize, matchesLocation } from '../plan/filters';
import { locationPath, locationTree } from '../plan/setup';
import { tally, type Tally } from '../ppc/ppc';
import type { Activity, Member } from '../types';
import { type Bar, barMaker, type BarScope, daysOfWeeks, laneIdOf } from './bars';
import { type Load, loadOf } from './columns';
import { isSameMark, type MarkContext, markOf } from './mark';
import { inLaneOrder } from '../plan/laneOrder';

interface LaneSubject {
  /** A company's or a location's id. */
  id: string;
  name: string;
  colour: string | null;
  /** A deleted one has a lane only in weeks where it has promises, and takes no new work. */
  deleted: boolean;
}

/** One company's or one location's band across the board. */
export interface Lane extends LaneSubject, Load {
  /** By their first day. */
  bars: Bar[];
  /** Of the first week that is shown. */
  tally: Tally;
}

export interface LaneQuery extends BarScope {
  me: Pick<Member, 'role' | 'companyId'>;
}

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
  // A company's work can go to any location, so a filter by company hides none of them.
  const chosen = (id: string): boolean =>
    filter.locationIds.length > 0
      ? matchesLocation(filter, setup, id)
      : filter.companyIds.length > 0 || filter.wbsIds.length === 0;
  return [...tree, ...setup.locations.filter((location) => location.deleted)]
    .filter(({ id, deleted }) => hasCards(id) || (!deleted && !parents.has(id) && chosen(id)))
    .map(({ id, deleted }) => ({ id, name: locationPath(setup, id), colour: null, deleted }));
}

const subjectsOf = (query: LaneQuery, hasCards: HasCards): LaneSubject[] =>
  (query.grouping === 'company' ? companyLanes : locationLanes)(query, hasCards);

/** Work in the hand needs a lane to be dropped on, although a filter hides empty ones. It comes last, so nothing moves. */
export function withLaneFor(activity: Activity, lanes: readonly Lane[], query: LaneQuery): readonly Lane[] {
  const id = laneIdOf(activity, query.grouping);
  if (lanes.some((lane) => lane.id === id)) return lanes;
  const own = subjectsOf(query, (each) => each === id).filter((subject) => subject.id === id);
  return [...lanes, ...own.map((subject) => ({ ...subject, bars: [], tally: tally([]), crew: [], work: [] }))];
}

export interface BoardLanes extends Load {
  lanes: Lane[];
  tally: Tally;
}

/** Leaves out the status, so that marking a card never moves it, and ends on the key, so that all devices agree. */
const boardOrder = (a: Bar, b: Bar): number =>
  a.first - b.first || b.last - a.last || compareText(a.activity.title, b.activity.title) || compareText(a.key, b.key);

/**
 * Gives the lanes from all tasks that may have a bar. A bar and a lane keep their identity while they are unchanged,
 * so an edit lays out one lane and draws one card.
 */
export function laneBuilder(query: LaneQuery): (tasks: Iterable<Activity>, context: MarkContext) => BoardLanes {
  const days = daysOfWeeks(query.weeks, query.setup.project);
  const barsOf = barMaker(query);
  const knownBars = new WeakMap<Activity, Bar[]>();
  const knownLanes = new Map<string, { own: Bar[]; lane: Lane }>();
  let latest: BoardLanes | undefined;

  const tallyOf = (bars: readonly Bar[]): Tally =>
    tally(bars.flatMap(({ cards: [card] }) => (card?.promise.week === query.weeks[0] ? card : [])));

  function addBars(activity: Activity, context: MarkContext, all: Bar[]): void {
    let bars = knownBars.get(activity);
    if (!bars) knownBars.set(activity, (bars = barsOf(activity)));
    for (let index = 0; index < bars.length; index++) {
      const bar = bars[index];
      const mark = markOf(bar, context);
      if (!isSameMark(mark, bar.mark)) bars[index] = { ...bar, mark };
      all.push(bars[index]);
    }
  }

  function laneOf(subject: LaneSubject, own: Bar[]): Lane {
    const before = knownLanes.get(subject.id);
    if (before && sameItems(before.own, own)) return before.lane;
    const lane = { ...subject, ...loadOf(own, days.length), bars: [...own].sort(boardOrder), tally: tallyOf(own) };
    knownLanes.set(subject.id, { own, lane });
    return lane;
  }

  return (tasks, context) => {
    const bars: Bar[] = [];
    for (const activity of tasks) addBars(activity, context, bars);
    const byLane = groupBy(bars, ({ laneId }) => laneId);
    const lanes = subjectsOf(query, (id) => byLane.has(id)).map((each) => laneOf(each, byLane.get(each.id) ?? []));
    if (latest && sameItems(latest.lanes, lanes)) return latest;
    const sum = (of: keyof Load): number[] =>
      days.map((_, column) => lanes.reduce((total, lane) => total + lane[of][column], 0));
    return (latest = { lanes, tally: tallyOf(bars), crew: sum('crew'), work: sum('work') });
  };
}
