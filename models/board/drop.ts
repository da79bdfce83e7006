import { lengthInDays, spanFrom } from '../moves/spans';
import type { Standing } from '../ppc/promises';
import type { Destination } from '../moves/relocation';
import { canEditWorkOf } from '../plan/rights';
import type { Activity, Member, Setup, Week } from '../types';
import { daysOf } from '../plan/weeks';
import type { Grouping, Lane } from './lanes';
import { columnAt, laneAt, type BoardLayout, type Point } from './layout';
import type { ColumnSpan } from './packRows';

/** A card in the hand. */
export interface Held {
  activity: Activity;
  days: number;
  /** Which of its days, from 0, is under the finger. */
  grip: number;
  /** Null for a card from the backlog. */
  from: { laneId: string; first: number; standing: Standing } | null;
}

export const heldFromBacklog = (activity: Activity): Held => ({
  activity,
  days: lengthInDays(activity),
  grip: 0,
  from: null,
});

export interface DayTarget extends ColumnSpan {
  lane: Lane;
}
export type DropTarget = DayTarget | 'backlog';

/** `point` is in the layout's coordinates. Null below the last lane. */
export function dayTargetAt(layout: BoardLayout, point: Point, { days, grip }: Held): DayTarget | null {
  const placed = laneAt(layout, point.y);
  if (!placed) return null;
  const first = Math.max(columnAt(layout.edges, point.x) - grip, 0);
  return { lane: placed.lane, first, last: Math.min(first + days - 1, 6) };
}

export const isSameTarget = (a: DropTarget | null, b: DropTarget | null): boolean =>
  a === b ||
  (a !== null && b !== null && a !== 'backlog' && b !== 'backlog' && a.lane === b.lane && a.first === b.first);

export interface DropContext {
  setup: Setup;
  me: Member;
  week: Week;
  grouping: Grouping;
}

/** `counted`: the promise stays with the company that it counts for, so the card would spring back to its lane. */
export type DropObstacle = 'otherCompany' | 'deletedLane' | 'counted';

export type Drop =
  | { kind: 'stay' }
  | { kind: 'refused'; obstacle: DropObstacle }
  | { kind: 'move'; to: Destination; other?: { companyId: string } | { locationId: string } };

function obstacleTo({ from }: Held, lane: Lane, { setup, me, grouping }: DropContext): DropObstacle | null {
  if (lane.deleted) return 'deletedLane';
  if (grouping === 'location') return null;
  if (!canEditWorkOf(setup, me, lane.id)) return 'otherCompany';
  return from && from.standing !== 'open' ? 'counted' : null;
}

/** What letting go there means. */
export function dropOn(target: DropTarget | null, held: Held, context: DropContext): Drop {
  const { from } = held;
  if (target === null) return { kind: 'stay' };
  if (target === 'backlog') return from ? { kind: 'move', to: null } : { kind: 'stay' };

  const { lane, first } = target;
  const { week, grouping } = context;
  const calendar = context.setup.project;
  const to = { week, ...spanFrom(daysOf(week, calendar)[first], held.days, week, calendar) };
  if (lane.id === from?.laneId) return first === from.first ? { kind: 'stay' } : { kind: 'move', to };
  const obstacle = obstacleTo(held, lane, context);
  if (obstacle) return { kind: 'refused', obstacle };
  return { kind: 'move', to, other: grouping === 'company' ? { companyId: lane.id } : { locationId: lane.id } };
}

const EDGE_ZONE = 48;
const TOP_SPEED = 0.8;

/** Pixels a millisecond to scroll while a card is held near an edge: negative at the start, faster further out. */
export function edgeSpeed(position: number, start: number, end: number): number {
  const zone = Math.min(EDGE_ZONE, (end - start) / 4);
  const depth = (distance: number): number => Math.min(Math.max(1 - distance / zone, 0), 1) ** 2;
  return TOP_SPEED * (depth(end - position) - depth(position - start));
}
