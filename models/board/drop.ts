import type { Move, MoveContext, Moved, Obstacle } from '../moves/moveTypes';
import { previewMove } from '../moves/planMove';
import { canEditWorkOf } from '../plan/rights';
import { daysOf } from '../plan/weeks';
import type { Standing } from '../ppc/promises';
import type { Activity, Member, Setup, Week } from '../types';
import type { Grouping, Lane } from './lanes';
import { type BoardLayout, columnAt, type Edges, laneAt, type PlacedCard, type Point, shownColumns } from './layout';
import type { ColumnSpan } from './packRows';

/** A card in the hand. */
export interface Held {
  activity: Activity;
  /** One of its ends, or else which of its days in view is under the finger, from 0. */
  grip: 'start' | 'finish' | number;
  /** Null for a card from the backlog. */
  from: (ColumnSpan & { lane: Lane; standing: Standing }) | null;
}

export const heldFromBacklog = (activity: Activity): Held => ({ activity, grip: 0, from: null });

/** How much of a card's width, at each end, stretches it. */
export const END_GRIP = { start: 12, finish: 20 } as const;

/** A card of the board, taken at `x` in the layout's coordinates. Only an open promise stretches. */
export function heldAt(x: number, card: PlacedCard, lane: Lane, edges: Edges): Held {
  const { first, last, left, width } = card;
  const { activity, standing } = card.commitment;
  const from = { lane, first, last, standing };
  if (standing === 'open' && x < left + END_GRIP.start) return { activity, from, grip: 'start' };
  if (standing === 'open' && x >= left + width - END_GRIP.finish) return { activity, from, grip: 'finish' };
  const shown = shownColumns(edges);
  return { activity, from, grip: shown.indexOf(columnAt(edges, x)) - shown.indexOf(first) };
}

export const isStretching = ({ grip }: Held): boolean => typeof grip === 'string';

export interface DayTarget {
  lane: Lane;
  /** Where the card would start, or where the end that is held would come to lie. */
  column: number;
}
export type DropTarget = DayTarget | 'backlog';

/** `point` is in the layout's coordinates. Null below the last lane. An end stays in its lane, and on its side. */
export function dayTargetAt(layout: BoardLayout, point: Point, { grip, from }: Held): DayTarget | null {
  const column = columnAt(layout.edges, point.x);
  if (grip === 'start') return from && { lane: from.lane, column: Math.min(column, from.last) };
  if (grip === 'finish') return from && { lane: from.lane, column: Math.max(column, from.first) };
  const placed = laneAt(layout, point.y);
  const shown = shownColumns(layout.edges);
  return placed ? { lane: placed.lane, column: shown[Math.max(shown.indexOf(column) - grip, 0)] } : null;
}

export const isSameTarget = (a: DropTarget | null, b: DropTarget | null): boolean =>
  a === b ||
  (a !== null && b !== null && a !== 'backlog' && b !== 'backlog' && a.lane === b.lane && a.column === b.column);

export interface DropContext {
  setup: Setup;
  me: Member;
  week: Week;
  grouping: Grouping;
}

/** `counted`: the promise stays with the company that it counts for, so the card would spring back to its lane. */
export type LaneObstacle = 'otherCompany' | 'deletedLane' | 'counted';
export type DropObstacle = LaneObstacle | Obstacle;

function obstacleTo({ from }: Held, lane: Lane, { setup, me, grouping }: DropContext): LaneObstacle | null {
  if (lane.deleted) return 'deletedLane';
  if (grouping === 'location') return null;
  if (!canEditWorkOf(setup, me, lane.id)) return 'otherCompany';
  return from && from.standing !== 'open' ? 'counted' : null;
}

/** What letting go there means. Null when the card stays. The move names the activity as it was picked up. */
export function dropOn(target: DropTarget | null, held: Held, context: DropContext): Move | LaneObstacle | null {
  const { activity, from, grip } = held;
  const { week, grouping, setup } = context;
  const card = { activity, week: from && week };
  if (target === null) return null;
  if (target === 'backlog') return from && { ...card, kind: 'toBacklog' };

  const { lane, column } = target;
  const days = daysOf(week, setup.project);
  const placed = { ...card, kind: 'place', to: { start: days[column] } } as const;
  if (lane.id === from?.lane.id) {
    if (column === (grip === 'finish' ? from.last : from.first)) return null;
    if (!isStretching(held)) return placed;
    const [first, last] = grip === 'start' ? [column, from.last] : [from.first, column];
    return { ...card, kind: 'stretch', span: { plannedStart: days[first], plannedFinish: days[last] } };
  }
  const edits = grouping === 'company' ? { companyId: lane.id } : { locationId: lane.id };
  return obstacleTo(held, lane, context) ?? { ...placed, edits };
}

/** What a drop on a day would do, or why it would be refused. Null when it would change nothing. */
export function landingOn(
  target: DayTarget,
  held: Held,
  context: DropContext,
  moment: MoveContext,
): Moved | DropObstacle | null {
  const drop = dropOn(target, held, context);
  return drop === null || typeof drop === 'string' ? drop : previewMove(drop, moment);
}

const EDGE_ZONE = 48;
const TOP_SPEED = 0.8;

/** Pixels a millisecond to scroll while a card is held near an edge: negative at the start, faster further out. */
export function edgeSpeed(position: number, start: number, end: number): number {
  const zone = Math.min(EDGE_ZONE, (end - start) / 4);
  const depth = (distance: number): number => Math.min(Math.max(1 - distance / zone, 0), 1) ** 2;
  return TOP_SPEED * (depth(end - position) - depth(position - start));
}
